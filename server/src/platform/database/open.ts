import { mkdirSync } from "node:fs"
import { sql } from "drizzle-orm"
import { readMigrationFiles } from "drizzle-orm/migrator"
import type { Logger } from "pino"
import { OperatorError } from "../errors"
import { MIGRATIONS_FOLDER } from "../paths"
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
import { openPostgres } from "./postgres"
import { lockName, rowsOf } from "./queries"
import type { Database, Db } from "./types"

/** Names this release's tables, by the hashes of its migrations. */
export function schemaOfRelease(): string[] {
    return readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }).map(
        ({ hash }) => hash,
    )
}

async function readSchema(db: Db): Promise<string[]> {
    const tables = await rowsOf(
        db,
        sql`select from pg_tables where schemaname = 'drizzle'`,
    )
    if (tables.length === 0) return []
    const applied = await rowsOf<{ hash: string }>(
        db,
        sql`select hash from drizzle.__drizzle_migrations order by id`,
    )
    return applied.map(({ hash }) => hash)
}

function explainSchema(applied: string[], settings: Settings): string {
    if (applied.length === 0) {
        return "This database holds no Avalado data. Check --data and DATABASE_URL."
    }
    return settings.mode === "demo"
        ? `This demo's data comes from another release. Remove ${settings.DATABASE_URL ? "its database" : settings.DATA_DIR} to start afresh.`
        : "Another release has migrated this database. Run that release, or restore a backup made with this one."
}

/** Migrates it, and refuses one whose tables are then not this release's. */
export async function openDatabase(
    settings: Settings,
    log: Logger,
    { mayMigrate = true }: { mayMigrate?: boolean } = {},
): Promise<Database> {
    mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 })
    const database = await (settings.DATABASE_URL
        ? openPostgres(settings.DATABASE_URL, log, mayMigrate)
        : openEmbedded(settings.DATA_DIR, mayMigrate))
    const applied = await readSchema(database.db)
    if (applied.join() === schemaOfRelease().join()) return database
    await database.close()
    throw new OperatorError(explainSchema(applied, settings))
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
