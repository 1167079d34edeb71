import { sql } from "drizzle-orm"
import {
    boolean,
    check,
    index,
    pgTable,
    smallint,
    text,
    uuid,
} from "drizzle-orm/pg-core"
import { users } from "../accounts/tables"
import { appointments } from "../booking/tables"
import { instant } from "../platform/database/columns"

/** The author's name is read from the account, so deleting it leaves none here. */
export const reviews = pgTable(
    "reviews",
    {
        id: uuid().primaryKey(),
        appointmentId: uuid()
            .notNull()
            .unique()
            .references(() => appointments.id),
        clientId: uuid()
            .notNull()
            .references(() => users.id),
        professionalId: uuid()
            .notNull()
            .references(() => users.id),
        stars: smallint().notNull(),
        text: text().notNull(),
        hidden: boolean().notNull().default(false),
        createdAt: instant().notNull(),
    },
    (table) => [
        index().on(table.professionalId, table.createdAt, table.id),
        index().on(table.clientId),
        check("reviews_stars", sql`${table.stars} between 1 and 5`),
    ],
)
export type ReviewRow = typeof reviews.$inferSelect
