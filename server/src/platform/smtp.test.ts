import { execFileSync } from "node:child_process"
import { readFileSync } from "node:fs"
import { join } from "node:path"
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest"
import { startCommand } from "../testing/command"
import { createTestData } from "../testing/databases"
import { startMailbox } from "../testing/mailbox"
import { createRequester, ok } from "../testing/requests"
import { Outage } from "./errors"
import { createSmtpMailer } from "./smtp"

// Loopback too, in a spelling that the mailer takes for another machine.
const REMOTE = "[::ffff:127.0.0.1]"
const [USER, PASSWORD] = ["avisos@avalado.test", "p@ss:w/rd#ñ%"]
const MAIL = { to: "ana@example.test", subject: "Hola", text: "Hola" }

let data: Awaited<ReturnType<typeof createTestData>>
let certificate: string
let key: string
beforeAll(async () => {
    data = await createTestData()
    certificate = join(data.environment.DATA_DIR, "certificate.pem")
    key = join(data.environment.DATA_DIR, "key.pem")
    const request =
        "req -x509 -newkey rsa:2048 -nodes -subj /CN=mail -addext subjectAltName=IP:::ffff:127.0.0.1"
    execFileSync(
        "openssl",
        [...request.split(" "), "-keyout", key, "-out", certificate],
        { stdio: "ignore" },
    )
})
afterAll(() => data.remove())

/** It takes mail only after a password, and a password only over TLS. */
async function startGuarded(scheme: string, options = {}) {
    const logins: string[] = []
    const mailbox = await startMailbox({
        key: readFileSync(key),
        cert: readFileSync(certificate),
        secure: scheme === "smtps",
        authOptional: false,
        disabledCommands: [],
        onAuth({ username, password }, _session, done) {
            logins.push(password)
            if (username === USER && password === PASSWORD)
                done(null, { user: username })
            else done(new Error("Wrong password"))
        },
        ...options,
    })
    onTestFinished(mailbox.stop)
    const { port } = new URL(mailbox.environment.SMTP_URL)
    const urlAt = (host: string, password = PASSWORD) =>
        `${scheme}://${[USER, password].map(encodeURIComponent).join(":")}@${host}:${port}`
    return { ...mailbox, logins, urlAt }
}

test.each(["smtp", "smtps"])(
    "%s:// signs in over TLS to a server whose certificate is trusted",
    async (scheme) => {
        const mailbox = await startGuarded(scheme)
        const server = await startCommand(["serve", "--port=0"], {
            ...data.environment,
            ...mailbox.environment,
            SMTP_URL: mailbox.urlAt(REMOTE),
            NODE_EXTRA_CA_CERTS: certificate,
        })
        onTestFinished(async () => void (await server.stop()))
        const email = `${scheme}@example.test`
        await ok(
            createRequester(server.url).post("/auth/register", {
                email,
                password: "clave secreta",
            }),
        )
        await vi.waitUntil(() => mailbox.mailsTo(email).length > 0, 10_000)
        expect(mailbox.logins).toEqual([PASSWORD])
    },
)

test.each([
    ["an unknown certificate", "smtp", {}, /self.signed/],
    ["an unknown certificate", "smtps", {}, /self.signed/],
    [
        "no TLS",
        "smtp",
        { disabledCommands: ["STARTTLS"], allowInsecureAuth: true },
        /STARTTLS/,
    ],
])(
    "another machine with %s gets no password over %s://",
    async (_fault, scheme, options, reason) => {
        const mailbox = await startGuarded(scheme, options)
        const mailer = createSmtpMailer(mailbox.urlAt(REMOTE), USER)
        const failure = await mailer.send(MAIL).catch((error) => error)
        expect(failure).toBeInstanceOf(Outage)
        expect(failure.cause.message).toMatch(reason)
        expect(mailbox.logins).toEqual([])
    },
)

test("a relay on this machine needs no trusted certificate, and a wrong password is an outage", async () => {
    const mailbox = await startGuarded("smtp")
    await createSmtpMailer(mailbox.urlAt("127.0.0.1"), USER).send(MAIL)
    expect(mailbox.mailsTo(MAIL.to)).toHaveLength(1)

    const refused = createSmtpMailer(mailbox.urlAt("127.0.0.1", "otra"), USER)
    await expect(refused.check()).rejects.toBeInstanceOf(Outage)
    await expect(refused.send(MAIL)).rejects.toBeInstanceOf(Outage)
})
