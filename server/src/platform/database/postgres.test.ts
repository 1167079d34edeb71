import { sql } from "drizzle-orm"
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest"
import { createTestData, TEST_DATABASE_URL } from "../../testing/databases"
import { startRelay } from "../../testing/relay"
import { type Context, openContext } from "../context"
import { readSettings } from "../settings"
import { isOutage } from "./failures"
import { lockName, rowsOf } from "./queries"

describe.skipIf(!TEST_DATABASE_URL)("instances on one PostgreSQL", () => {
    let data: Awaited<ReturnType<typeof createTestData>>
    let instances: Context[]
    const open = () => openContext(readSettings("real", data.environment))
    beforeAll(async () => {
        data = await createTestData()
        instances = await Promise.all([open(), open(), open()])
    })
    afterAll(async () => {
        for (const { database } of instances) await database.close()
        await data.remove()
    })

    test("started at once on an empty database, they agree on one secret", () => {
        const keys = instances.map(({ keyFor }) => keyFor("a").toString("hex"))
        expect(new Set(keys).size).toBe(1)
    })

    test("a transaction that cannot begin gives its connection back", async () => {
        const [{ db }] = instances
        // More than the pool holds.
        for (let i = 0; i < 25; i++) {
            await expect(
                db.transaction(async () => 1, { isolationLevel: "unknown" }),
            ).rejects.toThrow(/begin/)
        }
        expect(
            await db.transaction((tx) => rowsOf(tx, sql`select 1 as n`)),
        ).toEqual([{ n: 1 }])
    })

    test("a sweep runs on one at a time, and is free the moment it ends", async () => {
        const [first, second] = instances.map(({ database }) => database)
        const ran: string[] = []
        await first.exclusively("job", () =>
            second.exclusively("job", async () => void ran.push("during")),
        )
        await second.exclusively("job", async () => void ran.push("after"))
        expect(ran).toEqual(["after"])
    })

    test.concurrent(
        "a silent network fails what is under way, and listening resumes",
        async ({ onTestFinished }) => {
            const relay = await startRelay(data.environment.DATABASE_URL)
            const { db, bus, database } = await openContext(
                readSettings("real", {
                    ...data.environment,
                    DATABASE_URL: relay.url,
                    LOG_LEVEL: "silent",
                }),
            )
            onTestFinished(() => database.close().finally(relay.stop))
            const onGap = vi.fn()
            bus.onGap(onGap)

            relay.cut()
            const failures = await Promise.all([
                db.execute(sql`select 1`).catch(isOutage),
                db.transaction(async () => "done").catch(isOutage),
            ])
            expect(failures).toEqual([true, true])

            relay.mend()
            await vi.waitUntil(() => onGap.mock.calls.length > 0, 20_000)
            expect(await rowsOf(db, sql`select 1 as n`)).toEqual([{ n: 1 }])
        },
    )

    test.concurrent("a slow query is not silence", async () => {
        const slow = sql`select 1 as n from pg_sleep(7)`
        expect(await rowsOf(instances[2].db, slow)).toEqual([{ n: 1 }])
    })

    test.concurrent(
        "a lock that another instance never frees is an outage",
        async () => {
            const [first, second] = instances.map(({ db }) => db)
            const failure = await first.transaction(async (holder) => {
                await lockName(holder, "held")
                return second
                    .transaction((tx) => lockName(tx, "held"))
                    .catch(isOutage)
            })
            expect(failure).toBe(true)
        },
    )

    test("an older release refuses a database that a newer one migrated", async () => {
        await instances[0].db.execute(
            sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9999999999999)`,
        )
        await expect(open()).rejects.toThrow(/Another release/)
    })
})
