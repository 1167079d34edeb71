import { and, eq, inArray, ne, sql } from "drizzle-orm"
import { isVisibleTo } from "../accounts/visibility"
import { localDateOf } from "../platform/clock"
import type { Context } from "../platform/context"
import type { Db } from "../platform/database/types"
import { isUnexpired } from "./reading"
import { postImpressions, posts } from "./tables"

/** Passes over the viewer's own posts, and any that they could not have seen. */
export async function recordImpressions(
    { db, clock }: Context,
    viewerId: string,
    postIds: string[],
): Promise<void> {
    const at = clock.now()
    const day = localDateOf(at)
    await db.transaction(async (tx) => {
        const shown = await tx
            .select({ postId: posts.id, authorId: posts.authorId })
            .from(posts)
            .where(
                and(
                    inArray(posts.id, postIds),
                    ne(posts.authorId, viewerId),
                    eq(posts.removed, false),
                    isUnexpired(at),
                    isVisibleTo(viewerId, posts.authorId),
                ),
            )
            // Locked in one order, so that two viewers cannot deadlock.
            .orderBy(posts.id)
            .for("no key update")
        if (shown.length === 0) return
        const added = await tx
            .insert(postImpressions)
            .values(shown.map((post) => ({ ...post, viewerId, day, at })))
            .onConflictDoNothing()
            .returning()
        const addedIds = added.map(({ postId }) => postId)
        await tx
            .update(posts)
            .set({ views: sql`${posts.views} + 1` })
            .where(inArray(posts.id, addedIds))
    })
}

/** The ids of those that have been on the viewer's screen. */
export async function findSeen(
    db: Db,
    viewerId: string,
    candidates: { id: string }[],
): Promise<Set<string>> {
    const ids = candidates.map(({ id }) => id)
    const rows = await db
        .select({ id: postImpressions.postId })
        .from(postImpressions)
        .where(
            and(
                eq(postImpressions.viewerId, viewerId),
                inArray(postImpressions.postId, ids),
            ),
        )
    return new Set(rows.map(({ id }) => id))
}
