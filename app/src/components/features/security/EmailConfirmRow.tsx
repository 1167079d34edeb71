import type { ReactElement } from "react"

/** The row in Settings for an email that is not yet confirmed. */
export function EmailConfirmRow(): ReactElement | null {
    return null
}
