import type { Page, PageQuery } from "@avalado/contract/core/paging"
import { expiryOf, storyCutoff } from "@avalado/contract/posts/rules"
import type { Post } from "@avalado/contract/posts/schemas"
import type { PersonSummary } from "@avalado/contract/profiles/schemas"
import { and, desc, eq, gt, or, type SQL } from "drizzle-orm"
import { users } from "../accounts/tables"
import { isVisibleTo, requireVisible } from "../accounts/visibility"
import type { Context } from "../platform/context"
import type { Db } from "../platform/database/types"
import { found } from "../platform/errors"
import { pastCursor, toPage } from "../platform/paging"
import { personColumns } from "../profiles/people"
import { profiles } from "../profiles/tables"
import { type PostRow, posts } from "./tables"

interface AuthoredPost {
    post: PostRow
    author: PersonSummary
}

/** Right when read, whether or not the sweep has run. */
export function isUnexpired(now: Date): SQL | undefined {
    return or(eq(posts.surface, "feed"), gt(posts.createdAt, storyCutoff(now)))
}

export function isPastCursor(cursor: string | undefined): SQL | undefined {
    return pastCursor(cursor, [posts.createdAt, posts.id], "newest_first")
}

function toPost({ post, author }: AuthoredPost): Post {
    return {
        ...post,
        author,
        createdAt: post.createdAt.toISOString(),
        expiresAt:
            expiryOf(post.surface, post.createdAt)?.toISOString() ?? null,
    }
}

/** The newest posts that meet a condition, which must itself decide who may see them. */
export async function readPage(
    db: Db,
    condition: SQL | undefined,
    limit: number,
): Promise<Page<Post>> {
    const rows = await db
        .select({ post: posts, author: personColumns })
        .from(posts)
        .innerJoin(users, eq(users.id, posts.authorId))
        .innerJoin(profiles, eq(profiles.userId, posts.authorId))
        .where(condition)
        .orderBy(desc(posts.createdAt), desc(posts.id))
        .limit(limit + 1)
    return toPage(rows, limit, ({ post }) => [post.createdAt, post.id], toPost)
}

export async function readPost(
    { db, clock }: Context,
    viewerId: string,
    id: string,
): Promise<Post> {
    const condition = and(
        eq(posts.id, id),
        isUnexpired(clock.now()),
        isVisibleTo(viewerId, posts.authorId),
    )
    return found((await readPage(db, condition, 1)).items[0])
}

/** Removed posts stay in this list, empty, so that their place says "Content removed". */
export async function listByAuthor(
    db: Db,
    viewerId: string,
    authorId: string,
    { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
    await requireVisible(db, viewerId, authorId)
    const condition = and(
        eq(posts.authorId, authorId),
        eq(posts.surface, "feed"),
        isPastCursor(cursor),
    )
    return readPage(db, condition, limit)
}
