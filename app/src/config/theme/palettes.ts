export type Tone = "accent" | "success" | "warning" | "danger" | "neutral"

const lightColors = {
    page: "#FFFFFF",
    card: "#FAFAFA",
    field: "#F8F8F8",
    text: "#000000",
    muted: "#6B6B6B",
    /** Icons, indicators and outlines. Text takes `accentText`. */
    accent: "#31859A",
    accentText: "#1F6B7D",
    /** Under `onFill` text. */
    fill: "#27758A",
    dangerFill: "#C62828",
    onFill: "#FFFFFF",
    pale: "#CBE9F1",
    /** A selected row or tile. */
    tint: "#EBF4F6",
    hairline: "#DADDDE",
    outline: "#8A8F91",
    danger: "#C62828",
    success: "#1E7B34",
    warning: "#875800",
    star: "#C28A00",
    scrim: "rgba(0, 0, 0, 0.5)",
    /** Over an answer that is about to be replaced. */
    veil: "rgba(255, 255, 255, 0.6)",
    /** Behind photos and video, in both themes. */
    stage: "#000000",
    clear: "transparent",
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

const darkColors: Colors = {
    ...lightColors,
    page: "#323232",
    card: "#282828",
    field: "#414141",
    text: "#FFFFFF",
    muted: "#DFDFDF",
    accent: "#6CC3D8",
    accentText: "#6CC3D8",
    pale: "#13434F",
    tint: "#2B4147",
    hairline: "#505354",
    outline: "#9A9FA1",
    danger: "#FFA39B",
    success: "#85DB9D",
    warning: "#F5CB6B",
    star: "#F5C242",
    scrim: "rgba(0, 0, 0, 0.65)",
    veil: "rgba(50, 50, 50, 0.6)",
}

export interface Theme {
    isDark: boolean
    colors: Colors
    /** The pale ground of each tone. */
    washes: Record<Tone, string>
}

/** The colour of text and icons in each tone, on the page or on its wash. */
export const TONE_INKS: Record<Tone, ColorName> = {
    accent: "accentText",
    success: "success",
    warning: "warning",
    danger: "danger",
    neutral: "muted",
}

export const lightTheme: Theme = {
    isDark: false,
    colors: lightColors,
    washes: {
        accent: "#E4F2F6",
        success: "#EAF6ED",
        warning: "#FFF4DC",
        danger: "#FDEEEE",
        neutral: "#F2F2F2",
    },
}

export const darkTheme: Theme = {
    isDark: true,
    colors: darkColors,
    washes: {
        accent: "#13434F",
        success: "#21402B",
        warning: "#463A1A",
        danger: "#4D2826",
        neutral: "#454545",
    },
}
