import type { Page } from "@avalado/contract/core/paging"
import type {
    Card,
    CountedPlace,
    Loosening,
    PlaceCountQuery,
    SearchQuery,
    SearchResults,
} from "@avalado/contract/search/schemas"
import { findPlace, type Place } from "../places/places"
import { suggestPlaces } from "../places/suggestions"
import { invalidField } from "../platform/errors"
import { correctedText, markSpecialties } from "./explain"
import {
    applyFilters,
    countWith,
    type Filters,
    findLoosenings,
} from "./filters"
import type { View } from "./index/LiveDirectory"
import type { Bits } from "./index/Postings"
import { VERIFIED } from "./index/terms"
import type { Matches } from "./query/matches"
import {
    matchWords,
    shorten,
    understand,
    type Understanding,
} from "./query/understand"
import { rank } from "./ranking"
import { splitWords } from "./vocabulary/words"

const MOST_CITY_CHOICES = 4

function readCity(id: string | undefined): Place | null {
    const place = id ? findPlace(id) : null
    if (place !== undefined) return place
    throw invalidField("city", {
        es: "No conocemos ese lugar. Elige uno de la lista.",
        en: "We do not know that place. Choose one from the list.",
    })
}

/** Of several places with one name, the one in the state that was already chosen. */
function chooseCity(named: Place[], chosen: Place | null): Place {
    const [likeliest] = named as [Place]
    const isNamesake = ({ name, kind, stateId }: Place): boolean =>
        name === likeliest.name &&
        kind === likeliest.kind &&
        stateId === chosen?.stateId
    return named.find(isNamesake) ?? likeliest
}

function countIn(
    view: View,
    places: Place[],
    people: Bits,
    verified: boolean,
): CountedPlace[] {
    return places.map((city) => ({
        ...city,
        count: countWith(view.directory.postings, people, { city, verified }),
    }))
}

function describeCityInText(
    view: View,
    { matches, city: named }: Understanding,
    city: Place | null,
    verified: boolean,
): SearchResults["cityInText"] {
    if (!named) return null
    const { isApplied, otherWords, places } = named
    // A metro area that only shares its city's name is no other place.
    const others = places
        .filter((place, at) => at === 0 || place.kind !== "metro")
        .filter((place) => !isApplied || place !== city)
        .slice(0, MOST_CITY_CHOICES)
    const people = isApplied ? matches.all : matchWords(view, otherWords).all
    return {
        isApplied,
        otherWords: otherWords.map((word) => word.typed).join(" "),
        choices: countIn(view, others, people, verified),
    }
}

function anyCardOf({ directory }: View, { levels }: Matches): Card | undefined {
    const [slot] = levels[0]?.[1] ?? []
    return slot === undefined ? undefined : directory.cards.get(slot)
}

/** Looser filters if they are to blame, and otherwise fewer words. */
function findWaysOut(
    view: View,
    matches: Matches,
    filters: Filters,
): Loosening[] {
    const { postings } = view.directory
    if (matches.levels.length > 0)
        return findLoosenings(postings, matches.all, filters)
    const fewer = shorten(view, matches.words)
    if (!fewer) return []
    const q = fewer.words.map((word) => word.typed).join(" ")
    const count = countWith(postings, fewer.all, filters)
    return count > 0 ? [{ ...filters, q, count }] : []
}

export interface Found {
    results: Omit<SearchResults, "nextCursor">
    /** This page's slots, if another page follows. */
    passed: number[] | null
}

/** The page that follows those already `listed`. */
export function search(
    view: View,
    query: SearchQuery,
    listed: number[],
): Found {
    const { directory } = view
    const { postings } = directory
    const { verified, sort, limit } = query
    const chosen = readCity(query.city)
    const words = splitWords(query.q)
    const understanding = understand(view, query.q, words)
    const { matches, city: named } = understanding
    const city = named?.isApplied ? chooseCity(named.places, chosen) : chosen

    const inCity = applyFilters(postings, matches.all, {
        city,
        verified: false,
    })
    const shown = applyFilters(postings, inCity, { city: null, verified })
    const unlisted = postings.without(shown, listed)
    // One more than the page tells whether another follows.
    const leaders = rank(directory, matches, unlisted, sort, limit + 1)
    const slots = leaders.slice(0, limit)
    const items = slots.map((slot) => directory.cards.get(slot))
    markSpecialties(items, matches)
    // A correction is told even when the filters leave nobody.
    const example = items[0] ?? anyCardOf(view, matches)
    const results = {
        items,
        total: inCity.size(),
        verifiedTotal: inCity.intersection_size(postings.anyOf([VERIFIED])),
        city,
        searchedFor: example ? correctedText(words, example, matches) : null,
        cityInText: describeCityInText(view, understanding, city, verified),
        loosenings: shown.isEmpty()
            ? findWaysOut(view, matches, { city, verified })
            : [],
    }
    return { results, passed: leaders.length > limit ? slots : null }
}

export function countPlaces(
    view: View,
    query: PlaceCountQuery,
): Page<CountedPlace> {
    const { items, nextCursor } = suggestPlaces(query)
    const { matches } = understand(view, query.text, splitWords(query.text))
    return {
        items: countIn(view, items, matches.all, query.verified),
        nextCursor,
    }
}
