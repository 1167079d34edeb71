import type { Server } from "node:http"
import { setTimeout as sleep } from "node:timers/promises"

const PATIENCE_MS = 20_000
const POLL_MS = 10

/**
 * Returns a function that waits for the requests under way and then drops every
 * connection. A browser's spare connection would otherwise hold a shutdown up.
 */
export function watchRequests(server: Server): () => Promise<void> {
    let open = 0
    server.on("request", (_request, response) => {
        open++
        response.once("close", () => open--)
    })
    return async () => {
        const deadline = performance.now() + PATIENCE_MS
        while ((server.listening || open > 0) && performance.now() < deadline) {
            await sleep(POLL_MS)
        }
        server.closeAllConnections()
    }
}
