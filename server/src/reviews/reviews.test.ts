import { eq } from "drizzle-orm"
import { expect, test } from "vitest"
import { updateUser } from "../accounts/users"
import { ERASURE_DELAY_MS } from "../moderation/erasure"
import { at, createPractice } from "../testing/booking"
import { createClient } from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { hideReview } from "./ratings"
import { reviews } from "./tables"

const server = useServer()
const PRAISE = { stars: 5, text: "Muy atento y puntual." }

/** A professional with one completed appointment for each of some clients. */
async function completeVisits(count: number) {
    const { professional, confirm } = await createPractice(server, {
        start: "10:00",
        end: "20:00",
    })
    const visits = []
    for (let n = 0; n < count; n += 1) {
        const client = await createClient(server)
        const { id } = await confirm(client, at(`${10 + n}:00`))
        const review = (body: object, headers = {}) =>
            client.post(`/appointments/${id}/review`, body, headers)
        visits.push({ id, client, review })
    }
    server.clock.set(at("21:00"))
    for (const { id } of visits) {
        await ok(professional.post(`/appointments/${id}/complete`))
    }
    const path = `/professionals/${professional.id}/reviews`
    return { professional, visits, path }
}

test("Acceptance 6: a review is allowed once, after completion", async () => {
    const { professional, client, confirm } = await createPractice(server)
    const stranger = await createClient(server)
    const { id } = await confirm(client, at("09:00"))
    const path = `/appointments/${id}/review`
    server.clock.set(at("10:00"))
    expect(await client.post(path, PRAISE)).toMatchObject({
        status: 409,
        body: { code: "not_completed" },
    })
    await ok(professional.post(`/appointments/${id}/complete`))
    expect((await professional.post(path, PRAISE)).status).toBe(403)
    expect((await stranger.post(path, PRAISE)).status).toBe(404)
    const card = async () =>
        (await ok(stranger.get("/search?limit=50"))).items.find(
            ({ userId }: { userId: string }) => userId === professional.id,
        )
    expect(await card()).toMatchObject({ ratingCount: 0 })
    const review = await ok(client.post(path, PRAISE))
    expect(await card()).toMatchObject({ ratingAvg: 5, ratingCount: 1 })
    expect(review).toMatchObject({ ...PRAISE, authorName: "Carla Cliente" })
    expect(await client.post(path, PRAISE)).toMatchObject({
        status: 409,
        body: { code: "already_reviewed" },
    })
    const { reviewId } = await ok(client.get(`/appointments/${id}`))
    expect(reviewId).toBe(review.id)
})

test("stars and text are checked, and a retry returns the first review", async () => {
    const [{ review }] = (await completeVisits(1)).visits
    for (const change of [
        { stars: 0 },
        { stars: 6 },
        { stars: 4.5 },
        { text: "  Muy bien.  " },
        { text: "a".repeat(1001) },
    ]) {
        const { status, body } = await review({ ...PRAISE, ...change })
        expect(status).toBe(422)
        expect(Object.keys(body.fields)).toEqual(Object.keys(change))
    }
    const send = () => ok(review(PRAISE, { "idempotency-key": "one" }))
    const [first, second] = await Promise.all([send(), send()])
    expect(second).toEqual(first)
})

test("the rating is the mean of shown reviews, however they race", async () => {
    const { professional, visits, path } = await completeVisits(8)
    const stars = [1, 5, 4, 5, 3, 5, 4, 5]
    const written = await Promise.all(
        visits.map(({ review }, n) =>
            ok(review({ ...PRAISE, stars: stars[n] })),
        ),
    )
    const profile = `/professionals/${professional.id}`
    expect(await ok(visits[0].client.get(profile))).toMatchObject({
        ratingAvg: 4,
        ratingCount: 8,
    })
    await Promise.all(
        [0, 0, 2, 4].map((n) =>
            server.db.transaction((tx) => hideReview(tx, written[n].id)),
        ),
    )
    const first = await ok(professional.get(`${path}?limit=3`))
    const rest = await ok(
        professional.get(`${path}?limit=3&cursor=${first.nextCursor}`),
    )
    expect(first).toMatchObject({ ratingAvg: 4.8, ratingCount: 5 })
    expect([...first.items, ...rest.items].map(({ id }) => id).sort()).toEqual(
        [1, 3, 5, 6, 7].map((n) => written[n].id).sort(),
    )
    expect((await visits[0].review(PRAISE)).status).toBe(409)
})

test("a review outlives a block and its author's account", async () => {
    const { professional, visits, path } = await completeVisits(1)
    const [{ client, review }] = visits
    await ok(professional.put(`/blocks/${client.id}`))
    await ok(review(PRAISE))
    expect((await client.get(path)).status).toBe(404)
    await updateUser(server.db, client.id, { status: "deleted" })
    expect((await ok(professional.get(path))).items).toMatchObject([
        { ...PRAISE, authorName: "Former user", clientId: null },
    ])
})

test("the reviews about a professional are erased with their account", async () => {
    const { professional, visits } = await completeVisits(1)
    await ok(visits[0].review({ stars: 5, text: "Pablo me atendió bien." }))
    await ok(professional.delete("/me"))
    server.clock.advance(ERASURE_DELAY_MS)
    await server.sweep()
    const isAboutThem = eq(reviews.professionalId, professional.id)
    expect(
        await server.db.select().from(reviews).where(isAboutThem),
    ).toMatchObject([{ text: "" }])
})
