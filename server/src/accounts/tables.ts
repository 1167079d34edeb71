import type { AccountStatus, Role } from "@avalado/contract/accounts/schemas"
import type { Language } from "@avalado/contract/core/language"
import { sql } from "drizzle-orm"
import {
    boolean,
    date,
    index,
    integer,
    pgTable,
    primaryKey,
    text,
    uuid,
} from "drizzle-orm/pg-core"
import { instant } from "../platform/database/columns"

/** A deleted account keeps its row, emptied, so that what refers to it stays whole. */
export const users = pgTable(
    "users",
    {
        id: uuid().primaryKey(),
        authUid: uuid().notNull().defaultRandom(),
        email: text().unique(),
        phone: text().unique(),
        passwordHash: text(),
        /** The account's one name, also on its professional profile. */
        displayName: text(),
        birthDate: date(),
        role: text().$type<Role>().notNull().default("client"),
        status: text().$type<AccountStatus>().notNull().default("active"),
        isProfessional: boolean().notNull().default(false),
        language: text().$type<Language>().notNull().default("es"),
        notificationsEnabled: boolean().notNull().default(true),
        termsAcceptedAt: instant(),
        emailConfirmedAt: instant(),
        createdAt: instant().notNull(),
        /** When it was suspended or deleted. */
        closedAt: instant(),
        erasedAt: instant(),
    },
    (table) => [
        index("users_closed_index")
            .on(table.status, table.closedAt, table.id)
            .where(
                sql`${table.status} <> 'active' and ${table.erasedAt} is null`,
            ),
    ],
)
export type UserRow = typeof users.$inferSelect

export const sessions = pgTable(
    "sessions",
    {
        id: uuid().primaryKey(),
        userId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: "cascade" }),
        /** Counts refreshes; a refresh token names the one it was made for. */
        generation: integer().notNull().default(0),
        expiresAt: instant().notNull(),
    },
    (table) => [index().on(table.userId), index().on(table.expiresAt)],
)

/** A staff member's authenticator. */
export const secondFactors = pgTable("second_factors", {
    userId: uuid()
        .primaryKey()
        .references(() => users.id, { onDelete: "cascade" }),
    /** Gives the key only together with the server's secret. */
    seed: uuid().notNull(),
    /** The time step of the last accepted code; null until enrolment ends. */
    lastStep: integer(),
})

export const phoneCodes = pgTable("phone_codes", {
    /** Both are keyed hashes. */
    phoneHash: text().primaryKey(),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
})

export const blocks = pgTable(
    "blocks",
    {
        blockerId: uuid()
            .notNull()
            .references(() => users.id),
        blockedId: uuid()
            .notNull()
            .references(() => users.id),
        createdAt: instant().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.blockerId, table.blockedId] }),
        index().on(table.blockedId, table.blockerId),
    ],
)
