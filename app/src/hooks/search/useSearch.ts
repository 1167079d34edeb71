import { searchProfessionals } from "@avalado/contract/search/endpoints"
import type { Card, SearchResults } from "@avalado/contract/search/schemas"
import { useMemo } from "react"
import { ApiError } from "../../services/api/ApiError"
import { useSearchStore } from "../../store/searchStore"
import { usePlaceLabel, usePlaceLabeler } from "../places/usePlace"
import { type PagedQuery, usePagedQuery } from "../usePagedQuery"
import { type Criteria, type SearchLink, useSearchLink } from "./useSearchLink"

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
    keep: () => void
}

/** Someone whose rating changed between two pages may come in both. */
function withoutRepeats(cards: Card[]): Card[] {
    return [...new Map(cards.map((card) => [card.userId, card])).values()]
}

export function useSearch(): Search {
    const { criteria, type, change } = useSearchLink()
    const rememberText = useSearchStore((store) => store.rememberText)
    // Each search has its own key, so a late answer to an older one is never
    // shown. None is cached, since a badge may have changed since.
    const query = usePagedQuery(
        searchProfessionals,
        { query: criteria },
        { keepPrevious: true, gcTime: 0 },
    )
    const items = useMemo(() => withoutRepeats(query.items), [query.items])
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
        results: { ...query, items },
        type,
        change,
        changeCity,
        clearFilters: () => changeCity(undefined, { verified: false }),
        keep() {
            const text = criteria.q.trim()
            if (text) rememberText(text)
            change(
                typedCity && !query.isPlaceholderData
                    ? { city: typedCity.id }
                    : {},
            )
        },
    }
}
