import type { Post } from "@avalado/contract/posts/schemas"
import { useIsFocused } from "@react-navigation/native"
import { type RefObject, useEffect, useRef } from "react"
import { AppState, Dimensions, type View } from "react-native"
import { isReported, reportImpression } from "../../services/posts/impressions"
import { useIsOnline } from "../useIsOnline"
import { useUser } from "../useUser"

const LOOK_MS = 400

/** Half of the view shows, or it covers half of the window. */
function isMostlyShown(top: number, height: number): boolean {
    const window = Dimensions.get("window").height
    const shown = Math.min(top + height, window) - Math.max(top, 0)
    return height > 0 && shown >= Math.min(height, window) / 2
}

/** Counts the post once the view given this ref has rested on screen, in a list or on any page. */
export function useImpression({
    id,
    authorId,
    removed,
}: Post): RefObject<View | null> {
    const view = useRef<View>(null)
    const isOwn = useUser().id === authorId
    const isFocused = useIsFocused()
    const canCount = useIsOnline() && isFocused && !isOwn && !removed

    useEffect(() => {
        if (!canCount || isReported(id)) return
        let wasShown = false
        const timer = setInterval(() => {
            view.current?.measureInWindow((_left, top, _width, height) => {
                const isShown =
                    AppState.currentState === "active" &&
                    isMostlyShown(top, height)
                if (isShown && wasShown) {
                    clearInterval(timer)
                    reportImpression(id)
                }
                wasShown = isShown
            })
        }, LOOK_MS)
        return () => clearInterval(timer)
    }, [canCount, id])

    return view
}
