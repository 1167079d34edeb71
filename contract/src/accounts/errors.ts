import { defineErrors } from "../core/errors"

export const accountErrors = defineErrors({
    wrong_password: {
        status: 401,
        es: "El correo o la contraseña no coinciden.",
        en: "The email or password is not right.",
    },
    wrong_code: {
        status: 401,
        es: "El código no es correcto o ya venció.",
        en: "The code is wrong or has expired.",
    },
    account_suspended: {
        status: 403,
        es: "Tu cuenta está suspendida. Escríbenos si crees que es un error.",
        en: "Your account is suspended. Contact us if you think this is a mistake.",
    },
    account_deleted: {
        status: 403,
        es: "Esta cuenta fue eliminada.",
        en: "This account was deleted.",
    },
    terms_required: {
        status: 403,
        es: "Primero confirma tu edad y acepta los términos.",
        en: "Confirm your age and accept the terms first.",
    },
    profile_required: {
        status: 403,
        es: "Primero crea tu perfil profesional.",
        en: "Create your professional profile first.",
    },
    phone_sign_in_off: {
        status: 403,
        es: "El acceso con teléfono no está disponible.",
        en: "Signing in by phone is not available.",
    },
    sms_cap_reached: {
        status: 429,
        es: "Por hoy no podemos enviar más códigos. Entra con tu correo o inténtalo mañana.",
        en: "We cannot send more codes today. Sign in with your email or try tomorrow.",
    },
    email_taken: {
        status: 409,
        es: "Ya existe una cuenta con este correo.",
        en: "An account with this email already exists.",
    },
    terms_already_accepted: {
        status: 409,
        es: "Ya aceptaste los términos.",
        en: "You have already accepted the terms.",
    },
    underage: {
        status: 422,
        es: "Avalado es solo para personas de 18 años o más.",
        en: "Avalado is only for people aged 18 or over.",
    },
})

/** After one of these the app shows the message and signs out. */
export const SIGN_OUT_CODES: readonly string[] = [
    accountErrors.account_suspended.code,
    accountErrors.account_deleted.code,
    accountErrors.underage.code,
]
