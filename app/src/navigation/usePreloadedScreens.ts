import { useEffect } from "react"
import { loadScreen } from "./LazyScreen"
import { TAB_NAMES } from "./params"

const READABLE_OFFLINE = [
    ...TAB_NAMES,
    "Profile",
    "Post",
    "ChatThread",
] as const
const DELAY_MS = 1500

/** A browser that goes offline can only open the screens that it has downloaded. */
export function usePreloadedScreens(): void {
    useEffect(() => {
        const timer = setTimeout(
            () => void Promise.allSettled(READABLE_OFFLINE.map(loadScreen)),
            DELAY_MS,
        )
        return () => clearTimeout(timer)
    }, [])
}
