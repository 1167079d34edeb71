import { afterEach, expect, onTestFinished, test, vi } from "vitest"
import { TEST_DATABASE_URL } from "../../testing/databases"
import { useServer } from "../../testing/useServer"
import * as attempts from "../attempts"
import { MINUTE_MS } from "../clock"

const server = useServer({
    mode: "real",
    environment: { REQUESTS_PER_MINUTE: "600" },
})
afterEach(() => vi.restoreAllMocks())

async function countServed(
    instances: { anonymous: typeof server.anonymous }[],
    requests = 700,
) {
    let served = 0
    for (let n = 0; n < requests; n++) {
        const { status } = await instances[n % instances.length].anonymous.get(
            n % 3 ? "/me" : "/nowhere",
            { "x-forwarded-for": `203.0.113.${n % 250}` },
        )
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

test("a count that reaches the database late is not counted twice", async () => {
    const { countAttempts } = attempts
    let release = () => {}
    const held = new Promise<void>((resolve) => (release = resolve))
    const count = vi
        .spyOn(attempts, "countAttempts")
        .mockImplementationOnce((...args) =>
            held.then(() => countAttempts(...args)),
        )

    server.clock.advance(3 * MINUTE_MS)
    expect(await countServed([server], 100)).toBe(100)
    expect(count).toHaveBeenCalled()
    release()
    expect(await countServed([server])).toBe(500)
})

test.skipIf(!TEST_DATABASE_URL)("is shared between instances", async () => {
    const twin = await server.startTwin()
    onTestFinished(twin.stop)
    server.clock.advance(5 * MINUTE_MS)
    const count = vi.spyOn(attempts, "countAttempts")
    let served = 0
    for (let n = 0; n < 350; n++) {
        served += await countServed([server, twin], 2)
        // Otherwise the bound would depend on the database's speed.
        await Promise.all(count.mock.results.map(({ value }) => value))
    }
    expect(served).toBeGreaterThanOrEqual(600)
    expect(served).toBeLessThan(650)
})
