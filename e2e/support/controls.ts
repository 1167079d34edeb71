import type { Page } from "@playwright/test"

export const button = (page: Page, name: string | RegExp) =>
    page.getByRole("button", { name, exact: true })

/** Not on a screen that lies beneath the open one. */
export const shown = (page: Page, text: string | RegExp) =>
    page.getByText(text).filter({ visible: true })

export async function chooseFile(
    page: Page,
    label: string | RegExp,
    name: string,
    mimeType: string,
    buffer: Buffer,
) {
    const choosing = page.waitForEvent("filechooser")
    await button(page, label).click()
    await (await choosing).setFiles({ name, mimeType, buffer })
}

/** The next request to `url` waits until the returned function lets it go. */
export async function holdRequest(page: Page, url: string | RegExp) {
    let release = () => {}
    const released = new Promise<void>((resolve) => (release = resolve))
    await page.route(url, (route) => released.then(() => route.continue()), {
        times: 1,
    })
    return release
}

/** The server acts on the next request to `url`, and its answer never arrives. */
export const loseReply = (page: Page, url: string | RegExp) =>
    page.route(url, (route) => route.fetch().then(() => route.abort()), {
        times: 1,
    })
