import { moderationErrors } from "@avalado/contract/moderation/errors"
import type { Report, ReportInput } from "@avalado/contract/moderation/schemas"
import { and, eq, ne, or } from "drizzle-orm"
import { type AttemptLimit, spendAttempt } from "../platform/attempts"
import { HOUR_MS } from "../platform/clock"
import type { Context } from "../platform/context"
import { newId } from "../platform/database/columns"
import type { Db } from "../platform/database/types"
import { ApiError, found } from "../platform/errors"
import { type ReportRow, reports } from "./tables"
import { findTarget } from "./targets"

const REPORT_LIMIT: AttemptLimit = {
    name: "report",
    most: 60,
    windowMs: HOUR_MS,
}

export function toReport(row: ReportRow): Report {
    return { ...row, createdAt: row.createdAt.toISOString() }
}

/** Blocks do not apply: people report those whom they have just blocked. */
export async function fileReport(
    context: Context,
    reporterId: string,
    input: ReportInput,
): Promise<Report> {
    const { db, clock } = context
    await spendAttempt(context, REPORT_LIMIT, reporterId)
    const { authorId } = found(await findTarget(db, input, clock.now()))
    if (authorId === reporterId) {
        throw new ApiError(moderationErrors.own_content)
    }
    const [row] = await db
        .insert(reports)
        .values({
            ...input,
            id: newId(),
            note: input.note || null,
            reporterId,
            authorId,
            createdAt: clock.now(),
        })
        .onConflictDoNothing()
        .returning()
    if (!row) throw new ApiError(moderationErrors.already_reported)
    return toReport(row)
}

/** Notes may name either person. Reviews outlive their author, and so do reports on them. */
export async function eraseReportsOf(tx: Db, userId: string): Promise<void> {
    const isAbout = eq(reports.authorId, userId)
    await tx
        .delete(reports)
        .where(and(isAbout, ne(reports.targetType, "review")))
    await tx
        .update(reports)
        .set({ note: null })
        .where(or(isAbout, eq(reports.reporterId, userId)))
}
