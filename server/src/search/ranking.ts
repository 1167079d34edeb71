import type { SearchOrder } from "@avalado/contract/search/schemas"
import * as z from "zod"
import { decodeCursor, encodeCursor } from "../platform/paging"
import type { Directory } from "./index/Directory"
import type { Bits } from "./index/Postings"
import { TERM } from "./index/terms"
import type { Matches } from "./query/matches"

/** The same on every instance, since slots come from the database. */
const positionSchema = z.tuple([z.int(), z.int(), z.int()])
type Position = [cost: number, standing: number, slot: number]

interface PageRequest {
    sort: SearchOrder
    limit: number
    cursor?: string
}

/** Who has a license for a specialty that the text asks for. */
function backedIn({ postings }: Directory, matches: Matches): Bits | undefined {
    const terms = matches.readings
        .filter(({ term }) => !term.startsWith(TERM.name))
        .map(({ term }) => TERM.backed + term)
        .filter((term) => postings.has(term))
    return terms.length > 0 ? postings.anyOf(terms) : undefined
}

/** One page of the matches that are in `shown`. */
export function rankPage(
    directory: Directory,
    matches: Matches,
    shown: Bits,
    { sort, limit, cursor }: PageRequest,
): { slots: number[]; nextCursor: string | null } {
    const last = cursor ? decodeCursor(cursor, positionSchema) : undefined
    const isByRating = sort === "rating"
    const levels: Matches["levels"] = isByRating ? [[0, shown]] : matches.levels
    const favoured = isByRating ? undefined : backedIn(directory, matches)
    const positions: Position[] = []
    for (const [cost, bits] of levels) {
        // One more than the page tells whether another follows.
        const size = limit + 1 - positions.length
        if (size === 0) break
        if (last && cost < last[0]) continue
        const leaders = directory.standings[sort].best({
            sets: [bits, shown],
            favoured,
            after:
                cost === last?.[0]
                    ? { standing: last[1], slot: last[2] }
                    : undefined,
            size,
        })
        for (const { standing, slot } of leaders) {
            positions.push([cost, standing, slot])
        }
    }
    return {
        slots: positions.slice(0, limit).map(([, , slot]) => slot),
        nextCursor:
            positions.length > limit
                ? encodeCursor(positions[limit - 1])
                : null,
    }
}
