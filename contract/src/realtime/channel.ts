import { type ClientEvents, HEARTBEAT_MS, type ServerEvents } from "./events"

/** The server's events, and the connection's own. */
export type ChannelEvents = ServerEvents & { open: object; close: object }

type Listener<Data> = (data: Data) => void

/** The part of a WebSocket that phones, browsers and Node have in common. */
export interface Socket {
    send(text: string): void
    close(): void
    addEventListener(type: string, listener: Listener<object>): void
}

export interface Channel {
    isOpen(): boolean
    /** Drops the frame while closed. What must arrive goes through the outbox. */
    send<Name extends keyof ClientEvents>(
        event: Name,
        data: ClientEvents[Name],
    ): void
    /** Returns the function that stops listening. */
    on<Name extends keyof ChannelEvents>(
        event: Name,
        listener: Listener<ChannelEvents[Name]>,
    ): () => void
    /** Connects now, and again after every loss, until `stop`. */
    start(): void
    stop(): void
}

export interface ChannelTiming {
    firstRetryMs: number
    longestRetryMs: number
    /** How long a handshake or a heartbeat's answer may take. */
    patienceMs: number
}

const USUAL_TIMING: ChannelTiming = {
    firstRetryMs: 500,
    longestRetryMs: 30_000,
    patienceMs: 15_000,
}

/**
 * A socket that stays connected. `dial` is called for each try, so that it can
 * renew the access token first.
 */
export function createChannel(
    dial: () => Promise<Socket>,
    timing: ChannelTiming = USUAL_TIMING,
): Channel {
    const listeners = new Map<string, Set<Listener<never>>>()
    /** The try under way; one that is no longer current is ignored. */
    let current: { socket?: Socket; isOpen: boolean } | null = null
    let failures = 0
    // The next retry, heartbeat or deadline: only one is ever pending.
    let timer: ReturnType<typeof setTimeout> | undefined

    function after(milliseconds: number, run: () => void): void {
        clearTimeout(timer)
        timer = setTimeout(run, milliseconds)
    }

    function emit(event: string, data: unknown): void {
        listeners.get(event)?.forEach((listener) => listener(data as never))
    }

    function send(event: string, data: unknown): void {
        if (current?.isOpen)
            current.socket?.send(JSON.stringify({ event, data }))
    }

    function stop(): void {
        const ended = current
        current = null
        clearTimeout(timer)
        ended?.socket?.close()
        if (ended?.isOpen) emit("close", {})
    }

    function retry(): void {
        stop()
        const { firstRetryMs, longestRetryMs } = timing
        const wait = Math.min(firstRetryMs * 2 ** failures++, longestRetryMs)
        // Spread out, so that a restarted server is not met by everyone at once.
        after(wait * (0.5 + Math.random() / 2), connect)
    }

    function awaitHeartbeat(): void {
        after(HEARTBEAT_MS, () => {
            send("ping", {})
            after(timing.patienceMs, retry)
        })
    }

    function attach(attempt: { isOpen: boolean }, socket: Socket): void {
        // A close follows every error.
        socket.addEventListener("error", () => undefined)
        if (current !== attempt) return socket.close()
        current.socket = socket
        after(timing.patienceMs, retry)
        const listen = (type: string, listener: Listener<object>): void =>
            socket.addEventListener(type, (event) => {
                if (current === attempt) listener(event)
            })
        listen("open", () => {
            attempt.isOpen = true
            awaitHeartbeat()
            emit("open", {})
        })
        listen("message", (frame) => {
            const { event, data } = JSON.parse((frame as { data: string }).data)
            // Opening proves little: a failing server may accept and then close.
            if (event !== "error") failures = 0
            awaitHeartbeat()
            emit(event, data)
        })
        listen("close", retry)
    }

    function connect(): void {
        clearTimeout(timer)
        const attempt = { isOpen: false }
        current = attempt
        dial().then(
            (socket) => attach(attempt, socket),
            () => current === attempt && retry(),
        )
    }

    return {
        isOpen: () => current?.isOpen ?? false,
        send,
        on(event, listener) {
            const group = listeners.get(event) ?? new Set()
            listeners.set(event, group.add(listener))
            return () => group.delete(listener)
        },
        start() {
            failures = 0
            if (!current) connect()
        },
        stop,
    }
}
