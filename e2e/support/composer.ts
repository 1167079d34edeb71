import { expect, type Page } from "@playwright/test"
import { makeImage } from "../../server/src/testing/media"
import { button, chooseFile, shown } from "./controls"

export async function compose(
    page: Page,
    surface: "post" | "story",
    type: string,
) {
    await button(page, "Create").click()
    await button(page, `New ${surface}`).click()
    await page.getByRole("radio", { name: type }).click()
}

/** About a second of real video, from the browser's own encoder. */
async function recordVideo(page: Page, mimeType: string) {
    const bytes = await page.evaluate(async (mimeType) => {
        const canvas = document.createElement("canvas")
        const pen = canvas.getContext("2d")!
        const recorder = new MediaRecorder(canvas.captureStream(), { mimeType })
        const recorded = new Promise<BlobEvent>(
            (done) => (recorder.ondataavailable = done),
        )
        recorder.start()
        for (let frame = 0; frame < 20; frame++) {
            pen.fillStyle = `hsl(${frame * 18} 60% 50%)`
            pen.fillRect(0, 0, canvas.width, canvas.height)
            await new Promise((done) => setTimeout(done, 50))
        }
        recorder.stop()
        return [...new Uint8Array(await (await recorded).data.arrayBuffer())]
    }, mimeType)
    return Buffer.from(bytes)
}

export async function chooseVideo(page: Page, format: "mp4" | "webm") {
    const [name, type] = [`tour.${format}`, `video/${format}`]
    await chooseFile(
        page,
        "Choose video",
        name,
        type,
        await recordVideo(page, type),
    )
    await expect(shown(page, name)).toBeVisible()
}

export async function chooseImage(page: Page, width?: number, height?: number) {
    await chooseFile(
        page,
        "Choose image",
        "room.jpg",
        "image/jpeg",
        await makeImage(width, height),
    )
    await expect(shown(page, "room.jpg")).toBeVisible()
}
