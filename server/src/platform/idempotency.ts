import { createHash } from "node:crypto"
import { and, eq, lt } from "drizzle-orm"
import { DAY_MS, shifted } from "./clock"
import type { Context } from "./context"
import { only } from "./database/queries"
import type { Db } from "./database/types"
import type { FastifyRequest } from "fastify"
import { idempotencyKeys } from "./tables"

/** The `Idempotency-Key` header, bound to its request so that reuse elsewhere is a new key. */
export function idempotencyKeyOf(request: FastifyRequest): string | undefined {
    const header = request.headers["idempotency-key"]
    if (!header) return undefined
    return createHash("sha256")
        .update(JSON.stringify([header, request.url, request.body]))
        .digest("base64url")
}

/**
 * Creates something once per key and returns its id. Call it first in the
 * transaction: a parallel retry waits here, then gets the first one's id.
 */
export async function createOnce(
    tx: Db,
    { userId, key, now }: { userId: string; key?: string; now: Date },
    create: () => Promise<string>,
): Promise<string> {
    if (!key) return create()
    const isThisKey = and(
        eq(idempotencyKeys.userId, userId),
        eq(idempotencyKeys.key, key),
    )
    const earlier = only(
        await tx
            .insert(idempotencyKeys)
            .values({ userId, key, createdAt: now })
            .onConflictDoUpdate({
                target: [idempotencyKeys.userId, idempotencyKeys.key],
                set: { key },
            })
            .returning(),
    )
    if (earlier.resultId) return earlier.resultId
    const resultId = await create()
    await tx.update(idempotencyKeys).set({ resultId }).where(isThisKey)
    return resultId
}

export async function sweepIdempotencyKeys(context: Context): Promise<void> {
    const dayAgo = shifted(context.clock.now(), -DAY_MS)
    await context.db
        .delete(idempotencyKeys)
        .where(lt(idempotencyKeys.createdAt, dayAgo))
}
