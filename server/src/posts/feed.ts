import type { Page, PageQuery } from "@avalado/contract/core/paging"
import { storyCutoff } from "@avalado/contract/posts/rules"
import type { Post, Story } from "@avalado/contract/posts/schemas"
import { type Placeholder, type SQL, sql } from "drizzle-orm"
import { isVisibleTo } from "../accounts/visibility"
import type { Context } from "../platform/context"
import { given } from "../platform/database/prepared"
import { areaOfPlace, readChosenCity } from "./areas"
import { findSeen } from "./impressions"
import { IS_PAST_CURSOR, postList } from "./reading"
import { posts } from "./tables"

const NEWEST_FIRST = sql`order by created_at desc, id desc`
const VIEWER = given("viewerId")

/**
 * The ids of the newest posts by the viewer and whomever they follow. Only the
 * authors with the `count` newest posts can fill a page, so each of the others
 * costs one index probe.
 */
function newestFollowed(condition: SQL, count: Placeholder): SQL {
    const postsOf = (author: SQL, most: SQL | Placeholder): SQL =>
        sql`select id, created_at from posts
            where author_id = ${author} and not removed and ${condition}
            ${NEWEST_FIRST} limit ${most}`
    return sql`(select id, created_at from (
            select author from (
                select author, id, created_at from (
                    select professional_id as author from follows where follower_id = ${VIEWER}
                    union all select ${VIEWER}
                ) followed, lateral (${postsOf(sql`author`, sql`1`)}) latest
                ${NEWEST_FIRST} offset 0
            ) ranked
            where ${isVisibleTo(VIEWER, sql`author`)}
            ${NEWEST_FIRST} limit ${count}
        ) leading_authors, lateral (${postsOf(sql`author`, count)}) theirs
        ${NEWEST_FIRST} limit ${count})`
}

/** Without an area it finds none. */
function newestNearby(condition: SQL, count: Placeholder): SQL {
    return sql`(select id, created_at from posts
        where area = ${given("area", "text")} and not removed and ${condition}
            and ${isVisibleTo(VIEWER, posts.authorId)}
        ${NEWEST_FIRST} limit ${count})`
}

function isAmong(sources: SQL[]): SQL {
    const candidates = sql.join(sources, sql` union all `)
    return sql`${posts.id} = any(array(select id from (${candidates}) candidates))`
}

const feed = postList("feed", (count) => {
    const condition = sql`surface = 'feed' and ${IS_PAST_CURSOR}`
    return isAmong([
        newestFollowed(condition, count),
        newestNearby(condition, count),
    ])
})

const stories = postList("stories", (count) => {
    const condition = sql`surface = 'story' and created_at > ${given("cutoff", "timestamptz")} and ${IS_PAST_CURSOR}`
    return isAmong([newestFollowed(condition, count)])
})

export async function readFeed(
    { db }: Context,
    viewerId: string,
    page: PageQuery,
): Promise<Page<Post>> {
    const city = await readChosenCity(db, viewerId)
    const area = (city && areaOfPlace(city)) ?? null
    return feed(db, { viewerId, area }, page)
}

export async function readStories(
    { db, clock }: Context,
    viewerId: string,
    page: PageQuery,
): Promise<Page<Story>> {
    const cutoff = storyCutoff(clock.now()).toISOString()
    const { items, nextCursor } = await stories(db, { viewerId, cutoff }, page)
    const seen = await findSeen(db, viewerId, items)
    return {
        items: items.map((story) => ({ ...story, isSeen: seen.has(story.id) })),
        nextCursor,
    }
}
