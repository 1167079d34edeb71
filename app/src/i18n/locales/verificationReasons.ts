import { defineTexts } from "../defineTexts"

export const verificationReasons = defineTexts({
    es: {
        reason: {
            unreadable: "Las fotos no se leen bien",
            incomplete: "Falta un lado o está recortada",
            expired: "La identificación está vencida",
            unaccepted_document: "No es un documento aceptado",
            identity_mismatch: "Los datos no coinciden con la cuenta",
            selfie_required: "Hace falta una selfie",
            not_in_registry: "El número no está en el registro",
            registry_mismatch: "No coincide con el registro",
            wrong_profession: "La cédula es de otra profesión",
            state_license: "Es una cédula estatal",
            sanctioned: "El registro muestra una sanción",
            already_in_use: "Ya se usa en otra cuenta",
            suspected_fraud: "No se pudo confirmar su autenticidad",
            other: "Otro motivo",
        },
        remedy: {
            unreadable:
                "Tómalas de nuevo con buena luz, sin flash y con el texto enfocado.",
            incomplete:
                "Envía el frente y el reverso, con las cuatro esquinas a la vista.",
            expired: "Envía una identificación vigente.",
            unaccepted_document:
                "Envía tu INE, pasaporte, tarjeta de residencia o CURP biométrica. La cédula no sirve como identificación.",
            identity_mismatch:
                "Tu nombre, foto y fecha de nacimiento deben ser los de tu identificación. Corrige tu perfil y envíala de nuevo. Si el error está en la fecha, escríbenos desde Ajustes.",
            selfie_required:
                "Envíala de nuevo, con una selfie en la que la sostengas junto a tu cara.",
            not_in_registry:
                "Revisa el número en el Registro Nacional de Profesionistas y corrígelo.",
            registry_mismatch:
                "El nombre, la profesión y la institución deben ser los que muestra el registro. Revísalos y envíala de nuevo.",
            wrong_profession:
                "Elige la profesión que dice tu cédula, o envía la cédula de la que ejerces.",
            state_license:
                "Envía el número de tu cédula federal, la que expide la SEP.",
            sanctioned:
                "Podrás enviarla de nuevo cuando la sanción ya no aparezca en el registro.",
            already_in_use:
                "Si tienes otra cuenta, entra con ella. Si alguien usa tus datos, escríbenos desde Ajustes.",
            suspected_fraud:
                "Envía el original, sin editar. Si crees que es un error, escríbenos desde Ajustes.",
            other: "Corrige lo que se indica y envíala de nuevo.",
        },
        reopened: {
            renamed: "Volvió a revisión porque cambió el nombre del perfil.",
            identity_revoked:
                "Volvió a revisión porque se revocó la identidad.",
            identity_changed:
                "Volvió a revisión porque la nueva identificación tiene otros datos.",
        },
    },
    en: {
        reason: {
            unreadable: "The photos are hard to read",
            incomplete: "A side is missing or cut off",
            expired: "The ID has expired",
            unaccepted_document: "Not an accepted document",
            identity_mismatch: "The details do not match the account",
            selfie_required: "A selfie is needed",
            not_in_registry: "The number is not in the registry",
            registry_mismatch: "It does not match the registry",
            wrong_profession: "The license is for another profession",
            state_license: "It is a state license",
            sanctioned: "The registry shows a sanction",
            already_in_use: "Already used by another account",
            suspected_fraud: "It could not be confirmed as genuine",
            other: "Another reason",
        },
        remedy: {
            unreadable:
                "Take them again in good light, without flash, with the text in focus.",
            incomplete:
                "Send the front and the back, with all four corners in view.",
            expired: "Send an ID that is still valid.",
            unaccepted_document:
                "Send your INE, passport, residence card or biometric CURP. A license is not an ID.",
            identity_mismatch:
                "Your name, photo and birth date must be those on your ID. Correct your profile and send it again. If the birth date is wrong, write to us from Settings.",
            selfie_required:
                "Send it again, with a selfie in which you hold it beside your face.",
            not_in_registry:
                "Check the number in the National Registry of Professionals and correct it.",
            registry_mismatch:
                "The name, profession and institution must be those that the registry shows. Check them and send it again.",
            wrong_profession:
                "Choose the profession on your license, or send the license for the one you practice.",
            state_license:
                "Send the number of your federal license, the one that the SEP issues.",
            sanctioned:
                "You can send it again once the registry no longer shows the sanction.",
            already_in_use:
                "If you have another account, sign in to it. If someone is using your details, write to us from Settings.",
            suspected_fraud:
                "Send the original, unedited. If you think this is a mistake, write to us from Settings.",
            other: "Correct what is pointed out and send it again.",
        },
        reopened: {
            renamed:
                "It is under review again because the name on the profile changed.",
            identity_revoked:
                "It is under review again because the identity was revoked.",
            identity_changed:
                "It is under review again because the new ID has different details.",
        },
    },
})
