import { bigint, index, integer, pgTable, uuid } from "drizzle-orm/pg-core"
import { instant } from "../platform/database/columns"

/** Written only by the triggers in 0003_search.sql. */
export const searchSlots = pgTable("search_slots", {
    /** The profile's bit in every instance's index. It also breaks ties. */
    slot: integer().primaryKey(),
    /** Null once the profile is erased. */
    userId: uuid().unique(),
    /** Rises with each change, in the order of the commits. */
    version: bigint({ mode: "number" }).notNull().unique(),
})

/** The earlier pages of a long list, once they outgrow its cursor. */
export const searchTrails = pgTable(
    "search_trails",
    {
        id: uuid().primaryKey(),
        earlierId: uuid(),
        slots: integer().array().notNull(),
        createdAt: instant().notNull(),
    },
    (table) => [index().on(table.createdAt)],
)
