import { createServer, type Server } from "node:http"
import { SOCKET_PATH } from "@avalado/contract/realtime/events"
import { refuseConnection } from "../platform/http/unreadable"

/**
 * A server that never listens, and hears only the socket's own upgrades. Node
 * has let go of an upgraded connection, so one that another route refused
 * would stay open for good and hold a shutdown up.
 */
export function socketUpgradesOf(server: Server): Server {
    const upgrades = createServer()
    server.on("upgrade", (request, socket, head) => {
        const [path] = request.url!.split("?")
        if (request.method === "GET" && path === SOCKET_PATH) {
            upgrades.emit("upgrade", request, socket, head)
        } else refuseConnection(socket)
    })
    return upgrades
}
