import { existsSync } from "node:fs"
import type { Progress, Totals } from "../platform/backup/format"
import { checkBackup, restoreBackup } from "../platform/backup/restore"
import { writeBackup } from "../platform/backup/write"
import { systemClock } from "../platform/clock"
import type { Context } from "../platform/context"
import { embeddedFolder } from "../platform/database/embedded"
import { openDatabase } from "../platform/database/open"
import { OperatorError } from "../platform/errors"
import { createLog } from "../platform/log"
import type { Settings } from "../platform/settings"
import { openStorage } from "../platform/storage/open"
import { realSettings, type ServeFlags } from "./serve"

const LINE_EVERY_MS = 2000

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
    work: (data: Pick<Context, "db" | "storage">) => Promise<Totals>,
): Promise<Totals> {
    const { db, close } = await openDatabase(settings, createLog(settings))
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
    const totals = await withData(settings, (data) =>
        writeBackup({ ...data, clock: systemClock }, file, printProgress()),
    )
    console.log(`Saved ${inWords(totals)} to ${file}.`)
    console.log("A real installation's secret is not inside. Keep it safe too.")
}

export async function restoreCommand(
    file: string,
    flags: ServeFlags,
): Promise<void> {
    const settings = realSettings(flags)
    const manifest = await checkBackup(file, settings, printProgress())
    const totals = await withData(settings, (data) =>
        restoreBackup(data, file, manifest, printProgress()),
    )
    console.log(`Restored ${inWords(totals)} from ${manifest.createdAt}.`)
}
