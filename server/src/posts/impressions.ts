import { and, eq, ne, not, sql } from "drizzle-orm"
import { isVisibleTo } from "../accounts/visibility"
import { localDateOf } from "../platform/clock"
import type { Context } from "../platform/context"
import { given, preparedOnce } from "../platform/database/prepared"
import type { Db } from "../platform/database/types"
import { isUnexpired } from "./reading"
import { postImpressions, posts } from "./tables"

const VIEWER = given("viewerId")
const POST_IDS = given("postIds", "uuid[]")

/** Passes over the viewer's own posts, and any that they could not have seen. */
export async function recordImpressions(
    { db, clock }: Context,
    viewerId: string,
    postIds: string[],
): Promise<void> {
    const at = clock.now()
    const shown = db
        .select({ id: posts.id, authorId: posts.authorId })
        .from(posts)
        .where(
            and(
                sql`${posts.id} = any(${POST_IDS})`,
                ne(posts.authorId, VIEWER),
                not(posts.removed),
                isUnexpired(at),
                isVisibleTo(VIEWER, posts.authorId),
            ),
        )
        // Locked in one order, so that two viewers cannot deadlock.
        .orderBy(posts.id)
        .for("no key update")
    const added = db.$with("added", {}).as(sql`
        insert into post_impressions (author_id, day, post_id, viewer_id, at)
        select author_id, ${localDateOf(at)}::date, id, ${VIEWER}, ${at.toISOString()}::timestamptz from ${shown} shown
        on conflict do nothing returning post_id`)
    await db
        .with(added)
        .update(posts)
        .set({ views: sql`${posts.views} + 1` })
        .where(sql`${posts.id} = any(array(select post_id from added))`)
        .prepare("record_impressions")
        .execute({ viewerId, postIds })
}

const seenAmong = preparedOnce((db) =>
    db
        .select({ id: postImpressions.postId })
        .from(postImpressions)
        .where(
            and(
                eq(postImpressions.viewerId, VIEWER),
                sql`${postImpressions.postId} = any(${POST_IDS})`,
            ),
        )
        .prepare("seen_posts"),
)

/** The ids of those that have been on the viewer's screen. */
export async function findSeen(
    db: Db,
    viewerId: string,
    candidates: { id: string }[],
): Promise<Set<string>> {
    if (candidates.length === 0) return new Set()
    const postIds = candidates.map(({ id }) => id)
    const rows = await seenAmong(db).execute({ viewerId, postIds })
    return new Set(rows.map(({ id }) => id))
}
