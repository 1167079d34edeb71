import { afterAll, beforeAll, beforeEach } from "vitest"
import {
    startTestServer,
    type TestServer,
    type TestServerOptions,
} from "./server"

/** One server for a test file. Its clock is reset before each test. */
export function useServer(options?: TestServerOptions) {
    const server = {} as TestServer
    beforeAll(async () => {
        Object.assign(server, await startTestServer(options))
    })
    beforeEach(() => server.clock.reset())
    afterAll(() => server.stop())
    return server
}
