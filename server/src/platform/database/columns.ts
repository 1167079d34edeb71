import { type PgTimestampBuilderInitial, timestamp } from "drizzle-orm/pg-core"

/** Later ids sort later, which keeps indexes compact and breaks ties in order. */
export { v7 as newId } from "uuid"

/** Milliseconds, like a `Date`, so that a cursor names a row exactly. */
export function instant(): PgTimestampBuilderInitial<""> {
    return timestamp({ withTimezone: true, precision: 3 })
}
