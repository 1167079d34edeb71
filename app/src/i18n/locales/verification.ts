import { defineTexts } from "../defineTexts"
import { verificationForms } from "./verificationForms"
import { verificationReasons } from "./verificationReasons"

export const verification = defineTexts({
    es: {
        ...verificationForms.es,
        ...verificationReasons.es,
        title: "Verificación",
        mark: {
            verified: "Verificado",
            unverified: "Sin verificar",
        },
        kind: {
            identity: "Identidad",
            license: "Cédula profesional",
        },
        numbered: "Cédula {{number}}",
        idType: {
            ine: "INE",
            passport: "Pasaporte",
            residence_card: "Tarjeta de residencia",
            biometric_curp: "CURP biométrica",
        },
        page: {
            front: "Frente",
            back: "Reverso",
            selfie: "Selfie",
        },
        state: {
            pending: "En revisión",
            approved: "Aprobada",
            rejected: "Rechazada",
            revoked: "Revocada",
            withdrawn: "Retirada",
            replaced: "Reemplazada",
        },
        standing: {
            verified: "Tu perfil está verificado",
            pending: "Tu verificación está en curso",
            rejected: "Hay algo que corregir",
            unverified: "Tu perfil aún no está verificado",
        },
        next: {
            done: "Los clientes ven tus insignias y te encuentran al buscar solo verificados.",
            both: "Envía tu identificación y tu cédula. Una persona de nuestro equipo revisa las dos.",
            identity:
                "Falta tu identificación. La cédula se aprueba después de ella.",
            license:
                "Falta la cédula de la profesión de tu perfil: {{profession}}.",
            wait: "Una persona revisará lo que enviaste. Te avisaremos en cuanto decida.",
            correct:
                "Abajo está el motivo y cómo resolverlo. Después, envíala de nuevo.",
        },
        onward: {
            wait: "Mientras tanto, agrega tus servicios",
            done: "Ver mi perfil",
        },
        card: {
            notSent: "Sin enviar",
            identityNeed:
                "INE, pasaporte, tarjeta de residencia o CURP biométrica",
            licenseNeed: "El número de tu cédula federal",
            sendIdentity: "Enviar identificación",
            addLicense: "Agregar cédula",
            addAnother: "Agregar otra cédula",
            renew: "Actualizar identificación",
            identityNext: "Una persona comparará las fotos con tu perfil.",
            licenseNext: "Una persona la buscará en el registro nacional.",
            afterIdentity:
                "Se buscará en el registro nacional y podrá aprobarse después de tu identidad.",
            shown: "Su insignia ya aparece en tu perfil.",
            photosUntil: "Borraremos las fotos el {{date}}.",
            backs: "Respalda: {{specialty}}.",
            message: "Quien revisó escribió: «{{message}}»",
            resubmit: "Corregir y reenviar",
            withdraw: "Retirar",
        },
        withdraw: {
            title: "¿Retirar la solicitud?",
            identity:
                "Borraremos las fotos. Podrás enviar otra identificación cuando quieras.",
            license:
                "Saldrá de la fila de revisión. Podrás enviarla de nuevo cuando quieras.",
            done: "Solicitud retirada",
        },
        submit: "Enviar a revisión",
        submitted: "Enviada a revisión",
        badge: {
            section: "Credenciales",
            identity: "Identidad verificada",
            license: "Cédula verificada",
            identityLine: "Identificación oficial",
            identityChecked:
                "Una persona de nuestro equipo revisó una identificación oficial vigente y confirmó que corresponde al nombre de este perfil.",
            licenseChecked:
                "Una persona de nuestro equipo buscó esta cédula en el Registro Nacional de Profesionistas y confirmó que pertenece a quien mostró la identificación.",
            checkedOn: "Fecha de revisión",
            backed: "Con cédula verificada",
            declared: "Declaradas por su titular, sin verificar",
            specialties: "Especialidades",
        },
        registry: {
            copy: "Copiar número",
            copied: "Número copiado",
            notCopied: "No se pudo copiar el número.",
            open: "Abrir registro",
        },
    },
    en: {
        ...verificationForms.en,
        ...verificationReasons.en,
        title: "Verification",
        mark: {
            verified: "Verified",
            unverified: "Not verified",
        },
        kind: {
            identity: "Identity",
            license: "Professional license",
        },
        numbered: "License {{number}}",
        idType: {
            ine: "INE voter card",
            passport: "Passport",
            residence_card: "Residence card",
            biometric_curp: "Biometric CURP",
        },
        page: {
            front: "Front",
            back: "Back",
            selfie: "Selfie",
        },
        state: {
            pending: "Under review",
            approved: "Approved",
            rejected: "Rejected",
            revoked: "Revoked",
            withdrawn: "Withdrawn",
            replaced: "Replaced",
        },
        standing: {
            verified: "Your profile is verified",
            pending: "Your verification is under way",
            rejected: "Something needs correcting",
            unverified: "Your profile is not verified yet",
        },
        next: {
            done: "Clients see your badges and find you when they search verified only.",
            both: "Send your ID and your license. A person on our team checks both.",
            identity:
                "We still need your ID. A license can be approved only after it.",
            license:
                "We still need your license for the profession on your profile: {{profession}}.",
            wait: "A person will check what you sent. We will tell you as soon as they decide.",
            correct:
                "The reason, and how to put it right, are below. Then send it again.",
        },
        onward: {
            wait: "Meanwhile, add your services",
            done: "See my profile",
        },
        card: {
            notSent: "Not sent",
            identityNeed: "INE, passport, residence card or biometric CURP",
            licenseNeed: "The number of your federal license",
            sendIdentity: "Send ID",
            addLicense: "Add license",
            addAnother: "Add another license",
            renew: "Update ID",
            identityNext: "A person will compare the photos with your profile.",
            licenseNext: "A person will look it up in the national registry.",
            afterIdentity:
                "It will be looked up in the national registry, and can be approved after your identity.",
            shown: "Its badge is on your profile.",
            photosUntil: "We will erase the photos on {{date}}.",
            backs: "It covers {{specialty}}.",
            message: "From the reviewer: “{{message}}”",
            resubmit: "Correct and resend",
            withdraw: "Withdraw",
        },
        withdraw: {
            title: "Withdraw this request?",
            identity:
                "We will erase the photos. You can send another ID whenever you like.",
            license:
                "It will leave the review queue. You can send it again whenever you like.",
            done: "Request withdrawn",
        },
        submit: "Send for review",
        submitted: "Sent for review",
        badge: {
            section: "Credentials",
            identity: "Identity verified",
            license: "License verified",
            identityLine: "Official ID",
            identityChecked:
                "A person on our team examined a valid official ID and confirmed that it belongs to the name on this profile.",
            licenseChecked:
                "A person on our team looked this license up in the National Registry of Professionals and confirmed that it belongs to the holder of the ID.",
            checkedOn: "Checked on",
            backed: "Backed by a verified license",
            declared: "Self-declared, not verified",
            specialties: "Specialties",
        },
        registry: {
            copy: "Copy number",
            copied: "Number copied",
            notCopied: "The number could not be copied.",
            open: "Open registry",
        },
    },
})
