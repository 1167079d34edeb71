import { once } from "node:events"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import { startMailbox } from "../mailbox"

/** A mail server and an SMS gateway on loopback, so that every route is switched on. */
export async function startNeighbours() {
    const mailbox = await startMailbox()
    const gateway = createServer((_request, response) => response.end())
    await once(gateway.listen(0, "127.0.0.1"), "listening")
    const { port } = gateway.address() as AddressInfo
    return {
        environment: {
            ...mailbox.environment,
            SMS_GATEWAY_URL: `http://127.0.0.1:${port}`,
        },
        async stop() {
            gateway.close().closeAllConnections()
            await mailbox.stop()
        },
    }
}
