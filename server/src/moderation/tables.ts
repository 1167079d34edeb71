import type {
    ReportReason,
    ReportState,
    TargetType,
} from "@avalado/contract/moderation/schemas"
import { sql } from "drizzle-orm"
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core"
import { users } from "../accounts/tables"
import { instant } from "../platform/database/columns"

export const reports = pgTable(
    "reports",
    {
        id: uuid().primaryKey(),
        reporterId: uuid()
            .notNull()
            .references(() => users.id),
        targetType: text().$type<TargetType>().notNull(),
        targetId: uuid().notNull(),
        /** Kept here, so that deleting a post does not end the case against its author. */
        authorId: uuid()
            .notNull()
            .references(() => users.id),
        reason: text().$type<ReportReason>().notNull(),
        note: text(),
        state: text().$type<ReportState>().notNull().default("open"),
        handledBy: uuid().references(() => users.id),
        createdAt: instant().notNull(),
    },
    (table) => {
        const isOpen = sql`${table.state} = 'open'`
        return [
            uniqueIndex("reports_one_open")
                .on(table.targetId, table.reporterId)
                .where(isOpen),
            index("reports_target_index")
                .on(table.targetId, table.createdAt, table.id)
                .where(isOpen),
            index("reports_queue_index")
                .on(table.createdAt, table.id)
                .where(isOpen),
            index().on(table.reporterId),
            index().on(table.authorId),
        ]
    },
)
export type ReportRow = typeof reports.$inferSelect
