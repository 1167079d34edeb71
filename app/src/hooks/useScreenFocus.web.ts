import { useFocusEffect } from "@react-navigation/native"
import { type Ref, useCallback, useRef } from "react"
import type { View } from "react-native"

/**
 * A screen that opens hides the control that had the focus. The view given this
 * ref takes it, and on coming back returns it to the button that was used.
 */
export function useScreenFocus(): Ref<View> {
    const view = useRef<View & HTMLElement>(null)
    const lastButton = useRef<HTMLElement>(null)

    useFocusEffect(
        useCallback(() => {
            const screen = view.current
            const holder = document.activeElement as HTMLElement | null
            if (screen && !holder?.offsetParent) {
                screen.tabIndex = -1
                screen.style.outline = "none"
                const button = lastButton.current
                const target = button?.isConnected ? button : screen
                target.focus({ preventScroll: true })
            }
            const remember = ({ target }: FocusEvent): void => {
                if (target instanceof HTMLButtonElement)
                    lastButton.current = target
            }
            screen?.addEventListener("focusin", remember)
            return () => screen?.removeEventListener("focusin", remember)
        }, []),
    )
    return view
}
