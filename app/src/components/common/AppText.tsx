import type { ReactElement } from "react"
import { Platform, StyleSheet, Text, type TextProps } from "react-native"
import { TEXT_SCALE } from "../../config/theme/fonts"
import type { ColorName } from "../../config/theme/palettes"
import {
    FONTS,
    type FontWeight,
    type TextVariant,
    TYPE,
} from "../../config/theme/tokens"
import { useTheme } from "../../hooks/useTheme"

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

export function AppText({
    variant = "body",
    color = "text",
    weight,
    align,
    maxFontSizeMultiplier,
    style,
    ...rest
}: AppTextProps): ReactElement {
    const { colors } = useTheme()
    const type = TYPE[variant]
    const mostScale =
        maxFontSizeMultiplier ?? (variant === "title" ? MOST_TITLE_SCALE : 2)
    // Browsers ignore maxFontSizeMultiplier.
    const excess = Math.max(1, TEXT_SCALE / mostScale)
    const look = {
        fontFamily: weight ? FONTS[weight] : type.fontFamily,
        fontSize: type.fontSize / excess,
        lineHeight: type.lineHeight / excess,
        color: colors[color],
        textAlign: align,
    }
    return (
        <Text
            role={
                ["title", "subtitle", "heading"].includes(variant)
                    ? "heading"
                    : undefined
            }
            {...(variant === "heading" && { "aria-level": 2 })}
            maxFontSizeMultiplier={mostScale}
            style={[styles.wrapping, look, style]}
            {...rest}
        />
    )
}

const styles = StyleSheet.create({
    // Text in a row wraps, and a long word breaks, where the default would push it off the screen.
    wrapping: {
        flexShrink: 1,
        ...Platform.select({ web: { minWidth: 0, maxWidth: "100%" } }),
    },
})
