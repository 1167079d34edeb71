import { defineErrors } from "../core/errors"

export const moderationErrors = defineErrors({
    own_matter: {
        status: 403,
        es: "Otra persona del equipo debe decidir sobre tu cuenta y tu contenido.",
        en: "Another staff member must decide on your own account and content.",
    },
    already_reported: {
        status: 409,
        es: "Ya lo reportaste. Nuestro equipo lo está revisando.",
        en: "You have already reported this. Our team is reviewing it.",
    },
    own_content: {
        status: 409,
        es: "No puedes reportar tu propio contenido.",
        en: "You cannot report your own content.",
    },
    report_closed: {
        status: 409,
        es: "Este reporte ya fue atendido.",
        en: "This report has already been handled.",
    },
    nothing_to_remove: {
        status: 409,
        es: "Ya no hay contenido que retirar.",
        en: "There is no content left to remove.",
    },
    author_deleted: {
        status: 409,
        es: "Esa cuenta ya se eliminó. Retira el contenido o descarta el reporte.",
        en: "That account has been deleted. Remove the content or dismiss the report.",
    },
    not_suspended: {
        status: 409,
        es: "Esta cuenta no está suspendida.",
        en: "This account is not suspended.",
    },
})
