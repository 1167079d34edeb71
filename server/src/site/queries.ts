import { idSchema } from "@avalado/contract/core/fields"
import { PAGE_SIZE, type Page } from "@avalado/contract/core/paging"
import { and, desc, eq, gte, inArray, sql } from "drizzle-orm"
import * as z from "zod"
import { users } from "../accounts/tables"
import { isVisibleTo } from "../accounts/visibility"
import type { Place } from "../places/places"
import { rowsOf } from "../platform/database/queries"
import { given, preparedOnce } from "../platform/database/prepared"
import type { Db } from "../platform/database/types"
import { found } from "../platform/errors"
import { decodeCursor, encodeCursor } from "../platform/paging"
import {
    selectProfiles,
    type NamedProfile,
    profileColumns,
} from "../profiles/profiles"
import { isListed, profiles } from "../profiles/tables"

const IS_PUBLIC = and(isListed(profiles), isVisibleTo(null, profiles.userId))
const positionSchema = z.tuple([z.int32(), idSchema])

export interface DirectoryFilter {
    profession?: string
    place?: Place
    cursor?: string
}

const publicProfile = preparedOnce((db) =>
    selectProfiles(
        db,
        and(eq(profiles.slug, given("slug", "text")), IS_PUBLIC),
    ).prepare("public_profile"),
)

export async function readPublicProfile(
    db: Db,
    slug: string,
): Promise<NamedProfile> {
    return found((await publicProfile(db).execute({ slug }))[0])
}

/** The most reviewed first. */
export async function listPublicProfiles(
    db: Db,
    { profession, place, cursor }: DirectoryFilter,
): Promise<Page<NamedProfile>> {
    const { ratingCount, userId } = profiles
    const after = cursor ? decodeCursor(cursor, positionSchema) : undefined
    const size = PAGE_SIZE.usual
    const matching = db
        .select({ userId, ratingCount })
        .from(profiles)
        .where(
            and(
                isListed(profiles),
                profession ? eq(profiles.profession, profession) : undefined,
                place && inArray(profiles.city, place.municipalityIds),
                after &&
                    sql`(${ratingCount}, ${userId}) < (${after[0]}::int, ${after[1]}::uuid)`,
            ),
        )
        .orderBy(desc(ratingCount), desc(userId))
        .as("matching")
    // Sorted first, from the index alone, so that only one page of accounts is looked up.
    const rows = await db
        .select(profileColumns)
        .from(matching)
        .innerJoin(profiles, eq(userId, matching.userId))
        .innerJoin(users, eq(users.id, matching.userId))
        .where(isVisibleTo(null, matching.userId))
        .orderBy(desc(matching.ratingCount), desc(matching.userId))
        .limit(size + 1)
    const last = rows.length > size ? rows[size - 1] : undefined
    return {
        items: rows.slice(0, size),
        nextCursor: last ? encodeCursor([last.ratingCount, last.userId]) : null,
    }
}

// A tenth of what the protocol allows, so that each sitemap is quick to make.
const SITEMAP_SIZE = 5000

/** The slug that each sitemap starts at. */
export async function listSitemapStarts(db: Db): Promise<string[]> {
    const { slug } = profiles
    const listed = sql`select ${slug} from ${profiles} where ${isListed(profiles)}`
    const rows = await rowsOf<{ slug: string }>(
        db,
        sql`with recursive starts as (
            select (${listed} order by ${slug} limit 1) as slug
            union all
            select (${listed} and ${slug} >= starts.slug order by ${slug} offset ${SITEMAP_SIZE} limit 1)
            from starts where starts.slug is not null
        ) select slug from starts where slug is not null`,
    )
    return rows.map((row) => row.slug)
}

/** A slug holds a name, so each start moves on to a profile that is public now. */
export async function toPublicStarts(
    db: Db,
    starts: string[],
): Promise<string[]> {
    const { slug } = profiles
    const rows = await rowsOf<{ slug: string }>(
        db,
        sql`select distinct first.slug from unnest(${sql.param(starts)}::text[]) start, lateral (
            select ${slug} from ${profiles} where ${IS_PUBLIC} and ${slug} >= start order by ${slug} limit 1
        ) first order by 1`,
    )
    return rows.map((row) => row.slug)
}

export async function listPublicSlugs(db: Db, from: string): Promise<string[]> {
    const stretch = db
        .select({ slug: profiles.slug, userId: profiles.userId })
        .from(profiles)
        .where(and(isListed(profiles), gte(profiles.slug, from)))
        .orderBy(profiles.slug)
        .limit(SITEMAP_SIZE)
        .as("stretch")
    const rows = await db
        .select({ slug: stretch.slug })
        .from(stretch)
        .where(isVisibleTo(null, stretch.userId))
    return rows.map((row) => row.slug)
}
