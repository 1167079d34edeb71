import { type SQL, sql } from "drizzle-orm"
import type { Db } from "./types"

/** Rows of hand-written SQL. Counts arrive as numbers, timestamps as text. */
export async function rowsOf<Row>(db: Db, query: SQL): Promise<Row[]> {
    const result = (await db.execute(query)) as { rows: Row[] }
    return result.rows
}

/** The row that an insert or update must have returned. */
export function only<Row>([row]: Row[]): Row {
    if (row === undefined) throw new Error("The query returned no row")
    return row
}

/** Makes other transactions that ask for this name wait until this one ends. */
export async function lockName(tx: Db, name: string): Promise<void> {
    await tx.execute(
        sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
    )
}
