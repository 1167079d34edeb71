import * as z from "zod"
import { defineEndpoint } from "../core/endpoint"
import { defineErrors } from "../core/errors"
import { loginInput } from "./schemas"

export const secondFactorErrors = defineErrors({
    totp_required: {
        status: 401,
        es: "Escribe el código de tu app de autenticación.",
        en: "Enter the code from your authenticator app.",
    },
    totp_enrolment_required: {
        status: 401,
        es: "Configura una app de autenticación para entrar.",
        en: "Set up an authenticator app to sign in.",
    },
    totp_wrong: {
        status: 401,
        es: "El código no es correcto o ya se usó. Espera el siguiente.",
        en: "The code is wrong or was already used. Wait for the next one.",
    },
    staff_use_email: {
        status: 403,
        es: "El personal entra con su correo y su app de autenticación.",
        en: "Staff sign in with their email and authenticator app.",
    },
    totp_not_enrolling: {
        status: 409,
        es: "Esta cuenta no tiene una app de autenticación por configurar.",
        en: "This account has no authenticator app to set up.",
    },
})

export const enrolmentSchema = z.object({
    /** In base 32, for typing by hand. */
    key: z.string(),
    /** The same as an `otpauth:` address, and as a QR code in a data address. */
    uri: z.string(),
    qrImage: z.string(),
})
export type Enrolment = z.infer<typeof enrolmentSchema>

export const secondFactorApi = {
    enrol: defineEndpoint({
        method: "POST",
        path: "/auth/totp/enrol",
        summary:
            "A new authenticator key for staff; signing in with its code confirms it",
        access: "public",
        body: loginInput.omit({ code: true }),
        response: enrolmentSchema,
    }),
}
