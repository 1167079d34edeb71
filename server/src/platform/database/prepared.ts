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
