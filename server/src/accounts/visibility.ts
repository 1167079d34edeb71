import { type SQL, sql, type SQLWrapper } from "drizzle-orm"
import { rowsOf } from "../platform/database/queries"
import type { Db } from "../platform/database/types"
import { found } from "../platform/errors"

type UserId = string | SQLWrapper

/** A subquery of everyone the viewer has blocked or is blocked by. */
export function blockedWith(viewerId: UserId): SQL {
    return sql`(select b.blocked_id from blocks b where b.blocker_id = ${viewerId}
        union all select b.blocker_id from blocks b where b.blocked_id = ${viewerId})`
}

/**
 * "May this viewer see this person?" as a condition for any query. The viewer
 * is null on the public site. Staff work, reports, and existing appointments
 * with their notices and reviews do not ask.
 */
export function isVisibleTo(viewerId: UserId | null, personId: UserId): SQL {
    const isActive = sql`exists (select 1 from users seen where seen.id = ${personId}
        and seen.status = 'active' and seen.terms_accepted_at is not null)`
    if (viewerId === null) return isActive
    return sql`(${isActive} and ${personId} not in ${blockedWith(viewerId)})`
}

export async function canSee(
    db: Db,
    viewerId: string | null,
    personId: string,
): Promise<boolean> {
    const isVisible = isVisibleTo(viewerId, sql`${personId}::uuid`)
    const rows = await rowsOf(db, sql`select 1 where ${isVisible}`)
    return rows.length > 0
}

/** A hidden person answers exactly like a missing one. */
export async function requireVisible(
    db: Db,
    viewerId: string | null,
    personId: string,
): Promise<void> {
    found((await canSee(db, viewerId, personId)) || null)
}
