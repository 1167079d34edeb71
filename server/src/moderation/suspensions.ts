import type { Page, PageQuery } from "@avalado/contract/core/paging"
import { moderationErrors } from "@avalado/contract/moderation/errors"
import type { Suspension } from "@avalado/contract/moderation/schemas"
import { and, desc, eq, sql } from "drizzle-orm"
import { users } from "../accounts/tables"
import type { Context } from "../platform/context"
import { ApiError } from "../platform/errors"
import { pastCursor, toPage } from "../platform/paging"
import { logStaffEvent } from "../verification/staffLog"

const isSuspended = sql`${users.status} = 'suspended' and ${users.erasedAt} is null`

export async function listSuspensions(
    { db }: Context,
    { cursor, limit }: PageQuery,
): Promise<Page<Suspension>> {
    const { closedAt, id, displayName } = users
    const rows = await db
        .select({ id, displayName, closedAt })
        .from(users)
        .where(
            and(
                isSuspended,
                pastCursor(cursor, [closedAt, id], "newest_first"),
            ),
        )
        .orderBy(desc(closedAt), desc(id))
        .limit(limit + 1)
    return toPage(
        rows,
        limit,
        (row) => [row.closedAt!, row.id],
        (row) => ({
            userId: row.id,
            displayName: row.displayName ?? "",
            suspendedAt: row.closedAt!.toISOString(),
        }),
    )
}

export function liftSuspension(
    { db, clock }: Context,
    staffId: string,
    userId: string,
): Promise<void> {
    return db.transaction(async (tx) => {
        const [lifted] = await tx
            .update(users)
            .set({ status: "active", closedAt: null })
            .where(and(eq(users.id, userId), isSuspended))
            .returning({ id: users.id })
        if (!lifted) throw new ApiError(moderationErrors.not_suspended)
        await logStaffEvent(tx, {
            at: clock.now(),
            actorId: staffId,
            subjectId: userId,
            action: "suspension_lifted",
            targetType: "profile",
            targetId: userId,
        })
    })
}
