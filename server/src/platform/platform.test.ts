import { randomUUID } from "node:crypto"
import { describe, expect, test } from "vitest"
import { useServer } from "../testing/useServer"
import { DAY_MS } from "./clock"
import {
    createOnce,
    idempotencyKeyOf,
    sweepIdempotencyKeys,
} from "./idempotency"

const server = useServer({
    mode: "real",
    environment: {
        EXPO_PUBLIC_SENTRY_DSN: "https://llave@sentry.example.test/7",
    },
})

describe("createOnce", () => {
    const userId = randomUUID()
    const create = (
        key?: string,
        who = userId,
        make = async () => randomUUID(),
    ) =>
        server.db.transaction((tx) =>
            createOnce(tx, { userId: who, key, now: server.clock.now() }, make),
        )

    test("parallel retries get the first result; other keys and people do not", async () => {
        const retries = await Promise.all(
            Array.from({ length: 8 }, () => create("a")),
        )
        expect(new Set(retries).size).toBe(1)
        const others = [
            await create("b"),
            await create("a", randomUUID()),
            await create(),
            await create(),
        ]
        expect(new Set([...retries, ...others]).size).toBe(5)
    })

    test("a failure is not remembered, and a success only for a day", async () => {
        await expect(
            create("c", userId, () => Promise.reject(new Error("no"))),
        ).rejects.toThrow("no")
        const first = await create("c")
        server.clock.advance(DAY_MS)
        await sweepIdempotencyKeys(server.context)
        expect(await create("c")).toBe(first)
        server.clock.advance(1)
        await sweepIdempotencyKeys(server.context)
        expect(await create("c")).not.toBe(first)
    })

    test("one header on another request is another key", () => {
        const keyOf = (url: string, body: object) =>
            idempotencyKeyOf({ headers: { "idempotency-key": "k" }, url, body })
        expect(keyOf("/posts", { n: 1 })).toBe(keyOf("/posts", { n: 1 }))
        expect(keyOf("/posts", { n: 1 })).not.toBe(keyOf("/posts", { n: 2 }))
        expect(keyOf("/posts", { n: 1 })).not.toBe(keyOf("/other", { n: 1 }))
    })
})

describe("serve, as it comes", () => {
    test("has no demo, and turns off what needs mail or SMS", async () => {
        const { get, post } = server.anonymous
        expect((await get("/info")).body).toMatchObject({
            isDemo: false,
            hasMail: false,
            hasPhoneSignIn: false,
        })
        expect(
            (
                await post("/auth/otp/verify", {
                    phone: "5512345678",
                    code: "123456",
                })
            ).status,
        ).toBe(403)
        expect(
            (await post("/auth/reset/request", { email: "a@example.test" }))
                .status,
        ).toBe(403)
        expect(
            (
                await post("/auth/login", {
                    email: "staff@demo.test",
                    password: "avalado-demo",
                })
            ).status,
        ).toBe(401)
    })

    test("sends security headers, and lets pages reach only itself and Sentry", async () => {
        const { headers } = await server.anonymous.get("/info", {
            origin: "https://other.example.test",
        })
        expect(headers.get("access-control-allow-origin")).toBeNull()
        expect(headers.get("x-content-type-options")).toBe("nosniff")
        expect(headers.get("referrer-policy")).toBe("no-referrer")
        expect(headers.get("content-security-policy").split(";")).toContain(
            "connect-src 'self' data: blob: https://sentry.example.test",
        )
    })
})
