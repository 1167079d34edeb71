import { useNavigation, usePreventRemove } from "@react-navigation/native"
import type { FieldValues } from "react-hook-form"
import type * as z from "zod"
import {
    type CheckedForm,
    type FormOptions,
    useCheckedForm,
} from "./useCheckedForm"

/** A checked form that asks before its screen is left with unsaved changes. */
export function useScreenForm<
    Schema extends z.ZodType,
    Values extends FieldValues,
>(options: FormOptions<Schema, Values>): CheckedForm<Values> {
    const navigation = useNavigation()
    const form = useCheckedForm(options)
    usePreventRemove(form.isDirty, async ({ data }) => {
        if (await form.mayDiscard()) navigation.dispatch(data.action)
    })
    return form
}
