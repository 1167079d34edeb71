import { commonErrors } from "../core/errors"
import type { Channel } from "../realtime/channel"
import type { SendInput } from "./schemas"

export interface QueuedMessage extends SendInput {
    /** The server's reason. A refused message waits for its author, and holds up no other. */
    refusal?: string
}

/** The messages not yet acknowledged, oldest first, kept where they survive a restart. */
export interface QueueStore {
    read(): QueuedMessage[]
    write(queue: QueuedMessage[]): void
    /** Calls back after each write, and returns the function that stops that. */
    subscribe(listener: () => void): () => void
}

/** Failures of the moment, which say nothing against the message. */
const PASSING_CODES: readonly string[] = [
    commonErrors.unauthenticated.code,
    commonErrors.too_often.code,
    commonErrors.unavailable.code,
]

const RESEND_MS = 5000

/**
 * Sends the queue one message at a time, each until the server has stored or
 * refused it. With the server's check of `clientId`, every message arrives
 * once and in order. Returns the function that stops it.
 */
export function runOutbox(
    channel: Channel,
    store: QueueStore,
    senderId: string,
): () => void {
    let awaited: string | null = null
    let timer: ReturnType<typeof setTimeout> | undefined

    function sendNext(): void {
        const next = store.read().find(({ refusal }) => !refusal)
        if (next?.clientId === awaited) return
        forget()
        if (!next || !channel.isOpen()) return
        const { clientId, toUserId, text, mediaUrl } = next
        awaited = clientId
        timer = setTimeout(sendAgain, RESEND_MS)
        channel.send("message:send", { clientId, toUserId, text, mediaUrl })
    }

    function forget(): void {
        clearTimeout(timer)
        awaited = null
    }

    function sendAgain(): void {
        forget()
        sendNext()
    }

    const stops = [
        store.subscribe(sendNext),
        channel.on("open", sendAgain),
        channel.on("message:new", (message) => {
            if (message.senderId !== senderId) return
            store.write(
                store.read().filter((m) => m.clientId !== message.clientId),
            )
        }),
        channel.on("error", ({ clientId, code, message, fields = {} }) => {
            if (!clientId || PASSING_CODES.includes(code)) return
            const refusal = Object.values(fields)[0] ?? message
            store.write(
                store
                    .read()
                    .map((m) =>
                        m.clientId === clientId ? { ...m, refusal } : m,
                    ),
            )
        }),
        forget,
    ]
    sendNext()
    return () => stops.forEach((stop) => stop())
}
