import { type SQL, sql } from "drizzle-orm"
import type { Db } from "./types"

/** Builds a hot query once for each database, so that neither side parses it again. */
export function preparedOnce<Query>(
    prepare: (db: Db) => Query,
): (db: Db) => Query {
    const queries = new WeakMap<Db, Query>()
    return (db) => {
        if (!queries.has(db)) queries.set(db, prepare(db))
        return queries.get(db)!
    }
}

/**
 * A value given when a prepared query runs. The subquery hides it from the
 * planner, which therefore keeps one plan: planning costs more than these reads.
 */
export function given(
    name: string,
    type: "uuid" | "uuid[]" | "text" | "date" | "timestamptz" = "uuid",
): SQL {
    const cast = sql.raw(type)
    return sql`(select ${sql.placeholder(name)}::${cast})::${cast}`
}
