import { sql } from "drizzle-orm"
import { type MigrationMeta, readMigrationFiles } from "drizzle-orm/migrator"
import { PgDialect, type PgSession } from "drizzle-orm/pg-core"
import { MIGRATIONS_FOLDER } from "../paths"
import { rowsOf } from "./queries"
import type { Db } from "./types"

const CONFIG = { migrationsFolder: MIGRATIONS_FOLDER }

export function migrationsOfRelease(): MigrationMeta[] {
    return readMigrationFiles(CONFIG)
}

/** A schema is named by the hashes of its migrations. */
export function schemaOfRelease(): string[] {
    return migrationsOfRelease().map(({ hash }) => hash)
}

/** Applies those that the database lacks, in one transaction. */
export async function migrate(
    db: Db,
    migrations: MigrationMeta[],
): Promise<void> {
    if (migrations.length === 0) return
    await new PgDialect().migrate(migrations, db._.session as PgSession, CONFIG)
}

export async function readSchema(db: Db): Promise<string[]> {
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
