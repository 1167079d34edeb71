import { sql } from "drizzle-orm"
import { afterAll, beforeAll, describe, expect, test } from "vitest"
import { createTestData, TEST_DATABASE_URL } from "../../testing/databases"
import { type Context, openContext } from "../context"
import { readSettings } from "../settings"
import { rowsOf } from "./queries"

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

    test("an older release refuses a database that a newer one migrated", async () => {
        await instances[0].db.execute(
            sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9999999999999)`,
        )
        await expect(open()).rejects.toThrow(/Another release/)
    })
})
