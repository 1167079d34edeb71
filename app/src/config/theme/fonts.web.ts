import type { FontSource } from "expo-font"

// scripts/webFonts.mts writes these files.
export const FONT_FILES: Record<string, FontSource> = {
    InterRegular: require("../../assets/web/inter-400Regular.woff2"),
    InterMedium: require("../../assets/web/inter-500Medium.woff2"),
    InterSemiBold: require("../../assets/web/inter-600SemiBold.woff2"),
    InterBold: require("../../assets/web/inter-700Bold.woff2"),
    MaterialDesignIcons: require("../../assets/web/icons.woff2"),
}

export const FONT_FALLBACK: string = ", system-ui, sans-serif"

/** Follows the text size chosen in the browser's settings. */
export const TEXT_SCALE: number =
    parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
