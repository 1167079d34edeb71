import { bigint, date, index, pgTable, uuid } from "drizzle-orm/pg-core"
import { instant } from "../platform/database/columns"

export const profileViews = pgTable(
    "profile_views",
    {
        id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
        professionalId: uuid().notNull(),
        /** Mexico City's. */
        day: date().notNull(),
        /** Null on the public site, and once the viewer's account is erased. */
        viewerId: uuid(),
        at: instant().notNull(),
    },
    (table) => [
        index().on(table.professionalId, table.day, table.viewerId),
        index().on(table.viewerId),
        index().on(table.day),
    ],
)
