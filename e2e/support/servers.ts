import { DEMO_EMAILS, type Role } from "@avalado/contract/accounts/schemas"
import { eq } from "drizzle-orm"
import { openSession } from "../../server/src/accounts/sessions"
import { users } from "../../server/src/accounts/tables"
import { seedDemo } from "../../server/src/demo/seed"
import { only } from "../../server/src/platform/database/queries"
import { createTestClock } from "../../server/src/testing/clock"
import { createRequester } from "../../server/src/testing/requests"
import {
    startTestServer,
    type TestServer,
} from "../../server/src/testing/server"

/** The real server in this process, on a clock that follows the browser's until a test moves it. */
export function startEmptyServer() {
    return startTestServer({ clock: createTestClock(null) })
}

export async function startDemoServer() {
    const server = await startEmptyServer()
    await seedDemo(server.context, { isEmpty: false })
    return server
}

export async function signInToDemo(server: TestServer, role: Role) {
    const user = only(
        await server.db
            .select()
            .from(users)
            .where(eq(users.email, DEMO_EMAILS[role])),
    )
    const session = await openSession(server.context, user)
    return {
        id: user.id,
        session,
        ...createRequester(server.url, () => session.accessToken),
    }
}
