import { idSchema, instantInput } from "@avalado/contract/core/fields"
import { PAGE_SIZE, type PageQuery } from "@avalado/contract/core/paging"
import { type Placeholder, type SQL, sql, type SQLWrapper } from "drizzle-orm"
import { MAX as LAST_ID } from "uuid"
import * as z from "zod"
import { given, preparedOnce } from "./database/prepared"
import type { Db } from "./database/types"
import { decodeCursor } from "./paging"

type Values = Record<string, string | null>

export interface Preparable<Row> extends Promise<Row[]> {
    prepare(name: string): { execute(values: Values): Promise<Row[]> }
}

const position = z.tuple([
    instantInput.transform((at) => new Date(at).toISOString()),
    idSchema,
])

/** The rows past the cursor, in a `preparedPage`. */
export function isOlderThanCursor(time: SQLWrapper, id: SQLWrapper): SQL {
    return sql`(${time}, ${id}) < (${given("cursorTime", "timestamptz")}, ${given("cursorId")})`
}

/**
 * A hot list, newest first, that is planned once. It gives the rows for `toPage`.
 * The planner must know the count, so there is one query for each of two sizes.
 */
export function preparedPage<Row>(
    name: string,
    build: (db: Db, count: Placeholder) => Preparable<Row>,
): (db: Db, values: Values, page: PageQuery) => Promise<Row[]> {
    const [usual, most] = [PAGE_SIZE.usual, PAGE_SIZE.most].map((size) => {
        // Drizzle's `limit` writes out any SQL, though its type admits only a placeholder.
        const count = sql.raw(String(size + 1)) as unknown as Placeholder
        return preparedOnce((db) => build(db, count).prepare(`${name}_${size}`))
    })
    return (db, values, { cursor, limit }) => {
        const [cursorTime, cursorId] = cursor
            ? decodeCursor(cursor, position)
            : ["infinity", LAST_ID]
        const query = limit <= PAGE_SIZE.usual ? usual : most
        return query!(db).execute({ ...values, cursorTime, cursorId })
    }
}
