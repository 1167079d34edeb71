import type {
    Badge,
    VerifiedState,
} from "@avalado/contract/verification/badges"
import {
    boolean,
    doublePrecision,
    integer,
    jsonb,
    pgTable,
    text,
    uuid,
} from "drizzle-orm/pg-core"
import { users } from "../accounts/tables"
import { instant } from "../platform/database/columns"

/** The display name is the account's, in `users`. */
export const profiles = pgTable("profiles", {
    userId: uuid()
        .primaryKey()
        .references(() => users.id),
    profession: text().notNull(),
    specialties: text().array().notNull().default([]),
    /** A municipality's INEGI code. */
    city: text().notNull(),
    bio: text().notNull().default(""),
    photoUrl: text(),
    training: jsonb()
        .$type<{ degree: string; institution: string; year: number }[]>()
        .notNull()
        .default([]),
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
})
export type ProfileRow = typeof profiles.$inferSelect
