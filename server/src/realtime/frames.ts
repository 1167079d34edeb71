import { commonErrors } from "@avalado/contract/core/errors"
import * as z from "zod"
import { type Clock, MINUTE_MS } from "../platform/clock"
import { ApiError, invalidField } from "../platform/errors"
import type { Connection } from "./connection"
import type { Hub } from "./hub"
import { createTurns } from "./turns"

/** For one account on one instance, however often it reconnects. */
export const FRAMES_PER_MINUTE = 1500

const frameSchema = z.object({
    event: z.string(),
    data: z.unknown().optional(),
})
const withClientId = z.object({ clientId: z.string().max(64) })

function parseFrame(text: string): z.output<typeof frameSchema> | null {
    try {
        return frameSchema.parse(JSON.parse(text))
    } catch {
        return null
    }
}

function createAllowance(clock: Clock): (userId: string) => boolean {
    const counts = new Map<string, number>()
    let minute = 0
    return (userId) => {
        const now = Math.floor(clock.now().getTime() / MINUTE_MS)
        if (now !== minute) counts.clear()
        minute = now
        const count = (counts.get(userId) ?? 0) + 1
        counts.set(userId, count)
        return count <= FRAMES_PER_MINUTE
    }
}

export interface FrameReader {
    read(connection: Connection): void
    drain(): Promise<unknown>
}

/** Handles each socket's frames one at a time, in the order they were sent. */
export function createFrameReader(hub: Hub, clock: Clock): FrameReader {
    const turns = createTurns<Connection>()
    const isAllowed = createAllowance(clock)

    async function handle(from: Connection, text: string): Promise<void> {
        await from.checked
        if (!from.isUsable()) return
        const frame = parseFrame(text)
        const clientId = withClientId.safeParse(frame?.data).data?.clientId
        if (!isAllowed(from.caller.id)) {
            // Closing keeps a later message from overtaking the refused one.
            const error = new ApiError(commonErrors.too_often)
            from.sendError(error, clientId)
            return from.closeWith(error)
        }
        try {
            if (!frame) throw new ApiError(commonErrors.bad_request)
            const handler = hub.handlers.get(frame.event)
            if (!handler) {
                throw invalidField("event", {
                    es: "No conocemos este evento.",
                    en: "This event is not known.",
                })
            }
            await handler(from, frame.data)
        } catch (error) {
            from.sendError(error as Error, clientId)
        }
    }

    return {
        read(connection) {
            const { socket } = connection
            let waiting = 0
            socket.on("message", async (bytes) => {
                // A fast sender's backlog waits in its own network buffer, not in our memory.
                if (++waiting === 2) socket.pause()
                await turns.take(connection, () =>
                    handle(connection, String(bytes)),
                )
                if (--waiting === 0 && socket.isPaused) socket.resume()
            })
        },
        drain: turns.drain,
    }
}
