import { eq } from "drizzle-orm"
import fc from "fast-check"
import { expect, onTestFinished, test } from "vitest"
import { block, unblock } from "../accounts/blocks"
import { users } from "../accounts/tables"
import { DAY_MS } from "../platform/clock"
import { profiles } from "../profiles/tables"
import { TEST_DATABASE_URL } from "../testing/databases"
import { createClient } from "../testing/people"
import { useServer } from "../testing/useServer"
import { find, findPages, list, namesOf, verified } from "./testing/fixtures"
import {
    GIVEN_NAMES,
    plainScan,
    SPECIALTIES,
    SURNAMES,
    WORDS,
} from "./testing/plainScan"

const server = useServer()

const oneOf = <T>(values: readonly T[]) => fc.constantFrom(...values)
const displayName = fc
    .tuple(oneOf(GIVEN_NAMES), oneOf(SURNAMES), oneOf(SURNAMES))
    .map((words) => words.join(" "))
const edit = fc.record({
    profession: oneOf(["medico", "abogado"]),
    specialties: fc.subarray(SPECIALTIES),
    city: oneOf(["31050", "31041", "31102", "09003"]),
})
const rating = fc.record({
    ratingAvg: oneOf([3, 4.5, 4.8, 5]),
    ratingCount: oneOf([1, 2, 40]),
})
const decision = fc.oneof(
    oneOf([null, ...SPECIALTIES]).map((specialty) => verified({ specialty })),
    fc.constant({ verifiedState: "unverified" as const, badges: [] }),
)
const listing = fc
    .tuple(displayName, edit, rating, decision)
    .map(([name, a, b, c]) => ({ displayName: name, ...a, ...b, ...c }))
const change = fc.oneof(
    fc.record({ profile: fc.oneof(edit, rating, decision) }),
    fc.record({ user: fc.record({ displayName }) }),
    fc.record({
        user: fc.record({ status: oneOf(["active", "suspended"] as const) }),
    }),
    fc.record({ isBlocking: fc.boolean(), byViewer: fc.boolean() }),
    fc.record({ joining: listing }),
    fc.constant({ isErased: true }),
)
const question = fc.record({
    words: fc.shuffledSubarray(Object.keys(WORDS), { maxLength: 3 }),
    city: oneOf(["", "", "31050", "metro-merida", "31", "09"]),
    verified: fc.boolean(),
    sort: oneOf(["relevance", "relevance", "rating"] as const),
})

/** The embedded database admits one process, so there the one instance plays both. */
async function secondInstance() {
    if (!TEST_DATABASE_URL) return server
    const twin = await server.startTwin()
    onTestFinished(twin.stop)
    return twin
}

test("results, order and counts equal a plain scan after every change, on both instances", async () => {
    const instances = [server, await secondInstance()]
    const viewer = await createClient(server)
    const ids = await list(
        server,
        fc.sample(listing, { seed: 1, numRuns: 120 }),
    )
    let nonEmpty = 0
    const step = fc.asyncProperty(
        fc.record({ what: change, who: fc.nat(), asked: question }),
        oneOf(instances),
        oneOf(instances),
        async ({ what, who, asked }, { db, context }, reader) => {
            const id = ids[who % ids.length]!
            const theirs = eq(profiles.userId, id)
            if ("profile" in what)
                await db.update(profiles).set(what.profile).where(theirs)
            if ("user" in what)
                await db.update(users).set(what.user).where(eq(users.id, id))
            if ("isErased" in what) await db.delete(profiles).where(theirs)
            if ("joining" in what)
                ids.push(...(await list(server, [what.joining])))
            if ("isBlocking" in what) {
                const [from, to] = what.byViewer
                    ? [viewer.id, id]
                    : [id, viewer.id]
                await (what.isBlocking ? block : unblock)(context, from, to)
            }

            const pages = await findPages(viewer.on(reader), {
                q: asked.words.join(" "),
                city: asked.city,
                verified: String(asked.verified),
                sort: asked.sort,
                limit: String(15 + (who % 30)),
            })
            const { total, verifiedTotal } = pages[0]!
            const people = pages
                .flatMap((page) => page.items)
                .map((card) => `${card.displayName} ${card.userId}`)
            expect({ total, verifiedTotal, people }).toEqual(
                await plainScan(db, viewer.id, asked),
            )
            if (people.length > 0) nonEmpty++
        },
    )
    await fc.assert(step, { seed: 4, numRuns: 250, endOnFailure: true })
    expect(nonEmpty).toBeGreaterThan(150)
}, 60_000)

test("each page is the best of those not yet listed, however ranks move between pages", async () => {
    const instances = [server, await secondInstance()]
    const viewer = await createClient(server)
    const people = fc.sample(listing, { seed: 2, numRuns: 300 })
    const ids = await list(
        server,
        people.map((each) => ({ ...each, city: "14039" })),
    )
    const moves = fc.array(fc.tuple(oneOf(ids), fc.oneof(rating, decision)), {
        minLength: 60,
        maxLength: 60,
    })
    const walk = fc.asyncProperty(
        moves,
        oneOf(["relevance", "rating"] as const),
        fc.integer({ min: 30, max: 50 }),
        async (changes, sort, limit) => {
            const asked = { words: [], city: "14039", verified: false, sort }
            const query = { city: asked.city, sort, limit: String(limit) }
            const listed: string[] = []
            for (
                let cursor: string | null = "", at = 0;
                cursor !== null;
                at++
            ) {
                const page = await find(viewer.on(instances[at % 2]!), {
                    ...query,
                    cursor,
                })
                const shown = page.items.map(
                    (card) => `${card.displayName} ${card.userId}`,
                )
                const scan = await plainScan(server.db, viewer.id, asked)
                expect(shown).toEqual(
                    scan.people
                        .filter((each) => !listed.includes(each))
                        .slice(0, limit),
                )
                listed.push(...shown)
                cursor = page.nextCursor
                for (const [id, move] of changes.splice(0, 6)) {
                    await server.db
                        .update(profiles)
                        .set(move)
                        .where(eq(profiles.userId, id))
                }
            }
            expect(listed).toHaveLength(ids.length)
        },
    )
    await fc.assert(walk, { seed: 5, numRuns: 4, endOnFailure: true })
}, 60_000)

test("a long list left for a day must be loaded again", async () => {
    await list(server, Array(160).fill({ displayName: "Olga Urquiza" }))
    const query = { q: "urquiza", limit: "50" }
    const pages = await findPages(await createClient(server), query)
    expect(pages.map((page) => page.items.length)).toEqual([50, 50, 50, 10])
    server.clock.advance(DAY_MS + 1)
    await server.sweep()
    const late = new URLSearchParams({
        ...query,
        cursor: pages[2]!.nextCursor!,
    })
    const reply = await (await createClient(server)).get(`/search?${late}`)
    expect(reply).toMatchObject({
        status: 422,
        body: { fields: { cursor: expect.any(String) } },
    })
})

test.runIf(TEST_DATABASE_URL)(
    "a change that began first but commits last is not missed, and holds nobody up",
    async () => {
        const viewer = await createClient(server)
        const [slow, quick] = await list(server, [
            { displayName: "Lenta Zubieta" },
            { displayName: "Veloz Zubieta" },
        ])
        const query = { q: "zubieta", verified: "true" }
        const approve = (db: typeof server.db, id: string) =>
            db.update(profiles).set(verified()).where(eq(profiles.userId, id))
        await server.db.transaction(async (tx) => {
            await approve(tx, slow!)
            await approve(server.db, quick!)
            expect(namesOf(await find(viewer, query))).toEqual([
                "Veloz Zubieta",
            ])
        })
        expect((await find(viewer, query)).verifiedTotal).toBe(2)
    },
)

test.runIf(TEST_DATABASE_URL)(
    "of 40 approvals at once, each shows in the next search on another instance",
    async () => {
        const viewer = (await createClient(server)).on(await secondInstance())
        const ids = await list(
            server,
            Array(40).fill({ displayName: "Ana Yturbe" }),
        )
        await Promise.all(
            ids.map(async (id) => {
                await server.db
                    .update(profiles)
                    .set(verified())
                    .where(eq(profiles.userId, id))
                const query = { q: "yturbe", verified: "true", limit: "50" }
                const { items } = await find(viewer, query)
                expect(items.map((card) => card.userId)).toContain(id)
            }),
        )
    },
)
