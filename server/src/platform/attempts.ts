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

/** Counts one attempt across all instances. Call it outside any transaction. */
export async function spendAttempt(
    context: Context,
    limit: AttemptLimit,
    subject: string,
): Promise<void> {
    const now = context.clock.now()
    const resetAt = shifted(now, limit.windowMs)
    const isOver = lte(attempts.resetAt, now)
    const { count } = only(
        await context.db
            .insert(attempts)
            .values({ key: keyOf(context, limit, subject), count: 1, resetAt })
            .onConflictDoUpdate({
                target: attempts.key,
                set: {
                    count: sql`case when ${isOver} then 1 else ${attempts.count} + 1 end`,
                    resetAt: sql`case when ${isOver} then excluded.reset_at else ${attempts.resetAt} end`,
                },
            })
            .returning({ count: attempts.count }),
    )
    if (count > limit.most) throw new ApiError(commonErrors.too_often)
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
