import { memo, type ReactElement } from "react"
import { Platform, StyleSheet, Text, type TextProps } from "react-native"
import { TEXT_SCALE } from "../../config/theme/fonts"
import type { ColorName } from "../../config/theme/palettes"
import {
    FONTS,
    type FontWeight,
    type TextVariant,
    TYPE,
} from "../../config/theme/tokens"
import { createStyles } from "../../hooks/useTheme"
import { styleEach, styleEachOf } from "../../utils/styleEach"

export interface AppTextProps extends TextProps {
    /** `title` and `heading` are announced as headings. */
    variant?: TextVariant
    color?: ColorName
    /** Use this, never `fontWeight`: each weight is its own font. */
    weight?: FontWeight
    align?: "left" | "center" | "right"
}

/** Titles are large already, so they grow less than other text. */
export const MOST_TITLE_SCALE = 1.4

const HEADINGS: TextVariant[] = ["title", "subtitle", "heading"]

export const AppText = memo(function AppText({
    variant = "body",
    color = "text",
    weight,
    align,
    maxFontSizeMultiplier,
    style,
    ...rest
}: AppTextProps): ReactElement {
    const inks = useInks()
    const mostScale =
        maxFontSizeMultiplier ?? (variant === "title" ? MOST_TITLE_SCALE : 2)
    // Browsers ignore maxFontSizeMultiplier.
    const excess = TEXT_SCALE / mostScale
    const capped = excess > 1 && {
        fontSize: TYPE[variant].fontSize / excess,
        lineHeight: TYPE[variant].lineHeight / excess,
    }
    return (
        <Text
            role={HEADINGS.includes(variant) ? "heading" : undefined}
            {...(variant === "heading" && { "aria-level": 2 })}
            maxFontSizeMultiplier={mostScale}
            style={[
                styles.wrapping,
                VARIANTS[variant],
                inks[color],
                weight && WEIGHTS[weight],
                align && ALIGNMENTS[align],
                capped,
                style,
            ]}
            {...rest}
        />
    )
})

const VARIANTS = StyleSheet.create(TYPE)
const WEIGHTS = styleEach(FONTS, (fontFamily) => ({ fontFamily }))
const ALIGNMENTS = styleEachOf(["left", "center", "right"], (textAlign) => ({
    textAlign,
}))
const useInks = createStyles(({ colors }) =>
    styleEach(colors, (color) => ({ color })),
)

const styles = StyleSheet.create({
    // Text in a row wraps, and a long word breaks, where the default would push it off the screen.
    wrapping: {
        flexShrink: 1,
        ...Platform.select({ web: { minWidth: 0, maxWidth: "100%" } }),
    },
})
