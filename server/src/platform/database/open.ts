import { mkdirSync } from "node:fs"
import type { Logger } from "pino"
import { OperatorError } from "../errors"
import {
    type KeyFor,
    keysFrom,
    newSecret,
    printOf,
    readOrCreateSecret,
    requireSecret,
} from "../secrets"
import type { Settings } from "../settings"
import { installation } from "../tables"
import { openEmbedded } from "./embedded"
import { migrationsOfRelease, readSchema, schemaOfRelease } from "./migrations"
import { openPostgres } from "./postgres"
import { lockName } from "./queries"
import type { Database, Db } from "./types"

/** Applies this release's migrations, or only so many of them. */
export function connectDatabase(
    settings: Settings,
    log: Logger,
    migrationCount?: number,
): Promise<Database> {
    mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 })
    const migrations = migrationsOfRelease().slice(0, migrationCount)
    return settings.DATABASE_URL
        ? openPostgres(settings.DATABASE_URL, log, migrations)
        : openEmbedded(settings.DATA_DIR, migrations)
}

export async function requireSchemaOfRelease(
    db: Db,
    settings: Settings,
): Promise<void> {
    const applied = await readSchema(db)
    if (applied.join() === schemaOfRelease().join()) return
    if (applied.length === 0) {
        throw new OperatorError(
            "This database holds no Avalado data. Check --data and DATABASE_URL.",
        )
    }
    throw new OperatorError(
        settings.mode === "demo"
            ? `This demo's data comes from another release. Remove ${settings.DATABASE_URL ? "its database" : settings.DATA_DIR} to start afresh.`
            : "Another release has migrated this database. Run that release, or restore a backup made with this one.",
    )
}

/** Marks a new database, and refuses one of the other mode or another secret. */
export function claimDatabase(db: Db, settings: Settings): Promise<KeyFor> {
    const { mode } = settings
    return db.transaction(async (tx) => {
        await lockName(tx, "installation")
        const [marked] = await tx.select().from(installation)
        if (!marked) {
            const demoSecret = mode === "demo" ? newSecret() : null
            const secret = demoSecret ?? (await readOrCreateSecret(settings))
            await tx
                .insert(installation)
                .values({ mode, secretPrint: printOf(secret), demoSecret })
            return keysFrom(secret)
        }
        if (marked.mode !== mode) {
            throw new OperatorError(
                `This database holds ${marked.mode} data and cannot be opened in ${mode} mode.`,
            )
        }
        return keysFrom(
            marked.demoSecret ?? requireSecret(settings, marked.secretPrint),
        )
    })
}
