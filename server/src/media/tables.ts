import type { MediaKind, MediaPurpose } from "@avalado/contract/media/rules"
import { sql } from "drizzle-orm"
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { users } from "../accounts/tables"
import { instant } from "../platform/database/columns"

/** A row is written before its files and deleted after them, so no file is ever orphaned. */
export const media = pgTable(
    "media",
    {
        /** Random, since knowing it is enough to fetch an avatar or a post's file. */
        id: uuid().primaryKey(),
        ownerId: uuid()
            .notNull()
            .references(() => users.id),
        purpose: text().$type<MediaPurpose>().notNull(),
        kind: text().$type<MediaKind>().notNull(),
        format: text()
            .$type<"jpg" | "mp4" | "mov" | "webm" | "pdf">()
            .notNull(),
        bytes: integer().notNull(),
        thumbnailBytes: integer(),
        width: integer(),
        height: integer(),
        durationMs: integer(),
        state: text().$type<"unused" | "attached" | "released">().notNull(),
        /** From then on it is not served, and the sweep erases it. */
        expiresAt: instant(),
        createdAt: instant().notNull(),
    },
    (table) => [
        index().on(table.ownerId, table.state),
        index()
            .on(table.expiresAt)
            .where(sql`${table.expiresAt} is not null`),
    ],
)
export type MediaRow = typeof media.$inferSelect
