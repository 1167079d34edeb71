import type { BlockedUser } from "@avalado/contract/accounts/blocks"
import type { Page, PageQuery } from "@avalado/contract/core/paging"
import { and, desc, eq, isNotNull, ne } from "drizzle-orm"
import { publish, type Topic } from "../platform/bus"
import type { Context } from "../platform/context"
import { found, invalidField } from "../platform/errors"
import { pastCursor, toPage } from "../platform/paging"
import { blocks, users } from "./tables"

/** Lets both people's devices drop what they have cached of each other. */
export const blockAdded: Topic<{ blockerId: string; blockedId: string }> = {
    name: "blockAdded",
}

export async function block(
    { db, clock }: Context,
    blockerId: string,
    blockedId: string,
): Promise<void> {
    if (blockerId === blockedId) {
        throw invalidField("userId", {
            es: "No puedes bloquear tu propia cuenta.",
            en: "You cannot block yourself.",
        })
    }
    // Someone who has blocked the caller can still be blocked back.
    const [person] = await db
        .select({ id: users.id })
        .from(users)
        .where(
            and(
                eq(users.id, blockedId),
                ne(users.status, "deleted"),
                isNotNull(users.termsAcceptedAt),
            ),
        )
    found(person)
    await db
        .insert(blocks)
        .values({ blockerId, blockedId, createdAt: clock.now() })
        .onConflictDoNothing()
    await publish(db, blockAdded, { blockerId, blockedId })
}

export async function unblock(
    { db }: Context,
    blockerId: string,
    blockedId: string,
): Promise<void> {
    await db
        .delete(blocks)
        .where(
            and(
                eq(blocks.blockerId, blockerId),
                eq(blocks.blockedId, blockedId),
            ),
        )
}

export async function listBlocked(
    { db }: Context,
    blockerId: string,
    { cursor, limit }: PageQuery,
): Promise<Page<BlockedUser>> {
    const { createdAt, blockedId } = blocks
    const rows = await db
        .select({ userId: blockedId, name: users.displayName, createdAt })
        .from(blocks)
        .innerJoin(users, eq(users.id, blockedId))
        .where(
            and(
                eq(blocks.blockerId, blockerId),
                ne(users.status, "deleted"),
                pastCursor(cursor, [createdAt, blockedId], "newest_first"),
            ),
        )
        .orderBy(desc(createdAt), desc(blockedId))
        .limit(limit + 1)
    return toPage(
        rows,
        limit,
        (row) => [row.createdAt, row.userId],
        (row) => ({
            userId: row.userId,
            displayName: row.name ?? "",
            createdAt: row.createdAt.toISOString(),
        }),
    )
}
