import { createUserStore } from "./createUserStore"

const MOST_RECENT = 4

interface RecentPlaces {
    ids: string[]
    remember: (id: string) => void
}

export const useRecentPlacesStore = createUserStore<RecentPlaces>(
    { name: "recentPlaces", version: 1 },
    (set) => ({
        ids: [],
        remember: (id) =>
            set(({ ids }) => ({
                ids: [...new Set([id, ...ids])].slice(0, MOST_RECENT),
            })),
    }),
)
