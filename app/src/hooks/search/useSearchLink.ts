import { LONGEST_QUERY } from "@avalado/contract/places/schemas"
import { useCallback, useEffect, useRef, useState } from "react"
import { useParams, useSetParams } from "../../navigation/navigate"
import type { SearchParams } from "../../navigation/routes/search"
import { type SearchFilters, useSearchStore } from "../../store/searchStore"

const PAUSE_MS = 600

export type Criteria = SearchFilters & { q: string }
type LinkParams = NonNullable<SearchParams["Search"]>

function fromLink({ q = "", city, verified, sort }: LinkParams): Criteria {
    return {
        q: String(q).slice(0, LONGEST_QUERY),
        city: city || undefined,
        verified: verified === true,
        sort: sort === "rating" ? sort : "relevance",
    }
}

/** Defaults stay out of the link. */
function toLink({ q, city, verified, sort }: Criteria): LinkParams {
    return {
        q: q || undefined,
        city,
        verified: verified || undefined,
        sort: sort === "relevance" ? undefined : sort,
    }
}

export interface SearchLink {
    criteria: Criteria
    /** Reaches the link once typing pauses, since a new link redraws every navigator. */
    type: (text: string) => void
    /** Typing goes on: takes back a text that is not drawn yet, and lets the link wait. */
    hold: () => void
    change: (changes: Partial<Criteria>) => void
}

/**
 * The search lives in the screen's link. A link that names one is taken as it
 * is; a bare one starts from the filters that this person used last.
 */
export function useSearchLink(): SearchLink {
    const params = useParams<"Search">() ?? {}
    const setParams = useSetParams<"Search">()
    const remembered = useSearchStore((store) => store.filters)
    // Boxed, so that typing the same text again also starts the pause again.
    const [typed, setTyped] = useState<{ q: string }>()
    const pause = useRef<ReturnType<typeof setTimeout>>(undefined)
    const isBare = [params.q, params.city, params.verified, params.sort].every(
        (value) => value === undefined,
    )
    const linked = isBare ? { q: "", ...remembered } : fromLink(params)
    const { city, verified, sort } = linked
    const q = (typed ?? linked).q

    const change = useCallback(
        (changes: Partial<Criteria>) => {
            const { q: text, ...filters } = {
                q,
                city,
                verified,
                sort,
                ...changes,
            }
            setParams(toLink({ q: text, ...filters }))
            useSearchStore.setState({ filters })
            // The pause may end just as newer text arrives, which must outlive it.
            setTyped((now) =>
                now?.q === q || "q" in changes ? undefined : now,
            )
        },
        [q, city, verified, sort, setParams],
    )

    useEffect(() => {
        if (typed === undefined) return undefined
        pause.current = setTimeout(() => change({}), PAUSE_MS)
        return () => clearTimeout(pause.current)
    }, [typed, change])

    const isMissingFromLink =
        isBare && (!!city || verified || sort !== "relevance")
    useEffect(() => {
        if (isMissingFromLink) change({})
    }, [isMissingFromLink, change])

    return {
        criteria: { q, city, verified, sort },
        type: (text) => setTyped({ q: text }),
        hold() {
            clearTimeout(pause.current)
            setTyped(typed)
        },
        change,
    }
}
