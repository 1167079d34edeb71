import { thumbnailOf } from "@avalado/contract/media/urls"
import { eq } from "drizzle-orm"
import { expect, test } from "vitest"
import { idIn, storageKeys } from "../media/addresses"
import { DAY_MS } from "../platform/clock"
import { storedKeys, uploadImage } from "../testing/media"
import { createClient, createProfessional } from "../testing/people"
import { idsIn, publish, publishImage } from "../testing/posts"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { readPostContents, removePost } from "./moderating"
import { PUBLISH_LIMIT } from "./publishing"
import { chosenCities, follows, postImpressions, posts } from "./tables"

const server = useServer()

const statusOf = async (url: string) => (await server.anonymous.get(url)).status

async function followedAuthor() {
    const author = await createProfessional(server)
    const follower = await createClient(server)
    await ok(follower.put(`/follows/${author.id}`))
    return { author, follower }
}

test("Acceptance 7: followers see a story, and 24 hours later it is gone", async () => {
    const { author, follower } = await followedAuthor()
    const story = await publishImage(author, { surface: "story" })
    expect(story.expiresAt).toBe("2027-02-02T12:00:00.000Z")
    expect(await idsIn(await createClient(server), "/stories")).toEqual([])
    expect(await idsIn(follower, "/feed")).toEqual([])

    server.clock.advance(DAY_MS - 1)
    await server.sweep()
    expect(await idsIn(follower, "/stories")).toEqual([story.id])
    expect(await statusOf(story.mediaUrl)).toBe(200)

    server.clock.advance(1)
    expect(await idsIn(follower, "/stories")).toEqual([])
    expect((await follower.get(`/posts/${story.id}`)).status).toBe(404)
    expect(await statusOf(story.mediaUrl)).toBe(404)

    await server.sweep()
    expect(await server.db.$count(posts, eq(posts.id, story.id))).toBe(0)
    expect(await storedKeys(server)).not.toContain(
        storageKeys(idIn(story.mediaUrl)!).full,
    )
})

test("a story is marked seen for the viewer who had it on screen", async () => {
    const { author, follower } = await followedAuthor()
    const { id } = await publish(author, { surface: "story" })
    const isSeen = async () =>
        (await ok(follower.get("/stories"))).items[0].isSeen
    await ok(
        (await createClient(server)).post("/impressions", { postIds: [id] }),
    )
    expect(await isSeen()).toBe(false)
    await ok(follower.post("/impressions", { postIds: [id] }))
    expect(await isSeen()).toBe(true)
})

test.each([
    [{ text: "" }, "text"],
    [{ text: " \n " }, "text"],
    [{ text: "a".repeat(501) }, "text"],
    [{ caption: "a".repeat(1001) }, "caption"],
    [{ surface: "wall" }, "surface"],
    [{ mediaUrl: "/media/x.jpg" }, "mediaUrl"],
    [{ type: "image", text: null }, "mediaUrl"],
    [{ type: "image", text: null, mediaUrl: "https://a.test/b" }, "mediaUrl"],
])("%j is refused beside its field", async (details, field) => {
    const author = await createProfessional(server)
    const card = { surface: "feed", type: "text_card", text: "Hola" }
    const { status, body } = await author.post("/posts", {
        ...card,
        ...details,
    })
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]])
})

test("a card of 500 characters is stored as written", async () => {
    const text = "<b>ñ</b>'; --".padEnd(500, "é")
    const author = await createProfessional(server)
    expect(await publish(author, { text })).toMatchObject({
        text,
        authorId: author.id,
        author: { displayName: "Pablo Pérez Luna" },
    })
})

test("a file of another type is refused, and can still be published as what it is", async () => {
    const author = await createProfessional(server)
    const mediaUrl = await uploadImage(author, "post")
    const post = { surface: "feed", mediaUrl }
    expect(
        await author.post("/posts", { ...post, type: "video" }),
    ).toMatchObject({
        status: 422,
        body: { fields: { mediaUrl: expect.stringContaining("type") } },
    })
    expect(
        await ok(author.post("/posts", { ...post, type: "image" })),
    ).toMatchObject({ mediaUrl, aspectRatio: 1.6 })
})

test("only professionals publish, and not without limit", async () => {
    await expect(publish(await createClient(server))).rejects.toThrow(/^403/)
    const author = await createProfessional(server)
    for (let n = 0; n < PUBLISH_LIMIT.most; n++) await publish(author)
    await expect(publish(author)).rejects.toThrow(/^429/)
})

test("a retry with the same key publishes once", async () => {
    const author = await createProfessional(server)
    const mediaUrl = await uploadImage(author, "post")
    const body = { surface: "feed", type: "image", mediaUrl }
    const send = () =>
        ok(author.post("/posts", body, { "idempotency-key": "k" }))
    const [first, second] = await Promise.all([send(), send()])
    expect(second.id).toBe(first.id)
    expect(await idsIn(author, "/feed")).toEqual([first.id])
})

test("only its author deletes a post, and its file goes with it", async () => {
    const { author, follower } = await followedAuthor()
    const { id, mediaUrl } = await publishImage(author)
    expect((await follower.delete(`/posts/${id}`)).status).toBe(404)
    expect(await statusOf(mediaUrl)).toBe(200)
    await ok(author.delete(`/posts/${id}`))
    expect((await follower.get(`/posts/${id}`)).status).toBe(404)
    expect(await statusOf(mediaUrl)).toBe(404)
})

test("a removed post keeps its place on the profile, with no content", async () => {
    const { author, follower } = await followedAuthor()
    const { id, mediaUrl } = await publishImage(author, { caption: "Oferta" })
    const contentOf = async () =>
        (await readPostContents(server.db, [id], server.clock.now())).get(id)
    expect(await contentOf()).toEqual({
        authorId: author.id,
        content: {
            text: "Oferta",
            media: { type: "image", url: mediaUrl },
            stars: null,
        },
    })
    await server.db.transaction((tx) => removePost(tx, id))
    expect(await ok(follower.get(`/posts/${id}`))).toMatchObject({
        removed: true,
        caption: null,
        mediaUrl: null,
    })
    expect((await contentOf())?.content).toBeNull()
    expect(await statusOf(thumbnailOf(mediaUrl))).toBe(404)
    expect(await idsIn(follower, "/feed")).toEqual([])
    expect(await idsIn(follower, `/professionals/${author.id}/posts`)).toEqual([
        id,
    ])
})

test("only another, visible professional can be followed", async () => {
    const { author, follower } = await followedAuthor()
    const path = `/follows/${author.id}`
    await ok(follower.put(path))
    expect(await ok(follower.get(path))).toEqual({ isFollowing: true })
    await ok(follower.delete(path))
    expect(await ok(follower.get(path))).toEqual({ isFollowing: false })
    expect((await author.put(path)).status).toBe(422)
    expect((await author.put(`/follows/${follower.id}`)).status).toBe(404)
    await ok(author.put(`/blocks/${follower.id}`))
    expect((await follower.put(path)).status).toBe(404)
})

test("erasing an account leaves none of its posts, follows, views or city", async () => {
    const { author, follower } = await followedAuthor()
    const other = await createProfessional(server)
    await ok(author.put(`/follows/${other.id}`))
    await ok(author.put("/me/city", { city: "31050" }))
    const postIds = [(await publish(author)).id, (await publish(other)).id]
    await ok(author.post("/impressions", { postIds }))
    await ok(follower.post("/impressions", { postIds }))
    const mentions = async () => {
        let count = 0
        for (const table of [posts, follows, postImpressions, chosenCities]) {
            const rows = await server.db.select().from(table)
            count += JSON.stringify(rows).split(author.id).length - 1
        }
        return count
    }
    expect(await mentions()).toBe(6)
    await server.db.transaction((tx) =>
        server.context.hooks.run("accountErased", tx, { userId: author.id }),
    )
    expect(await mentions()).toBe(0)
})
