import { writePdf } from "../server/src/demo/content/pdf"
import { makeImage } from "../server/src/testing/media"
import { idsIn, publish } from "../server/src/testing/posts"
import { chooseImage, chooseVideo, compose } from "./support/composer"
import {
    button,
    chooseFile,
    holdRequest,
    loseReply,
    shown,
} from "./support/controls"
import {
    createClient,
    createProfessional,
    expect,
    ok,
    test,
} from "./support/fixtures"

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
    await chooseImage(page, 1600, 1000)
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
    await chooseVideo(page, "mp4")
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
    await chooseFile(page, "Choose PDF", "guide.pdf", "application/pdf", pdf)
    await expect(shown(page, "guide.pdf")).toBeVisible()
    await publishAndOpen("A guide")
    const framed = await page.getByTitle("PDF document").getAttribute("src")
    expect(await (await page.request.get(framed!)).body()).toEqual(pdf)
    await button(page, "Back").click()

    await compose(page, "post", "Text card")
    await page.getByRole("textbox", { name: "Text" }).fill("<b>Breathe</b>")
    await publishAndOpen("A thought")
    await expect(shown(page, "<b>Breathe</b>")).toBeVisible()
    await loseReply(page, /\/posts\/[^/]+$/)
    await button(page, "Delete post").click()
    await button(page, "Delete").click()
    await expect(shown(page, /could not connect/)).toBeVisible()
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
    await chooseFile(
        page,
        "Choose image",
        "huge.jpg",
        "image/jpeg",
        Buffer.concat([await makeImage()], 11_000_000),
    )
    await expect(shown(page, /over 10 MB/)).toBeVisible()
    await chooseImage(page)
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
    await loseReply(page, "**/posts")
    await button(page, "Retry").click()
    await expect(shown(page, /could not connect/)).toBeVisible()
    await page.reload()
    await expect(shown(page, "room.jpg")).toBeVisible()
    await button(page, "Retry").click()
    await expect(page.getByRole("article")).toContainText("Second try")
    expect(await idsIn(author, "/feed")).toHaveLength(1)
    await expect(button(page, "Open the draft")).toHaveCount(0)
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

test("the composer shows a wrong field, and neither Back nor Cancel loses an upload unasked", async ({
    server,
    open,
}) => {
    const page = await open(await createProfessional(server), "compose/feed")
    await page.setViewportSize({ width: 320, height: 480 })
    await button(page, "Publish").click()
    await expect(shown(page, "Choose a file.")).toBeInViewport()

    await chooseImage(page)
    await holdRequest(page, "**/media")
    await button(page, "Publish").click()
    await expect(button(page, "Cancel")).toBeVisible()
    await button(page, "Back").click()
    await button(page, "Stay").click()
    await button(page, "Cancel").click()
    await button(page, "Publish").click()
    await expect(page.getByRole("article")).toBeVisible()
})
