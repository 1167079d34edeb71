import { createUserStore } from "./createUserStore"

interface RealtimeState {
    /** The latest block that the cache has been cleared for: "" for none, null before the first look. */
    lastBlockAt: string | null
    hasAskedForNotices: boolean
}

export const useRealtimeStore = createUserStore<RealtimeState>(
    { name: "realtime", version: 1 },
    () => ({ lastBlockAt: null, hasAskedForNotices: false }),
)
