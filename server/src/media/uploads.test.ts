import { once } from "node:events"
import { request } from "node:http"
import { MEGABYTE } from "@avalado/contract/media/rules"
import { thumbnailOf } from "@avalado/contract/media/urls"
import { eq } from "drizzle-orm"
import { beforeEach, expect, test, vi } from "vitest"
import { users } from "../accounts/tables"
import { writePdf } from "../demo/content/pdf"
import { spendAttempt } from "../platform/attempts"
import { MINUTE_MS } from "../platform/clock"
import { makeImage, storedKeys, upload, uploadImage } from "../testing/media"
import { createClient, type Person } from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { makeMp4 } from "../testing/videos"
import { type Attachment, attachUpload, releaseUploads } from "./attachments"
import { sweepMedia } from "./erase"
import { signMediaUrl } from "./signedUrls"
import { UNUSED_LIFE_MS } from "./store"
import { media } from "./tables"
import { UPLOAD_LIMIT } from "./uploads"

const server = useServer()
let owner: Person
beforeEach(async () => {
    owner = await createClient(server)
    await server.db.delete(media)
    for (const key of await storedKeys(server))
        await server.context.storage.remove(key)
})

const statusOf = async (url: string) => (await server.anonymous.get(url)).status

function attach(url: string, details?: Partial<Attachment>) {
    const usual = {
        ownerId: owner.id,
        purpose: "post",
        field: "mediaUrl",
        now: server.clock.now(),
    } as const
    return server.db.transaction((tx) =>
        attachUpload(tx, { url, ...usual, ...details }),
    )
}

/** Sends the start of an upload, and never its end. */
function beginUpload(file: Buffer) {
    const sending = request(`${server.url}/media`, {
        method: "POST",
        headers: {
            authorization: `Bearer ${owner.token()}`,
            "content-type": "multipart/form-data; boundary=B",
        },
    })
    const part = (name: string) =>
        `--B\r\nContent-Disposition: form-data; name=${name}\r\n\r\n`
    sending.on("error", () => undefined)
    sending.write(`${part('"purpose"')}post\r\n${part('"file"; filename="f"')}`)
    sending.write(file)
    return sending
}

test.each([
    ["image", () => makeImage(), 10],
    ["PDF", () => writePdf("Guía", []), 20],
    ["video", () => makeMp4(), 100],
])(
    "an oversize %s gets 413 while it is still being sent",
    async (_name, make, megabytes) => {
        const sending = beginUpload(
            Buffer.concat([await make()], megabytes * MEGABYTE + 1),
        )
        const [response] = await once(sending, "response")
        sending.destroy()
        expect(response.statusCode).toBe(413)
        expect(await storedKeys(server)).toEqual([])
    },
)

test("an image of exactly 10 MB is accepted, and one byte more names the limit", async () => {
    const padded = async (extra: number) =>
        Buffer.concat([await makeImage()], 10 * MEGABYTE + extra)
    await ok(upload(owner, "post", await padded(0)))
    expect(await upload(owner, "post", await padded(1))).toMatchObject({
        status: 413,
        body: { message: expect.stringContaining("10 MB") },
    })
})

test("a form that ends in the middle of its file is refused, and stores nothing", async () => {
    const [response] = await once(
        beginUpload(await makeImage()).end(),
        "response",
    )
    expect(response.resume().statusCode).toBe(400)
    expect(await storedKeys(server)).toEqual([])
})

test("a missing file or an unknown purpose is named", async () => {
    const fieldsOf = async (pending: ReturnType<typeof upload>) =>
        Object.keys((await pending).body.fields)
    const form = new FormData()
    form.set("purpose", "post")
    expect(await fieldsOf(owner.post("/media", form))).toEqual(["file"])
    expect(await fieldsOf(owner.post("/media", {}))).toEqual(["file"])
    expect(await fieldsOf(upload(owner, "logo", await makeImage()))).toEqual([
        "purpose",
    ])
    expect((await upload(owner, "chat", makeMp4())).status).toBe(415)
})

test("an account's uploads are limited by number, and by unused bytes", async () => {
    const image = await makeImage()
    for (let n = 1; n < UPLOAD_LIMIT.most; n++)
        await spendAttempt(server.context, UPLOAD_LIMIT, owner.id)
    await ok(upload(owner, "post", image))
    expect((await upload(owner, "post", image)).status).toBe(429)
    server.clock.advance(UPLOAD_LIMIT.windowMs)
    await ok(upload(owner, "post", image))
    await server.db.update(media).set({ bytes: 600 * MEGABYTE })
    expect((await upload(owner, "post", image)).status).toBe(429)
})

test("an upload is attached once, by its uploader, for its purpose", async () => {
    const url = await uploadImage(owner, "post")
    const refusal = { fields: { mediaUrl: expect.anything() } }
    const stranger = await createClient(server)
    for (const details of [
        { ownerId: stranger.id },
        { purpose: "avatar" as const },
        { url: thumbnailOf(url) },
    ]) {
        await expect(attach(url, details)).rejects.toMatchObject(refusal)
    }
    const results = await Promise.allSettled([attach(url), attach(url)])
    expect(results.map(({ status }) => status).sort()).toEqual([
        "fulfilled",
        "rejected",
    ])
})

test("an unused upload is swept after a day, and an attached one stays", async () => {
    const [unused, used] = [
        await uploadImage(owner, "post"),
        await uploadImage(owner, "post"),
    ]
    await attach(used)
    server.clock.advance(UNUSED_LIFE_MS)
    await expect(attach(unused)).rejects.toThrow("invalid_input")
    await server.sweep()
    expect([await statusOf(unused), await statusOf(used)]).toEqual([404, 200])
    expect(await storedKeys(server)).toHaveLength(2)
})

test("a released file stops being served at once, and a failed sweep is made good", async () => {
    const url = await uploadImage(owner, "post")
    await attach(url)
    await releaseUploads(server.db, [url])
    expect(await statusOf(url)).toBe(404)
    vi.spyOn(server.context.storage, "remove").mockRejectedValueOnce(
        new Error("disk"),
    )
    await expect(sweepMedia(server.context)).rejects.toThrow("disk")
    await sweepMedia(server.context)
    expect([await storedKeys(server), await server.db.$count(media)]).toEqual([
        [],
        0,
    ])
})

test("a chat image needs its own signature, which expires", async () => {
    const [url, other] = [
        await uploadImage(owner, "chat"),
        await uploadImage(owner, "chat"),
    ]
    const signed = signMediaUrl(server.context, url)
    expect([
        await statusOf(signed),
        await statusOf(thumbnailOf(signed)),
    ]).toEqual([200, 200])
    for (const forged of [
        url,
        signed.replace(url, other),
        signed.replace("expires=", "expires=9"),
    ])
        expect(await statusOf(forged)).toBe(404)
    server.clock.advance(30 * MINUTE_MS)
    expect(await statusOf(signed)).toBe(404)
})

test("a closed account's files stop being served, and erasing it leaves none", async () => {
    const url = await uploadImage(owner, "avatar")
    await uploadImage(owner, "id_document")
    await uploadImage(owner, "chat")
    await ok(upload(owner, "post", writePdf("Guía", [])))
    for (const [status, expected] of [
        ["suspended", 404],
        ["active", 200],
        ["deleted", 404],
    ] as const) {
        await server.db
            .update(users)
            .set({ status })
            .where(eq(users.id, owner.id))
        expect(await statusOf(url)).toBe(expected)
    }
    expect(await storedKeys(server)).toHaveLength(6)
    await server.db.transaction((tx) =>
        server.context.hooks.run("accountErased", tx, { userId: owner.id }),
    )
    expect(await storedKeys(server)).toEqual([])
})
