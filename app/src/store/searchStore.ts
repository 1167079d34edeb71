import type { SearchOrder } from "@avalado/contract/search/schemas"
import { foldText } from "@avalado/contract/core/text"
import { createUserStore } from "./createUserStore"

const MOST_RECENT = 4

export interface SearchFilters {
    /** A place's id. */
    city: string | undefined
    verified: boolean
    sort: SearchOrder
}

interface SearchMemory {
    filters: SearchFilters
    recent: string[]
    rememberText: (text: string) => void
    forgetTexts: () => void
}

export const useSearchStore = createUserStore<SearchMemory>(
    { name: "search", version: 1 },
    (set) => ({
        filters: { city: undefined, verified: false, sort: "relevance" },
        recent: [],
        rememberText: (text) =>
            set(({ recent }) => ({
                recent: [
                    text,
                    ...recent.filter((old) => foldText(old) !== foldText(text)),
                ].slice(0, MOST_RECENT),
            })),
        forgetTexts: () => set({ recent: [] }),
    }),
)
