import { once } from "node:events"
import { createServer } from "node:net"
import { OperatorError } from "../platform/errors"
import type { Settings } from "../platform/settings"
import type { RunningServer } from "../start"

/** Fails before the slow part of starting, and before anything is written. */
export async function requireFreePort({ HOST, PORT }: Settings): Promise<void> {
    const probe = createServer((socket) => socket.destroy()).listen(PORT, HOST)
    try {
        await once(probe, "listening")
    } catch (error) {
        const { code } = error as NodeJS.ErrnoException
        throw new OperatorError(
            code === "EADDRINUSE"
                ? `Port ${PORT} is already in use. Choose another with --port.`
                : `Cannot listen on ${HOST} port ${PORT} (${code}). Check --host and --port.`,
        )
    }
    await once(probe.close(), "close")
}

/** Lets the requests under way finish. npm passes Ctrl-C on, so a signal may come twice. */
export function stopOnSignal(server: RunningServer): void {
    let isStopping = false
    async function stop(): Promise<void> {
        if (isStopping) return
        isStopping = true
        await server.stop()
        process.exit(0)
    }
    process.on("SIGINT", stop).on("SIGTERM", stop)
}
