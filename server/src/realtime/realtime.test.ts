import { once } from "node:events"
import fc from "fast-check"
import { expect, onTestFinished, test } from "vitest"
import { WebSocket } from "ws"
import {
    ACCESS_LIFE_MS,
    accessChanged,
    openSession,
} from "../accounts/sessions"
import { readUser, updateUser } from "../accounts/users"
import { publish } from "../platform/bus"
import { MINUTE_MS } from "../platform/clock"
import { createClient } from "../testing/people"
import { ok } from "../testing/requests"
import { openSocket, socketUrl } from "../testing/sockets"
import { useServer } from "../testing/useServer"
import { MOST_SOCKETS_PER_ACCOUNT } from "./feature"
import { FRAMES_PER_MINUTE } from "./frames"
import { hubOf } from "./hub"

const server = useServer()

test("only a member's valid token opens a socket", async () => {
    const newcomer = await createClient(server, { termsAcceptedAt: null })
    await expect(openSocket(server, newcomer)).rejects.toThrow("403")
    await expect(openSocket(server, { token: () => "forged" })).rejects.toThrow(
        "401",
    )
    await expect(
        once(new WebSocket(socketUrl(server)), "open"),
    ).rejects.toThrow("401")
    const { socket } = await openSocket(server, await createClient(server))
    expect(socket.protocol).toBe("bearer")
})

test("signing out closes that device's socket at once, and no other", async () => {
    const ana = await createClient(server)
    const tablet = await openSession(
        server.context,
        await readUser(server.db, ana.id),
    )
    const phones = await openSocket(server, ana)
    const tablets = await openSocket(server, {
        token: () => tablet.accessToken,
    })
    await ok(ana.post("/auth/logout"))
    expect(await phones.closed).toEqual({
        code: 4401,
        reason: "unauthenticated",
    })
    await tablets.settle()
})

test.each(["suspended", "deleted"] as const)(
    "a %s account's socket closes at once",
    async (status) => {
        const ana = await createClient(server)
        const anas = await openSocket(server, ana)
        await anas.settle()
        await updateUser(server.db, ana.id, { status })
        await publish(server.db, accessChanged, { userId: ana.id })
        expect(await anas.closed).toEqual({
            code: 4403,
            reason: `account_${status}`,
        })
    },
)

test("a socket hears nothing once its token has expired", async () => {
    const [ana, beto] = [await createClient(server), await createClient(server)]
    const anas = await openSocket(server, ana)
    await anas.settle()
    server.clock.advance(ACCESS_LIFE_MS)
    await (await openSocket(server, beto)).say(ana.id, "Hola")
    expect((await anas.closed).code).toBe(4401)
    expect(anas.all("message:new")).toEqual([])
})

test("every bad frame gets an error, in the socket's language, and the socket lives", async () => {
    const anas = await openSocket(
        server,
        await createClient(server),
        "?language=es",
    )
    const event = fc.constantFrom(
        "message:send",
        "message:read",
        "__proto__",
        "",
    )
    const generated = fc.sample(
        fc.oneof(
            fc.json(),
            fc.string({ unit: "binary" }),
            fc.uint8Array(),
            fc
                .record({ event, data: fc.jsonValue() })
                .map((frame) => JSON.stringify(frame)),
        ),
        { seed: 7, numRuns: 300 },
    )
    const frames = [
        "hola",
        "[".repeat(30_000) + "]".repeat(30_000),
        ...generated,
    ]
    for (const frame of frames) anas.socket.send(frame)
    await anas.settle()
    const errors = anas.all("error")
    expect(errors).toHaveLength(frames.length)
    expect(errors[0].message).toBe("No pudimos leer la solicitud.")
    expect(new Set(errors.map(({ status }) => status))).toEqual(
        new Set([400, 422]),
    )
})

test("an oversized frame closes its own socket only", async () => {
    const ana = await createClient(server)
    const [first, second] = [
        await openSocket(server, ana),
        await openSocket(server, ana),
    ]
    first.socket.send("x".repeat(65_537))
    expect((await first.closed).code).toBe(1009)
    await second.settle()
})

test("a flood is cut off for the minute, even through a new socket", async () => {
    const ana = await createClient(server)
    const flood = await openSocket(server, ana)
    for (let n = 0; n < FRAMES_PER_MINUTE + 50; n++) flood.send("ping")
    expect((await flood.closed).code).toBe(4429)
    expect(flood.all("pong")).toHaveLength(FRAMES_PER_MINUTE)
    const again = await openSocket(server, ana)
    again.send("ping")
    expect(await again.next("error")).toMatchObject({ code: "too_often" })
    server.clock.advance(MINUTE_MS)
    await (await openSocket(server, ana)).settle()
})

test("an account holds only so many sockets", async () => {
    const ana = await createClient(server)
    for (let n = 0; n < MOST_SOCKETS_PER_ACCOUNT; n++)
        await openSocket(server, ana)
    await expect(openSocket(server, ana)).rejects.toThrow("429")
})

test("a socket that misses a heartbeat is dropped, and one that answers stays", async () => {
    const ana = await createClient(server)
    const alive = await openSocket(server, ana)
    const mute = new WebSocket(socketUrl(server), ["bearer", ana.token()], {
        autoPong: false,
    })
    onTestFinished(() => mute.terminate())
    await once(mute, "open")
    const beat = () =>
        hubOf(server.context)
            .of(ana.id)
            .forEach((one) => one.beat())
    beat()
    await once(alive.socket, "ping")
    await alive.settle()
    beat()
    await once(mute, "close")
    await alive.settle()
})
