import { useEffect } from "react"
import { useLanguage } from "./useLanguage"
import { useTheme } from "./useTheme"

/** Gives the browser's own parts (scroll bars, date picker, screen reader) the app's theme and language. */
export function useSystemChrome(): void {
    const { colors, isDark } = useTheme()
    const language = useLanguage()
    useEffect(() => {
        const page = document.documentElement
        page.lang = language
        page.style.colorScheme = isDark ? "dark" : "light"
        page.style.backgroundColor = colors.page
    }, [colors, isDark, language])
}
