import { accountApi } from "@avalado/contract/accounts/endpoints"
import {
    createClient,
    createProfessional,
    expect,
    test,
} from "./support/fixtures"

const BUDGET_BYTES = 600_000

test("the first screen takes at most 600 KB, fonts included", async ({
    open,
    page,
}) => {
    const sizes: Promise<[string, number]>[] = []
    page.on("requestfinished", (request) => {
        sizes.push(
            request
                .sizes()
                .then(({ responseBodySize }) => [
                    request.url(),
                    responseBodySize,
                ]),
        )
    })
    await open(null)
    await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible()
    await page.waitForLoadState("networkidle")

    const files = await Promise.all(sizes)
    const total = files.reduce((sum, [, bytes]) => sum + bytes, 0)
    console.log(`The first screen takes ${total} bytes.`)
    expect(
        files.filter(([url, bytes]) => url.endsWith(".woff2") && bytes > 0),
    ).toHaveLength(5)
    expect(total, files.join("\n")).toBeLessThanOrEqual(BUDGET_BYTES)
})

test("a profile stays readable offline, also after a restart", async ({
    server,
    open,
    context,
}) => {
    const professional = await createProfessional(server, {
        displayName: "Olga Guardada Paz",
    })
    const page = await open(
        await createClient(server),
        `pro/${professional.id}`,
    )
    const name = page.getByRole("heading", { name: "Olga Guardada Paz" })
    const banner = page
        .getByRole("status")
        .filter({ hasText: "You are offline" })
    await expect(name).toBeVisible()

    await context.setOffline(true)
    await expect(banner).toBeVisible()
    await context.setOffline(false)
    await expect(banner).toBeHidden()

    // A phone holds the app's own files; a browser must still download them.
    await expect
        .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
        .toContain("Olga Guardada Paz")
    await page.route(
        (url) => !url.pathname.startsWith("/app/"),
        (route) => route.abort(),
    )
    await page.reload()
    await expect(name).toBeVisible()
})

test("a call that takes 15 seconds ends with Retry", async ({ open, page }) => {
    await page.route(
        (url) => url.pathname === "/legal/terms",
        () => undefined,
        { times: 1 },
    )
    await open(null, "legal/terms")
    await expect(page.getByRole("progressbar")).toBeVisible()

    await expect(
        page.getByText("The server took too long to answer."),
    ).toBeVisible({ timeout: 25_000 })
    await page.getByRole("button", { name: "Retry" }).click()
    await expect(page.getByRole("heading", { level: 2 }).first()).toBeVisible()
})

test("a screen that fails to download can be tried again", async ({
    server,
    open,
    page,
}) => {
    await page.route(/SettingsScreen.*\.js/, (route) => route.abort(), {
        times: 1,
    })
    await open(await createClient(server), "settings")

    await page.getByRole("button", { name: "Retry" }).click()
    await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible()
})

test("a double tap does not press what its first tap uncovers", async ({
    server,
    open,
}) => {
    const page = await open(await createClient(server), "search")
    const sheet = page.getByRole("dialog")
    await page.getByRole("button", { name: "Filters" }).dblclick({ delay: 60 })
    await expect(sheet.getByRole("switch")).toBeVisible()

    await page.mouse.click(100, 20)
    await expect(sheet).toBeHidden()
})

test("the browser's Back leaves no sheet over the next screen", async ({
    server,
    open,
}) => {
    const page = await open(await createClient(server))
    await page.getByRole("tab", { name: "Search" }).click()
    await page.getByRole("button", { name: "Filters" }).click()
    await expect(page.getByRole("dialog")).toBeVisible()
    await page.goBack()
    await expect(page.getByRole("dialog")).toBeHidden()
})

test("Welcome says when the server is away, and recovers", async ({
    open,
    page,
}) => {
    await page.route(
        (url) => url.pathname === accountApi.serverInfo.path,
        (route) => route.abort(),
        { times: 1 },
    )
    await open(null)
    await page.getByRole("button", { name: "Retry" }).click()
    await page.getByRole("radio", { name: "Phone" }).click()
    await expect(page.getByLabel("Mobile number")).toBeVisible()
})
