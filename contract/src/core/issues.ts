import type * as z from "zod"
import type { Language, Localized } from "./language"

type Issue = z.core.$ZodIssue

/** The second argument of `refine`, for a rule with its own sentence. */
export function complaint(
    text: Localized,
    path?: string[],
): { params: { text: Localized }; path?: string[] } {
    return path ? { params: { text }, path } : { params: { text } }
}

/** Fails a `transform` with a sentence. */
export function refuse(context: z.core.$RefinementCtx, text: Localized): never {
    context.addIssue({ code: "custom", params: { text } })
    return undefined as never
}

export const REQUIRED: Localized = {
    es: "Este dato es obligatorio.",
    en: "This is required.",
}
const INVALID: Localized = {
    es: "Este valor no es válido.",
    en: "This value is not valid.",
}

function describeMinimum(origin: string, minimum: number): Localized {
    if (origin === "string") {
        return {
            es: `Escribe al menos ${minimum} caracteres.`,
            en: `Write at least ${minimum} characters.`,
        }
    }
    if (origin === "array") {
        return {
            es: `Agrega al menos ${minimum}.`,
            en: `Add at least ${minimum}.`,
        }
    }
    return { es: `El mínimo es ${minimum}.`, en: `The minimum is ${minimum}.` }
}

function describeMaximum(origin: string, maximum: number): Localized {
    if (origin === "string") {
        return {
            es: `Escribe como máximo ${maximum} caracteres.`,
            en: `Write at most ${maximum} characters.`,
        }
    }
    return { es: `El máximo es ${maximum}.`, en: `The maximum is ${maximum}.` }
}

function describeIssue(issue: Issue): Localized {
    switch (issue.code) {
        case "custom":
            return issue.params?.text ?? INVALID
        case "too_small":
            if (issue.input === "") return REQUIRED
            return describeMinimum(issue.origin, Number(issue.minimum))
        case "too_big":
            return describeMaximum(issue.origin, Number(issue.maximum))
        case "invalid_value":
        case "invalid_union":
            return {
                es: "Elige una de las opciones.",
                en: "Choose one of the options.",
            }
        case "invalid_type":
            return (issue.input ?? "") === "" ? REQUIRED : INVALID
        default:
            return INVALID
    }
}

const MOST_FIELDS = 50

export type Checked<T> =
    | { isValid: true; value: T }
    | { isValid: false; fields: Record<string, Localized> }

/** Validates for forms and routes alike, keeping each field's first problem. */
export function check<S extends z.ZodType>(
    schema: S,
    input: unknown,
): Checked<z.output<S>> {
    const result = schema.safeParse(input, { reportInput: true })
    if (result.success) return { isValid: true, value: result.data }
    const fields = new Map<string, Localized>()
    for (const issue of result.error.issues.slice(0, MOST_FIELDS)) {
        const path = issue.path.join(".") || "body"
        if (!fields.has(path)) fields.set(path, describeIssue(issue))
    }
    return { isValid: false, fields: Object.fromEntries(fields) }
}

export function localizeFields(
    fields: Record<string, Localized>,
    language: Language,
): Record<string, string> {
    return Object.fromEntries(
        Object.entries(fields).map(([path, text]) => [path, text[language]]),
    )
}
