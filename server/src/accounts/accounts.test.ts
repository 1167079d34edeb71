import { eq } from "drizzle-orm"
import { describe, expect, test } from "vitest"
import { HOUR_MS } from "../platform/clock"
import { createClient } from "../testing/people"
import { createRequester, ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { users } from "./tables"
import { updateUser } from "./users"

const server = useServer()
const password = "contraseña larga"

async function signUp(email: string) {
    const session = await ok(
        server.anonymous.post("/auth/register", { email, password }),
    )
    return {
        ...session,
        ...createRequester(server.url, () => session.accessToken),
    }
}
const logIn = (body: object) => server.anonymous.post("/auth/login", body)
const refresh = (refreshToken: string) =>
    server.anonymous.post("/auth/refresh", { refreshToken })
const terms = {
    displayName: "Ana Ruiz",
    birthDate: "2009-04-01",
    accepted: true,
}

describe("email accounts", () => {
    test("ignore the email's case and spaces, and the encoding of ñ", async () => {
        const { user } = await signUp(" Ana@Example.test ")
        const again = await logIn({
            email: "ANA@example.test",
            password: password.normalize("NFD"),
        })
        expect(again.body.user).toMatchObject({
            id: user.id,
            email: "ana@example.test",
        })
        expect(JSON.stringify(again.body)).not.toContain("argon2")
        await expect(signUp("ana@EXAMPLE.test")).rejects.toThrow(
            /409.*email_taken/,
        )
    })

    test("name each wrong field, in the caller's language", async () => {
        const send = (language: string) =>
            server.anonymous.post(
                "/auth/register",
                { email: "ana@", password: "corta" },
                { "accept-language": language },
            )
        expect(await send("fr, es-MX;q=0.9, en;q=0.8")).toMatchObject({
            status: 422,
            body: {
                code: "invalid_input",
                fields: {
                    email: "Escribe un correo como nombre@ejemplo.com.",
                    password: "Escribe al menos 8 caracteres.",
                },
            },
        })
        expect((await send("es;q=0.2, en-US")).body.fields.password).toBe(
            "Write at least 8 characters.",
        )
    })

    test("lock after ten wrong passwords, for a while", async () => {
        const email = "lock@example.test"
        await signUp(email)
        for (let i = 0; i < 10; i++) {
            expect((await logIn({ email, password: "otra" })).status).toBe(401)
        }
        expect((await logIn({ email, password })).status).toBe(429)
        server.clock.advance(HOUR_MS)
        expect((await logIn({ email, password })).status).toBe(200)
    })
})

describe("age and terms", () => {
    test("Acceptance 1: at 17 in Mexico City the account is refused and erased", async () => {
        server.clock.set("2027-03-31T19:00:00-06:00")
        const minor = await signUp("minor@example.test")
        expect(await minor.put("/me/terms", terms)).toMatchObject({
            status: 422,
            body: { code: "underage" },
        })
        expect(await server.db.$count(users, eq(users.id, minor.user.id))).toBe(
            0,
        )
        expect((await minor.get("/me")).status).toBe(401)
        expect((await refresh(minor.refreshToken)).status).toBe(401)

        server.clock.set("2027-04-01T00:00:00-06:00")
        const adult = await signUp("minor@example.test")
        expect((await adult.put("/me/terms", terms)).body).toMatchObject({
            birthDate: "2009-04-01",
            termsAccepted: true,
        })
        expect((await adult.put("/me/terms", terms)).status).toBe(409)
    })

    test("come before anything else, and a future date loses nothing", async () => {
        const person = await signUp("new@example.test")
        expect((await person.get("/blocks")).body.code).toBe("terms_required")
        const slip = await person.put("/me/terms", {
            ...terms,
            birthDate: "2091-01-01",
        })
        expect(slip.body.fields).toHaveProperty("birthDate")
        expect((await person.get("/me")).status).toBe(200)
    })
})

describe("sessions", () => {
    test("a lost refresh can be retried; a stale one ends the session", async () => {
        const first = await signUp("tokens@example.test")
        server.clock.advance(HOUR_MS)
        expect((await first.get("/me")).status).toBe(401)
        await ok(refresh(first.refreshToken))
        const second = await ok(refresh(first.refreshToken))
        const third = await ok(refresh(second.refreshToken))
        expect((await refresh(first.refreshToken)).status).toBe(401)
        expect((await refresh(third.refreshToken)).status).toBe(401)
    })

    test("one kind of token does not stand for the other", async () => {
        const { accessToken, refreshToken } = await signUp("kinds@example.test")
        expect((await refresh(accessToken)).status).toBe(401)
        const me = await createRequester(server.url, () => refreshToken).get(
            "/me",
        )
        expect(me.status).toBe(401)
    })

    test("sign-out and suspension act at once", async () => {
        const leaver = await createClient(server)
        expect((await leaver.post("/auth/logout")).status).toBe(204)
        expect((await leaver.get("/me")).status).toBe(401)

        const email = "suspended@example.test"
        const person = await signUp(email)
        await updateUser(server.db, person.user.id, { status: "suspended" })
        for (const reply of [
            await person.get("/me"),
            await refresh(person.refreshToken),
            await logIn({ email, password }),
        ]) {
            expect(reply).toMatchObject({
                status: 403,
                body: { code: "account_suspended" },
            })
        }
    })
})

describe("phone accounts", () => {
    const request = (phone: string) =>
        server.anonymous.post("/auth/otp/request", { phone })
    const verify = (phone: string, code = "123456") =>
        server.anonymous.post("/auth/otp/verify", { phone, code })

    test("every spelling is one account with one limit", async () => {
        const ids = new Set()
        for (const phone of [
            "55 1234 5678",
            "+52 1 55 1234 5678",
            "044 55 1234 5678",
            "01 (55) 1234-5678",
            "\u202a+52 55 1234\u20115678\u202c",
        ]) {
            await ok(request(phone))
            const { user } = await ok(verify(phone, "123 456"))
            expect(user.phone).toBe("+525512345678")
            ids.add(user.id)
        }
        expect(ids.size).toBe(1)
        expect((await request("5512345678")).status).toBe(429)
        expect((await request("+1 415 555 2671")).body.fields).toHaveProperty(
            "phone",
        )
    })

    test("a code works once, when right and in time", async () => {
        const phone = "33 1234 5678"
        expect((await verify(phone)).status).toBe(401)
        await ok(request(phone))
        expect((await verify(phone, "654321")).status).toBe(401)
        expect((await verify(phone)).status).toBe(200)
        expect((await verify(phone)).status).toBe(401)
        await ok(request(phone))
        server.clock.advance(HOUR_MS)
        expect((await verify(phone)).status).toBe(401)
    })
})
