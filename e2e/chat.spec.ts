import type { Page } from "@playwright/test"
import { ACCESS_LIFE_MS } from "../server/src/accounts/sessions"
import { sendMessage } from "../server/src/chat/send"
import { HOUR_MS } from "../server/src/platform/clock"
import { makeImage, uploadImage } from "../server/src/testing/media"
import type { TestServer } from "../server/src/testing/server"
import { button, chooseFile, holdRequest } from "./support/controls"
import {
    createClient,
    createProfessional,
    expect,
    ok,
    type Person,
    test,
} from "./support/fixtures"

async function meet(server: TestServer) {
    return [
        await createClient(server, { displayName: "Ana Solís" }),
        await createProfessional(server, { displayName: "Beto Ruiz" }),
    ] as const
}

const say = (server: TestServer, from: Person, to: Person, text: string) =>
    sendMessage(server.context, from.id, {
        clientId: crypto.randomUUID(),
        toUserId: to.id,
        text,
    })

async function write(page: Page, text: string) {
    await page.getByRole("textbox", { name: "Message" }).fill(text)
    await page.getByRole("button", { name: "Send" }).click()
}

const bubbles = (page: Page) => page.getByTestId("message")

/** From the top of the screen down. The list is drawn upside down. */
const expectThread = (page: Page, texts: (string | RegExp)[]) =>
    expect(bubbles(page)).toContainText(texts.toReversed())

test("Acceptance 11: a message written offline shows as queued, then sends on reconnect", async ({
    server,
    open,
    openAnother,
    context,
}) => {
    const [ana, beto] = await meet(server)
    const anas = await open(ana, `chats/${beto.id}`)
    const betos = await openAnother(beto, `chats/${ana.id}`)
    await expect(anas.getByText("Write the first message")).toBeVisible()

    await context.setOffline(true)
    await expect(anas.getByText(/You are offline/)).toBeVisible()
    for (const text of ["Uno", "Dos", "Tres"]) await write(anas, text)
    await expectThread(anas, [/Uno.*Queued/, /Dos.*Queued/, /Tres.*Queued/])
    expect((await ok(beto.get("/conversations"))).items).toEqual([])
    const replies = ["Primero", "Segundo", "Tercero"]
    for (const text of replies) await say(server, beto, ana, text)

    await context.setOffline(false)
    await write(anas, "Cuatro")
    for (const page of [anas, betos]) {
        await expectThread(page, [...replies, "Uno", "Dos", "Tres", "Cuatro"])
        await expect(bubbles(page)).toHaveCount(7)
    }
    await expect(anas.getByRole("img", { name: "Read" })).toHaveCount(4)
})

test("the queue, the history and a draft survive a restart, and a lost reply makes one bubble", async ({
    server,
    open,
    page,
}) => {
    const [ana, beto] = await meet(server)
    await say(server, beto, ana, "Buen día")
    let isReplyLost = true
    await page.routeWebSocket(/\/ws/, (socket) =>
        socket
            .connectToServer()
            .onMessage((frame) => isReplyLost || socket.send(frame)),
    )
    await open(ana, `chats/${beto.id}`)
    await expectThread(page, ["Buen día"])
    await write(page, "Uno")
    await write(page, "Dos")
    await page.getByRole("textbox").fill("Sin terminar")
    const stored = async () =>
        (await ok(beto.get(`/conversations/with/${ana.id}/messages`))).items
    await expect.poll(stored).toHaveLength(2)

    isReplyLost = false
    await page.reload()
    await expect(page.getByRole("img", { name: "Sent" })).toHaveCount(2)
    await expectThread(page, ["Buen día", "Uno", "Dos"])
    await expect(bubbles(page)).toHaveCount(3)
    await expect(page.getByRole("textbox")).toHaveValue("Sin terminar")
    expect(await stored()).toHaveLength(3)
    expect((await ok(beto.get("/notifications"))).items).toHaveLength(1)
})

test("a live message shows in the badges and the inbox, and opens with its history", async ({
    server,
    open,
}) => {
    const [ana, beto] = await meet(server)
    const page = await open(beto, "notifications")
    await expect(page.getByText("You have no notifications")).toBeVisible()
    for (let n = 1; n <= 45; n++) await say(server, ana, beto, `Mensaje ${n}.`)
    await page
        .getByRole("button", { name: /Ana Solís wrote to you.*Unread/ })
        .click()
    await expect(bubbles(page).first()).toContainText("Mensaje 45.")
    await expect(async () => {
        await bubbles(page).last().scrollIntoViewIfNeeded()
        await expect(bubbles(page).last()).toContainText("Mensaje 1.", {
            timeout: 500,
        })
    }).toPass()
    await page.getByRole("button", { name: "Back" }).click()
    await expect(page.getByRole("img", { name: "Unread" })).toHaveCount(0)
    await page.getByRole("button", { name: "Back" }).click()

    // The socket's token expires; the app renews it and misses nothing.
    server.clock.advance(ACCESS_LIFE_MS)
    await say(server, ana, beto, "¿Sigue ahí?")
    await page.getByRole("tab", { name: /Chats.*1/ }).click()
    await expect(
        page.getByRole("button", { name: /Sigue ahí.*1 unread/ }),
    ).toBeVisible()
})

test("a photo that fails to upload is kept, and Retry sends it with its own text", async ({
    server,
    open,
    openAnother,
}) => {
    const [ana, beto] = await meet(server)
    const page = await open(ana, `chats/${beto.id}`)
    const betos = await openAnother(beto, `chats/${ana.id}`)
    await chooseFile(
        page,
        "Attach a photo",
        "receta.jpg",
        "image/jpeg",
        await makeImage(),
    )
    await expect(page.getByText("Photo ready to send")).toBeVisible()
    await button(page, "Back").click()
    await button(page, "Stay").click()
    await page.route("**/media", (route) => route.abort(), { times: 1 })
    await write(page, "Mi receta")
    await expect(button(page, "Retry")).toBeVisible()
    const release = await holdRequest(page, "**/media")
    await button(page, "Retry").click()
    await page.getByRole("textbox").fill("Mi receta Y otra co")
    release()
    await expectThread(betos, [/^.?Mi receta\d/u])
    await expect(page.getByRole("textbox")).toHaveValue("Y otra co")
    await expect(bubbles(betos).locator("img")).not.toHaveJSProperty(
        "naturalWidth",
        0,
    )
})

test("a block made while a device is offline clears its cache, and its queued message is marked", async ({
    server,
    open,
    context,
}) => {
    const [ana, beto] = await meet(server)
    await say(server, beto, ana, "Un secreto")
    const page = await open(ana, "chats")
    const saved = () => page.evaluate(() => JSON.stringify(localStorage))
    await page.getByRole("button", { name: /Beto Ruiz/ }).click()
    await expectThread(page, ["Un secreto"])
    await expect.poll(saved).toContain("Un secreto")

    await context.setOffline(true)
    await write(page, "¿Sigues ahí?")
    await ok(beto.put(`/blocks/${ana.id}`))
    await context.setOffline(false)
    await expect(bubbles(page)).toHaveText([/Sigues ahí.*Not sent/])
    await expect.poll(saved).not.toMatch(/Un secreto|Beto Ruiz/)
    await page.getByRole("button", { name: "Delete" }).click()
    await expect(
        page.getByText("This conversation is no longer available."),
    ).toBeVisible()
})

test("an open thread renews a photo's expired address, and says when the server is out of reach", async ({
    server,
    open,
    page,
}) => {
    const [ana, beto] = await meet(server)
    await sendMessage(server.context, beto.id, {
        clientId: crypto.randomUUID(),
        toUserId: ana.id,
        mediaUrl: await uploadImage(beto, "chat"),
    })
    // Without a socket nothing else reads the thread again.
    await page.routeWebSocket(/\/ws/, (socket) => socket.close())
    await open(ana, `chats/${beto.id}`)
    await expect(bubbles(page).locator("img")).toHaveJSProperty(
        "complete",
        true,
    )

    server.clock.advance(HOUR_MS)
    await button(page, "View photo").click()
    await expect(
        page.getByRole("dialog").locator("img:not([src*=thumb])").last(),
    ).toHaveJSProperty("naturalWidth", 640)
    await button(page, "Close").click()

    await write(page, "¿Hola?")
    await expect(page.getByText(/^Connecting…/)).toBeVisible()
})
