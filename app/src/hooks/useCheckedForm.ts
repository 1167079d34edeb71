import { check, localizeFields } from "@avalado/contract/core/issues"
import { useRef, useState } from "react"
import {
    type DefaultValues,
    type FieldPath,
    type FieldPathValue,
    type FieldValues,
    get,
    useForm,
    type UseFormReturn,
} from "react-hook-form"
import type * as z from "zod"
import { ApiError, describeError } from "../services/api/ApiError"
import { confirmDiscard } from "../store/overlayStore"
import { useLanguage } from "./useLanguage"

type Messages = Record<string, string>

export interface FieldBinding<Value> {
    value: Value
    onChange: (value: Value) => void
    error: string | undefined
    /** Lets the form move to the first field that is wrong. */
    focusRef: (input: { focus(): void } | null) => void
}

export interface FormOptions<Schema extends z.ZodType, Values> {
    schema: Schema
    defaults: Values
    /** Turns what was typed into the schema's input, where the two differ. */
    toInput?: (values: Values) => unknown
    onSubmit: (input: z.output<Schema>, values: Values) => unknown
}

export interface CheckedForm<Values extends FieldValues> {
    values: Values
    /** Spread into any field of components/common. */
    field: <Name extends FieldPath<Values>>(
        name: Name,
    ) => FieldBinding<FieldPathValue<Values, Name>>
    errorOf: (path: string) => string | undefined
    focus: (name: FieldPath<Values>) => void
    /** A failure that belongs to no one field. */
    error: string | undefined
    submit: () => Promise<void>
    reset: (values?: Values) => void
    isSubmitting: boolean
    isDirty: boolean
    /** True at once when nothing would be lost; otherwise asks. */
    mayDiscard: () => Promise<boolean>
    methods: UseFormReturn<Values>
}

/** A form checked by the same schema as its route. On a screen, prefer `useScreenForm`. */
export function useCheckedForm<
    Schema extends z.ZodType,
    Values extends FieldValues,
>({
    schema,
    defaults,
    toInput = (values) => values,
    onSubmit,
}: FormOptions<Schema, Values>): CheckedForm<Values> {
    const language = useLanguage()
    const methods = useForm<Values>({
        defaultValues: defaults as DefaultValues<Values>,
    })
    const values = methods.watch()
    const { isDirty } = methods.formState
    const inputs = useRef(new Map<string, { focus(): void } | null>())
    const isRunning = useRef(false)
    const [isSubmitting, setIsSubmitting] = useState(false)
    const [wasTried, setWasTried] = useState(false)
    const [failure, setFailure] = useState<unknown>()

    const checked = wasTried ? check(schema, toInput(values)) : undefined
    const messages: Messages = {
        ...(failure instanceof ApiError && failure.fields),
        ...(checked?.isValid === false &&
            localizeFields(checked.fields, language)),
    }
    const paths = Object.keys(messages)

    function errorOf(path: string): string | undefined {
        return (
            messages[path] ??
            messages[paths.find((other) => other.startsWith(`${path}.`)) ?? ""]
        )
    }

    function describeFailure(): string | undefined {
        const homeless = paths.find(
            (path) => !((path.split(".")[0] ?? "") in values),
        )
        if (homeless) return messages[homeless]
        return failure && paths.length === 0
            ? describeError(failure)
            : undefined
    }

    function focusFirst(fields: object): void {
        const name = [...inputs.current.keys()].find((path) => path in fields)
        inputs.current.get(name ?? "")?.focus()
    }

    async function submit(): Promise<void> {
        if (isRunning.current) return
        setWasTried(true)
        setFailure(undefined)
        const typed = methods.getValues()
        const result = check(schema, toInput(typed))
        if (!result.isValid) return focusFirst(result.fields)
        isRunning.current = true
        setIsSubmitting(true)
        try {
            await onSubmit(result.value, typed)
            methods.reset(methods.getValues())
            setWasTried(false)
        } catch (error) {
            setFailure(error)
            if (error instanceof ApiError) focusFirst(error.fields)
        } finally {
            isRunning.current = false
            setIsSubmitting(false)
        }
    }

    return {
        values,
        field: (name) => ({
            value: get(values, name),
            onChange(value) {
                setFailure(undefined)
                methods.setValue(name, value, { shouldDirty: true })
            },
            error: errorOf(name),
            focusRef: (input) => void inputs.current.set(name, input),
        }),
        errorOf,
        focus: (name) => inputs.current.get(name)?.focus(),
        error: describeFailure(),
        submit,
        reset(next) {
            methods.reset(next ?? defaults)
            setWasTried(false)
            setFailure(undefined)
        },
        isSubmitting,
        isDirty,
        mayDiscard: async () =>
            isRunning.current || !isDirty || confirmDiscard(),
        methods,
    }
}
