import type { Logger } from "pino"
import type { Settings } from "./settings"

export interface Mailer {
    send(mail: { to: string; subject: string; text: string }): Promise<void>
}

export interface SmsSender {
    send(message: { to: string; text: string }): Promise<void>
}

/** Null turns off whatever needs that channel. */
export interface Messengers {
    mail: Mailer | null
    sms: SmsSender | null
}

export function createMessengers(settings: Settings, log: Logger): Messengers {
    if (settings.mode === "real") return { mail: null, sms: null }
    return {
        mail: { send: async (mail) => log.warn({ mail }, "demo mail") },
        sms: { send: async () => log.debug("demo code not sent") },
    }
}
