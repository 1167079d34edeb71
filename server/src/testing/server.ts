import { openContext } from "../platform/context"
import { type Environment, type Mode, readSettings } from "../platform/settings"
import { startServer } from "../start"
import { createTestClock, type TestClock } from "./clock"
import { createTestData } from "./databases"
import { createRequester } from "./requests"

export interface TestServerOptions {
    mode?: Mode
    clock?: TestClock
    environment?: Environment
}

export async function startInstance(
    mode: Mode,
    environment: Environment,
    clock: TestClock,
) {
    const context = await openContext(readSettings(mode, environment), clock)
    // Tests run the sweeps themselves, with `sweep()`.
    const server = await startServer(context, { hasSweeps: false })
    const anonymous = createRequester(server.url)
    return { ...server, clock, db: context.db, environment, anonymous }
}

export type TestInstance = Awaited<ReturnType<typeof startInstance>>

/** The whole server on a free port, over a new database with no data. */
export async function startTestServer(options: TestServerOptions = {}) {
    const { mode = "demo", clock = createTestClock() } = options
    const data = await createTestData()
    const environment = {
        PORT: "0",
        LOG_LEVEL: process.env.LOG_LEVEL ?? "error",
        REQUESTS_PER_MINUTE: "1000000",
        ...data.environment,
        ...options.environment,
    }
    const server = await startInstance(mode, environment, clock)
    return {
        ...server,
        /** A second instance on the same data. Needs TEST_DATABASE_URL. */
        startTwin: () => startInstance(mode, environment, clock),
        async stop() {
            await server.stop()
            await data.remove()
        },
    }
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>
