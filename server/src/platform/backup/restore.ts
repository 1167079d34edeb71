import { open } from "node:fs/promises"
import { pipeline } from "node:stream"
import { buffer } from "node:stream/consumers"
import { createGunzip } from "node:zlib"
import { sql } from "drizzle-orm"
import { extract } from "tar-stream"
import type { Context } from "../context"
import {
    migrate,
    migrationsOfRelease,
    readSchema,
    schemaOfRelease,
} from "../database/migrations"
import { rowsOf } from "../database/queries"
import type { Db } from "../database/types"
import { OperatorError } from "../errors"
import { requireSecret } from "../secrets"
import type { Settings } from "../settings"
import {
    type Manifest,
    manifestSchema,
    type Progress,
    SAFE_KEY,
    TOTALS,
    type Totals,
} from "./format"
import { listTables, replaceRows, writeRows, writeSequences } from "./tables"

interface Entry {
    name: string
    content: Buffer
}

function damaged(file: string): OperatorError {
    return new OperatorError(`${file} is not a whole Avalado backup.`)
}

async function* readEntries(file: string): AsyncGenerator<Entry> {
    const bytes = (await open(file)).createReadStream()
    const archive = extract()
    // A failure anywhere in it surfaces in the loop below.
    pipeline(bytes, createGunzip(), archive, () => undefined)
    try {
        for await (const entry of archive) {
            yield { name: entry.header.name, content: await buffer(entry) }
        }
    } catch {
        throw damaged(file)
    }
}

function parseManifest(file: string, content: Buffer): Manifest {
    try {
        return manifestSchema.parse(JSON.parse(content.toString()))
    } catch {
        throw damaged(file)
    }
}

/** Reads the whole archive, so that a damaged one is refused before anything is written. */
export async function checkBackup(
    file: string,
    settings: Settings,
    progress: Progress,
): Promise<Manifest> {
    let manifest: Manifest | undefined
    let last: Entry | undefined
    const seen = { rows: 0, files: 0 }
    for await (last of readEntries(file)) {
        if (!manifest) {
            manifest = parseManifest(file, last.content)
            const known = schemaOfRelease()
            if (manifest.schema.some((hash, at) => hash !== known[at])) {
                throw new OperatorError(
                    "A later release made this backup. Install that release to restore it.",
                )
            }
            if (manifest.secretPrint)
                requireSecret(settings, manifest.secretPrint)
        }
        if (!SAFE_KEY.test(last.name)) throw damaged(file)
        if (last.name.startsWith("files/")) seen.files++
        progress("checking the archive", seen)
    }
    if (!manifest || last?.name !== TOTALS) throw damaged(file)
    return manifest
}

async function requireEmpty(tx: Db, manifest: Manifest): Promise<void> {
    await tx.execute(sql`lock table users`)
    const accounts = await rowsOf(tx, sql`select 1 from users limit 1`)
    if (accounts.length > 0) {
        throw new OperatorError(
            "This database already has accounts. Restore into a new database or data folder.",
        )
    }
    if ((await readSchema(tx)).join() !== manifest.schema.join()) {
        throw new OperatorError(
            "This database's tables are newer than the backup. Restore into a new database or data folder.",
        )
    }
}

/**
 * Give it a database migrated as far as the backup. It loads in one transaction,
 * so it can be run again after a failure, and then upgrades as a start would.
 */
export async function restoreBackup(
    { db, storage }: Pick<Context, "db" | "storage">,
    file: string,
    manifest: Manifest,
    progress: Progress,
): Promise<Totals> {
    const totals = { rows: 0, files: 0 }
    await db.transaction(async (tx) => {
        await requireEmpty(tx, manifest)
        const tables = await listTables(tx)
        async function load({ name, content }: Entry): Promise<void> {
            const [kind, ...path] = name.split("/")
            const table = tables.find((table) => table.name === path[0])
            if (kind === "rows" && table) {
                totals.rows += await writeRows(tx, table, content.toString())
                progress(table.name, totals)
            } else if (kind === "files") {
                await storage.put(path.join("/"), content)
                totals.files++
                progress("files", totals)
            } else if (name === TOTALS) {
                if (content.toString() !== JSON.stringify(totals))
                    throw damaged(file)
            }
        }
        await replaceRows(tx, tables, async () => {
            for await (const entry of readEntries(file)) await load(entry)
        })
        await writeSequences(tx, manifest.sequences)
    })
    await migrate(db, migrationsOfRelease())
    return totals
}
