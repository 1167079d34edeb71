import { defineErrors } from "../core/errors"
import { MOST_LICENSES } from "./rules"

export const verificationErrors = defineErrors({
    identity_pending: {
        status: 409,
        es: "Ya tienes una identificación en revisión. Retírala si quieres enviar otra.",
        en: "You already have an ID under review. Withdraw it to send another.",
    },
    license_repeated: {
        status: 409,
        es: "Ya enviaste esta cédula.",
        en: "You have already sent this license.",
    },
    too_many_licenses: {
        status: 409,
        es: `Puedes tener hasta ${MOST_LICENSES} cédulas.`,
        en: `You can have up to ${MOST_LICENSES} licenses.`,
    },
    not_pending: {
        status: 409,
        es: "Esta credencial ya no está en revisión.",
        en: "This credential is no longer under review.",
    },
    already_decided: {
        status: 409,
        es: "Alguien más acaba de decidir esta credencial. Revisa el caso de nuevo.",
        en: "Someone else has just decided this credential. Look at the case again.",
    },
    own_case: {
        status: 403,
        es: "Nadie revisa sus propias credenciales.",
        en: "Nobody reviews their own credentials.",
    },
    case_claimed: {
        status: 409,
        es: "Otra persona está revisando este caso.",
        en: "Another reviewer has this case.",
    },
    case_changed: {
        status: 409,
        es: "El caso cambió desde que lo abriste. Revísalo de nuevo antes de decidir.",
        en: "The case has changed since you opened it. Look at it again before deciding.",
    },
    applicant_suspended: {
        status: 409,
        es: "No se puede aprobar nada de una cuenta suspendida.",
        en: "Nothing of a suspended account can be approved.",
    },
    not_a_license: {
        status: 409,
        es: "Solo las cédulas se consultan en el registro.",
        en: "Only a license is looked up in the registry.",
    },
    id_expired: {
        status: 409,
        es: "Una identificación vencida no se puede aprobar.",
        en: "An expired ID cannot be approved.",
    },
    registry_not_recorded: {
        status: 409,
        es: "Anota el resultado del registro antes de aprobar.",
        en: "Record the registry result before approving.",
    },
    registry_mismatch: {
        status: 409,
        es: "No se puede aprobar una cédula que no coincide con el registro.",
        en: "A license that does not match the registry cannot be approved.",
    },
    identity_not_approved: {
        status: 409,
        es: "La identidad debe estar aprobada antes que una cédula.",
        en: "The identity must be approved before a license.",
    },
    license_taken: {
        status: 409,
        es: "Esta cédula ya está aprobada en otra cuenta.",
        en: "This license is already approved on another account.",
    },
})
