import {
    boolean,
    index,
    integer,
    pgTable,
    primaryKey,
    text,
    uuid,
} from "drizzle-orm/pg-core"
import { instant } from "./database/columns"
import type { Mode } from "./settings"

/** One row, written when the database is created. */
export const installation = pgTable("installation", {
    id: boolean().primaryKey().default(true),
    mode: text().$type<Mode>().notNull(),
    secretPrint: text().notNull(),
    /** A demo has nothing to keep from its own database, and so needs no setting. */
    demoSecret: text(),
    isSeeded: boolean().notNull().default(false),
})

export const attempts = pgTable(
    "attempts",
    {
        /** A keyed hash, so that the table holds no email or phone. */
        key: text().primaryKey(),
        count: integer().notNull(),
        resetAt: instant().notNull(),
    },
    (table) => [index().on(table.resetAt)],
)

export const idempotencyKeys = pgTable(
    "idempotency_keys",
    {
        userId: uuid().notNull(),
        key: text().notNull(),
        resultId: text(),
        createdAt: instant().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.userId, table.key] }),
        index().on(table.createdAt),
    ],
)
