import type { ReactElement } from "react"
import { Text, type TextProps } from "react-native"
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

export function AppText({
    variant = "body",
    color = "text",
    weight,
    align,
    style,
    ...rest
}: AppTextProps): ReactElement {
    const { colors } = useTheme()
    const look = {
        color: colors[color],
        textAlign: align,
        ...(weight && { fontFamily: FONTS[weight] }),
    }
    return (
        <Text
            role={
                variant === "title" || variant === "heading"
                    ? "heading"
                    : undefined
            }
            {...(variant === "heading" && { "aria-level": 2 })}
            maxFontSizeMultiplier={2}
            style={[TYPE[variant], SHRINKS, look, style]}
            {...rest}
        />
    )
}

// Text in a row wraps, where React Native's default would push it off the screen.
const SHRINKS = { flexShrink: 1 }
