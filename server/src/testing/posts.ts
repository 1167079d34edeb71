import { uploadImage } from "./media"
import { ok, type Requester } from "./requests"

/** A text card in the feed, unless told otherwise. */
export function publish(author: Requester, details: object = {}) {
    const card = { surface: "feed", type: "text_card", text: "Hola" }
    return ok(author.post("/posts", { ...card, ...details }))
}

export async function publishImage(author: Requester, details: object = {}) {
    const mediaUrl = await uploadImage(author, "post")
    return publish(author, { type: "image", text: null, mediaUrl, ...details })
}

/** The ids on every page of a list, in order. */
export async function idsIn(viewer: Requester, path: string, limit = 20) {
    const ids: string[] = []
    let cursor: string | null = ""
    while (cursor !== null) {
        const page = await ok(
            viewer.get(`${path}?limit=${limit}&cursor=${cursor}`),
        )
        ids.push(...page.items.map((item: { id: string }) => item.id))
        cursor = page.nextCursor
    }
    return ids
}
