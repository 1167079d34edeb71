import { useEffect } from "react"
import { AccessibilityInfo } from "react-native"

/** Has a phone's screen reader say the text as it appears. Browsers need a role, such as `alert`. */
export function useAnnouncement(text: string | null | undefined | false): void {
    useEffect(() => {
        if (text) AccessibilityInfo.announceForAccessibility(text)
    }, [text])
}
