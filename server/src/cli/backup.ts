import { existsSync } from "node:fs"
import { eq } from "drizzle-orm"
import { storageKeys } from "../media/addresses"
import { media } from "../media/tables"
import type { Progress, Totals } from "../platform/backup/format"
import { checkBackup, restoreBackup } from "../platform/backup/restore"
import { writeBackup } from "../platform/backup/write"
import { systemClock } from "../platform/clock"
import type { Context } from "../platform/context"
import { embeddedFolder } from "../platform/database/embedded"
import {
    connectDatabase,
    requireSchemaOfRelease,
} from "../platform/database/open"
import { OperatorError } from "../platform/errors"
import { createLog } from "../platform/log"
import type { Settings } from "../platform/settings"
import { openStorage } from "../platform/storage/open"
import { realSettings, type ServeFlags } from "./serve"

type Data = Pick<Context, "db" | "storage">

const LINE_EVERY_MS = 2000
const FILES_SAMPLED = 20

function nameOfStore({ S3_BUCKET, DATA_DIR }: Settings): string {
    return S3_BUCKET ? `the bucket ${S3_BUCKET}` : `the folder ${DATA_DIR}`
}

/** Without the server's S3_ settings, a backup would succeed and hold no file. */
async function requireOwnStore(
    { db, storage }: Data,
    settings: Settings,
): Promise<void> {
    const sample = await db
        .select({ id: media.id })
        .from(media)
        .where(eq(media.state, "attached"))
        .limit(FILES_SAMPLED)
    for (const { id } of sample) {
        const content = await storage.read(storageKeys(id).full)
        if (content) return void content.destroy()
    }
    if (sample.length === 0) return
    throw new OperatorError(
        `This database's files are not in ${nameOfStore(settings)}. Check --data and the S3_ settings.`,
    )
}

function inWords({ rows, files }: Totals): string {
    return `${rows.toLocaleString("en")} rows and ${files.toLocaleString("en")} files`
}

/** Whole lines, which read as well in a scheduler's log as in a terminal. */
function printProgress(): Progress {
    let printedAt = -Infinity
    return (stage, soFar) => {
        if (performance.now() - printedAt < LINE_EVERY_MS) return
        printedAt = performance.now()
        console.error(`Now at ${stage}: ${inWords(soFar)} so far`)
    }
}

/** The database is not claimed, so these commands serve demo and real data alike. */
async function withData(
    settings: Settings,
    migrationCount: number,
    work: (data: Data) => Promise<Totals>,
): Promise<Totals> {
    const { db, close } = await connectDatabase(
        settings,
        createLog(settings),
        migrationCount,
    )
    try {
        return await work({ db, storage: await openStorage(settings) })
    } finally {
        await close()
    }
}

export async function backupCommand(
    file: string,
    flags: ServeFlags,
): Promise<void> {
    const settings = realSettings(flags)
    if (
        !settings.DATABASE_URL &&
        !existsSync(embeddedFolder(settings.DATA_DIR))
    ) {
        throw new OperatorError(
            `There is no database in ${settings.DATA_DIR}. Check --data and DATABASE_URL.`,
        )
    }
    // No migration: a backup made just after an install must still lead back.
    const totals = await withData(settings, 0, async (data) => {
        await requireSchemaOfRelease(data.db, settings)
        await requireOwnStore(data, settings)
        return writeBackup(
            { ...data, clock: systemClock },
            file,
            printProgress(),
        )
    })
    console.log(`Saved ${inWords(totals)} to ${file}.`)
    console.log("A real installation's secret is not inside. Keep it safe too.")
}

export async function restoreCommand(
    file: string,
    flags: ServeFlags,
): Promise<void> {
    const settings = realSettings(flags)
    const manifest = await checkBackup(file, settings, printProgress())
    const totals = await withData(settings, manifest.schema.length, (data) =>
        restoreBackup(data, file, manifest, printProgress()),
    )
    console.log(
        `Restored ${inWords(totals)} from ${manifest.createdAt}. The files are in ${nameOfStore(settings)}.`,
    )
}
