import * as z from "zod"
import { defineEndpoint } from "../core/endpoint"
import { defineErrors } from "../core/errors"
import { emailInput, newPasswordInput } from "./schemas"

/** The app's screens that mailed links open, each with `?token=`. */
export const RESET_PATH = "reset-password"
export const CONFIRMATION_PATH = "confirm-email"

const tokenInput = z.string().trim().max(500)
export const resetRequestInput = z.object({ email: emailInput })
export const resetInput = z.object({
    token: tokenInput,
    password: newPasswordInput,
})

export const recoveryErrors = defineErrors({
    email_unconfirmed: {
        status: 403,
        es: "Primero confirma tu correo con el enlace que te enviamos. Puedes pedir otro en Ajustes.",
        en: "Confirm your email first, with the link we sent you. You can ask for another in Settings.",
    },
    mail_off: {
        status: 403,
        es: "Este servidor no envía correos. Escríbenos para recuperar tu cuenta.",
        en: "This server does not send mail. Contact us to recover your account.",
    },
    link_expired: {
        status: 422,
        es: "Este enlace ya se usó o venció. Pide uno nuevo.",
        en: "This link was already used or has expired. Ask for a new one.",
    },
})

export const recoveryApi = {
    requestReset: defineEndpoint({
        method: "POST",
        path: "/auth/reset/request",
        summary: "Mail a password reset link, if the email has an account",
        access: "public",
        body: resetRequestInput,
    }),
    resetPassword: defineEndpoint({
        method: "POST",
        path: "/auth/reset",
        summary: "Set a new password with a mailed token, ending every sign-in",
        access: "public",
        body: resetInput,
    }),
    emailState: defineEndpoint({
        method: "GET",
        path: "/me/email",
        summary: "Whether the caller must confirm their email to book and chat",
        access: "signed_in",
        response: z.object({ mustConfirm: z.boolean() }),
    }),
    resendConfirmation: defineEndpoint({
        method: "POST",
        path: "/me/email/resend",
        summary: "Mail the confirmation link again",
        access: "signed_in",
    }),
    confirmEmail: defineEndpoint({
        method: "POST",
        path: "/auth/confirm-email",
        summary: "Confirm an email with a mailed token",
        access: "public",
        body: z.object({ token: tokenInput }),
    }),
}
