import { defineTexts } from "../defineTexts"

export const chat = defineTexts({
    es: {
        list: {
            title: "Chats",
            empty: "Aún no tienes conversaciones",
            emptyDetail:
                "Escríbele a un profesional desde su perfil o desde una cita.",
            search: "Buscar profesionales",
            yours: "Tú: {{text}}",
        },
        thread: {
            title: "Chat",
            messages: "Mensajes",
            empty: "Escribe el primer mensaje",
            emptyDetail:
                "Solo ustedes dos pueden ver esta conversación en la app.",
            unavailable: "Esta conversación ya no está disponible.",
            offline: "Sin conexión. Tus mensajes se enviarán al reconectar.",
            reconnecting: "Conectando… Tus mensajes se enviarán solos.",
            openProfile: "Ver el perfil de {{name}}",
            today: "Hoy",
            yesterday: "Ayer",
            image: "Foto",
            openImage: "Ver la foto",
        },
        state: {
            queued: "En cola",
            sending: "Enviando",
            sent: "Enviado",
            read: "Leído",
            refused: "No se envió",
        },
        composer: {
            label: "Mensaje",
            placeholder: "Escribe un mensaje",
            send: "Enviar",
            attach: "Adjuntar una foto",
            detach: "Quitar la foto",
            leaveQuestion: "¿Salir sin enviar la foto?",
            stay: "Seguir aquí",
            uploading: "Subiendo la foto",
            attached: "Foto lista para enviar",
            photoOffline:
                "Necesitas conexión para enviar la foto. Quítala para enviar solo el texto.",
            tooLong:
                "El máximo es {{most}} caracteres. Quita {{extra}} o divide el mensaje.",
            queueFull:
                "Tienes demasiados mensajes sin enviar. Espera a que salgan o elimina alguno.",
        },
        inbox: {
            title: "Notificaciones",
            empty: "No tienes notificaciones",
            emptyDetail:
                "Aquí verás las novedades de tus citas, mensajes y verificación.",
            readAll: "Marcar todo como leído",
            unread: "Sin leer",
        },
        settings: {
            on: "Avisos de citas, mensajes y verificación.",
            off: "Solo las verás en tu lista de notificaciones.",
            allow: "Permitir en este teléfono",
            notAllowed: "Tu teléfono no muestra los avisos de Avalado.",
        },
    },
    en: {
        list: {
            title: "Chats",
            empty: "You have no conversations yet",
            emptyDetail:
                "Message a professional from their profile or from an appointment.",
            search: "Find professionals",
            yours: "You: {{text}}",
        },
        thread: {
            title: "Chat",
            messages: "Messages",
            empty: "Write the first message",
            emptyDetail:
                "Only the two of you can see this conversation in the app.",
            unavailable: "This conversation is no longer available.",
            offline: "You are offline. Messages will send when you reconnect.",
            reconnecting: "Connecting… Your messages will send automatically.",
            openProfile: "View {{name}}'s profile",
            today: "Today",
            yesterday: "Yesterday",
            image: "Photo",
            openImage: "View photo",
        },
        state: {
            queued: "Queued",
            sending: "Sending",
            sent: "Sent",
            read: "Read",
            refused: "Not sent",
        },
        composer: {
            label: "Message",
            placeholder: "Write a message",
            send: "Send",
            attach: "Attach a photo",
            detach: "Remove the photo",
            leaveQuestion: "Leave without sending the photo?",
            stay: "Stay",
            uploading: "Uploading the photo",
            attached: "Photo ready to send",
            photoOffline:
                "The photo needs a connection. Remove it to send only the text.",
            tooLong:
                "The limit is {{most}} characters. Remove {{extra}} or split the message.",
            queueFull:
                "You have too many unsent messages. Wait for them to go, or delete some.",
        },
        inbox: {
            title: "Notifications",
            empty: "You have no notifications",
            emptyDetail:
                "Updates on your appointments, messages and verification appear here.",
            readAll: "Mark all as read",
            unread: "Unread",
        },
        settings: {
            on: "Alerts about appointments, messages and verification.",
            off: "You will see them only in your notifications list.",
            allow: "Allow on this phone",
            notAllowed: "Your phone does not show Avalado's alerts.",
        },
    },
})
