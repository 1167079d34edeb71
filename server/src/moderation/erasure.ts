import { and, eq, isNull, lte, or, sql } from "drizzle-orm"
import { blocks, users } from "../accounts/tables"
import { MINUTE_MS, shifted } from "../platform/clock"
import type { Context } from "../platform/context"
import { runAll } from "../platform/runAll"

/** Lets requests that were under way at the deletion finish, so that nothing is written afterwards. */
export const ERASURE_DELAY_MS = MINUTE_MS

/** One transaction: after a crash the account is still due, and is erased again. */
function eraseAccount(
    { db, clock, hooks }: Context,
    userId: string,
): Promise<void> {
    return db.transaction(async (tx) => {
        await hooks.run("accountErased", tx, { userId })
        await tx
            .delete(blocks)
            .where(
                or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)),
            )
        await tx
            .update(users)
            .set({
                // A profile edit that was under way may have written the name back.
                displayName: null,
                isProfessional: false,
                authUid: sql`gen_random_uuid()`,
                erasedAt: clock.now(),
            })
            .where(eq(users.id, userId))
    })
}

export async function sweepDeletedAccounts(context: Context): Promise<void> {
    const dueBy = shifted(context.clock.now(), -ERASURE_DELAY_MS)
    const due = await context.db
        .select({ id: users.id })
        .from(users)
        .where(
            and(
                sql`${users.status} = 'deleted'`,
                isNull(users.erasedAt),
                lte(users.closedAt, dueBy),
            ),
        )
    await runAll(due, ({ id }) => eraseAccount(context, id))
}
