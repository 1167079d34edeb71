import * as z from "zod"
import type { Localized } from "./language"

export interface ErrorKind extends Localized {
    code: string
    status: number
}

/** Declares a feature's errors. Each key is the error's code. */
export function defineErrors<Code extends string>(
    kinds: Record<Code, Omit<ErrorKind, "code">>,
): Record<Code, ErrorKind> {
    const coded = {} as Record<Code, ErrorKind>
    for (const code in kinds) coded[code] = { ...kinds[code], code }
    return coded
}

export const errorBodySchema = z.object({
    code: z.string(),
    message: z.string(),
    /** By the field's dotted path, such as `training.0.year`. */
    fields: z.record(z.string(), z.string()).optional(),
})
export type ErrorBody = z.infer<typeof errorBodySchema>

export const commonErrors = defineErrors({
    bad_request: {
        status: 400,
        es: "No pudimos leer la solicitud.",
        en: "The request could not be read.",
    },
    unauthenticated: {
        status: 401,
        es: "Inicia sesión para continuar.",
        en: "Sign in to continue.",
    },
    forbidden: {
        status: 403,
        es: "No tienes permiso para hacer esto.",
        en: "You are not allowed to do this.",
    },
    not_found: {
        status: 404,
        es: "No lo encontramos. Puede que ya no esté disponible.",
        en: "We could not find it. It may no longer be available.",
    },
    too_large: {
        status: 413,
        es: "La solicitud es demasiado grande.",
        en: "The request is too large.",
    },
    unsupported_type: {
        status: 415,
        es: "No aceptamos ese tipo de contenido.",
        en: "That content type is not accepted.",
    },
    invalid_input: {
        status: 422,
        es: "Revisa los datos marcados.",
        en: "Check the marked fields.",
    },
    too_often: {
        status: 429,
        es: "Demasiados intentos. Espera un poco y vuelve a intentarlo.",
        en: "Too many attempts. Wait a little and try again.",
    },
    internal: {
        status: 500,
        es: "Algo salió mal de nuestro lado. Inténtalo de nuevo.",
        en: "Something went wrong on our side. Try again.",
    },
    unavailable: {
        status: 503,
        es: "El servicio no está disponible por ahora. Inténtalo en un momento.",
        en: "The service is unavailable right now. Try again in a moment.",
    },
})
