import {
    test as base,
    type BrowserContext,
    type BrowserContextOptions,
    expect,
    type Page,
} from "@playwright/test"
import type { TestServer } from "../../server/src/testing/server"
import { collectErrors, PHONE, plantSession } from "./browser"
import { startDemoServer, startEmptyServer } from "./servers"

export {
    createClient,
    createProfessional,
    createStaff,
    type Person,
} from "../../server/src/testing/people"
export { ok } from "../../server/src/testing/requests"
export { expect }

/** Anyone with a sign-in, or null for a visitor. */
type Visitor = { session: object } | null

interface TestFixtures {
    /** Opens `/app/<path>` in `page`. */
    open(person: Visitor, path?: string): Promise<Page>
    /** The same on another device. */
    openAnother(
        person: Visitor,
        path?: string,
        options?: BrowserContextOptions,
    ): Promise<Page>
    /** A test fails if its pages leave any. */
    pageErrors: string[]
}

interface WorkerFixtures {
    /** Shared by a worker's tests, so each makes its own people. */
    sharedServer: TestServer
    demoServer: TestServer
}

async function visit(
    page: Page,
    server: TestServer,
    person: Visitor,
    path = "",
) {
    if (person) await plantSession(page, person.session)
    await page.goto(`${server.url}/app/${path}`)
    return page
}

function serverFixture(start: () => Promise<TestServer>) {
    // Playwright reads a fixture's needs from this pattern.
    // eslint-disable-next-line no-empty-pattern
    return async ({}, use: (server: TestServer) => Promise<void>) => {
        const server = await start()
        await use(server)
        await server.stop()
    }
}

export const test = base.extend<
    TestFixtures & { server: TestServer },
    WorkerFixtures
>({
    sharedServer: [
        serverFixture(startEmptyServer),
        { scope: "worker", timeout: 120_000 },
    ],
    demoServer: [
        serverFixture(startDemoServer),
        { scope: "worker", timeout: 240_000 },
    ],
    async server({ sharedServer }, use) {
        await use(sharedServer)
        sharedServer.clock.reset()
    },
    pageErrors: [
        async ({ page }, use) => {
            const errors = collectErrors(page)
            await use(errors)
            expect(errors).toEqual([])
        },
        { auto: true },
    ],
    async open({ page, server }, use) {
        await use((person, path) => visit(page, server, person, path))
    },
    async openAnother({ browser, server, pageErrors }, use) {
        const contexts: BrowserContext[] = []
        await use(async (person, path, options) => {
            const context = await browser.newContext({ ...PHONE, ...options })
            contexts.push(context)
            const page = await context.newPage()
            collectErrors(page, pageErrors)
            return visit(page, server, person, path)
        })
        await Promise.all(contexts.map((context) => context.close()))
    },
})
