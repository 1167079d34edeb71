import type { StatRange, Stats } from "@avalado/contract/stats/schemas"
import { and, count, eq, gte, sql } from "drizzle-orm"
import { DAY_MS, localDateOf } from "../platform/clock"
import type { Context } from "../platform/context"
import { only, rowsOf } from "../platform/database/queries"
import type { Db } from "../platform/database/types"
import { findPost, isUnexpired } from "../posts/reading"
import { posts } from "../posts/tables"
import { profileViews } from "./tables"

/** The last `days` dates in Mexico City, ending today. */
export function datesUpTo(now: Date, days: number): string[] {
    const today = Date.parse(localDateOf(now))
    return Array.from({ length: days }, (_, index) =>
        new Date(today - (days - 1 - index) * DAY_MS)
            .toISOString()
            .slice(0, 10),
    )
}

async function countDailyViews(
    db: Db,
    professionalId: string,
    firstDay: string,
): Promise<Map<string, number>> {
    const rows = await db
        .select({ day: profileViews.day, views: count() })
        .from(profileViews)
        .where(
            and(
                eq(profileViews.professionalId, professionalId),
                gte(profileViews.day, firstDay),
            ),
        )
        .groupBy(profileViews.day)
    return new Map(rows.map(({ day, views }) => [day, views]))
}

async function countReach(
    db: Db,
    professionalId: string,
    firstDay: string,
): Promise<number> {
    return db.transaction(async (tx) => {
        // With the default, a large audience spills to disk.
        await tx.execute(sql`set local work_mem = '32MB'`)
        // Counting the column leaves out the null of anonymous views.
        const rows = await rowsOf<{ reach: number }>(
            tx,
            sql`select count(viewer_id) as reach from (
            select viewer_id from profile_views where professional_id = ${professionalId} and day >= ${firstDay}
            union select viewer_id from post_impressions where author_id = ${professionalId} and day >= ${firstDay}
        ) viewers`,
        )
        return only(rows).reach
    })
}

/** Among the posts that can still be shown. A tie goes to the newer one. */
async function findMostViewed(
    { db, clock }: Context,
    authorId: string,
    firstDay: string,
): Promise<Stats["mostViewedPost"]> {
    const [best] = await rowsOf<{ id: string; impressions: number }>(
        db,
        sql`select id, impressions from (
                select post_id, count(*) as impressions from post_impressions
                where author_id = ${authorId} and day >= ${firstDay} group by post_id
            ) counted join posts on id = post_id
            where author_id = ${authorId} and not removed and ${isUnexpired(clock.now())}
            order by impressions desc, created_at desc, id desc limit 1`,
    )
    if (!best) return null
    const post = await findPost(db, eq(posts.id, best.id))
    return post ? { post, impressions: best.impressions } : null
}

export async function readStats(
    context: Context,
    professionalId: string,
    days: StatRange,
): Promise<Stats> {
    const dates = datesUpTo(context.clock.now(), days)
    const firstDay = dates[0]!
    const [viewsOn, reach, mostViewedPost] = await Promise.all([
        countDailyViews(context.db, professionalId, firstDay),
        countReach(context.db, professionalId, firstDay),
        findMostViewed(context, professionalId, firstDay),
    ])
    const daily = dates.map((date) => ({ date, views: viewsOn.get(date) ?? 0 }))
    const views = daily.reduce((total, day) => total + day.views, 0)
    return { days, views, reach, mostViewedPost, daily }
}
