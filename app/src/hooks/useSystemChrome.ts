import { setBackgroundColorAsync } from "expo-system-ui"
import { useEffect } from "react"
import { Appearance } from "react-native"
import { usePreferencesStore } from "../store/preferencesStore"
import { useTheme } from "./useTheme"

/** Gives the chosen theme to the system's pickers and bars, and to the window that shows while the keyboard moves. */
export function useSystemChrome(): void {
    const { colors } = useTheme()
    const choice = usePreferencesStore((state) => state.theme)
    useEffect(() => void setBackgroundColorAsync(colors.page), [colors])
    useEffect(
        () =>
            Appearance.setColorScheme(
                choice === "system" ? "unspecified" : choice,
            ),
        [choice],
    )
}
