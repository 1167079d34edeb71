import type { FieldProps } from "./FieldFrame"

/** Every date is `YYYY-MM-DD`, and no date is the empty string. */
export interface DateFieldProps extends FieldProps<string> {
    min?: string
    max?: string
    /** Where a phone's picker starts while there is no value. */
    opensAt?: string
}
