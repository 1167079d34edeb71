import type { Logger } from "pino"
import type { Settings } from "./settings"
import { createSmsGateway } from "./smsGateway"
import { createSmtpMailer } from "./smtp"

export interface Mail {
    to: string
    subject: string
    text: string
}

export interface Mailer {
    send(mail: Mail): Promise<void>
    /** Fails as `send` would when the mail server is down, but sends nothing. */
    check(): Promise<void>
}

export interface SmsSender {
    send(message: { to: string; text: string }): Promise<void>
}

/** Null turns off whatever needs that channel. */
export interface Messengers {
    mail: Mailer | null
    sms: SmsSender | null
}

function demoMessengers(log: Logger): Messengers {
    return {
        mail: {
            // Plain text, so that a link in it can be opened from the terminal.
            async send({ to, subject, text }) {
                if (!log.isLevelEnabled("warn")) return
                console.log(`\nMail to ${to}: ${subject}\n\n${text}`)
            },
            check: async () => undefined,
        },
        sms: { send: async () => log.debug("demo code not sent") },
    }
}

export function createMessengers(settings: Settings, log: Logger): Messengers {
    if (settings.mode === "demo") return demoMessengers(log)
    const { SMTP_URL, MAIL_FROM, SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN } = settings
    return {
        mail:
            SMTP_URL && MAIL_FROM
                ? createSmtpMailer(SMTP_URL, MAIL_FROM)
                : null,
        sms: SMS_GATEWAY_URL
            ? createSmsGateway(SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN)
            : null,
    }
}
