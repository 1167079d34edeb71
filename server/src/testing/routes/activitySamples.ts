import { randomUUID } from "node:crypto"
import { basename } from "node:path"
import { CONSULTATION } from "../booking"
import { makeImage, uploadImage } from "../media"
import { publish } from "../posts"
import { ok } from "../requests"
import {
    bare,
    listing,
    listingOwner,
    naming,
    PAGE,
    type Samples,
} from "./sample"
import { EVERY_DAY, type Scene } from "./scene"

const ownerAsUser = naming("userId", (scene) => scene.owner())
const service = naming("id", (scene) => scene.service())
const requested = naming("id", (scene) => scene.requested())
const started = naming("id", (scene) => scene.started())
const post = naming("id", (scene) => scene.post())
const chat = (scene: Scene) => scene.message()

const REVIEW = { stars: 5, text: "Muy buena atención." }

function file(url: string) {
    const { pathname, searchParams } = new URL(url, "http://localhost")
    return {
        params: { name: basename(pathname) },
        query: Object.fromEntries(searchParams),
    }
}

export const ACTIVITY_SAMPLES: Samples = {
    "POST /media": async () => ({
        upload: { purpose: "post", bytes: await makeImage() },
    }),
    "GET /media/:name (a post's image)": async (scene) =>
        file((await scene.post()).mediaUrl),
    "GET /media/:name (a chat image, signed)": async ({ message }) =>
        file((await message()).mediaUrl),
    "GET /media/:name (a chat image, unsigned)": async ({ message }) => ({
        params: file((await message()).mediaUrl).params,
    }),
    "GET /media/:name (an ID photo)": async ({ identity }) =>
        file(`${(await identity()).docUrls[0]}.jpg`),

    "GET /professionals/:id/services": naming("id", (scene) =>
        scene.service().then(scene.owner),
    ),
    "POST /services": () => ({ body: CONSULTATION }),
    "PUT /services/:id": async (scene) => ({
        ...(await service(scene)),
        body: { ...CONSULTATION, priceMxn: "$1,200.50" },
    }),
    "DELETE /services/:id": service,
    "GET /me/availability": bare,
    "PUT /me/availability": () => ({
        body: { rules: EVERY_DAY.slice(0, 2), blockedDates: ["2030-01-01"] },
    }),
    async "GET /professionals/:id/slots"(scene) {
        const { id: serviceId, professionalId } = await scene.service()
        const { localDate } = await scene.slot()
        return {
            params: { id: professionalId },
            query: { serviceId, from: localDate, to: localDate },
        }
    },
    "POST /appointments": async ({ booking }) => ({
        body: {
            ...(await booking()),
            note: "Primera vez",
            shownTerms: CONSULTATION,
        },
    }),
    "GET /appointments": listing((scene) => scene.requested(), {
        side: "client",
        list: "upcoming",
    }),
    "GET /me/calendar": async (scene) => ({
        query: { date: (await scene.requested()).localDate },
    }),
    "GET /appointments/:id": requested,
    "POST /appointments/:id/accept": requested,
    "POST /appointments/:id/decline": requested,
    "POST /appointments/:id/complete": started,
    "POST /appointments/:id/no-show": started,
    "POST /appointments/:id/cancel": requested,
    "POST /appointments/:id/review": async ({ completed }) => ({
        params: { id: (await completed()).id },
        body: REVIEW,
    }),
    "GET /professionals/:id/reviews": listingOwner("id", (scene) =>
        scene.once("review", async () => {
            const path = `/appointments/${(await scene.completed()).id}/review`
            return ok((await scene.client()).post(path, REVIEW))
        }),
    ),

    "POST /posts (a text card)": () => ({
        body: { surface: "story", type: "text_card", text: "Hola" },
    }),
    "POST /posts (an image)": async ({ once, owner }) => ({
        body: {
            surface: "feed",
            type: "image",
            mediaUrl: await once("image", async () =>
                uploadImage(await owner(), "post"),
            ),
            posterUrl: null,
            caption: "Mi consultorio",
        },
    }),
    "GET /posts/:id": post,
    "DELETE /posts/:id": post,
    "GET /feed": listing((scene) => scene.post()),
    "GET /stories": listing(({ once, owner }) =>
        once("story", async () => publish(await owner(), { surface: "story" })),
    ),
    "GET /professionals/:id/posts": listingOwner("id", (scene) => scene.post()),
    "POST /impressions": async (scene) => ({
        body: { postIds: [(await scene.post()).id] },
    }),
    "GET /follows/:userId": ownerAsUser,
    "PUT /follows/:userId": ownerAsUser,
    "DELETE /follows/:userId": ownerAsUser,
    "GET /me/city": bare,
    "PUT /me/city": () => ({ body: { city: "31050" } }),
    "GET /me/stats": () => ({ query: { days: "30" } }),

    "GET /ws": () => ({ query: { language: "es" } }),
    "FRAME ping": () => ({ body: {} }),
    "FRAME message:send (a text)": async ({ owner }) => ({
        body: {
            clientId: randomUUID(),
            toUserId: (await owner()).id,
            text: "Hola",
        },
    }),
    "FRAME message:send (an image)": async ({ once, owner, client }) => ({
        body: {
            clientId: randomUUID(),
            toUserId: (await owner()).id,
            mediaUrl: await once("image", async () =>
                uploadImage(await client(), "chat"),
            ),
        },
    }),
    "FRAME message:read": async ({ message }) => ({
        body: { conversationId: (await message()).conversationId, seq: 1 },
    }),
    "GET /conversations": listing(chat),
    "GET /conversations/unread": bare,
    "GET /conversations/with/:userId": naming("userId", (scene) =>
        chat(scene).then(scene.owner),
    ),
    "GET /conversations/with/:userId/messages": listingOwner("userId", chat),
    "GET /conversations/:id/messages": async ({ message }) => ({
        params: { id: (await message()).conversationId },
        query: PAGE,
    }),
}
