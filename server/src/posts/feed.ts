import type { Page, PageQuery } from "@avalado/contract/core/paging"
import { storyCutoff } from "@avalado/contract/posts/rules"
import type { Post, Story } from "@avalado/contract/posts/schemas"
import { and, eq, gt, type SQL, sql } from "drizzle-orm"
import { isVisibleTo } from "../accounts/visibility"
import type { Context } from "../platform/context"
import { areaOfPlace, readChosenCity } from "./areas"
import { findSeen } from "./impressions"
import { isPastCursor, readPage } from "./reading"
import { posts } from "./tables"

const NEWEST_FIRST = sql`order by created_at desc, id desc`

/**
 * The ids of the newest posts by the viewer and whomever they follow. Only the
 * authors with the `count` newest posts can fill a page, so each of the others
 * costs one index probe.
 */
function newestFollowed(
    viewerId: string,
    condition: SQL | undefined,
    count: number,
): SQL {
    const postsOf = (author: SQL, most: number): SQL =>
        sql`select id, created_at from posts
            where author_id = ${author} and not removed and ${condition}
            ${NEWEST_FIRST} limit ${most}`
    return sql`(select id, created_at from (
            select author from (
                select author, id, created_at from (
                    select professional_id as author from follows where follower_id = ${viewerId}
                    union all select ${viewerId}::uuid
                ) followed, lateral (${postsOf(sql`author`, 1)}) latest
                ${NEWEST_FIRST} offset 0
            ) ranked
            where ${isVisibleTo(viewerId, sql`author`)}
            ${NEWEST_FIRST} limit ${count}
        ) leading_authors, lateral (${postsOf(sql`author`, count)}) theirs
        ${NEWEST_FIRST} limit ${count})`
}

function newestNearby(
    viewerId: string,
    area: string,
    condition: SQL | undefined,
    count: number,
): SQL {
    return sql`(select id, created_at from posts
        where area = ${area} and not removed and ${condition}
            and ${isVisibleTo(viewerId, posts.authorId)}
        ${NEWEST_FIRST} limit ${count})`
}

function isAmong(sources: SQL[]): SQL {
    const candidates = sql.join(sources, sql` union all `)
    return sql`${posts.id} = any(array(select id from (${candidates}) candidates))`
}

export async function readFeed(
    { db }: Context,
    viewerId: string,
    { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
    const condition = and(sql`surface = 'feed'`, isPastCursor(cursor))
    const sources = [newestFollowed(viewerId, condition, limit + 1)]
    const city = await readChosenCity(db, viewerId)
    const area = city && areaOfPlace(city)
    if (area) sources.push(newestNearby(viewerId, area, condition, limit + 1))
    return readPage(db, isAmong(sources), limit)
}

export async function readStories(
    { db, clock }: Context,
    viewerId: string,
    { cursor, limit }: PageQuery,
): Promise<Page<Story>> {
    const condition = and(
        eq(posts.surface, "story"),
        gt(posts.createdAt, storyCutoff(clock.now())),
        isPastCursor(cursor),
    )
    const followed = newestFollowed(viewerId, condition, limit + 1)
    const { items, nextCursor } = await readPage(db, isAmong([followed]), limit)
    const seen = await findSeen(db, viewerId, items)
    return {
        items: items.map((story) => ({ ...story, isSeen: seen.has(story.id) })),
        nextCursor,
    }
}
