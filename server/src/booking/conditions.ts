import { DURATION_MIN } from "@avalado/contract/booking/services"
import { gt, lte, type SQL, sql } from "drizzle-orm"
import { MINUTE_MS, shifted } from "../platform/clock"
import { appointments } from "./tables"

const { state, startAt, endAt } = appointments

// States are literals so that the planner can use the partial indexes.
export const isRequested: SQL = sql`${state} = 'requested'`
export const isOpen: SQL = sql`${state} in ('requested', 'confirmed')`

/** A request that `currentState` reads as cancelled, and no sweep has reached. */
export function isLapsed(now: Date): SQL {
    return sql`(${isRequested} and ${lte(startAt, now)})`
}

/** Requested or confirmed, as of now. */
export function holdsItsTime(now: Date): SQL {
    return sql`(${isOpen} and not ${isLapsed(now)})`
}

/** Also bounds the start, which is what the indexes hold. */
export function endsAfter(instant: Date): SQL {
    const earliestStart = shifted(instant, -DURATION_MIN.most * MINUTE_MS)
    return sql`(${gt(startAt, earliestStart)} and ${gt(endAt, instant)})`
}

/** What the professional has yet to answer, or to close. */
export function isPending(now: Date): SQL {
    return sql`(${isOpen} and (${isRequested}) = (${gt(startAt, now)}))`
}
