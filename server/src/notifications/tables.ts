import type {
    DevicePlatform,
    NoticeKind,
} from "@avalado/contract/notifications/schemas"
import { sql } from "drizzle-orm"
import {
    boolean,
    index,
    integer,
    pgTable,
    text,
    uniqueIndex,
    uuid,
} from "drizzle-orm/pg-core"
import { sessions, users } from "../accounts/tables"
import { instant } from "../platform/database/columns"

/** Ids only: names are joined when read, so deleting an account leaves none here. */
export const notifications = pgTable(
    "notifications",
    {
        id: uuid().primaryKey(),
        userId: uuid()
            .notNull()
            .references(() => users.id),
        kind: text().$type<NoticeKind>().notNull(),
        subjectId: uuid().notNull(),
        actorId: uuid().references(() => users.id),
        isRead: boolean().notNull().default(false),
        createdAt: instant().notNull(),
    },
    (table) => [
        index().on(table.userId, table.createdAt, table.id),
        index("notifications_unread_index")
            .on(table.userId)
            .where(sql`not ${table.isRead}`),
        uniqueIndex("notifications_one_per_sender")
            .on(table.subjectId, table.userId)
            .where(sql`${table.kind} = 'message'`),
        index().on(table.actorId),
    ],
)

/** The outbox: a row stays until its mail has gone. */
export const noticeMails = pgTable(
    "notice_mails",
    {
        notificationId: uuid()
            .primaryKey()
            .references(() => notifications.id, { onDelete: "cascade" }),
        tries: integer().notNull().default(0),
        dueAt: instant().notNull(),
    },
    (table) => [index().on(table.dueAt)],
)

/** A token belongs to one sign-in, and ends with it. */
export const deviceTokens = pgTable(
    "device_tokens",
    {
        sessionId: uuid()
            .primaryKey()
            .references(() => sessions.id, { onDelete: "cascade" }),
        userId: uuid()
            .notNull()
            .references(() => users.id),
        token: text().notNull().unique(),
        platform: text().$type<DevicePlatform>().notNull(),
    },
    (table) => [index().on(table.userId)],
)
