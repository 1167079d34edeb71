import { useContext } from "react"
import { StyleSheet } from "react-native"
import { darkTheme, lightTheme, type Theme } from "../config/theme/palettes"
import { ThemeContext } from "../context/ThemeContext"

export function useTheme(): Theme {
    return useContext(ThemeContext)
}

/** Builds a style sheet once per theme, and returns the hook that picks one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    build: (
        theme: Theme,
    ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
    const light = StyleSheet.create(build(lightTheme))
    const dark = StyleSheet.create(build(darkTheme))
    return function useStyles() {
        return useTheme().isDark ? dark : light
    }
}
