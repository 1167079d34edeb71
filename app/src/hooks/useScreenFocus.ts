import type { Ref } from "react"
import type { View } from "react-native"

/** Phones move the screen reader to a new screen by themselves. */
export function useScreenFocus(): Ref<View> {
    return null
}
