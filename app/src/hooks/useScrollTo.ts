import { type RefObject, useEffect, useRef } from "react"
import type { LayoutChangeEvent, ScrollView } from "react-native"
import { SPACE } from "../config/theme/tokens"
import { useReducedMotion } from "./useReducedMotion"

export interface ScrollTarget {
    /** For the `Screen`. */
    scroller: RefObject<ScrollView | null>
    /** For one of its children, which has the occasion as its `key`. */
    onLayout: (event: LayoutChangeEvent) => void
}

/** Brings a part of a screen into view once for each new `occasion`, and not again as the part grows. */
export function useScrollTo(
    occasion: string | number | undefined,
): ScrollTarget {
    const scroller = useRef<ScrollView>(null)
    const served = useRef<typeof occasion>(undefined)
    const animated = !useReducedMotion()

    useEffect(() => {
        if (!occasion) served.current = undefined
    }, [occasion])

    return {
        scroller,
        onLayout({ nativeEvent: { layout } }) {
            if (!occasion || occasion === served.current) return
            served.current = occasion
            scroller.current?.scrollTo({ y: layout.y - SPACE.sm, animated })
        },
    }
}
