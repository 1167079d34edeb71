import type { Page } from "@playwright/test"
import { DAY_MS } from "../server/src/platform/clock"
import { publish, publishImage } from "../server/src/testing/posts"
import { chooseVideo, compose } from "./support/composer"
import { button, shown } from "./support/controls"
import {
    createClient,
    createProfessional,
    expect,
    ok,
    test,
} from "./support/fixtures"

/** As when the app leaves the front, or returns to it. */
const setHidden = (page: Page, isHidden: boolean) =>
    page.evaluate(
        (value) => {
            Object.defineProperty(document, "visibilityState", {
                value,
                configurable: true,
            })
            dispatchEvent(new Event("visibilitychange"))
        },
        isHidden ? "hidden" : "visible",
    )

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

test("stories go on by button, swipe or tap, and when a video ends, but not in the background", async ({
    server,
    open,
}) => {
    const author = await createProfessional(server)
    await publish(author, { surface: "story", text: "First" })
    await publishImage(author, { surface: "story", caption: "Second" })
    const page = await open(author, "home")
    await compose(page, "story", "Video")
    await chooseVideo(page, "webm")
    await button(page, "Publish").click()
    await expect(shown(page, "Story published")).toBeVisible()

    await button(page, /^Stories by/).click()
    await button(page, "Pause").click()
    await expect(shown(page, "First")).toBeInViewport()
    // A flick, then a drag that stops before it is let go.
    for (const restMs of [0, 200]) {
        await page.mouse.move(340, 400)
        await page.mouse.down()
        await page.mouse.move(40, 400, { steps: 10 })
        await page.waitForTimeout(restMs)
        await page.mouse.up()
        await expect(
            page.getByRole("img", { name: "Story 2 of 3" }),
        ).toBeVisible()
        await button(page, "Previous story").click()
        await expect(shown(page, "First")).toBeInViewport()
    }
    await page.mouse.click(300, 400)
    await expect(shown(page, "Second")).toBeVisible()
    await button(page, "Next story").click()
    await expect(page.locator("video")).toBeInViewport()
    await setHidden(page, true)
    await button(page, "Resume").click()
    await expect(button(page, "Pause")).toBeVisible()
    expect(
        await page
            .locator("video")
            .evaluate((video: HTMLVideoElement) => video.paused),
    ).toBe(true)
    await setHidden(page, false)
    await expect(page).toHaveURL(/home$/)
})

test("a story stays in view when an earlier one goes, and is marked seen after a failed report", async ({
    server,
    open,
}) => {
    const [author, viewer] = [
        await createProfessional(server),
        await createClient(server),
    ]
    await ok(viewer.put(`/follows/${author.id}`))
    const first = await publish(author, { surface: "story", text: "First" })
    for (const text of ["Second", "Third"]) {
        server.clock.advance(1000)
        await publish(author, { surface: "story", text })
    }
    const page = await open(viewer, "home")
    await page.route("**/impressions", (route) => route.abort())
    await button(page, /^New stories/).click()
    await button(page, "Pause").click()
    await button(page, "Next story").click()
    await expect(page.getByRole("img", { name: "Story 2 of 3" })).toBeVisible()

    await ok(author.delete(`/posts/${first.id}`))
    await setHidden(page, false)
    await expect(page.getByRole("img", { name: "Story 1 of 2" })).toBeVisible()
    await expect(shown(page, "Second")).toBeInViewport()

    const failed = page.waitForEvent("requestfailed", (request) =>
        request.url().endsWith("/impressions"),
    )
    await button(page, "Next story").click()
    await failed
    await button(page, "Close").click()
    await page.unrouteAll()
    await button(page, /^New stories/).click()
    await button(page, "Next story").click()
    await expect(page.getByRole("img", { name: "Story 2 of 2" })).toBeVisible()
    await button(page, "Close").click()
    await expect(button(page, /^Stories by/)).toBeVisible()
})
