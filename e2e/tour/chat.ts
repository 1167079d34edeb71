import type { Page } from "@playwright/test"
import { sendMessage } from "../../server/src/chat/send"
import { makeImage, uploadImage } from "../../server/src/testing/media"
import { createClient } from "../../server/src/testing/people"
import { chooseFile } from "../support/controls"
import type { Stop, TourTools } from "../support/tour"

const newcomer = ({ server }: TourTools) => createClient(server)
const withProfessional = async ({ account }: TourTools) =>
    `chats/${(await account("professional")).id}`

async function sentAPhoto({ server }: TourTools) {
    const reader = await createClient(server)
    const sender = await createClient(server, {
        displayName: "María Guadalupe de los Ángeles Hernández Villaseñor",
    })
    await sendMessage(server.context, sender.id, {
        clientId: crypto.randomUUID(),
        toUserId: reader.id,
        text: `https://ejemplo.test/${"documento".repeat(8)}`,
        mediaUrl: await uploadImage(sender, "chat"),
    })
    return reader
}

async function write(page: Page, text: string) {
    await page.getByRole("textbox").fill(text)
    await page.getByRole("textbox").press("Enter")
}

export const stops: Stop[] = [
    { name: "list", as: "client", path: "chats" },
    {
        name: "notifications",
        as: "professional",
        path: "notifications",
        isInDocs: true,
    },
    { name: "thread", as: "client", path: withProfessional, isInDocs: true },
    { name: "no chats", as: newcomer, path: "chats" },
    {
        name: "first message",
        as: newcomer,
        path: withProfessional,
        act: async (page) =>
            chooseFile(
                page,
                /Adjuntar|Attach/,
                "receta.jpg",
                "image/jpeg",
                await makeImage(),
            ),
    },
    {
        name: "offline thread",
        as: newcomer,
        path: withProfessional,
        async act(page) {
            await page.context().setOffline(true)
            await write(page, "Voy en el metro, llego en diez minutos.")
        },
    },
    {
        name: "photo",
        as: sentAPhoto,
        path: "chats",
        async act(page) {
            await page.getByRole("button", { name: /María/ }).click()
            await page
                .getByRole("button", { name: /Ver la foto|View photo/ })
                .click()
        },
    },
]
