import { randomUUID } from "node:crypto"
import { once } from "node:events"
import { expect, onTestFinished, vi } from "vitest"
import { WebSocket } from "ws"

export const socketUrl = (server: { url: string }) =>
    `${server.url.replace("http", "ws")}/ws`

/** A real socket, as another client would open it. It closes with the test. */
export async function openSocket(
    server: { url: string },
    person: { token(): string },
    query = "",
) {
    const socket = new WebSocket(socketUrl(server) + query, [
        "bearer",
        person.token(),
    ])
    const frames: ReturnType<typeof JSON.parse>[] = []
    const taken = new Map<string, number>()
    socket.on("message", (bytes) => frames.push(JSON.parse(String(bytes))))
    const closed = new Promise<{ code: number; reason: string }>((resolve) =>
        socket.on("close", (code, reason) =>
            resolve({ code, reason: String(reason) }),
        ),
    )
    await once(socket, "open")
    onTestFinished(() => socket.terminate())

    /** The data of every frame of this event so far. */
    const all = (event: string) =>
        frames.filter((frame) => frame.event === event).map(({ data }) => data)

    /** The data of the first frame of this event that has not been asked for yet. */
    async function next(event: string) {
        const index = taken.get(event) ?? 0
        taken.set(event, index + 1)
        await vi.waitFor(
            () => expect(all(event).length, event).toBeGreaterThan(index),
            { timeout: 20_000, interval: 5 },
        )
        return all(event)[index]
    }

    const send = (event: string, data?: unknown) =>
        socket.send(JSON.stringify({ event, data }))

    /** Sends a chat message and returns it as stored. */
    async function say(toUserId: string, content: string | object) {
        const clientId = randomUUID()
        const body = typeof content === "string" ? { text: content } : content
        send("message:send", { clientId, toUserId, ...body })
        for (;;) {
            const message = await next("message:new")
            if (message.clientId === clientId) return message
        }
    }

    /** Resolves once the server has handled everything sent before. */
    async function settle() {
        send("ping")
        await next("pong")
    }

    return { socket, closed, all, next, send, say, settle }
}
