import { afterAll, afterEach, describe, expect, test } from "vitest"
import { DAY_MS, HOUR_MS } from "../platform/clock"
import { startMailbox } from "../testing/mailbox"
import { createClient } from "../testing/people"
import { createRequester, ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { requireConfirmedEmail } from "./emailConfirmation"
import { openSession } from "./sessions"
import { addStaff } from "./staff"
import { readUser } from "./users"

const mailbox = await startMailbox()
const server = useServer({
    mode: "real",
    environment: { ...mailbox.environment, LOG_LEVEL: "silent" },
})
afterEach(() => void (mailbox.state.isDown = false))
afterAll(mailbox.stop)

const password = "la primera clave"
const post = (path: string, body: object) => server.anonymous.post(path, body)
const takeToken = async (email: string, screen: string) =>
    (await mailbox.takeLink(email, screen)).searchParams.get("token")

async function signUp(email: string) {
    const session = await ok(post("/auth/register", { email, password }))
    return {
        ...session,
        ...createRequester(server.url, () => session.accessToken),
    }
}

async function askForReset(email: string) {
    await ok(post("/auth/reset/request", { email }))
    return takeToken(email, "reset-password")
}

describe("password reset", () => {
    test("a link works once, ends every sign-in and lifts the lock", async () => {
        const email = "ana@example.test"
        const ana = await signUp(email)
        for (let i = 0; i < 11; i++)
            await post("/auth/login", { email, password: "otra" })
        await ok(post("/auth/reset/request", { email: " ANA@example.test" }))
        const link = await mailbox.takeLink(email, "reset-password")
        expect(link.origin).toBe("https://avalado.test")
        const body = {
            token: link.searchParams.get("token"),
            password: "la segunda clave",
        }
        const before = await readUser(server.db, ana.user.id)

        const replies = await Promise.all([
            post("/auth/reset", body),
            post("/auth/reset", body),
        ])

        expect(replies.map(({ status }) => status).sort()).toEqual([204, 422])
        expect((await ana.get("/me")).status).toBe(401)
        expect((await post("/auth/refresh", ana)).status).toBe(401)
        expect((await post("/auth/login", { email, password })).status).toBe(
            401,
        )
        expect((await post("/auth/login", { ...body, email })).status).toBe(200)
        // A sign-in that checked the old password just before the reset.
        await expect(openSession(server.context, before)).rejects.toThrow(
            "wrong_password",
        )
    })

    test("a late, altered or other kind of link is refused", async () => {
        const email = "beto@example.test"
        await signUp(email)
        const token = await askForReset(email)
        const [id, expiry, signature] = token.split("_")
        const other = await createClient(server)
        const reset = async (token: string) =>
            (await post("/auth/reset", { token, password })).body.code
        for (const wrong of [
            `${other.id}_${expiry}_${signature}`,
            `${id}_${Number(expiry) + DAY_MS}_${signature}`,
            `${id}_${expiry}_ñ`,
            await takeToken(email, "confirm-email"),
            "\0",
            "",
        ]) {
            expect(await reset(wrong)).toBe("link_expired")
        }
        server.clock.advance(HOUR_MS)
        expect(await reset(token)).toBe("link_expired")
    })

    test("unknown emails and staff yet to enrol get the same answer, and no mail", async () => {
        await addStaff(server.context, "nueva@example.test")
        for (const email of ["nadie@example.test", "nueva@example.test"]) {
            expect((await post("/auth/reset/request", { email })).status).toBe(
                204,
            )
        }
        await signUp("carla@example.test")
        await askForReset("carla@example.test")
        expect(mailbox.mailsTo("nadie@example.test")).toEqual([])
        expect(mailbox.mailsTo("nueva@example.test")).toEqual([])
    })

    test("an outage is a 503 that spends none of the five requests an hour", async () => {
        const request = async () =>
            (await post("/auth/reset/request", { email: "dora@example.test" }))
                .status
        mailbox.state.isDown = true
        expect(await request()).toBe(503)
        mailbox.state.isDown = false
        for (let i = 0; i < 5; i++) expect(await request()).toBe(204)
        expect(await request()).toBe(429)
    })
})

describe("address confirmation", () => {
    const gate = (id: string, context = server.context) =>
        requireConfirmedEmail(server.db, context, id)

    test("the mailed link opens booking and chat", async () => {
        const eva = await signUp("eva@example.test")
        await expect(gate(eva.user.id)).rejects.toThrow("email_unconfirmed")
        expect((await eva.get("/me/email")).body).toEqual({ mustConfirm: true })

        const token = await takeToken("eva@example.test", "confirm-email")
        await ok(post("/auth/confirm-email", { token }))

        await expect(gate(eva.user.id)).resolves.toBeUndefined()
        expect((await eva.get("/me/email")).body).toEqual({
            mustConfirm: false,
        })
    })

    test("registration outlasts an outage, and the link can be sent again", async () => {
        mailbox.state.isDown = true
        const flor = await signUp("flor@example.test")
        expect((await flor.post("/me/email/resend")).status).toBe(503)
        mailbox.state.isDown = false
        await ok(flor.post("/me/email/resend"))
        const token = await takeToken("flor@example.test", "confirm-email")
        expect((await post("/auth/confirm-email", { token })).status).toBe(204)
    })

    test("it is not asked of phone accounts, nor without mail", async () => {
        const byPhone = await createClient(server, {
            email: null,
            emailConfirmedAt: null,
        })
        const unconfirmed = await createClient(server, {
            emailConfirmedAt: null,
        })
        await expect(gate(byPhone.id)).resolves.toBeUndefined()
        await expect(
            gate(unconfirmed.id, { ...server.context, mail: null }),
        ).resolves.toBeUndefined()
    })
})
