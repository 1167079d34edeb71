import { defineTexts } from "../defineTexts"

export const verificationForms = defineTexts({
    es: {
        capture: {
            title: "Tu identificación",
            privacyTitle: "Antes de empezar",
            privacy: {
                purpose: "Usamos estas fotos solo para confirmar quién eres.",
                access: "Se guardan cifradas y solo las ve el equipo de revisión. Nunca aparecen en tu perfil.",
                retention:
                    "Se borran {{days}} días después de la decisión, o en cuanto retires tu solicitud.",
            },
            fullNotice: "Leer el aviso de privacidad",
            agree: "Aceptar y continuar",
            type: "¿Qué identificación vas a usar?",
            tips: "Ponla sobre una superficie lisa, con buena luz y sin flash. Deben verse las cuatro esquinas y leerse todo el texto.",
            passportPage: "Página con tu foto",
            tip: {
                front: "El lado con tu foto y tu nombre.",
                back: "El otro lado, completo y sin dedos encima.",
                selfie: "Sostén la identificación junto a tu cara.",
            },
            camera: "Tomar foto",
            retake: "Repetir",
            library: "Elegir foto",
            missing_one: "Falta: {{pages}}",
            missing_other: "Faltan: {{pages}}",
            uploading: "Subiendo foto {{current}} de {{total}}",
            kept: "Tus fotos siguen guardadas en este dispositivo.",
        },
        license: {
            title: "Tu cédula",
            intro: "Una persona la buscará en el Registro Nacional de Profesionistas. Al aprobarse, el número y la institución aparecerán en tu insignia.",
            number: "Número de cédula",
            numberHint: "El de tu cédula federal (SEP), no el de una estatal.",
            profession: "Profesión",
            otherProfession:
                "Tendrá su insignia, pero tu perfil solo se verifica con la cédula de su profesión: {{profession}}.",
            institution: "Institución",
            institutionExample: "UNAM, IPN, Universidad de…",
            specialty: "Especialidad que respalda",
            specialtyHint:
                "Solo si es una cédula de especialidad o de posgrado.",
            noSpecialty: "Ninguna",
        },
    },
    en: {
        capture: {
            title: "Your ID",
            privacyTitle: "Before you start",
            privacy: {
                purpose: "We use these photos only to confirm who you are.",
                access: "They are stored encrypted and only the review team sees them. They never appear on your profile.",
                retention:
                    "They are erased {{days}} days after the decision, or as soon as you withdraw your request.",
            },
            fullNotice: "Read the privacy notice",
            agree: "Agree and continue",
            type: "Which ID will you use?",
            tips: "Lay it on a plain surface in good light, without flash. All four corners must show and all the text must be readable.",
            passportPage: "Photo page",
            tip: {
                front: "The side with your photo and name.",
                back: "The whole other side, with no fingers over it.",
                selfie: "Hold the ID beside your face.",
            },
            camera: "Take photo",
            retake: "Retake",
            library: "Choose photo",
            missing_one: "Photo needed: {{pages}}",
            missing_other: "Photos needed: {{pages}}",
            uploading: "Uploading photo {{current}} of {{total}}",
            kept: "Your photos are still saved on this device.",
        },
        license: {
            title: "Your license",
            intro: "A person will look it up in the National Registry of Professionals. Once approved, its number and institution appear on your badge.",
            number: "License number",
            numberHint:
                "The number of your federal (SEP) license, not a state one.",
            profession: "Profession",
            otherProfession:
                "It will get its badge, but your profile is verified only by a license in its own profession: {{profession}}.",
            institution: "Institution",
            institutionExample: "UNAM, IPN, Universidad de…",
            specialty: "Specialty it covers",
            specialtyHint: "Only for a specialty or graduate license.",
            noSpecialty: "None",
        },
    },
})
