import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { type Tone, TONE_INKS } from "../../config/theme/palettes"
import { RADIUS, SPACE } from "../../config/theme/tokens"
import { useTheme } from "../../hooks/useTheme"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"

interface TagProps {
    label: string
    tone?: Tone
    icon?: IconName
}

/** Put tags in a `Row`, which keeps them as narrow as their text. */
export const Tag = memo(function Tag({
    label,
    tone = "neutral",
    icon,
}: TagProps): ReactElement {
    const wash = { backgroundColor: useTheme().washes[tone] }
    return (
        <View style={[styles.tag, wash]}>
            {icon && <Icon name={icon} size={14} color={TONE_INKS[tone]} />}
            <AppText variant="caption" color={TONE_INKS[tone]}>
                {label}
            </AppText>
        </View>
    )
})

const styles = StyleSheet.create({
    tag: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.xs,
        flexShrink: 1,
        maxWidth: "100%",
        paddingHorizontal: SPACE.sm,
        paddingVertical: 3,
        borderRadius: RADIUS.md,
    },
})
