import { defineTexts } from "../defineTexts"

export const security = defineTexts({
    es: {
        forgot: "Olvidé mi contraseña",
        reset: {
            title: "Cambiar contraseña",
            intro: "Escribe el correo de tu cuenta y te enviaremos un enlace para elegir otra contraseña.",
            send: "Enviar enlace",
            sent: "Revisa tu correo",
            sentDetail:
                "Si {{email}} tiene una cuenta, recibirá un enlace que vence en una hora. Revisa también el correo no deseado.",
            sendAgain: "Corregir el correo o reenviar",
            newPassword: "Contraseña nueva",
            save: "Guardar contraseña",
            askAgain: "Pedir otro enlace",
            done: "Tu contraseña cambió",
            doneDetail:
                "Cerramos tu sesión en todos tus dispositivos. Entra con la contraseña nueva.",
        },
        confirm: {
            title: "Confirmar correo",
            intro: "Confirma que este correo es tuyo",
            introDetail:
                "Ahí recibirás los avisos de tus citas y de tu verificación.",
            action: "Confirmar mi correo",
            done: "Tu correo está confirmado",
            doneDetail: "Ya puedes agendar citas y enviar mensajes.",
            expired: "Este enlace ya no sirve",
            expiredDetail: "Inicia sesión y pide otro en Ajustes.",
            row: "Confirma tu correo",
            rowDetail:
                "Lo necesitas para agendar y enviar mensajes. Toca para reenviar el enlace a {{email}}.",
            resent: "Enviamos el enlace. Revisa tu correo.",
        },
        factor: {
            title: "Verificación en dos pasos",
            enrol: "Escanea este código con una app de autenticación, o escribe la clave en ella. Te pediremos su código cada vez que entres.",
            picture: "Código QR para tu app de autenticación",
            copy: "Copiar clave",
            copied: "Clave copiada",
            notCopied:
                "No pudimos copiarla. Selecciona la clave para copiarla.",
            code: "Código de tu app de autenticación",
            lost: "¿Perdiste tu teléfono? Pide a quien administra el servidor que restablezca tu acceso.",
        },
    },
    en: {
        forgot: "I forgot my password",
        reset: {
            title: "Change password",
            intro: "Enter your account's email and we will send you a link to choose another password.",
            send: "Send link",
            sent: "Check your email",
            sentDetail:
                "If {{email}} has an account, it will get a link that expires in an hour. Check your spam folder too.",
            sendAgain: "Correct the email or send again",
            newPassword: "New password",
            save: "Save password",
            askAgain: "Ask for another link",
            done: "Your password was changed",
            doneDetail:
                "We signed you out on all your devices. Sign in with the new password.",
        },
        confirm: {
            title: "Confirm email",
            intro: "Confirm that this email is yours",
            introDetail:
                "Notices about your appointments and verification will go there.",
            action: "Confirm my email",
            done: "Your email is confirmed",
            doneDetail: "You can now book appointments and send messages.",
            expired: "This link no longer works",
            expiredDetail: "Sign in and ask for another in Settings.",
            row: "Confirm your email",
            rowDetail:
                "You need it to book and send messages. Tap to send the link again to {{email}}.",
            resent: "We sent the link. Check your email.",
        },
        factor: {
            title: "Two-step verification",
            enrol: "Scan this code with an authenticator app, or type the key into it. We will ask for its code each time you sign in.",
            picture: "QR code for your authenticator app",
            copy: "Copy key",
            copied: "Key copied",
            notCopied: "We could not copy it. Select the key to copy it.",
            code: "Code from your authenticator app",
            lost: "Lost your phone? Ask whoever runs the server to reset your access.",
        },
    },
})
