import { createTransport } from "nodemailer"
import { Outage } from "./errors"
import type { Mailer } from "./messengers"

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i
// Under the app's 15 seconds, so that it hears the 503.
const TIMEOUT_MS = 8000

function fail(cause: unknown): never {
    throw new Outage("The mail server failed", { cause })
}

export function createSmtpMailer(url: string, from: string): Mailer {
    const isLocal = LOOPBACK.test(new URL(url).hostname)
    const transport = createTransport({
        url,
        // Reset links must not cross a network in the clear.
        requireTLS: !isLocal,
        // A relay on this machine offers STARTTLS, but no certificate names loopback.
        tls: { rejectUnauthorized: !isLocal },
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
    })
    return {
        async send({ to, subject, text }) {
            await transport.sendMail({ from, to, subject, text }).catch(fail)
        },
        async check() {
            await transport.verify().catch(fail)
        },
    }
}
