import type { TrainingEntry } from "@avalado/contract/profiles/schemas"
import type {
    Badge,
    VerifiedState,
} from "@avalado/contract/verification/badges"
import { type SQL, sql } from "drizzle-orm"
import {
    type AnyPgColumn,
    boolean,
    doublePrecision,
    index,
    integer,
    jsonb,
    pgTable,
    text,
    uuid,
} from "drizzle-orm/pg-core"
import { users } from "../accounts/tables"
import { instant } from "../platform/database/columns"

/** Without parameters, so that the planner sees that the partial indexes apply. */
export function isListed(
    profile: Record<"publicWebListed" | "verifiedState", AnyPgColumn>,
): SQL {
    return sql`${profile.publicWebListed} and ${profile.verifiedState} = 'verified'`
}

/** The display name is the account's, in `users`. */
export const profiles = pgTable(
    "profiles",
    {
        userId: uuid()
            .primaryKey()
            .references(() => users.id),
        profession: text().notNull(),
        specialties: text().array().notNull().default([]),
        /** A municipality's INEGI code. */
        city: text().notNull(),
        bio: text().notNull().default(""),
        photoUrl: text(),
        training: jsonb().$type<TrainingEntry[]>().notNull().default([]),
        slug: text().notNull().unique(),
        publicWebListed: boolean().notNull().default(false),
        /** These two are derived from the credentials, by verification alone. */
        verifiedState: text()
            .$type<VerifiedState>()
            .notNull()
            .default("unverified"),
        badges: jsonb().$type<Badge[]>().notNull().default([]),
        /** These two are derived from the reviews. */
        ratingAvg: doublePrecision().notNull().default(0),
        ratingCount: integer().notNull().default(0),
        createdAt: instant().notNull(),
    },
    (table) => [
        index("profiles_listed_index")
            .on(table.ratingCount, table.userId)
            .where(isListed(table)),
        index("profiles_listed_profession_index")
            .on(table.profession, table.ratingCount, table.userId)
            .where(isListed(table)),
        index("profiles_listed_city_index")
            .on(table.city, table.profession, table.ratingCount, table.userId)
            .where(isListed(table)),
        index("profiles_listed_slug_index")
            .on(table.slug)
            .where(isListed(table)),
    ],
)
export type ProfileRow = typeof profiles.$inferSelect
