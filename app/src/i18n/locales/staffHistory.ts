import { defineTexts } from "../defineTexts"

export const staffHistory = defineTexts({
    es: {
        history: {
            title: "Historial",
            all: "Ver todo",
            more: "Ver más",
            empty: "Aún no hay actividad en este caso.",
            system: "Automático",
            formerUser: "Cuenta eliminada",
            earlier: "Envíos anteriores",
        },
        action: {
            submitted: "Envío",
            withdrawn: "Solicitud retirada",
            reopened: "De vuelta a revisión",
            replaced: "Reemplazo",
            renamed: "Cambio de nombre",
            profession_changed: "Cambio de profesión",
            claimed: "Caso tomado",
            postponed: "Caso pospuesto",
            photo_viewed: "Foto vista",
            photos_erased: "Fotos borradas",
            registry_matched: "Coincide con el registro",
            registry_mismatched: "No coincide con el registro",
            approved: "Aprobación",
            rejected: "Rechazo",
            revoked: "Revocación",
            report_dismissed: "Reporte descartado",
            content_removed: "Contenido retirado",
            account_suspended: "Cuenta suspendida",
            suspension_lifted: "Suspensión levantada",
        },
        hint: {
            legal_name_agrees: "El nombre legal corresponde al del perfil.",
            legal_name_differs: "El nombre legal es distinto al del perfil.",
            registry_name_agrees:
                "El nombre del registro es el de la identificación.",
            registry_name_partial:
                "El nombre del registro coincide solo en parte con el de la identificación.",
            registry_name_differs:
                "El nombre del registro es distinto al de la identificación.",
            display_name_differs:
                "El nombre del registro es distinto al del perfil.",
            curp_agrees: "La CURP corresponde a la fecha de nacimiento.",
            curp_invalid: "La CURP no es válida. Revisa sus 18 caracteres.",
            curp_birth_date_differs: "La CURP indica otra fecha de nacimiento.",
            curp_on_other_account: "Esta CURP aparece en otra cuenta.",
            number_on_other_account: "Otra cuenta también envió este número.",
            number_approved_elsewhere:
                "Este número ya está aprobado en otra cuenta. No puede aprobarse en las dos.",
            other_profession:
                "La cédula es de una profesión distinta a la del perfil: dará insignia, pero no lo verificará.",
            sanction_recorded: "Hay una sanción anotada.",
            earlier_rejections: "Rechazos anteriores: {{reasons}}.",
        },
    },
    en: {
        history: {
            title: "History",
            all: "See all",
            more: "See more",
            empty: "Nothing has happened on this case yet.",
            system: "Automatic",
            formerUser: "Former user",
            earlier: "Earlier submissions",
        },
        action: {
            submitted: "Submitted",
            withdrawn: "Withdrawn",
            reopened: "Back under review",
            replaced: "Replaced",
            renamed: "Name changed",
            profession_changed: "Profession changed",
            claimed: "Case claimed",
            postponed: "Case postponed",
            photo_viewed: "Photo viewed",
            photos_erased: "Photos erased",
            registry_matched: "Matches the registry",
            registry_mismatched: "Does not match the registry",
            approved: "Approved",
            rejected: "Rejected",
            revoked: "Revoked",
            report_dismissed: "Report dismissed",
            content_removed: "Content removed",
            account_suspended: "Account suspended",
            suspension_lifted: "Suspension lifted",
        },
        hint: {
            legal_name_agrees: "The legal name agrees with the profile’s.",
            legal_name_differs: "The legal name differs from the profile’s.",
            registry_name_agrees: "The registry’s name is the one on the ID.",
            registry_name_partial:
                "The registry’s name only partly matches the one on the ID.",
            registry_name_differs:
                "The registry’s name differs from the one on the ID.",
            display_name_differs:
                "The registry’s name differs from the profile’s.",
            curp_agrees: "The CURP agrees with the birth date.",
            curp_invalid: "The CURP is not valid. Check its 18 characters.",
            curp_birth_date_differs: "The CURP holds another birth date.",
            curp_on_other_account: "This CURP is on another account.",
            number_on_other_account:
                "Another account has also sent this number.",
            number_approved_elsewhere:
                "This number is already approved on another account. It cannot be approved on both.",
            other_profession:
                "The license is in another profession than the profile’s: it gives a badge, but does not verify the profile.",
            sanction_recorded: "A sanction is recorded.",
            earlier_rejections: "Earlier rejections: {{reasons}}.",
        },
    },
})
