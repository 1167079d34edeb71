import { idSchema, instantInput } from "@avalado/contract/core/fields"
import type { Page } from "@avalado/contract/core/paging"
import { type SQL, sql, type SQLWrapper } from "drizzle-orm"
import * as z from "zod"
import { invalidField } from "./errors"

export function encodeCursor(position: unknown): string {
    return Buffer.from(JSON.stringify(position)).toString("base64url")
}

export function staleCursor(): Error {
    return invalidField("cursor", {
        es: "Esta página ya no es válida. Vuelve a cargar la lista.",
        en: "This page is no longer valid. Load the list again.",
    })
}

export function decodeCursor<S extends z.ZodType>(
    cursor: string,
    schema: S,
): z.output<S> {
    try {
        return schema.parse(
            JSON.parse(Buffer.from(cursor, "base64url").toString()),
        )
    } catch {
        throw staleCursor()
    }
}

const timePosition = z.tuple([instantInput, idSchema])

/** The rows past a cursor, in a list ordered by a time and then an id. */
export function pastCursor(
    cursor: string | undefined,
    [time, id]: [SQLWrapper, SQLWrapper],
    order: "newest_first" | "oldest_first",
): SQL | undefined {
    if (!cursor) return undefined
    const [lastTime, lastId] = decodeCursor(cursor, timePosition)
    const past = sql.raw(order === "newest_first" ? "<" : ">")
    return sql`(${time}, ${id}) ${past} (${new Date(lastTime).toISOString()}::timestamptz, ${lastId}::uuid)`
}

/** Takes `limit + 1` rows; the extra one only tells that more follow. */
export function toPage<Row, Item>(
    rows: Row[],
    limit: number,
    positionOf: (row: Row) => [time: Date, id: string],
    toItem: (row: Row) => Item,
): Page<Item> {
    const last = rows.length > limit ? rows[limit - 1] : undefined
    return {
        items: rows.slice(0, limit).map(toItem),
        nextCursor: last ? encodeCursor(positionOf(last)) : null,
    }
}
