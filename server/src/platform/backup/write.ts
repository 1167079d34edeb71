import { createWriteStream, existsSync } from "node:fs"
import { rm } from "node:fs/promises"
import { buffer } from "node:stream/consumers"
import { pipeline } from "node:stream/promises"
import { createGzip } from "node:zlib"
import { pack } from "tar-stream"
import type { Context } from "../context"
import { schemaOfRelease } from "../database/migrations"
import type { Db } from "../database/types"
import { putInPlace } from "../durable"
import { OperatorError } from "../errors"
import { installation } from "../tables"
import {
    type Manifest,
    MANIFEST,
    type Progress,
    SAFE_KEY,
    TOTALS,
    type Totals,
} from "./format"
import { listTables, readRows, readSequences } from "./tables"

type Source = Pick<Context, "db" | "storage" | "clock">
type Add = (name: string, content: string | Buffer) => Promise<void>

async function describe(tx: Db, now: Date): Promise<Manifest> {
    const [marked] = await tx.select().from(installation)
    if (!marked) {
        throw new OperatorError(
            "There is nothing to back up. Check --data and DATABASE_URL.",
        )
    }
    return {
        format: "avalado-backup-1",
        createdAt: now.toISOString(),
        schema: schemaOfRelease(),
        secretPrint: marked.demoSecret ? null : marked.secretPrint,
        sequences: await readSequences(tx),
    }
}

/** Rows come first, from one snapshot, so every file that they name is already stored. */
async function addEverything(
    { db, storage, clock }: Source,
    add: Add,
    progress: Progress,
): Promise<Totals> {
    const totals = { rows: 0, files: 0 }
    async function addRows(tx: Db): Promise<void> {
        await add(MANIFEST, JSON.stringify(await describe(tx, clock.now())))
        for (const table of await listTables(tx)) {
            for await (const rows of readRows(tx, table)) {
                await add(
                    `rows/${table.name}/${totals.rows}`,
                    JSON.stringify(rows),
                )
                totals.rows += rows.length
                progress(table.name, totals)
            }
        }
    }
    await db.transaction(addRows, {
        isolationLevel: "repeatable read",
        accessMode: "read only",
    })
    for await (const key of storage.keys()) {
        // Not ours, like a .DS_Store. With it, `restore` would refuse the archive.
        if (!SAFE_KEY.test(key)) continue
        const content = await storage.read(key)
        // Its owner has just deleted it.
        if (!content) continue
        await add(`files/${key}`, await buffer(content))
        totals.files++
        progress("files", totals)
    }
    await add(TOTALS, JSON.stringify(totals))
    return totals
}

/** The file appears only once it is whole and on disk. */
export async function writeBackup(
    source: Source,
    file: string,
    progress: Progress,
): Promise<Totals> {
    if (existsSync(file)) throw new OperatorError(`${file} already exists.`)
    const draft = `${file}.partial`
    const archive = pack()
    const add: Add = (name, content) =>
        new Promise((resolve, reject) => {
            archive.entry({ name }, content, (error) =>
                error ? reject(error) : resolve(),
            )
        })
    const written = pipeline(
        archive,
        createGzip({ level: 1 }),
        createWriteStream(draft, { mode: 0o600, flush: true }),
    )
    try {
        const [totals] = await Promise.all([
            addEverything(source, add, progress).finally(() =>
                archive.finalize(),
            ),
            written,
        ])
        await putInPlace(draft, file)
        return totals
    } finally {
        await written.catch(() => undefined)
        await rm(draft, { force: true })
    }
}
