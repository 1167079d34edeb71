import type { ReactElement } from "react"
import type { FieldProps } from "./FieldFrame"
import { TextField } from "./TextField"

/** A six-digit one-time code. */
export function CodeField(props: FieldProps<string>): ReactElement {
    return (
        <TextField
            {...props}
            inputMode="numeric"
            autoComplete="one-time-code"
        />
    )
}
