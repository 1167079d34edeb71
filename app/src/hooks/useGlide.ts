import { useCallback, useState } from "react"
import { Animated, Easing, Platform } from "react-native"
import { useReducedMotion } from "./useReducedMotion"

const GLIDE_MS = 200

/** A value for a transform, which eases to each target, or jumps when motion is reduced. */
export function useGlide(start: number): {
    value: Animated.Value
    glideTo: (target: number) => void
} {
    const [value] = useState(() => new Animated.Value(start))
    const isMotionReduced = useReducedMotion()
    const glideTo = useCallback(
        (toValue: number): void => {
            if (isMotionReduced) return value.setValue(toValue)
            Animated.timing(value, {
                toValue,
                duration: GLIDE_MS,
                easing: Easing.out(Easing.cubic),
                useNativeDriver: Platform.OS !== "web",
            }).start()
        },
        [value, isMotionReduced],
    )
    return { value, glideTo }
}
