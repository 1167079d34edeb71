import { useRef, useState } from "react"
import {
    type GestureResponderEvent,
    type GestureResponderHandlers,
    PanResponder,
} from "react-native"

const MOST_SCALE = 6

interface Size {
    width: number
    height: number
}

interface Pose {
    scale: number
    x: number
    y: number
}

interface Zoom extends Pose {
    /** By 0 it shows the whole photo again. */
    zoomBy: (factor: number) => void
    handlers: GestureResponderHandlers
}

function clamp(value: number, least: number, most: number): number {
    return Math.min(most, Math.max(least, value))
}

function withinFrame(pose: Pose, { width, height }: Size): Pose {
    const scale = clamp(pose.scale, 1, MOST_SCALE)
    const slack = (scale - 1) / 2
    return {
        scale,
        x: clamp(pose.x, -width * slack, width * slack),
        y: clamp(pose.y, -height * slack, height * slack),
    }
}

/** The distance between two fingers, or 0. */
function spanOf({ nativeEvent }: GestureResponderEvent): number {
    const [one, other] = nativeEvent.touches
    return one && other
        ? Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY)
        : 0
}

/** Pinch and drag, by finger or mouse. Until it is zoomed, one finger scrolls the page. */
export function useZoom(frame: Size): Zoom {
    const [pose, setPose] = useState({ scale: 1, x: 0, y: 0 })
    const latest = useRef({ frame, scale: 1 })
    latest.current = { frame, scale: pose.scale }

    const [controls] = useState(() => {
        let last = { span: 0, dx: 0, dy: 0 }
        const move = (factor: number, dx = 0, dy = 0): void =>
            setPose(({ scale, x, y }) =>
                withinFrame(
                    {
                        scale: scale * factor,
                        x: x * factor + dx,
                        y: y * factor + dy,
                    },
                    latest.current.frame,
                ),
            )
        const isOurs = (event: GestureResponderEvent): boolean =>
            latest.current.scale > 1 || spanOf(event) > 0
        const { panHandlers } = PanResponder.create({
            onStartShouldSetPanResponder: isOurs,
            onMoveShouldSetPanResponder: isOurs,
            onPanResponderTerminationRequest: () => false,
            onPanResponderGrant(event) {
                last = { span: spanOf(event), dx: 0, dy: 0 }
            },
            onPanResponderMove(event, { dx, dy }) {
                const span = spanOf(event)
                move(
                    span && last.span ? span / last.span : 1,
                    dx - last.dx,
                    dy - last.dy,
                )
                last = { span, dx, dy }
            },
        })
        return { zoomBy: move, handlers: panHandlers }
    })
    return { ...pose, ...controls }
}
