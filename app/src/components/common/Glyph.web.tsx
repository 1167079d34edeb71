import type { ReactElement } from "react"
import { StyleSheet, Text, type TextProps } from "react-native"

// scripts/webFonts.mts keeps only the icons that the source names.
const GLYPHS: Record<
    string,
    number
> = require("../../assets/web/glyphs.generated.json")

interface GlyphProps extends TextProps {
    name: string
    size: number
    color: string
}

export function Glyph({
    name,
    size,
    color,
    style,
    ...rest
}: GlyphProps): ReactElement {
    const code = GLYPHS[name]
    if (!code) throw new Error(`Write the icon name ${name} as a whole string`)
    const look = { color, fontSize: size, lineHeight: size, width: size }
    return (
        <Text style={[styles.glyph, look, style]} {...rest}>
            {String.fromCodePoint(code)}
        </Text>
    )
}

const styles = StyleSheet.create({
    glyph: { fontFamily: "MaterialDesignIcons", userSelect: "none" },
})
