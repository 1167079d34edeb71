import { searchProfessionals } from "@avalado/contract/search/endpoints"
import type { Card, SearchResults } from "@avalado/contract/search/schemas"
import { ApiError } from "../../services/api/ApiError"
import { useSearchStore } from "../../store/searchStore"
import { usePlaceLabel, usePlaceLabeler } from "../places/usePlace"
import { type PagedQuery, prefetchPaged, usePagedQuery } from "../usePagedQuery"
import { type Criteria, type SearchLink, useSearchLink } from "./useSearchLink"

/** An answer is kept only long enough for a slow phone to draw it, since a badge may change at any time. */
const DRAWING_MS = 1000
const READING = { keepPrevious: true, staleTime: DRAWING_MS, gcTime: 300 }
/** Typing always asks again. */
const AHEAD = { staleTime: 0, gcTime: DRAWING_MS }
const HEAD_START_MS = 300

export interface Search extends SearchLink {
    /** With the city that the text names, if it names one. */
    criteria: Criteria
    cityLabel: string | undefined
    /** The text without a city that it names. */
    words: string
    /** A link named a place that does not exist. */
    isCityUnknown: boolean
    results: PagedQuery<Card, SearchResults>
    /** Also takes a city out of the text, which would otherwise win. */
    changeCity: (city: string | undefined, more?: Partial<Criteria>) => void
    clearFilters: () => void
    /** The search was worth keeping: it was submitted, or a result was opened. */
    keep: (text: string) => void
    /** Starts the search for a text. Ends with its answer, or soon if that is slow. */
    askAhead: (text: string) => Promise<unknown>
}

export function useSearch(): Search {
    const { criteria, type, hold, change } = useSearchLink()
    const rememberText = useSearchStore((store) => store.rememberText)
    // Each search has its own key, so a late answer to an older one is never shown.
    const query = usePagedQuery(
        searchProfessionals,
        { query: criteria },
        READING,
    )
    const labelOf = usePlaceLabeler()
    const chosenLabel = usePlaceLabel(criteria.city)

    const { city, cityInText } = query.firstPage ?? {}
    const typedCity = cityInText?.isApplied ? city : undefined
    const words = typedCity ? cityInText!.otherWords : criteria.q

    function changeCity(
        id: string | undefined,
        more?: Partial<Criteria>,
    ): void {
        change({ q: words, city: id, ...more })
    }

    return {
        criteria: { ...criteria, city: typedCity?.id ?? criteria.city },
        cityLabel: typedCity ? labelOf(typedCity) : chosenLabel,
        words,
        isCityUnknown:
            query.error instanceof ApiError && "city" in query.error.fields,
        results: query,
        type,
        hold,
        change,
        changeCity,
        clearFilters: () => changeCity(undefined, { verified: false }),
        keep(q) {
            if (q.trim()) rememberText(q.trim())
            const isAnswered = q === criteria.q && !query.isPlaceholderData
            change(typedCity && isAnswered ? { city: typedCity.id } : { q })
        },
        askAhead: (q) =>
            Promise.race([
                prefetchPaged(
                    searchProfessionals,
                    { query: { ...criteria, q } },
                    AHEAD,
                ),
                new Promise((resolve) => setTimeout(resolve, HEAD_START_MS)),
            ]),
    }
}
