import { bigint, integer, pgTable, uuid } from "drizzle-orm/pg-core"

/** Written only by the triggers in 0003_search.sql. */
export const searchSlots = pgTable("search_slots", {
    /** The profile's bit in every instance's index. It also breaks ties. */
    slot: integer().primaryKey(),
    /** Null once the profile is erased. */
    userId: uuid().unique(),
    /** Rises with each change, in the order of the commits. */
    version: bigint({ mode: "number" }).notNull().unique(),
})
