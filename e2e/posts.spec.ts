import type { Page } from "@playwright/test"
import { writePdf } from "../server/src/demo/content/pdf"
import { DAY_MS } from "../server/src/platform/clock"
import { makeImage } from "../server/src/testing/media"
import { idsIn, publish, publishImage } from "../server/src/testing/posts"
import {
    createClient,
    createProfessional,
    expect,
    ok,
    test,
} from "./support/fixtures"

const button = (page: Page, name: string | RegExp) =>
    page.getByRole("button", { name, exact: true })
const shown = (page: Page, text: string | RegExp) =>
    page.getByText(text).filter({ visible: true })

async function choose(
    page: Page,
    label: string,
    name: string,
    mimeType: string,
    buffer: Buffer,
) {
    const choosing = page.waitForEvent("filechooser")
    await button(page, label).click()
    await (await choosing).setFiles({ name, mimeType, buffer })
}

async function compose(page: Page, surface: "post" | "story", type: string) {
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

test("Acceptance 7: a story is visible to followers, and 24 hours later it is gone", async ({
    server,
    open,
    openAnother,
}) => {
    const author = await createProfessional(server, {
        displayName: "Irene Campos",
    })
    const follower = await openAnother(
        await createClient(server),
        `pro/${author.id}`,
    )
    await button(follower, "Follow").click()
    await expect(button(follower, /^Following/)).toBeVisible()

    const page = await open(author, "home")
    await compose(page, "story", "Text card")
    await page.getByRole("textbox", { name: "Text" }).fill("Open on Saturday")
    await button(page, "Publish").click()
    await expect(button(page, "Stories by Irene Campos")).toBeVisible()

    await follower.goto(`${server.url}/app/home`)
    await button(follower, "New stories by Irene Campos").click()
    await expect(shown(follower, "Open on Saturday")).toBeVisible()
    await button(follower, "Close").click()
    await expect(button(follower, "Stories by Irene Campos")).toBeVisible()

    server.clock.advance(DAY_MS)
    await follower.goto(`${server.url}/app/stories/${author.id}`)
    await expect(
        shown(follower, "This story is no longer available."),
    ).toBeVisible()
    await button(follower, "Back").click()
    await expect(
        shown(follower, "Follow professionals to see their posts"),
    ).toBeVisible()
    await expect(button(follower, /tories by/)).toHaveCount(0)
})

test("all four types are published and viewed, and the author deletes one", async ({
    server,
    open,
}) => {
    const author = await createProfessional(server)
    const page = await open(author, "home")
    const feed = page.getByRole("article")
    async function publishAndOpen(caption: string) {
        await page.getByRole("textbox", { name: "Caption" }).fill(caption)
        await button(page, "Publish").dblclick()
        await feed.getByRole("button", { name: caption }).click()
        await expect(page).toHaveURL(/posts\//)
    }

    await compose(page, "post", "Image")
    await choose(
        page,
        "Choose image",
        "room.jpg",
        "image/jpeg",
        await makeImage(1600, 1000),
    )
    await expect(shown(page, "room.jpg")).toBeVisible()
    await publishAndOpen("The waiting room")
    await expect(page.getByRole("img", { name: "Image" })).toHaveJSProperty(
        "naturalWidth",
        1600,
    )
    await button(page, "Back").click()
    await expect(page.getByRole("img", { name: "Image" })).toHaveJSProperty(
        "naturalWidth",
        960,
    )

    await compose(page, "post", "Video")
    await choose(
        page,
        "Choose video",
        "tour.mp4",
        "video/mp4",
        await recordVideo(page, "video/mp4"),
    )
    await expect(shown(page, "tour.mp4")).toBeVisible()
    await publishAndOpen("A short tour")
    await expect(page.locator("video")).toHaveJSProperty("ended", true)
    await expect(page.locator("video")).toHaveJSProperty("videoWidth", 300)
    await button(page, "Back").click()
    await expect(button(page, /A short tour/).locator("img")).toHaveJSProperty(
        "naturalWidth",
        300,
    )

    const pdf = writePdf("Guide", ["First line"])
    await compose(page, "post", "PDF")
    await choose(page, "Choose PDF", "guide.pdf", "application/pdf", pdf)
    await expect(shown(page, "guide.pdf")).toBeVisible()
    await publishAndOpen("A guide")
    const framed = await page.getByTitle("PDF document").getAttribute("src")
    expect(await (await page.request.get(framed!)).body()).toEqual(pdf)
    await button(page, "Back").click()

    await compose(page, "post", "Text card")
    await page.getByRole("textbox", { name: "Text" }).fill("<b>Breathe</b>")
    await publishAndOpen("A thought")
    await expect(shown(page, "<b>Breathe</b>")).toBeVisible()
    await button(page, "Delete post").click()
    await button(page, "Delete").click()
    await expect(button(page, /A guide/)).toBeVisible()
    await expect(button(page, /A thought/)).toHaveCount(0)
    expect(await idsIn(author, "/feed")).toHaveLength(3)
})

test("a failed upload keeps the draft across a restart, and a lost reply publishes once", async ({
    server,
    open,
}) => {
    const author = await createProfessional(server)
    const page = await open(author, "compose/feed")
    await choose(
        page,
        "Choose image",
        "huge.jpg",
        "image/jpeg",
        Buffer.concat([await makeImage()], 11_000_000),
    )
    await expect(shown(page, /over 10 MB/)).toBeVisible()
    await choose(
        page,
        "Choose image",
        "room.jpg",
        "image/jpeg",
        await makeImage(),
    )
    await expect(shown(page, "room.jpg")).toBeVisible()
    await page.getByRole("textbox", { name: "Caption" }).fill("Second try")

    await page.context().setOffline(true)
    await expect(shown(page, /need a connection to publish/)).toBeVisible()
    await expect(button(page, "Publish")).toBeDisabled()
    await page.context().setOffline(false)

    const failing = new Promise<() => void>((hold) =>
        page.route("**/media", (route) => hold(() => route.abort()), {
            times: 1,
        }),
    )
    await button(page, "Publish").click()
    await expect(
        page.getByRole("progressbar", { name: "Uploading the file" }),
    ).toBeVisible()
    ;(await failing)()
    await expect(shown(page, /could not connect/)).toBeVisible()

    await page.goto(`${server.url}/app/home`)
    await button(page, "Open the draft").click()
    await expect(shown(page, "room.jpg")).toBeVisible()
    await page.route(
        "**/posts",
        (route) => route.fetch().then(() => route.abort()),
        { times: 1 },
    )
    await button(page, "Retry").click()
    await expect(shown(page, /could not connect/)).toBeVisible()
    await page.reload()
    await expect(shown(page, "room.jpg")).toBeVisible()
    await button(page, "Retry").click()
    await expect(page.getByRole("article")).toContainText("Second try")
    expect(await idsIn(author, "/feed")).toHaveLength(1)
    await expect(button(page, "Open the draft")).toHaveCount(0)
})

test("stories go on by button, swipe or tap, and when a video ends", async ({
    server,
    open,
}) => {
    const author = await createProfessional(server)
    await publish(author, { surface: "story", text: "First" })
    await publishImage(author, { surface: "story", caption: "Second" })
    const page = await open(author, "home")
    await compose(page, "story", "Video")
    await choose(
        page,
        "Choose video",
        "hi.webm",
        "video/webm",
        await recordVideo(page, "video/webm"),
    )
    await expect(shown(page, "hi.webm")).toBeVisible()
    await button(page, "Publish").click()
    await expect(shown(page, "Story published")).toBeVisible()

    await button(page, /^Stories by/).click()
    await button(page, "Pause").click()
    await expect(shown(page, "First")).toBeInViewport()
    await page.mouse.move(340, 400)
    await page.mouse.down()
    await page.mouse.move(40, 400, { steps: 10 })
    await page.mouse.up()
    await expect(page.getByRole("img", { name: "Story 2 of 3" })).toBeVisible()
    await button(page, "Previous story").click()
    await expect(shown(page, "First")).toBeInViewport()
    await page.mouse.click(300, 400)
    await expect(shown(page, "Second")).toBeVisible()
    await button(page, "Next story").click()
    await expect(page.locator("video")).toBeInViewport()
    await button(page, "Resume").click()
    await expect(page).toHaveURL(/home$/)
})

test("my city fills the feed, only what is on screen is counted, and it reads offline", async ({
    server,
    open,
    openAnother,
}) => {
    const author = await createProfessional(server, { city: "04002" })
    const posts = []
    for (let n = 1; n <= 8; n++)
        posts.push(await publish(author, { text: `Card ${n}` }))
    const viewsOf = async ({ id }: { id: string }) =>
        (await ok(author.get(`/posts/${id}`))).views
    const page = await open(await createClient(server), "settings")
    await button(page, /^My city/).click()
    await page.getByRole("dialog").locator("input").fill("campeche")
    await page
        .getByRole("dialog")
        .getByText("Campeche", { exact: true })
        .first()
        .click()
    await expect(button(page, "Clear my city")).toBeVisible()
    await button(page, "Back").click()

    await expect.poll(() => viewsOf(posts[7])).toBe(1)
    expect(await viewsOf(posts[4])).toBe(0)
    await shown(page, "Card 5").scrollIntoViewIfNeeded()
    await expect.poll(() => viewsOf(posts[4])).toBe(1)

    await page.route(/\/(feed|stories|posts\/.+)(\?|$)/, (route) =>
        route.abort(),
    )
    await page.reload()
    await button(page, "Card 8").click()
    await expect(page).toHaveURL(/posts\//)
    await expect(shown(page, "Card 8")).toBeVisible()

    const statistics = await openAnother(author, "statistics")
    await expect(
        statistics.getByRole("group", { name: "Reach: 1" }),
    ).toBeVisible()
    await expect(button(statistics, /Card 8.*1 view/)).toBeVisible()
})
