import { sql } from "drizzle-orm"
import {
    check,
    index,
    integer,
    pgTable,
    primaryKey,
    text,
    unique,
    uuid,
} from "drizzle-orm/pg-core"
import { users } from "../accounts/tables"
import { instant } from "../platform/database/columns"

/** Whatever changes a conversation locks this row first, which gives its messages one order. */
export const conversations = pgTable(
    "conversations",
    {
        id: uuid().primaryKey(),
        lowId: uuid().notNull(),
        highId: uuid().notNull(),
        lastSeq: integer().notNull(),
    },
    (table) => [
        unique("conversations_pair").on(table.lowId, table.highId),
        check("conversations_sorted", sql`${table.lowId} < ${table.highId}`),
    ],
)

/** A conversation as one of its two members sees it. */
export const members = pgTable(
    "conversation_members",
    {
        conversationId: uuid()
            .notNull()
            .references(() => conversations.id, { onDelete: "cascade" }),
        userId: uuid()
            .notNull()
            .references(() => users.id),
        peerId: uuid().notNull(),
        lastMessageAt: instant().notNull(),
        readSeq: integer().notNull().default(0),
        unreadCount: integer().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.conversationId, table.userId] }),
        index("conversation_members_list_index").on(
            table.userId,
            table.lastMessageAt,
            table.conversationId,
        ),
        index("conversation_members_unread_index")
            .on(table.userId)
            .where(sql`${table.unreadCount} > 0`),
    ],
)
export type MemberRow = typeof members.$inferSelect

export const ONE_PER_CLIENT_ID = "messages_one_per_client_id"

export const messages = pgTable(
    "messages",
    {
        id: uuid().primaryKey(),
        conversationId: uuid()
            .notNull()
            .references(() => conversations.id, { onDelete: "cascade" }),
        seq: integer().notNull(),
        senderId: uuid().notNull(),
        recipientId: uuid().notNull(),
        clientId: uuid().notNull(),
        text: text(),
        mediaUrl: text(),
        createdAt: instant().notNull(),
    },
    (table) => [
        unique("messages_in_order").on(table.conversationId, table.seq),
        unique(ONE_PER_CLIENT_ID).on(table.senderId, table.clientId),
        index("messages_first_index")
            .on(table.senderId, table.createdAt)
            .where(sql`${table.seq} = 1`),
    ],
)
export type MessageRow = typeof messages.$inferSelect
