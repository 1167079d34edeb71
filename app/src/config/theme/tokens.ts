import { FONT_FALLBACK, TEXT_SCALE } from "./fonts"

export const SPACE = {
    none: 0,
    xs: 4,
    sm: 8,
    ms: 12,
    md: 16,
    side: 20,
    lg: 24,
    xl: 32,
} as const
export type SpaceName = keyof typeof SPACE

export const RADIUS = { sm: 8, md: 12, sheet: 20, pill: 999 } as const

export const SHADOW = "0 4px 12px rgba(0, 0, 0, 0.25)"

export const SIZE = {
    touch: 44,
    field: 48,
    button: 52,
    row: 56,
    tabBar: 60,
    narrow: 440,
    column: 680,
    wide: 1240,
} as const

export const FONTS = {
    regular: `InterRegular${FONT_FALLBACK}`,
    medium: `InterMedium${FONT_FALLBACK}`,
    semibold: `InterSemiBold${FONT_FALLBACK}`,
    bold: `InterBold${FONT_FALLBACK}`,
}
export type FontWeight = keyof typeof FONTS

interface TypeStyle {
    fontFamily: string
    fontSize: number
    lineHeight: number
}

function typeStyle(
    weight: FontWeight,
    size: number,
    leading: number,
): TypeStyle {
    return {
        fontFamily: FONTS[weight],
        fontSize: size * TEXT_SCALE,
        lineHeight: leading * TEXT_SCALE,
    }
}

export const TYPE = {
    title: typeStyle("bold", 26, 32),
    /** The title of a screen that has Back. */
    subtitle: typeStyle("bold", 21, 26),
    heading: typeStyle("bold", 18, 24),
    strong: typeStyle("semibold", 16, 22),
    body: typeStyle("regular", 16, 23),
    label: typeStyle("medium", 14, 20),
    small: typeStyle("regular", 14, 20),
    caption: typeStyle("medium", 12, 16),
}
export type TextVariant = keyof typeof TYPE
