import { defineErrors } from "../core/errors"

export const recoveryErrors = defineErrors({
    email_unconfirmed: {
        status: 403,
        es: "Primero confirma tu correo con el enlace que te enviamos. Puedes pedir otro en Ajustes.",
        en: "Confirm your email first, with the link we sent you. You can ask for another in Settings.",
    },
})
