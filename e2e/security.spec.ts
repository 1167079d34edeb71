import { TOTP } from "otpauth"
import { addStaff } from "../server/src/accounts/staff"
import { createTestClock } from "../server/src/testing/clock"
import { startMailbox } from "../server/src/testing/mailbox"
import { startTestServer, type TestServer } from "../server/src/testing/server"
import { plantSession } from "./support/browser"
import { createClient, expect, test } from "./support/fixtures"
import type { Page } from "@playwright/test"

// These screens exist only under `serve`, with mail set up.
let mailbox: Awaited<ReturnType<typeof startMailbox>>
let server: TestServer
test.describe.configure({ mode: "default" })
test.beforeAll(async () => {
    mailbox = await startMailbox()
    server = await startTestServer({
        mode: "real",
        clock: createTestClock(null),
        environment: mailbox.environment,
    })
})
test.afterAll(async () => {
    await server.stop()
    await mailbox.stop()
})

const press = (page: Page, name: string | RegExp) =>
    page.getByRole("button", { name }).click()

async function signIn(page: Page, email: string, password: string) {
    await page.getByRole("textbox", { name: "Email" }).fill(email)
    await page.getByLabel("Password", { exact: true }).fill(password)
    await page.getByRole("button", { name: "Sign in", exact: true }).click()
}

async function openLink(page: Page, email: string, screen: string) {
    const { pathname, search } = await mailbox.takeLink(email, screen)
    await page.goto(server.url + pathname + search)
}

test("a forgotten password is replaced through the mailed link", async ({
    page,
}) => {
    const email = "ana@example.test"
    await createClient(server, { email })
    await page.goto(`${server.url}/app/`)
    await page.getByRole("textbox", { name: "Email" }).fill(email)
    await press(page, "I forgot my password")
    await press(page, "Send link")
    await expect(page.getByText("Check your email")).toBeVisible()

    await openLink(page, email, "reset-password")
    await page.getByLabel("New password").fill("una clave nueva")
    await press(page, "Save password")
    await press(page, "Continue")

    await signIn(page, email, "una clave nueva")
    await expect(page.getByRole("tablist")).toBeVisible()
})

test("an unconfirmed email is confirmed from Settings", async ({ page }) => {
    const email = "beto@example.test"
    const { session } = await createClient(server, {
        email,
        emailConfirmedAt: null,
    })
    await plantSession(page, session)
    await page.goto(`${server.url}/app/settings`)
    await press(page, /Confirm your email/)

    await openLink(page, email, "confirm-email")
    await press(page, "Confirm my email")
    await expect(page.getByText("Your email is confirmed")).toBeVisible()

    const state = page.waitForResponse("**/me/email")
    await page.goto(`${server.url}/app/settings`)
    expect(await (await state).json()).toEqual({ mustConfirm: false })
})

test("staff enrol an authenticator, then need its code", async ({ page }) => {
    const email = "sara@example.test"
    await createClient(server, { email })
    const password = await addStaff(server.context, email)
    const codeField = page.getByRole("textbox", { name: /authenticator/ })
    await page.goto(`${server.url}/app/`)
    await signIn(page, email, password)
    await expect(page.getByRole("img", { name: /QR code/ })).toBeVisible()
    const key = await page.getByText(/^([A-Z2-7]{4} ){7}/).innerText()
    const codeNow = () =>
        new TOTP({ secret: key.replaceAll(" ", "") }).generate({
            timestamp: server.clock.now().getTime(),
        })
    const firstCode = codeNow()
    await codeField.fill(firstCode)
    await expect(page.getByRole("tablist")).toBeVisible()

    // From outside the app, which would save its sign-in again.
    await page.goto(`${server.url}/robots.txt`)
    await page.evaluate(() => sessionStorage.clear())
    await page.goto(`${server.url}/app/`)
    await signIn(page, email, password)
    await codeField.fill(firstCode)
    await expect(page.getByText(/already used/)).toBeVisible()
    server.clock.advance(60_000)
    await codeField.fill(codeNow())
    await expect(page.getByRole("tablist")).toBeVisible()
})
