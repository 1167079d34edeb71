import type { FieldValues } from "react-hook-form"
import type * as z from "zod"
import {
    type CheckedForm,
    type FormOptions,
    useCheckedForm,
} from "./useCheckedForm"
import { useLeaveQuestion } from "./useLeaveQuestion"

/** A checked form that asks before its screen is left with unsaved changes. */
export function useScreenForm<
    Schema extends z.ZodType,
    Values extends FieldValues,
>(options: FormOptions<Schema, Values>): CheckedForm<Values> {
    const form = useCheckedForm(options)
    useLeaveQuestion(form.isDirty, form.mayDiscard)
    return form
}
