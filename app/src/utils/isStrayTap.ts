import { type GestureResponderEvent, Platform } from "react-native"

const DOUBLE_TAP_MS = 350
const SAME_SPOT = 12

let last = { control: "", x: 0, y: 0, at: 0 }

/**
 * True for the second tap of a double tap, when the first has put another
 * control under the finger: a dialog's red button, or the next screen's.
 */
export function isStrayTap(
    control: string,
    event: GestureResponderEvent | undefined,
): boolean {
    if (!event?.nativeEvent) return false
    const { pageX: x, pageY: y } = event.nativeEvent
    const before = last
    last = { control, x, y, at: Date.now() }
    // A browser counts the clicks itself, at the speed that its user chose.
    const isSecond =
        Platform.OS === "web"
            ? "detail" in event && Number(event.detail) > 1
            : last.at - before.at < DOUBLE_TAP_MS
    return (
        isSecond &&
        control !== before.control &&
        Math.hypot(x - before.x, y - before.y) < SAME_SPOT
    )
}
