import pg from "pg"
import type { ChannelListener } from "./types"

const RECONNECT_MS = 500
const BEAT_MS = 1000
/** Beats are counted, not timed, so that a stalled process does not blame the database. */
const MOST_SILENT_BEATS = 5

/**
 * Listens on a connection of its own, and replaces it whenever it drops. The
 * same connection tells a server that has gone silent from a slow query, and
 * `onSilence` must then end it. Returns a function that stops all this.
 */
export async function keepListening(
    config: pg.ClientConfig,
    channel: string,
    listener: ChannelListener,
    onSilence: () => void,
): Promise<() => Promise<void>> {
    let client: pg.Client
    let isStopped = false
    /** Null while no answer is owed. */
    let silentBeats: number | null = null

    async function listen(on: pg.Client): Promise<void> {
        silentBeats ??= 0
        await on.query(`listen ${on.escapeIdentifier(channel)}`)
        silentBeats = null
    }
    async function connect(): Promise<void> {
        const fresh = (client = new pg.Client(config))
        silentBeats = 0
        fresh.on("error", () => undefined)
        fresh.on("notification", ({ payload = "" }) =>
            listener.onMessage(payload),
        )
        fresh.once("end", () => setTimeout(reconnect, RECONNECT_MS).unref())
        try {
            await fresh.connect()
            await listen(fresh)
        } catch (error) {
            void fresh.end()
            throw error
        }
    }
    function reconnect(): void {
        if (!isStopped) connect().then(listener.onGap, () => undefined)
    }
    function beat(): void {
        // A failure ends the connection, which then is replaced.
        if (silentBeats === null) listen(client).catch(() => undefined)
        else if (++silentBeats === MOST_SILENT_BEATS) onSilence()
    }

    await connect()
    const heartbeat = setInterval(beat, BEAT_MS).unref()
    return async () => {
        isStopped = true
        await client.end()
        clearInterval(heartbeat)
    }
}
