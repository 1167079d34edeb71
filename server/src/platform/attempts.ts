import { createHmac } from "node:crypto"
import { commonErrors } from "@avalado/contract/core/errors"
import { eq, lte, sql } from "drizzle-orm"
import { shifted } from "./clock"
import type { Context } from "./context"
import { only } from "./database/queries"
import { ApiError } from "./errors"
import { attempts } from "./tables"

export interface AttemptLimit {
    name: string
    most: number
    windowMs: number
}

function keyOf(context: Context, limit: AttemptLimit, subject: string): string {
    return createHmac("sha256", context.keyFor("attempts"))
        .update(`${limit.name}:${subject}`)
        .digest("base64url")
}

/** Adds to a count that all instances share, and returns its total in this window. */
export async function countAttempts(
    context: Context,
    limit: AttemptLimit,
    subject: string,
    added: number,
): Promise<number> {
    const now = context.clock.now()
    const resetAt = shifted(now, limit.windowMs)
    const isOver = lte(attempts.resetAt, now)
    const { count } = only(
        await context.db
            .insert(attempts)
            .values({
                key: keyOf(context, limit, subject),
                count: added,
                resetAt,
            })
            .onConflictDoUpdate({
                target: attempts.key,
                set: {
                    count: sql`case when ${isOver} then 0 else ${attempts.count} end + excluded.count`,
                    resetAt: sql`case when ${isOver} then excluded.reset_at else ${attempts.resetAt} end`,
                },
            })
            .returning({ count: attempts.count }),
    )
    return count
}

/** Counts one attempt across all instances. Call it outside any transaction. */
export async function spendAttempt(
    context: Context,
    limit: AttemptLimit,
    subject: string,
): Promise<void> {
    const count = await countAttempts(context, limit, subject, 1)
    if (count > limit.most) throw new ApiError(commonErrors.too_often)
}

/** Spends an attempt on the work, and gives it back if the work fails. */
export async function withAttempt(
    context: Context,
    limit: AttemptLimit,
    subject: string,
    work: () => Promise<void>,
): Promise<void> {
    try {
        await spendAttempt(context, limit, subject)
        await work()
    } catch (error) {
        await countAttempts(context, limit, subject, -1)
        throw error
    }
}

export async function forgetAttempts(
    context: Context,
    limit: AttemptLimit,
    subject: string,
): Promise<void> {
    await context.db
        .delete(attempts)
        .where(eq(attempts.key, keyOf(context, limit, subject)))
}

export async function sweepAttempts({ db, clock }: Context): Promise<void> {
    await db.delete(attempts).where(lte(attempts.resetAt, clock.now()))
}
