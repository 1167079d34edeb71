import type { FontSource } from "expo-font"

export const FONT_FILES: Record<string, FontSource> = {
    InterRegular: require("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
    InterMedium: require("@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf"),
    InterSemiBold: require("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
    InterBold: require("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf"),
}

/** Phones fall back to their own fonts, and scale text, by themselves. */
export const FONT_FALLBACK: string = ""
export const TEXT_SCALE: number = 1
