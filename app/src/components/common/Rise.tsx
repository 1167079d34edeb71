import { type ReactElement, useEffect } from "react"
import { Animated, type ViewProps } from "react-native"
import { useGlide } from "../../hooks/useGlide"

/** Slides its children up a little as they appear. */
export function Rise({ style, ...rest }: ViewProps): ReactElement {
    const { value: translateY, glideTo } = useGlide(32)
    useEffect(() => glideTo(0), [glideTo])
    return (
        <Animated.View
            style={[style, { transform: [{ translateY }] }]}
            {...rest}
        />
    )
}
