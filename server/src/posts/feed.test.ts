import { eq } from "drizzle-orm"
import fc from "fast-check"
import { beforeEach, expect, test } from "vitest"
import { blocks, users } from "../accounts/tables"
import { HOUR_MS, shifted } from "../platform/clock"
import { newId } from "../platform/database/columns"
import { createClient, createProfessional } from "../testing/people"
import { idsIn, publish } from "../testing/posts"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { areaOf } from "./areas"
import { follows, posts } from "./tables"

const server = useServer()
beforeEach(async () => void (await server.db.delete(posts)))

const CITY = { coyoacan: "09003", naucalpan: "15057", merida: "31050" }

test("nearby means the chosen city's metro area, and follows an author who moves", async () => {
    const author = await createProfessional(server, { city: CITY.naucalpan })
    const { id } = await publish(author)
    const viewer = await createClient(server)
    const feedIn = async (city: string | null) => {
        await ok(viewer.put("/me/city", { city }))
        return idsIn(viewer, "/feed")
    }
    for (const city of [CITY.coyoacan, "09", "metro-ciudad-de-mexico"]) {
        expect(await feedIn(city)).toEqual([id])
    }
    expect(await feedIn(null)).toEqual([])
    expect(await feedIn(CITY.merida)).toEqual([])
    await ok(
        author.put("/me/profile", {
            displayName: "Pablo Pérez Luna",
            profession: "psicologo",
            city: CITY.merida,
        }),
    )
    expect(await idsIn(viewer, "/feed")).toEqual([id])
    expect(await feedIn(CITY.coyoacan)).toEqual([])
})

test.each(["20", "99999"])(
    "%s is refused as a city, and the last choice stays",
    async (city) => {
        const viewer = await createClient(server)
        await ok(viewer.put("/me/city", { city: CITY.merida }))
        expect((await viewer.put("/me/city", { city })).status).toBe(422)
        expect((await ok(viewer.get("/me/city"))).city.name).toBe("Mérida")
    },
)

test("45 posts with one timestamp come as 20, 20 and 5, each once", async () => {
    const author = await createProfessional(server)
    const ids: string[] = []
    for (let n = 0; n < 45; n++) ids.unshift((await publish(author)).id)
    expect((await ok(author.get("/feed"))).items).toHaveLength(20)
    expect(await idsIn(author, "/feed")).toEqual(ids)
    expect(await idsIn(author, `/professionals/${author.id}/posts`)).toEqual(
        ids,
    )
})

test("a block hides a post and the profile's list like missing ones", async () => {
    const author = await createProfessional(server)
    const viewer = await createClient(server)
    const { id } = await publish(author)
    await ok(author.put(`/blocks/${viewer.id}`))
    for (const path of [`/posts/${id}`, `/professionals/${author.id}/posts`]) {
        expect((await viewer.get(path)).status).toBe(404)
    }
})

const anyAuthor = fc.record({
    isFollowed: fc.boolean(),
    isNearby: fc.boolean(),
    standing: fc.constantFrom(
        "seen",
        "seen",
        "seen",
        "blocked",
        "blocker",
        "suspended",
    ),
    written: fc.array(
        fc.record({
            surface: fc.constantFrom("feed" as const, "story" as const),
            hoursAgo: fc.constantFrom(0, 1, 2, 23, 24, 25),
            removed: fc.constantFrom(false, false, false, true),
        }),
        { minLength: 1, maxLength: 6 },
    ),
})

test("the feed and the stories equal a plain filter and sort, at any page size", async () => {
    const { db } = server
    const property = fc.asyncProperty(
        fc.array(anyAuthor, { minLength: 6, maxLength: 10 }),
        fc.integer({ min: 1, max: 4 }),
        async (authors, limit) => {
            await db.delete(posts)
            const viewer = await createClient(server)
            await ok(viewer.put("/me/city", { city: CITY.coyoacan }))
            const now = server.clock.now()
            const expected = { feed: [] as string[], story: [] as string[] }
            for (const { isFollowed, isNearby, standing, written } of authors) {
                const city = isNearby ? CITY.naucalpan : CITY.merida
                const { id: authorId } = await createProfessional(server, {
                    city,
                })
                if (isFollowed)
                    await db.insert(follows).values({
                        followerId: viewer.id,
                        professionalId: authorId,
                    })
                if (standing === "suspended") {
                    await db
                        .update(users)
                        .set({ status: standing })
                        .where(eq(users.id, authorId))
                } else if (standing !== "seen") {
                    const [blockerId, blockedId] =
                        standing === "blocked"
                            ? [viewer.id, authorId]
                            : [authorId, viewer.id]
                    await db
                        .insert(blocks)
                        .values({ blockerId, blockedId, createdAt: now })
                }
                for (const { surface, hoursAgo, removed } of written) {
                    const id = newId()
                    const createdAt = shifted(now, -hoursAgo * HOUR_MS)
                    await db.insert(posts).values({
                        id,
                        authorId,
                        area: areaOf(city),
                        surface,
                        type: "text_card",
                        removed,
                        createdAt,
                    })
                    const isWanted =
                        surface === "feed"
                            ? isFollowed || isNearby
                            : isFollowed && hoursAgo < 24
                    if (isWanted && !removed && standing === "seen")
                        expected[surface].push(`${createdAt.getTime()} ${id}`)
                }
            }
            const newestFirst = (keys: string[]) =>
                keys
                    .sort()
                    .reverse()
                    .map((key) => key.split(" ")[1])
            expect(await idsIn(viewer, "/feed", limit)).toEqual(
                newestFirst(expected.feed),
            )
            expect(await idsIn(viewer, "/stories", limit)).toEqual(
                newestFirst(expected.story),
            )
        },
    )
    await fc.assert(property, { seed: 7, numRuns: 12 })
})
