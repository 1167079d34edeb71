import { once } from "node:events"
import type { AddressInfo } from "node:net"
import { text } from "node:stream/consumers"
import { SMTPServer, type SMTPServerOptions } from "smtp-server"

function decodeQuotedPrintable(raw: string) {
    const bytes = raw
        .replaceAll("=\r\n", "")
        .replace(/=([0-9A-F]{2})/g, (_, hex) =>
            String.fromCharCode(parseInt(hex, 16)),
        )
    return Buffer.from(bytes, "latin1").toString()
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox(options: SMTPServerOptions = {}) {
    const mails: { to: string; text: string }[] = []
    const state = { isDown: false }
    const server = new SMTPServer({
        authOptional: true,
        disabledCommands: ["STARTTLS"],
        disableReverseLookup: true,
        onConnect: (_session, done) =>
            done(state.isDown ? new Error("Down") : undefined),
        async onData(stream, { envelope }, done) {
            const body = decodeQuotedPrintable(await text(stream))
            for (const { address } of envelope.rcptTo)
                mails.push({ to: address, text: body })
            done()
        },
        ...options,
    })
    // A client that refuses the certificate hangs up.
    server.on("error", () => undefined)
    const listener = server.listen(0, "127.0.0.1")
    await once(listener, "listening")
    const mailsTo = (to: string) => mails.filter((mail) => mail.to === to)
    return {
        state,
        mailsTo,
        environment: {
            SMTP_URL: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
            MAIL_FROM: "Avalado <avisos@avalado.test>",
            PUBLIC_URL: "https://avalado.test",
        },
        /** Waits for the next link to that screen of the app. */
        async takeLink(to: string, screen: string) {
            for (let tries = 0; tries < 500; tries++) {
                const mail = mailsTo(to).find(({ text }) =>
                    text.includes(`/app/${screen}?`),
                )
                if (mail) {
                    mails.splice(mails.indexOf(mail), 1)
                    return new URL(/https?:\/\/\S+/.exec(mail.text)![0])
                }
                await new Promise((resolve) => setTimeout(resolve, 20))
            }
            throw new Error(`No ${screen} link reached ${to}`)
        },
        stop: () => new Promise<void>((resolve) => server.close(resolve)),
    }
}
