import type { Page, PageQuery } from "@avalado/contract/core/paging"
import { expiryOf, storyCutoff } from "@avalado/contract/posts/rules"
import type { Post } from "@avalado/contract/posts/schemas"
import type { PersonSummary } from "@avalado/contract/profiles/schemas"
import {
    and,
    desc,
    eq,
    gt,
    or,
    type Placeholder,
    type SQL,
    sql,
} from "drizzle-orm"
import { users } from "../accounts/tables"
import { isVisibleTo, requireVisible } from "../accounts/visibility"
import type { Context } from "../platform/context"
import { given } from "../platform/database/prepared"
import type { Db } from "../platform/database/types"
import { found } from "../platform/errors"
import { toPage } from "../platform/paging"
import {
    isOlderThanCursor,
    type Preparable,
    preparedPage,
} from "../platform/preparedPage"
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

export const IS_PAST_CURSOR: SQL = isOlderThanCursor(posts.createdAt, posts.id)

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
function selectPosts(
    db: Db,
    condition: SQL | undefined,
    count: number | Placeholder,
): Preparable<AuthoredPost> {
    return db
        .select({ post: posts, author: personColumns })
        .from(posts)
        .innerJoin(users, eq(users.id, posts.authorId))
        .innerJoin(profiles, eq(profiles.userId, posts.authorId))
        .where(condition)
        .orderBy(desc(posts.createdAt), desc(posts.id))
        .limit(count)
}

export async function findPost(
    db: Db,
    condition: SQL | undefined,
): Promise<Post | undefined> {
    return (await selectPosts(db, condition, 1)).map(toPost)[0]
}

/** A paged list of `selectPosts`, whose condition takes its values through `given`. */
export function postList(
    name: string,
    conditionFor: (count: Placeholder) => SQL | undefined,
): (
    db: Db,
    values: Record<string, string | null>,
    page: PageQuery,
) => Promise<Page<Post>> {
    const read = preparedPage(name, (db, count) =>
        selectPosts(db, conditionFor(count), count),
    )
    return async (db, values, page) =>
        toPage(
            await read(db, values, page),
            page.limit,
            ({ post }) => [post.createdAt, post.id],
            toPost,
        )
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
    return found(await findPost(db, condition))
}

const postsByAuthor = postList("posts_by_author", () =>
    and(
        eq(posts.authorId, given("authorId")),
        sql`${posts.surface} = 'feed'`,
        IS_PAST_CURSOR,
    ),
)

/** Removed posts stay in this list, empty, so that their place says "Content removed". */
export async function listByAuthor(
    db: Db,
    viewerId: string,
    authorId: string,
    page: PageQuery,
): Promise<Page<Post>> {
    await requireVisible(db, viewerId, authorId)
    return postsByAuthor(db, { authorId }, page)
}
