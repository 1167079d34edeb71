import { moderationErrors } from "@avalado/contract/moderation/errors"
import type {
    Report,
    ReportReason,
    StaffAction,
    Target,
} from "@avalado/contract/moderation/schemas"
import type { LogAction } from "@avalado/contract/verification/staffLog"
import { and, eq } from "drizzle-orm"
import { readUser } from "../accounts/users"
import type { Context } from "../platform/context"
import { lockName } from "../platform/database/queries"
import type { Db } from "../platform/database/types"
import { ApiError, found } from "../platform/errors"
import { logStaffEvent } from "../verification/staffLog"
import { closeAccount } from "./closing"
import { toReport } from "./reports"
import { type ReportRow, reports } from "./tables"
import { findTarget, removeContent } from "./targets"

interface Decision extends Target {
    action: StaffAction
    staffId: string
    authorId: string
    reason?: ReportReason
}

const LOGGED_AS: Record<StaffAction, LogAction> = {
    dismiss: "report_dismissed",
    remove: "content_removed",
    suspend: "account_suspended",
}

/** Applies the action, settles every open report on the target, and returns those. */
async function decide(
    tx: Db,
    context: Context,
    decision: Decision,
): Promise<ReportRow[]> {
    const { action, staffId, authorId, targetType, targetId } = decision
    const at = context.clock.now()
    const facts = await findTarget(tx, decision, at)
    if (authorId === staffId || facts?.aboutId === staffId) {
        throw new ApiError(moderationErrors.own_matter)
    }
    if (action === "remove") {
        if (!facts?.content) {
            throw new ApiError(moderationErrors.nothing_to_remove)
        }
        await removeContent(tx, decision)
    }
    if (action === "suspend") {
        if ((await readUser(tx, authorId)).status === "deleted") {
            throw new ApiError(moderationErrors.author_deleted)
        }
        await closeAccount(tx, context, authorId, "suspended")
        // Posts and profiles are hidden with their author, but reviews are not.
        if (targetType === "review") await removeContent(tx, decision)
    }
    await logStaffEvent(tx, {
        at,
        actorId: staffId,
        subjectId: authorId,
        action: LOGGED_AS[action],
        targetType,
        targetId,
        reason: decision.reason,
    })
    return tx
        .update(reports)
        .set({
            state: action === "dismiss" ? "dismissed" : "actioned",
            handledBy: staffId,
        })
        .where(and(eq(reports.targetId, targetId), eq(reports.state, "open")))
        .returning()
}

export function settleReport(
    context: Context,
    staffId: string,
    { id, action }: { id: string; action: StaffAction },
): Promise<Report> {
    return context.db.transaction(async (tx) => {
        const read = async (): Promise<ReportRow> =>
            found(
                (await tx.select().from(reports).where(eq(reports.id, id)))[0],
            )
        await lockName(tx, `target:${(await read()).targetId}`)
        // Read again: whoever held the lock may have settled it.
        const report = await read()
        if (report.state !== "open") {
            throw new ApiError(moderationErrors.report_closed)
        }
        const settled = await decide(tx, context, {
            ...report,
            action,
            staffId,
        })
        return toReport(found(settled.find((row) => row.id === id)))
    })
}

export function actOnTarget(
    context: Context,
    staffId: string,
    order: Target & { action: StaffAction },
): Promise<void> {
    return context.db.transaction(async (tx) => {
        await lockName(tx, `target:${order.targetId}`)
        const { authorId } = found(
            await findTarget(tx, order, context.clock.now()),
        )
        await decide(tx, context, { ...order, authorId, staffId })
    })
}
