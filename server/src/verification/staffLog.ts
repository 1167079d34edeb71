import type { Page, PageQuery } from "@avalado/contract/core/paging"
import type { LogEntry } from "@avalado/contract/verification/staffLog"
import { and, desc, eq, lt } from "drizzle-orm"
import * as z from "zod"
import { users } from "../accounts/tables"
import type { Db } from "../platform/database/types"
import { decodeCursor, encodeCursor } from "../platform/paging"
import { staffLog } from "./tables"

export type StaffEvent = Omit<typeof staffLog.$inferInsert, "id">

/** Call it in the transaction that makes the change. `reason` is a code, never text. */
export async function logStaffEvent(tx: Db, event: StaffEvent): Promise<void> {
    await tx.insert(staffLog).values(event)
}

export async function readHistory(
    db: Db,
    subjectId: string,
    { cursor, limit }: PageQuery,
): Promise<Page<LogEntry>> {
    const rows = await db
        .select({ entry: staffLog, actorName: users.displayName })
        .from(staffLog)
        .leftJoin(users, eq(users.id, staffLog.actorId))
        .where(
            and(
                eq(staffLog.subjectId, subjectId),
                cursor
                    ? lt(staffLog.id, decodeCursor(cursor, z.int()))
                    : undefined,
            ),
        )
        .orderBy(desc(staffLog.id))
        .limit(limit + 1)
    const last = rows.length > limit ? rows[limit - 1] : undefined
    return {
        items: rows.slice(0, limit).map(({ entry, actorName }) => ({
            ...entry,
            id: String(entry.id),
            at: entry.at.toISOString(),
            actorName,
        })),
        nextCursor: last ? encodeCursor(last.entry.id) : null,
    }
}
