import { setBackgroundColorAsync } from "expo-system-ui"
import { useEffect } from "react"
import { useTheme } from "./useTheme"

/** Colours the window behind the app, which shows while the keyboard moves. */
export function useSystemChrome(): void {
    const { colors } = useTheme()
    useEffect(() => void setBackgroundColorAsync(colors.page), [colors])
}
