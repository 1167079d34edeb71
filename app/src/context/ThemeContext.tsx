import { createContext, type ReactElement, type ReactNode } from "react"
import { useColorScheme } from "react-native"
import { darkTheme, lightTheme, type Theme } from "../config/theme/palettes"
import { usePreferencesStore } from "../store/preferencesStore"

export const ThemeContext = createContext<Theme>(lightTheme)

export function ThemeProvider({
    children,
}: {
    children: ReactNode
}): ReactElement {
    const choice = usePreferencesStore((state) => state.theme)
    const systemScheme = useColorScheme()
    const isDark = (choice === "system" ? systemScheme : choice) === "dark"
    return (
        <ThemeContext value={isDark ? darkTheme : lightTheme}>
            {children}
        </ThemeContext>
    )
}
