import { defineTexts } from "../defineTexts"

export const profiles = defineTexts({
    es: {
        title: "Perfil",
        unverifiedNotice:
            "Este perfil no ha completado la verificación de identidad y cédula profesional.",
        ownUnverifiedNotice:
            "Los clientes verán tu perfil como «Sin verificar» hasta que aprobemos tu identidad y tu cédula.",
        openVerification: "Ir a verificación",
        about: "Acerca de",
        training: "Formación",
        trainingNote: "Según la indica el profesional.",
        message: "Mensaje",
        edit: "Editar perfil",
        share: "Compartir perfil",
        copyLink: "Copiar enlace",
        copied: "Enlace copiado",
        notCopied: "No pudimos copiar el enlace.",
        listing: {
            label: "Mostrar en el sitio público",
            off: "Solo te ven las personas con cuenta.",
            waiting: "Aparecerás cuando tu perfil esté verificado.",
            public: "Cualquiera puede ver tu perfil, también en buscadores.",
        },
        form: {
            setupTitle: "Tu perfil profesional",
            setupIntro:
                "Así te verán los clientes. Después verificaremos tu identidad y tu cédula.",
            saveAndContinue: "Guardar y continuar",
            addPhoto: "Agregar foto",
            changePhoto: "Cambiar foto",
            removePhoto: "Quitar foto",
            uploading: "Subiendo la foto",
            checkFields: "Revisa los datos marcados.",
            name: "Nombre",
            nameHint: "Debe coincidir con tu identificación oficial.",
            profession: "Profesión",

            specialties: "Especialidades",
            specialtiesHint: "Elige o escribe hasta {{most}}.",
            specialtiesFull: "Ya tienes {{most}}. Quita una para agregar otra.",
            addSpecialty: "Agregar especialidad",
            city: "Ciudad",
            bio: "Acerca de ti",
            bioPlaceholder: "Cuenta a quién ayudas y cómo trabajas.",
            addTraining: "Agregar formación",
            trainingEntry: "Formación {{number}}",
            degree: "Título o grado",
            institution: "Institución",
            year: "Año",
        },
        renaming: {
            title: "¿Cambiar tu nombre?",
            message:
                "Tus credenciales aprobadas volverán a revisión, y tu perfil no tendrá insignias hasta que las aprobemos con el nombre nuevo.",
            confirm: "Cambiar nombre",
        },
        retraining: {
            title: "¿Cambiar de profesión?",
            message:
                "No tienes una cédula aprobada en la profesión nueva. Tu perfil aparecerá sin verificar hasta que aprobemos una.",
            confirm: "Cambiar profesión",
        },
    },
    en: {
        title: "Profile",
        unverifiedNotice:
            "This profile has not completed the check of identity and professional license.",
        ownUnverifiedNotice:
            "Clients will see your profile as “Not verified” until we approve your identity and your license.",
        openVerification: "Go to verification",
        about: "About",
        training: "Training",
        trainingNote: "As stated by the professional.",
        message: "Message",
        edit: "Edit profile",
        share: "Share profile",
        copyLink: "Copy link",
        copied: "Link copied",
        notCopied: "We could not copy the link.",
        listing: {
            label: "Show on the public site",
            off: "Only people with an account can see you.",
            waiting: "You will appear once your profile is verified.",
            public: "Anyone can see your profile, search engines too.",
        },
        form: {
            setupTitle: "Your professional profile",
            setupIntro:
                "This is how clients will see you. Next we will verify your identity and your license.",
            saveAndContinue: "Save and continue",
            addPhoto: "Add photo",
            changePhoto: "Change photo",
            removePhoto: "Remove photo",
            uploading: "Uploading the photo",
            checkFields: "Check the marked fields.",
            name: "Name",
            nameHint: "It must match your official ID.",
            profession: "Profession",

            specialties: "Specialties",
            specialtiesHint: "Choose or type up to {{most}}.",
            specialtiesFull: "You have {{most}}. Remove one to add another.",
            addSpecialty: "Add specialty",
            city: "City",
            bio: "About you",
            bioPlaceholder: "Say whom you help and how you work.",
            addTraining: "Add training",
            trainingEntry: "Training {{number}}",
            degree: "Degree",
            institution: "Institution",
            year: "Year",
        },
        renaming: {
            title: "Change your name?",
            message:
                "Your approved credentials will go back to review, and your profile will have no badges until we approve them under the new name.",
            confirm: "Change name",
        },
        retraining: {
            title: "Change your profession?",
            message:
                "You have no approved license in the new profession. Your profile will show as not verified until we approve one.",
            confirm: "Change profession",
        },
    },
})
