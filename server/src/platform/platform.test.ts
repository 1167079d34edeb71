import { randomUUID } from "node:crypto"
import { describe, expect, onTestFinished, test } from "vitest"
import { TEST_DATABASE_URL } from "../testing/databases"
import { useServer } from "../testing/useServer"
import { DAY_MS, MINUTE_MS } from "./clock"
import {
    createOnce,
    idempotencyKeyOf,
    sweepIdempotencyKeys,
} from "./idempotency"

const server = useServer({
    mode: "real",
    environment: {
        REQUESTS_PER_MINUTE: "600",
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

describe("the limit per address", () => {
    async function countServed(
        instances: { anonymous: typeof server.anonymous }[],
    ) {
        let served = 0
        for (let n = 0; n < 700; n++) {
            const { status } = await instances[
                n % instances.length
            ].anonymous.get(n % 3 ? "/me" : "/nowhere", {
                "x-forwarded-for": `203.0.113.${n % 250}`,
            })
            if (status !== 429) served++
        }
        return served
    }

    test("counts refused requests, ignores proxy headers, and lasts a minute", async () => {
        server.clock.advance(MINUTE_MS)
        expect(await countServed([server])).toBe(600)
        server.clock.advance(MINUTE_MS)
        expect((await server.anonymous.get("/info")).status).toBe(200)
    })

    test.skipIf(!TEST_DATABASE_URL)("is shared between instances", async () => {
        const twin = await server.startTwin()
        onTestFinished(twin.stop)
        server.clock.advance(5 * MINUTE_MS)
        const served = await countServed([server, twin])
        expect(served).toBeGreaterThanOrEqual(600)
        expect(served).toBeLessThan(650)
    })
})
