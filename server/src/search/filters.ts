import type { Loosening } from "@avalado/contract/search/schemas"
import type { Place } from "../places/places"
import { widerThan } from "../places/suggestions"
import type { Bits, Postings } from "./index/Postings"
import { TERM, VERIFIED } from "./index/terms"

export interface Filters {
    city: Place | null
    verified: boolean
}

export function applyFilters(
    postings: Postings,
    people: Bits,
    { city, verified }: Filters,
): Bits {
    const terms = [city && TERM.place + city.id, verified && VERIFIED]
    let kept = people
    for (const term of terms) {
        if (!term) continue
        kept = postings.borrow(kept).intersection(postings.anyOf([term]))
    }
    return kept
}

export function countWith(
    postings: Postings,
    people: Bits,
    filters: Filters,
): number {
    return postings.briefly(() =>
        applyFilters(postings, people, filters).size(),
    )
}

/**
 * The ways out of an empty result, the nearest first. A wider place is offered
 * only if it adds somebody, and both filters are dropped only if one is not enough.
 */
export function findLoosenings(
    postings: Postings,
    people: Bits,
    { city, verified }: Filters,
): Loosening[] {
    const wider = city ? [...widerThan(city), null] : []
    const offer = (cities: (Place | null)[], only: boolean): Loosening[] =>
        cities
            .map((each) => ({ city: each, verified: only }))
            .map((way) => ({ ...way, count: countWith(postings, people, way) }))
            .filter(
                ({ count }, at, ways) =>
                    count > 0 && count !== ways[at - 1]?.count,
            )
    const ways = [
        ...(verified ? offer([city], false) : []),
        ...offer(wider, verified),
    ]
    return ways.length > 0 ? ways : offer(wider, false)
}
