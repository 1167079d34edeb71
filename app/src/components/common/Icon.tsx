import type { MaterialDesignIconsIconName } from "@react-native-vector-icons/material-design-icons"
import { memo, type ReactElement } from "react"
import type { StyleProp, TextStyle } from "react-native"
import type { ColorName } from "../../config/theme/palettes"
import { useTheme } from "../../hooks/useTheme"
import { Glyph } from "./Glyph"

export type IconName = MaterialDesignIconsIconName

interface IconProps {
    name: IconName
    size?: number
    color?: ColorName
    /** Only for an icon that says something no text beside it says. */
    label?: string
    style?: StyleProp<TextStyle>
}

export const Icon = memo(function Icon({
    name,
    size = 24,
    color = "accent",
    label,
    style,
}: IconProps): ReactElement {
    const { colors } = useTheme()
    return (
        <Glyph
            name={name}
            size={size}
            color={colors[color]}
            style={style}
            role={label ? "img" : undefined}
            aria-label={label}
            aria-hidden={!label}
        />
    )
})
