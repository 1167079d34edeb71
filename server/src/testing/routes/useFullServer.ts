import { afterAll, beforeAll } from "vitest"
import { startTestServer, type TestServer } from "../server"
import { startNeighbours } from "./neighbours"

/** One server for a test file, in real mode, with mail and SMS on. */
export function useFullServer() {
    const server = {} as TestServer
    let neighbours: Awaited<ReturnType<typeof startNeighbours>>
    beforeAll(async () => {
        neighbours = await startNeighbours()
        const { environment } = neighbours
        Object.assign(
            server,
            await startTestServer({ mode: "real", environment }),
        )
    })
    afterAll(async () => {
        await server.stop()
        await neighbours.stop()
    })
    return server
}
