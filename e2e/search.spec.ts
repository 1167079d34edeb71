import type { Page, Route } from "@playwright/test"
import { list, verified } from "../server/src/search/testing/fixtures"
import { createClient, expect, test } from "./support/fixtures"

// The server is shared, so these people have a surname and cities of their own.
const VALLADOLID = "31102"
const TIZIMIN = "31096"

let isListed = false

test.beforeAll(async ({ sharedServer }) => {
    // A worker that comes back to this file runs the hook again.
    if (isListed) return
    isListed = true
    const person = (name: string, profession: string, city = VALLADOLID) => ({
        displayName: `${name} Zubizarreta`,
        profession,
        city,
    })
    await list(sharedServer, [
        { ...person("Irma", "contador"), ...verified() },
        person("Saúl", "contador"),
        person("Nora", "contador", TIZIMIN),
        { ...person("Hugo", "abogado"), ...verified() },
        ...Array.from({ length: 70 }, (_, at) => ({
            displayName: `Persona ${at} Olaguíbel`,
            city: "09014",
        })),
        ...["Uno", "Dos"].map((name) => ({
            displayName: `${name} Olaguíbel`,
            city: TIZIMIN,
        })),
    ])
})

const box = (page: Page) => page.getByRole("searchbox", { name: /profession/ })
const button = (page: Page, name: string | RegExp) =>
    page.getByRole("button", { name })
const toggle = (page: Page) =>
    page.getByRole("switch", { name: "Verified only" })

async function expectPeople(page: Page, ...names: string[]) {
    const rows = page.getByTestId("search-result").filter({ visible: true })
    await expect(rows).toHaveCount(names.length)
    for (const name of names) {
        await expect(rows.filter({ hasText: name })).toHaveCount(1)
    }
}

async function pickCity(page: Page, typed: string, row: RegExp) {
    await button(page, /Choose a city|Change city/).click()
    await page.getByRole("dialog").getByRole("searchbox").fill(typed)
    await page.getByRole("radio", { name: row }).click()
}

test("text, the city picker and the toggle combine, and are remembered", async ({
    server,
    open,
}) => {
    const page = await open(await createClient(server), "search")
    await box(page).fill("zubizarreta abogado")
    await expectPeople(page, "Hugo")
    await box(page).fill("subisarreta contadora")
    await expectPeople(page, "Irma", "Saúl", "Nora")
    await expect(
        page.getByText("Results for “Zubizarreta contadora”"),
    ).toBeVisible()

    await pickCity(page, "bayadolid", /^Valladolid Yuc\. 2 professionals/)
    await expectPeople(page, "Irma", "Saúl")
    await expect(toggle(page)).toHaveAccessibleDescription(/^1 of 2 verified/)
    await toggle(page).click()
    await expectPeople(page, "Irma")
    await expect(page.getByRole("status")).toHaveText("1 professional")

    await box(page).press("Enter")
    await page.goto(`${server.url}/app/search`)
    await expect(button(page, "Remove Valladolid, Yuc.")).toBeVisible()
    await expect(page).toHaveURL(/city=31102&verified=true/)
    await button(page, "subisarreta contadora").click()
    await expectPeople(page, "Irma")
    await button(page, "Remove Verified only").click()
    await expectPeople(page, "Irma", "Saúl")
})

test("a link restores the search, also after a reload and a visit to a profile", async ({
    server,
    open,
}) => {
    const link = `search?q=zubizarreta&city=${VALLADOLID}&verified=true&sort=rating`
    const page = await open(await createClient(server), link)
    async function expectRestored() {
        await expectPeople(page, "Irma", "Hugo")
        await expect(box(page)).toHaveValue("zubizarreta")
        await expect(toggle(page)).toBeChecked()
        await expect(button(page, "Remove Valladolid, Yuc.")).toBeVisible()
        await expect(button(page, "Sort by: Rating")).toBeVisible()
    }
    await expectRestored()
    await page.reload()
    await expectRestored()
    await button(page, /Irma Zubizarreta/).click()
    await expect(page).toHaveURL(/\/pro\//)
    await page.goBack()
    await expectRestored()
})

test("the empty state offers counted ways out, and clears the filters", async ({
    server,
    open,
}) => {
    const link = `search?q=zubizarreta&city=${TIZIMIN}&verified=true`
    const page = await open(await createClient(server), link)
    await expect(page.getByText("No professionals match")).toBeVisible()
    await expect(button(page, "Include unverified (1)")).toBeVisible()
    await button(page, "Yucatán (state) (2)").click()
    await expectPeople(page, "Irma", "Hugo")

    await page.goto(`${server.url}/app/${link}`)
    await button(page, "Clear filters").click()
    await expectPeople(page, "Irma", "Saúl", "Nora", "Hugo")
})

test("a city in the text replaces the chip, and leaves the text with it", async ({
    server,
    open,
}) => {
    const page = await open(
        await createClient(server),
        `search?city=${VALLADOLID}`,
    )
    await box(page).fill("zubizarreta en Tizimín")
    await expectPeople(page, "Nora")
    await button(page, "Remove Tizimín, Yuc.").click()
    await expect(box(page)).toHaveValue("zubizarreta")
    await expectPeople(page, "Irma", "Saúl", "Nora", "Hugo")
})

test("a late page of the old search is dropped when the city changes", async ({
    server,
    open,
}) => {
    const page = await open(await createClient(server), "search?q=olaguibel")
    let pages = 1
    let release: (() => Promise<void>) | undefined
    await page.route(/\/search\?.*cursor=/, async (route) => {
        const response = await route.fetch()
        const answer = () => route.fulfill({ response })
        if (++pages < 4) await answer()
        else release = answer
    })
    await page.getByTestId("search-result").first().hover()
    await expect(async () => {
        await page.mouse.wheel(0, 2000)
        expect(release).toBeDefined()
    }).toPass({ intervals: [100] })

    await button(page, "Filters").click()
    await button(page, /^City$/).click()
    await page.getByRole("dialog").getByRole("searchbox").fill("tizimin")
    await page.getByRole("radio", { name: /^Tizimín/ }).click()
    await button(page, "Show 2 results").click()
    await release!()
    await expectPeople(page, "Uno", "Dos")
    await expect(page.getByText("Uno Olaguíbel")).toBeInViewport()
})

test("the page holds the results in the order shown", async ({
    server,
    open,
}) => {
    const page = await open(
        await createClient(server),
        "search?q=saul zubizarreta",
    )
    await expectPeople(page, "Saúl")
    await box(page).fill("zubizarreta")
    await expectPeople(page, "Irma", "Saúl", "Nora", "Hugo")
    const tops = await page
        .getByTestId("search-result")
        .evaluateAll((rows) =>
            rows.map((row) => row.getBoundingClientRect().top),
        )
    expect(tops).toEqual([...tops].sort((a, b) => a - b))
})

test("text typed just before opening a result is there on coming back, with the focus", async ({
    server,
    open,
}) => {
    const page = await open(await createClient(server), "search?q=zubizarreta")
    await box(page).fill("zubizarreta nora")
    await expectPeople(page, "Nora")
    await button(page, /Nora Zubizarreta/).click()
    await expect(page).toHaveURL(/\/pro\//)
    await expect(page.getByRole("main")).toBeFocused()
    await page.goBack()
    await expect(box(page)).toHaveValue("zubizarreta nora")
    await expect(button(page, /Nora Zubizarreta/)).toBeFocused()
})

test("the link catches up with the text after a key is typed and erased", async ({
    server,
    open,
}) => {
    const page = await open(await createClient(server), "search")
    await box(page).fill("zubizarreta")
    await expectPeople(page, "Irma", "Saúl", "Nora", "Hugo")
    await page.route(/q=zubizarretax/, () => undefined)
    await box(page).press("x")
    await box(page).press("Backspace")
    await expect(page).toHaveURL(/q=zubizarreta$/)
    await expect(box(page)).toHaveValue("zubizarreta")
})

test("a slow search shows a spinner, and a failed one offers Retry", async ({
    server,
    open,
}) => {
    const page = await open(await createClient(server), "search?q=zubizarreta")
    await expectPeople(page, "Irma", "Saúl", "Nora", "Hugo")
    const held = new Promise<Route>((hold) =>
        page.route(/verified=true/, hold, { times: 1 }),
    )
    const place = await toggle(page).boundingBox()
    await toggle(page).click()
    await expect(page.getByRole("progressbar")).toBeVisible()
    expect((await toggle(page).boundingBox())?.y).toBe(place?.y)

    await (await held).abort()
    await expectPeople(page)
    await button(page, "Retry").click()
    await expectPeople(page, "Irma", "Hugo")
})

test("Enter in the city picker takes the first place, unless places share a name", async ({
    server,
    open,
}) => {
    const page = await open(await createClient(server), "search?q=zubizarreta")
    await button(page, "Choose a city").click()
    const place = page.getByRole("dialog").getByRole("searchbox")
    await place.fill("benito juarez")
    await expect(page.getByRole("radio").first()).toContainText(/Cancún|Benito/)
    await place.press("Enter")
    await place.fill("tizimin")
    await expect(page.getByRole("radio").first()).toContainText("Tizimín")
    await place.press("Enter")
    await expectPeople(page, "Nora")
})

test("a link to a place that does not exist has a way out", async ({
    server,
    open,
}) => {
    const page = await open(
        await createClient(server),
        "search?q=nora zubizarreta&city=99999",
    )
    await button(page, "Search all of Mexico").click()
    await expectPeople(page, "Nora")
})

test("at a desk, Enter keeps the focus and the wheel works beside the list", async ({
    server,
    openAnother,
}) => {
    const page = await openAnother(
        await createClient(server),
        "search?q=olaguibel",
        { viewport: { width: 1280, height: 800 } },
    )
    await box(page).press("Enter")
    await expect(box(page)).toBeFocused()
    await expect(page.getByRole("status")).toHaveText("72 professionals")
    await page.mouse.move(40, 400)
    await page.mouse.wheel(0, 600)
    await expect(toggle(page)).not.toBeInViewport()
})
