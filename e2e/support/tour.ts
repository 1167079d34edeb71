import { readdirSync } from "node:fs"
import type { Role } from "@avalado/contract/accounts/schemas"
import { expect, type Page, type Request } from "@playwright/test"
import type { TestServer } from "../../server/src/testing/server"
import { plantSession } from "./browser"
import { signInToDemo } from "./servers"

export interface TourTools {
    /** The seeded demo server, shared by every stop. */
    server: TestServer
    /** A demo account, with `id`, `get`, `post` and so on. */
    account(role: Role): ReturnType<typeof signInToDemo>
}

/** One screen or sheet. Each file in e2e/tour exports `stops`. */
export interface Stop {
    name: string
    /** A demo account, or someone made for this stop. Signed out without it. */
    as?: Role | ((tools: TourTools) => Promise<{ session: object }>)
    /** After `/app/`. With a leading slash, a page of the public site. */
    path: string | ((tools: TourTools) => Promise<string>)
    /** Runs in either language, so match names as in `/Filtros|Filters/`. */
    act?(page: Page, tools: TourTools): Promise<unknown>
    /** For a desk layout. */
    width?: number
    /** Written to docs/screenshots. */
    isInDocs?: boolean
}

const FOLDER = new URL("../tour/", import.meta.url)
const QUIET_MS = 300

export async function loadStops() {
    const stops: (Stop & { feature: string })[] = []
    for (const file of readdirSync(FOLDER).sort()) {
        const tour: { stops: Stop[] } = await import(new URL(file, FOLDER).href)
        stops.push(
            ...tour.stops.map((stop) => ({
                ...stop,
                feature: file.replace(".ts", ""),
            })),
        )
    }
    return stops
}

function watchLoading(page: Page) {
    const pending = new Set<Request>()
    let lastChange = Date.now()
    function finish(request: Request) {
        pending.delete(request)
        lastChange = Date.now()
    }
    page.on(
        "request",
        (request) => request.resourceType() !== "media" && pending.add(request),
    )
    page.on("requestfinished", finish).on("requestfailed", finish)
    const spinners = page.getByRole("progressbar", {
        name: /^(Cargando|Loading)$/,
    })
    return async function settle() {
        await page.waitForFunction(() => document.body.innerText.trim() !== "")
        lastChange = Date.now()
        const isSettled = async () =>
            pending.size === 0 &&
            Date.now() - lastChange > QUIET_MS &&
            (await spinners.count()) === 0
        await expect
            .poll(isSettled, {
                message: "the screen finishes loading",
                intervals: [100],
                timeout: 20_000,
            })
            .toBe(true)
    }
}

export async function goToStop(page: Page, server: TestServer, stop: Stop) {
    const tools: TourTools = {
        server,
        account: (role) => signInToDemo(server, role),
    }
    if (stop.as) {
        const person = await (typeof stop.as === "string"
            ? tools.account(stop.as)
            : stop.as(tools))
        await plantSession(page, person.session)
    }
    const path =
        typeof stop.path === "string" ? stop.path : await stop.path(tools)
    const settle = watchLoading(page)
    await page.goto(new URL(path, `${server.url}/app/`).href)
    await settle()
    if (!stop.act) return
    await stop.act(page, tools)
    await settle()
}

/** As if the browser's text size had been set to 200%. */
export async function reloadWithLargeText(page: Page) {
    const devTools = await page.context().newCDPSession(page)
    await devTools.send("Page.enable")
    await devTools.send("Page.setFontSizes", { fontSizes: { standard: 32 } })
    const settle = watchLoading(page)
    await page.reload()
    await settle()
    await expect(page.locator("html")).toHaveCSS("font-size", "32px")
}

/** Text and controls that pass the window's edge, other than in a strip that scrolls sideways. */
export function findOverflow(page: Page) {
    return page.evaluate(() => {
        const found: string[] = []
        if (document.documentElement.scrollWidth > innerWidth)
            found.push("the page")
        for (const element of document.querySelectorAll(
            "[dir=auto], input, textarea, button",
        )) {
            const { left, right, width } = element.getBoundingClientRect()
            const isOutside = width > 0 && (left < -1 || right > innerWidth + 1)
            if (!isOutside || element.closest("[aria-hidden=true]")) continue
            let strip = element.parentElement
            // A carousel moves its items by a transform.
            while (
                strip &&
                !/auto|scroll/.test(getComputedStyle(strip).overflowX) &&
                !strip.style.transform
            )
                strip = strip.parentElement
            const isInStrip =
                strip &&
                (strip.style.transform ||
                    getComputedStyle(strip).overflowY === "hidden")
            if (!isInStrip)
                found.push(
                    element.ariaLabel ?? element.textContent ?? element.tagName,
                )
        }
        return found
    })
}
