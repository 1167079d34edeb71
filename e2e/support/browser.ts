import { existsSync } from "node:fs"
import path from "node:path"
import type {
    BrowserContextOptions,
    LaunchOptions,
    Page,
} from "@playwright/test"

/** CHROMIUM_PATH, then a Chromium on PATH, then Playwright's own. */
export function findChromium() {
    const folders = (process.env.PATH ?? "").split(path.delimiter)
    const candidates = [
        "chromium",
        "chromium-browser",
        "google-chrome",
    ].flatMap((name) => folders.map((folder) => path.join(folder, name)))
    return process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
}

export const LAUNCH_OPTIONS: LaunchOptions = {
    executablePath: findChromium(),
    args: ["--disable-quic", "--disable-gpu"],
}

/** In English, because the specification's texts are. */
export const PHONE = {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Mexico_City",
} satisfies BrowserContextOptions

/** Puts a sign-in where the app keeps it, once, so that signing out lasts through a reload. */
export async function plantSession(page: Page, session: object) {
    await page.addInitScript(
        ([text, mark]) => {
            if (
                window !== window.top ||
                !location.protocol.startsWith("http") ||
                sessionStorage.getItem(mark)
            )
                return
            sessionStorage.setItem(mark, "true")
            sessionStorage.setItem("avalado.session", text)
        },
        [JSON.stringify(session), `planted-${crypto.randomUUID()}`] as const,
    )
}

/** Uncaught errors, and those that the app's logger reports, such as a screen that failed to draw. */
export function collectErrors(page: Page, errors: string[] = []) {
    page.on("pageerror", (error) => errors.push(error.stack ?? error.message))
    page.on("console", (message) => {
        const text = message.text()
        if (
            message.type() === "error" &&
            /^\[|Content Security Policy/.test(text)
        )
            errors.push(text)
    })
    return errors
}
