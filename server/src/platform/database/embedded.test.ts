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

function watchSyncs() {
    const fsync = vi.spyOn(fs, "fsyncSync")
    syncBuiltinESMExports()
    onTestFinished(() => {
        fsync.mockRestore()
        syncBuiltinESMExports()
    })
    return fsync
}

test.skipIf(TEST_DATABASE_URL)(
    "the recovery after a crash is synced to disk",
    async () => {
        const [live, crashed] = [
            await temporaryFolder(),
            await temporaryFolder(),
        ]
        await cp(await embeddedTemplate(), live, { recursive: true })
        const first = await openEmbedded(live)
        await first.db.execute(sql`create table notes as select 1 n`)
        await cp(live, crashed, { recursive: true })
        await first.close()

        const fsync = watchSyncs()
        const { db, close } = await openEmbedded(crashed, [])
        onTestFinished(async () => {
            await close()
            for (const folder of [live, crashed])
                await rm(folder, { recursive: true })
        })
        expect(fsync).toHaveBeenCalled()
        expect(await rowsOf(db, sql`select n from notes`)).toEqual([{ n: 1 }])
    },
)

test.skipIf(TEST_DATABASE_URL)(
    "each commit is synced to disk once, and tidying clears dead rows",
    async () => {
        const folder = await temporaryFolder()
        await cp(await embeddedTemplate(), folder, { recursive: true })
        const { db, close, tidy } = await openEmbedded(folder)
        await db.execute(
            sql`create table notes as select generate_series(1, 5000) n`,
        )
        const fsync = watchSyncs()
        onTestFinished(async () => {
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
