import path from "node:path"
import { parseArgs } from "node:util"
import { chromium } from "@playwright/test"
import sharp from "sharp"
import { collectErrors, LAUNCH_OPTIONS, PHONE } from "./support/browser"
import { startDemoServer } from "./support/servers"
import { findOverflow, goToStop, loadStops } from "./support/tour"
import { mkdir } from "node:fs/promises"

const { values: flags } = parseArgs({
    options: {
        feature: { type: "string" },
        stop: { type: "string" },
        width: { type: "string" },
        height: { type: "string", default: String(PHONE.viewport.height) },
        theme: { type: "string", default: "light" },
        language: { type: "string", default: "es" },
        "text-scale": { type: "string", default: "1" },
        out: { type: "string", default: ".cache/screenshots" },
    },
})

const isForDocs = process.argv.length === 2
const folder = path.resolve(isForDocs ? "docs/screenshots" : flags.out)
const themes = flags.theme.split(",") as ("light" | "dark")[]
const stops = (await loadStops()).filter((stop) =>
    isForDocs
        ? stop.isInDocs
        : (flags.feature?.split(",").includes(stop.feature) ?? true) &&
          new RegExp(flags.stop ?? "").test(stop.name),
)

await mkdir(folder, { recursive: true })
const server = await startDemoServer()
const browser = await chromium.launch({
    ...LAUNCH_OPTIONS,
    args: [
        ...(LAUNCH_OPTIONS.args ?? []),
        `--blink-settings=defaultFontSize=${16 * Number(flags["text-scale"])}`,
    ],
})

for (const stop of stops) {
    const name = `${stop.feature}-${stop.name}`
        .toLowerCase()
        .replace(/[^a-z\d]+/g, "-")
    const page = await browser.newPage({
        ...PHONE,
        viewport: {
            width: Number(flags.width ?? stop.width ?? PHONE.viewport.width),
            height: Number(flags.height),
        },
        deviceScaleFactor: isForDocs ? 2 : 1,
        locale: flags.language === "en" ? "en-US" : "es-MX",
        reducedMotion: "reduce",
    })
    page.setDefaultTimeout(15_000)
    const problems = collectErrors(page)
    await goToStop(page, server, stop).catch((error) =>
        problems.push(String(error)),
    )
    problems.push(
        ...(await findOverflow(page)).map((text) => `overflows: ${text}`),
    )
    for (const colorScheme of themes) {
        await page.emulateMedia({ colorScheme })
        await page.waitForTimeout(200)
        const file = path.join(
            folder,
            `${name}${colorScheme === "dark" ? "-dark" : ""}.png`,
        )
        await sharp(await page.screenshot())
            .png({ palette: isForDocs })
            .toFile(file)
        console.log(file)
    }
    for (const problem of problems) console.error(`${name}: ${problem}`)
    if (problems.length > 0) process.exitCode = 1
    await page.close()
}

await browser.close()
await server.stop()
