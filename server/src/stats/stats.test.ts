import { eq } from "drizzle-orm"
import { expect, test } from "vitest"
import { DAY_MS } from "../platform/clock"
import { postImpressions } from "../posts/tables"
import {
    createClient,
    createProfessional,
    type Person,
} from "../testing/people"
import { publish } from "../testing/posts"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { profileViews } from "./tables"

const server = useServer()

const statsOf = (person: Person, days = 7) =>
    ok(person.get(`/me/stats?days=${days}`))
const open = (viewer: Person, { id }: Person) =>
    ok(viewer.get(`/professionals/${id}`))
const see = (viewer: Person, ...shown: { id: string }[]) =>
    ok(viewer.post("/impressions", { postIds: shown.map(({ id }) => id) }))

async function audience() {
    return {
        pro: await createProfessional(server),
        ana: await createClient(server),
        beto: await createClient(server),
    }
}

test("views count openings, and reach counts each signed-in person once", async () => {
    const { pro, ana, beto } = await audience()
    const post = await publish(pro)
    for (const viewer of [ana, ana, pro]) await open(viewer, pro)
    await server.context.hooks.run("profileViewed", server.db, {
        professionalId: pro.id,
        viewerId: null,
    })
    for (const viewer of [ana, beto, pro]) await see(viewer, post)
    expect(await statsOf(pro)).toMatchObject({
        views: 3,
        reach: 2,
        mostViewedPost: { impressions: 2, post: { id: post.id, views: 2 } },
    })
})

test("fetching a post, or naming one that is hidden, is no impression", async () => {
    const { pro, ana, beto } = await audience()
    const post = await publish(pro)
    await ok(ana.put(`/follows/${pro.id}`))
    await ok(ana.get("/feed"))
    await ok(ana.get(`/posts/${post.id}`))
    await ok(pro.put(`/blocks/${beto.id}`))
    await see(beto, post)
    await see(ana)
    expect(await statsOf(pro)).toMatchObject({
        views: 0,
        reach: 0,
        mostViewedPost: null,
    })
})

test("a viewer adds one impression to a post each day, even when sending many at once", async () => {
    const { pro, ana, beto } = await audience()
    const [first, second] = [await publish(pro), await publish(pro)]
    await Promise.all([
        see(ana, first, second, first),
        see(ana, second, first),
        see(beto, second, first),
    ])
    server.clock.advance(DAY_MS)
    await see(ana, first)
    expect((await statsOf(pro)).mostViewedPost).toMatchObject({
        impressions: 3,
        post: { id: first.id, views: 3 },
    })
})

test("a range is whole Mexico City days, ending today", async () => {
    const { pro, ana, beto } = await audience()
    const [old, recent] = [await publish(pro), await publish(pro)]
    server.clock.set("2027-02-02T05:59:59Z")
    await open(ana, pro)
    await see(ana, old)
    await see(beto, old)
    server.clock.set("2027-02-02T06:00:00Z")
    await open(beto, pro)
    await see(beto, recent)
    server.clock.set("2027-02-09T05:00:00Z")

    const week = await statsOf(pro, 7)
    expect(week).toMatchObject({
        views: 1,
        reach: 1,
        mostViewedPost: { post: { id: recent.id } },
    })
    expect([week.daily.length, week.daily[0], week.daily[6]]).toEqual([
        7,
        { date: "2027-02-02", views: 1 },
        { date: "2027-02-08", views: 0 },
    ])
    expect(await statsOf(pro, 30)).toMatchObject({
        views: 2,
        reach: 2,
        mostViewedPost: { post: { id: old.id } },
    })
})

test("an expired story's viewers stay in the reach until 90 days have passed", async () => {
    const { pro, ana } = await audience()
    await see(ana, await publish(pro, { surface: "story" }))
    await server.context.hooks.run("profileViewed", server.db, {
        professionalId: pro.id,
        viewerId: null,
    })
    const later = async (days: number) => {
        server.clock.advance(days * DAY_MS)
        await server.sweep()
        return [
            await server.db.$count(
                postImpressions,
                eq(postImpressions.authorId, pro.id),
            ),
            await server.db.$count(
                profileViews,
                eq(profileViews.professionalId, pro.id),
            ),
        ]
    }
    await later(2)
    expect(await statsOf(pro)).toMatchObject({ reach: 1, mostViewedPost: null })
    expect(await later(87)).toEqual([1, 1])
    expect(await later(1)).toEqual([0, 0])
})

test("an erased viewer becomes anonymous, and an erased professional's views go", async () => {
    const { pro, ana } = await audience()
    const erase = ({ id }: Person) =>
        server.db.transaction((tx) =>
            server.context.hooks.run("accountErased", tx, { userId: id }),
        )
    await open(ana, pro)
    await erase(ana)
    expect(await statsOf(pro)).toMatchObject({ views: 1, reach: 0 })
    await erase(pro)
    expect(
        await server.db.$count(
            profileViews,
            eq(profileViews.professionalId, pro.id),
        ),
    ).toBe(0)
})

test("statistics are for professionals, over 7, 30 or 90 days", async () => {
    const { pro, ana } = await audience()
    expect((await ana.get("/me/stats")).status).toBe(403)
    expect((await pro.get("/me/stats?days=8")).status).toBe(422)
    expect((await statsOf(pro, 90)).daily).toHaveLength(90)
})
