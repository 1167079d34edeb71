import { expect, type Page } from "@playwright/test"
import { makeImage } from "../../server/src/testing/media"
import {
    createClient,
    createProfessional,
} from "../../server/src/testing/people"
import { ok } from "../../server/src/testing/requests"
import { chooseFile } from "../support/controls"
import type { Stop, TourTools } from "../support/tour"

const postOfType =
    (type: string) =>
    async ({ account }: TourTools) => {
        const author = await account("professional")
        const { items } = await ok(
            author.get(`/professionals/${author.id}/posts`),
        )
        return `posts/${items.find((post: { type: string }) => post.type === type).id}`
    }

const press = (page: Page, name: RegExp) =>
    page.getByRole("button", { name }).first().click()

export const stops: Stop[] = [
    { name: "home", as: "client", path: "home", isInDocs: true },
    {
        name: "empty home",
        as: ({ server }) => createClient(server),
        path: "home",
    },
    {
        name: "create button",
        as: "professional",
        path: "home",
        act: (page) => press(page, /^(Crear|Create)$/),
    },
    {
        name: "story",
        as: "professional",
        path: "home",
        async act(page) {
            await press(page, /(Historias de|Stories by) Mariana/)
            await page
                .getByRole("button", { name: /Pausar|Pause|Reanudar|Resume/ })
                .waitFor()
        },
    },
    { name: "image post", as: "professional", path: postOfType("image") },
    {
        name: "video post",
        as: "client",
        path: postOfType("video"),
        async act(page) {
            // The tour asks for less motion, so it waits for Play.
            await expect(page.locator("video")).toHaveJSProperty(
                "videoWidth",
                480,
            )
            await expect(page.locator("video")).toHaveJSProperty("paused", true)
        },
    },
    { name: "pdf post", as: "client", path: postOfType("pdf") },
    {
        name: "posts of a profile",
        as: "client",
        path: async ({ account }) =>
            `pro/${(await account("professional")).id}/posts`,
    },
    {
        name: "composer",
        as: "professional",
        path: "compose/feed",
        act: (page) => press(page, /^(Publicar|Publish)$/),
    },
    {
        name: "composer with a file",
        as: "professional",
        path: "compose/story",
        act: async (page) =>
            chooseFile(
                page,
                /Elegir imagen|Choose image/,
                "consultorio.jpg",
                "image/jpeg",
                await makeImage(),
            ),
    },
    {
        name: "no statistics",
        as: ({ server }) => createProfessional(server),
        path: "statistics",
    },
    {
        name: "statistics",
        as: "professional",
        path: "statistics",
        act: (page) => page.getByRole("radio", { name: /30/ }).click(),
        isInDocs: true,
    },
]
