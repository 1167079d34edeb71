import { once } from "node:events"
import { type AddressInfo, connect, createServer, type Socket } from "node:net"

/** Stands between a client and a server on loopback, as a network that can fail. */
export async function startRelay(serverUrl: string) {
    const url = new URL(serverUrl)
    const serverPort = Number(url.port)
    const sockets = new Set<Socket>()
    let isCut = false
    function keep(socket: Socket) {
        sockets.add(socket.setNoDelay())
        socket.on("error", () => undefined)
        return socket.once("close", () => sockets.delete(socket))
    }
    const relay = createServer({ allowHalfOpen: true }, (near) => {
        keep(near)
        if (isCut) return
        const far = keep(connect(serverPort, "127.0.0.1"))
        const hangUp = () => void (near.destroy(), far.destroy())
        near.pipe(far).pipe(near)
        near.once("error", hangUp)
        far.once("error", hangUp)
    }).listen(0, "127.0.0.1")
    await once(relay, "listening")
    url.port = String((relay.address() as AddressInfo).port)
    const cutOff = new Set<Socket>()
    return {
        url: url.href,
        /** Nothing passes and nobody is told. Connections that it catches stay dead. */
        cut() {
            isCut = true
            for (const socket of sockets) cutOff.add(socket.unpipe().pause())
        },
        /** The server has given its lost clients up, but they have heard nothing. */
        mend() {
            isCut = false
            for (const socket of cutOff) {
                if (socket.remotePort === serverPort) socket.destroy()
            }
        },
        stop() {
            relay.close()
            for (const socket of sockets) socket.destroy()
        },
    }
}
