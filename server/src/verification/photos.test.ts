import { buffer } from "node:stream/consumers"
import { eq } from "drizzle-orm"
import { expect, test } from "vitest"
import { idIn, storageKeys } from "../media/addresses"
import { DAY_MS } from "../platform/clock"
import { deskOf, sendIdentity } from "../testing/credentials"
import { storedKeys, uploadImage } from "../testing/media"
import {
    createClient,
    createProfessional,
    createStaff,
} from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { cases, credentials, staffLog } from "./tables"

const server = useServer()
const keyOf = (url: string) => storageKeys(idIn(url)!).full

async function setUp() {
    const person = await createProfessional(server)
    const identity = await ok(sendIdentity(person))
    return { person, identity, url: identity.docUrls[0] as string }
}

test("an ID photo is served to staff alone, uncached, and each view is logged", async () => {
    const { person, identity, url } = await setUp()
    const staff = await createStaff(server)
    expect((await server.anonymous.get(url)).status).toBe(401)
    expect((await person.get(url)).status).toBe(403)
    expect((await (await createClient(server)).get(url)).status).toBe(403)
    expect((await staff.get(`/media/${idIn(url)}.jpg`)).status).toBe(404)
    expect(
        (await staff.get(await uploadImage(staff, "id_document"))).status,
    ).toBe(403)

    const photo = await staff.get(url)
    expect(photo.headers.get("content-type")).toBe("image/jpeg")
    expect(photo.headers.get("cache-control")).toBe("no-store")
    await ok(staff.get(url))
    const view = {
        action: "photo_viewed",
        actorId: staff.id,
        targetId: identity.id,
    }
    const { history } = await deskOf(staff).open(person.id)
    expect(history.items).toMatchObject([view, view, { action: "submitted" }])

    const stored = await buffer(
        (await server.context.storage.read(keyOf(url)))!,
    )
    for (let from = 0; from + 16 < photo.bytes.length; from += 16) {
        expect(stored.includes(photo.bytes.subarray(from, from + 16))).toBe(
            false,
        )
    }
})

test("an ID photo goes on its uploader's identity and nowhere else", async () => {
    const [person, other] = [
        await createProfessional(server),
        await createProfessional(server),
    ]
    const url = await uploadImage(person, "id_document")
    const asPassport = (docUrl: string) => ({
        kind: "identity",
        idType: "passport",
        docUrls: [docUrl],
    })
    const profile = await ok(person.get(`/professionals/${person.id}`))
    const refusals = [
        await other.post("/credentials", asPassport(url)),
        await person.post(
            "/credentials",
            asPassport(await uploadImage(person, "avatar")),
        ),
        await person.put("/me/profile", { ...profile, photoUrl: url }),
        await person.post("/posts", {
            surface: "feed",
            type: "image",
            mediaUrl: url,
        }),
    ]
    expect(refusals.map(({ body }) => Object.keys(body.fields))).toEqual([
        ["docUrls.0"],
        ["docUrls.0"],
        ["photoUrl"],
        ["mediaUrl"],
    ])
    await ok(person.post("/credentials", asPassport(url)))
})

test("withdrawing erases the photos", async () => {
    const { person, identity, url } = await setUp()
    await ok(person.delete(`/credentials/${identity.id}`))
    expect((await (await createStaff(server)).get(url)).status).toBe(404)
    await server.sweep()
    expect(await storedKeys(server)).not.toContain(keyOf(url))
})

test("erasing an account leaves only ids and codes", async () => {
    const person = await createProfessional(server)
    const { identity } = await deskOf(await createStaff(server)).verify(person)
    await server.db.transaction((tx) =>
        server.context.hooks.run("accountErased", tx, { userId: person.id }),
    )
    expect(
        await server.db.$count(credentials, eq(credentials.userId, person.id)),
    ).toBe(0)
    expect(
        await server.db.$count(cases, eq(cases.professionalId, person.id)),
    ).toBe(0)
    expect(await storedKeys(server)).not.toContain(keyOf(identity.docUrls[0]))
    const log = await server.db
        .select()
        .from(staffLog)
        .where(eq(staffLog.subjectId, person.id))
    expect(log).toHaveLength(6)
    expect(JSON.stringify(log)).not.toMatch(/Pablo|UNAM/i)
})

test("photos are erased 90 days after the decision, and the findings stay", async () => {
    const [decided, waiting] = [await setUp(), await setUp()]
    await ok(deskOf(await createStaff(server)).approve(decided.identity))
    server.clock.advance(90 * DAY_MS - 1)
    await server.sweep()
    const staff = await createStaff(server)
    expect((await staff.get(decided.url)).status).toBe(200)
    server.clock.advance(1)
    expect((await staff.get(decided.url)).status).toBe(404)
    await server.sweep()
    expect(await storedKeys(server)).not.toContain(keyOf(decided.url))
    expect((await staff.get(waiting.url)).status).toBe(200)
    const opened = await deskOf(staff).open(decided.person.id)
    expect(opened.credentials).toMatchObject([
        { state: "approved", docUrls: [], legalName: "PÉREZ LUNA PABLO" },
    ])
    expect(opened.history.items[0].action).toBe("photos_erased")
})
