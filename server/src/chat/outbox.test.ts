import { randomUUID } from "node:crypto"
import { type QueuedMessage, runOutbox } from "@avalado/contract/chat/outbox"
import { createChannel } from "@avalado/contract/realtime/channel"
import fc from "fast-check"
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest"
import { WebSocket } from "ws"
import { openContext } from "../platform/context"
import { startServer } from "../start"
import { createTestClock } from "../testing/clock"
import { createTestData } from "../testing/databases"
import { createClient, type Person } from "../testing/people"
import { createRequester, ok } from "../testing/requests"
import { openSocket, socketUrl } from "../testing/sockets"
import { readSettings } from "../platform/settings"
import type { TestInstance } from "../testing/server"

// These tests drive the app's own channel and outbox against a server that they can restart.
const clock = createTestClock()
let data: Awaited<ReturnType<typeof createTestData>>
let server: TestInstance

async function start(PORT: string) {
    const environment = { ...data.environment, PORT, LOG_LEVEL: "error" }
    const context = await openContext(readSettings("demo", environment), clock)
    const running = await startServer(context, { hasSweeps: false })
    const anonymous = createRequester(running.url)
    server = { ...running, clock, db: context.db, environment, anonymous }
}

beforeAll(async () => {
    data = await createTestData()
    await start("0")
})
afterAll(async () => {
    await server.stop()
    await data.remove()
})

const QUICK = { firstRetryMs: 2, longestRetryMs: 100, patienceMs: 15_000 }
const until = (check: () => void) =>
    vi.waitFor(check, { timeout: 110_000, interval: 10 })

/** A phone whose queue outlives its app. It starts offline. */
function createPhone(person: Person) {
    let queue: QueuedMessage[] = []
    let onWrite = () => {}
    let socket: WebSocket | undefined
    let stopOutbox = () => {}
    const store = {
        read: () => queue,
        write(next: QueuedMessage[]) {
            queue = next
            onWrite()
        },
        subscribe(listener: () => void) {
            onWrite = listener
            return () => (onWrite = () => {})
        },
    }
    const channel = createChannel(
        async () =>
            (socket = new WebSocket(socketUrl(server), [
                "bearer",
                person.token(),
            ])),
        QUICK,
    )
    function quit() {
        stopOutbox()
        channel.stop()
    }
    onTestFinished(quit)
    return {
        channel,
        store,
        quit,
        launch() {
            stopOutbox = runOutbox(channel, store, person.id)
            channel.start()
        },
        cut: () => socket?.terminate(),
        write: (toUserId: string, text: string) =>
            store.write([...queue, { clientId: randomUUID(), toUserId, text }]),
        emptied: () =>
            until(() => expect(queue.filter((m) => !m.refusal).length).toBe(0)),
    }
}

/** Every text in the person's one conversation, oldest first. */
async function historyOf(person: Person) {
    const [{ id }] = (await ok(person.get("/conversations"))).items
    const texts: string[] = []
    for (let cursor = ""; cursor !== null;) {
        const page = await ok(
            person.get(
                `/conversations/${id}/messages?limit=50&cursor=${cursor}`,
            ),
        )
        texts.push(...page.items.map(({ text }: { text: string }) => text))
        cursor = page.nextCursor
    }
    return texts.reverse()
}

const pair = async () =>
    [await createClient(server), await createClient(server)] as const

test("Acceptance 11: messages queued offline are sent on reconnect, ahead of a later one", async () => {
    const [ana, beto] = await pair()
    const phone = createPhone(ana)
    for (const text of ["1", "2", "3"]) phone.write(beto.id, text)
    expect((await ok(beto.get("/conversations"))).items).toEqual([])
    phone.channel.on("open", () => phone.write(beto.id, "4"))
    phone.launch()
    await phone.emptied()
    expect(await historyOf(ana)).toEqual(["1", "2", "3", "4"])
    expect(await historyOf(beto)).toEqual(["1", "2", "3", "4"])
})

test("a message whose reply was lost is stored once after the app restarts", async () => {
    const [ana, beto] = await pair()
    const betos = await openSocket(server, beto)
    const phone = createPhone(ana)
    phone.write(beto.id, "Hola")
    const saved = phone.store.read()
    phone.launch()
    await betos.next("notification:new")
    phone.quit()
    phone.store.write(saved)
    phone.launch()
    await phone.emptied()
    await betos.settle()
    expect(await historyOf(beto)).toEqual(["Hola"])
    expect(betos.all("notification:new")).toHaveLength(1)
})

test("a refused message is marked, and the rest go", async () => {
    const [ana, beto] = await pair()
    const phone = createPhone(ana)
    phone.write(beto.id, "1")
    phone.write(randomUUID(), "A nadie")
    phone.write(beto.id, "2")
    phone.launch()
    await phone.emptied()
    expect(await historyOf(beto)).toEqual(["1", "2"])
    expect(phone.store.read()).toMatchObject([
        { text: "A nadie", refusal: expect.stringContaining("could not find") },
    ])
})

test("a thousand messages arrive once each, in order, through disconnects and restarts", async () => {
    const [ana, beto] = await pair()
    const phone = createPhone(ana)
    const texts = Array.from({ length: 1000 }, (_, n) => String(n + 1))
    for (const text of texts) phone.write(beto.id, text)
    const mishaps = fc.sample(
        fc.noBias(fc.record({ roll: fc.nat(99), afterMs: fc.nat(4) })),
        { seed: 11, numRuns: texts.length },
    )
    let opens = 0
    let restarted: Promise<void> | undefined
    phone.channel.on("open", () => opens++)
    phone.channel.on("message:new", ({ seq }) => {
        const { roll, afterMs } = mishaps[seq - 1]!
        // The next message is then unsent, on its way, or stored with its reply lost.
        if (roll < 6) setTimeout(phone.cut, afterMs)
        if (roll === 6)
            setTimeout(() => (phone.quit(), phone.launch()), afterMs)
        if (seq === 500) {
            restarted ??= server
                .stop()
                .then(() => start(new URL(server.url).port))
        }
    })
    phone.launch()
    await phone.emptied()
    await restarted
    expect(await historyOf(beto)).toEqual(texts)
    expect(opens).toBeGreaterThan(40)
    expect((await ok(beto.get("/conversations"))).items[0].unreadCount).toBe(
        1000,
    )
}, 120_000)
