import { useWindowDimensions } from "react-native"
import { TEXT_SCALE } from "../config/theme/fonts"

const CRAMPED_ROOM = 260

/** The window's width, as it would be if text were at its usual size. */
export function useTextRoom(): number {
    const { width, fontScale } = useWindowDimensions()
    return width / fontScale / TEXT_SCALE
}

/** True when large text needs the room of a row's decorative icons. */
export function useIsCramped(): boolean {
    return useTextRoom() < CRAMPED_ROOM
}
