import type { SearchOrder } from "@avalado/contract/search/schemas"
import type { Directory } from "./index/Directory"
import type { Bits } from "./index/Postings"
import { TERM } from "./index/terms"
import type { Matches } from "./query/matches"

/** Who has a license for a specialty that the text asks for. */
function backedIn({ postings }: Directory, matches: Matches): Bits | undefined {
    const terms = matches.readings
        .filter(({ term }) => !term.startsWith(TERM.name))
        .map(({ term }) => TERM.backed + term)
        .filter((term) => postings.has(term))
    return terms.length > 0 ? postings.anyOf(terms) : undefined
}

/** The first `size` of the matches that are among the `candidates`. */
export function rank(
    directory: Directory,
    matches: Matches,
    candidates: Bits,
    sort: SearchOrder,
    size: number,
): number[] {
    const isByRating = sort === "rating"
    const levels: Matches["levels"] = isByRating
        ? [[0, candidates]]
        : matches.levels
    const favoured = isByRating ? undefined : backedIn(directory, matches)
    const slots: number[] = []
    for (const [, bits] of levels) {
        if (slots.length === size) break
        const leaders = directory.standings[sort].best({
            sets: [bits, candidates],
            favoured,
            size: size - slots.length,
        })
        for (const { slot } of leaders) slots.push(slot)
    }
    return slots
}
