import { defineTexts } from "../defineTexts"

export const safety = defineTexts({
    es: {
        options: {
            post: "Opciones de la publicación",
            profile: "Reportar o bloquear",
            review: "Opciones de la reseña",
        },
        report: {
            post: "Reportar publicación",
            profile: "Reportar perfil",
            review: "Reportar reseña",
        },
        reason: "Motivo",
        reasons: {
            spam: "Spam",
            false_credentials: "Credenciales falsas",
            offensive: "Ofensivo",
            harassment: "Acoso",
            other: "Otro",
        },
        note: "Nota",
        noteHint:
            "Solo la lee nuestro equipo. La otra persona no sabrá que fuiste tú.",
        sendReport: "Enviar reporte",
        reportSent: "Gracias. Nuestro equipo revisará tu reporte.",
        block: "Bloquear",
        blockAuthor: "Bloquear a quien lo publicó",
        thisPerson: "esta persona",
        blockQuestion: "¿Bloquear a {{name}}?",
        blockWarning:
            "Dejarán de ver el perfil, las publicaciones y los chats de la otra persona, y no podrán agendar entre ustedes. Las citas que ya tienen se conservan.",
        blockDone: "Bloqueaste a esta persona.",
        blockedTitle: "Personas bloqueadas",
        nobodyBlocked: "No has bloqueado a nadie",
        howToBlock:
            "Puedes bloquear a alguien desde su perfil o desde un chat.",
        unblock: "Desbloquear",
        unblockQuestion: "¿Desbloquear a {{name}}?",
        unblockWarning: "Podrá ver tu perfil y escribirte de nuevo.",
        unblockDone: "Desbloqueaste a esta persona.",
        since: "Desde el {{date}}",
        queueTitle: "Reportes",
        noReports: "No hay reportes pendientes",
        targets: {
            post: "Publicación de {{name}}",
            profile: "Perfil de {{name}}",
            review: "Reseña de {{name}}",
        },
        reportCount_one: "{{count}} reporte",
        reportCount_other: "{{count}} reportes",
        quotedNote: "Nota: «{{note}}»",
        noContent: "No hay contenido que mostrar.",
        reportedImage: "Imagen reportada",
        open: { video: "Ver el video", pdf: "Abrir el PDF" },
        openCase: "Revisar sus credenciales",
        actions: {
            dismiss: "Descartar",
            remove: "Retirar contenido",
            suspend: "Suspender cuenta",
        },
        questions: {
            dismiss: "¿Descartar sin tomar medidas?",
            remove: "¿Retirar este contenido?",
            suspend: "¿Suspender esta cuenta?",
        },
        warnings: {
            dismiss:
                "Se cierran todos los reportes sobre esto, y el contenido sigue visible.",
            post: "La publicación y su archivo dejarán de mostrarse. No se puede deshacer.",
            profile:
                "Se borrarán la foto y la presentación del perfil. No se puede deshacer.",
            review: "La reseña se ocultará y dejará de contar en la calificación.",
            suspend:
                "No podrá iniciar sesión, su perfil dejará de mostrarse y se cancelarán sus próximas citas.",
        },
        confirm: {
            dismiss: "Descartar reporte",
            remove: "Retirar",
            suspend: "Suspender",
        },
        done: {
            dismiss: "Reporte descartado.",
            remove: "Retiraste el contenido.",
            suspend: "Cuenta suspendida.",
        },
        suspendedTitle: "Cuentas suspendidas",
        nobodySuspended: "No hay cuentas suspendidas",
        lift: "Reactivar",
        liftQuestion: "¿Reactivar la cuenta de {{name}}?",
        liftWarning:
            "Podrá iniciar sesión y su perfil volverá a mostrarse. Las citas canceladas siguen canceladas.",
        liftDone: "Cuenta reactivada.",
        deletion: {
            title: "Eliminar cuenta",
            warning: "Es permanente: no podremos recuperar tu cuenta.",
            effects: {
                signIn: "Tu sesión se cierra en todos tus dispositivos y tu perfil desaparece.",
                appointments:
                    "Cancelamos tus próximas citas y avisamos a la otra persona.",
                content:
                    "Borramos tus publicaciones, archivos, fotos de identificación y chats.",
                reviews: "Tus reseñas se conservan, sin tu nombre.",
            },
            word: "ELIMINAR",
            prompt: "Escribe {{word}} para confirmar",
            mismatch: "La palabra debe ser {{word}}.",
            confirm: "Eliminar mi cuenta",
            done: "Tu cuenta fue eliminada.",
        },
    },
    en: {
        options: {
            post: "Post options",
            profile: "Report or block",
            review: "Review options",
        },
        report: {
            post: "Report post",
            profile: "Report profile",
            review: "Report review",
        },
        reason: "Reason",
        reasons: {
            spam: "Spam",
            false_credentials: "False credentials",
            offensive: "Offensive",
            harassment: "Harassment",
            other: "Other",
        },
        note: "Note",
        noteHint:
            "Only our team reads it. The other person will not know it was you.",
        sendReport: "Send report",
        reportSent: "Thank you. Our team will review your report.",
        block: "Block",
        blockAuthor: "Block the author",
        thisPerson: "this person",
        blockQuestion: "Block {{name}}?",
        blockWarning:
            "You will no longer see each other's profile, posts or chats, or book with each other. Appointments that you already have remain.",
        blockDone: "You blocked this person.",
        blockedTitle: "Blocked users",
        nobodyBlocked: "You have not blocked anyone",
        howToBlock: "You can block someone from their profile or from a chat.",
        unblock: "Unblock",
        unblockQuestion: "Unblock {{name}}?",
        unblockWarning: "They will be able to see you and write to you again.",
        unblockDone: "You unblocked this person.",
        since: "Since {{date}}",
        queueTitle: "Reports",
        noReports: "No reports are waiting",
        targets: {
            post: "Post by {{name}}",
            profile: "Profile of {{name}}",
            review: "Review by {{name}}",
        },
        reportCount_one: "{{count}} report",
        reportCount_other: "{{count}} reports",
        quotedNote: "Note: “{{note}}”",
        noContent: "There is no content to show.",
        reportedImage: "Reported image",
        open: { video: "Watch the video", pdf: "Open the PDF" },
        openCase: "Review their credentials",
        actions: {
            dismiss: "Dismiss",
            remove: "Remove content",
            suspend: "Suspend account",
        },
        questions: {
            dismiss: "Dismiss without action?",
            remove: "Remove this content?",
            suspend: "Suspend this account?",
        },
        warnings: {
            dismiss:
                "Every report on this is closed, and the content stays up.",
            post: "The post and its file will no longer be shown. This cannot be undone.",
            profile:
                "The profile's photo and bio will be erased. This cannot be undone.",
            review: "The review will be hidden and will no longer count in the rating.",
            suspend:
                "They will be signed out and hidden, and their upcoming appointments will be cancelled.",
        },
        confirm: {
            dismiss: "Dismiss report",
            remove: "Remove",
            suspend: "Suspend",
        },
        done: {
            dismiss: "Report dismissed.",
            remove: "You removed the content.",
            suspend: "Account suspended.",
        },
        suspendedTitle: "Suspended accounts",
        nobodySuspended: "No accounts are suspended",
        lift: "Reinstate",
        liftQuestion: "Reinstate {{name}}?",
        liftWarning:
            "They can sign in and their profile shows again. Cancelled appointments stay cancelled.",
        liftDone: "Account reinstated.",
        deletion: {
            title: "Delete account",
            warning: "This is permanent: we cannot bring your account back.",
            effects: {
                signIn: "You are signed out on every device, and your profile disappears.",
                appointments:
                    "We cancel your upcoming appointments and tell the other person.",
                content: "We erase your posts, files, ID photos and chats.",
                reviews: "Your reviews stay, without your name.",
            },
            word: "DELETE",
            prompt: "Type {{word}} to confirm",
            mismatch: "The word must be {{word}}.",
            confirm: "Delete my account",
            done: "Your account was deleted.",
        },
    },
})
