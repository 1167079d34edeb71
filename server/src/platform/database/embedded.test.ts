import fs from "node:fs"
import { cp, rm } from "node:fs/promises"
import { syncBuiltinESMExports } from "node:module"
import { sql } from "drizzle-orm"
import { expect, onTestFinished, test, vi } from "vitest"
import {
    embeddedTemplate,
    temporaryFolder,
    TEST_DATABASE_URL,
} from "../../testing/databases"
import { openEmbedded } from "./embedded"
import { rowsOf } from "./queries"

test.skipIf(TEST_DATABASE_URL)(
    "each commit is synced to disk once, and tidying clears dead rows",
    async () => {
        const folder = await temporaryFolder()
        await cp(await embeddedTemplate(), folder, { recursive: true })
        const { db, close, tidy } = await openEmbedded(folder)
        await db.execute(
            sql`create table notes as select generate_series(1, 5000) n`,
        )
        const fsync = vi.spyOn(fs, "fsyncSync")
        syncBuiltinESMExports()
        onTestFinished(async () => {
            fsync.mockRestore()
            syncBuiltinESMExports()
            await close()
            await rm(folder, { recursive: true })
        })

        for (let commit = 1; commit <= 10; commit++) {
            await db.transaction(async (tx) => {
                await tx.execute(sql`insert into notes values (1)`)
                await tx.execute(sql`insert into notes values (2)`)
            })
            await db.execute(sql`select count(*) from notes`)
            expect(fsync).toHaveBeenCalledTimes(commit)
        }

        await db.execute(sql`delete from notes`)
        await tidy()
        expect(
            await rowsOf(db, sql`select pg_relation_size('notes') as bytes`),
        ).toEqual([{ bytes: 0 }])
    },
)
