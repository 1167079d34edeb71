import type { ReactElement } from "react"
import { type StyleProp, View, type ViewStyle } from "react-native"
import { RADIUS } from "../../config/theme/tokens"
import { createStyles } from "../../hooks/useTheme"
import { AppText } from "./AppText"

/** Draws nothing for zero. */
export function CountBadge({
    count,
    style,
}: {
    count: number
    style?: StyleProp<ViewStyle>
}): ReactElement | null {
    const styles = useStyles()
    if (count <= 0) return null
    return (
        <View style={[styles.badge, style]}>
            <AppText
                variant="caption"
                weight="bold"
                color="onFill"
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
            >
                {count > 99 ? "99+" : count}
            </AppText>
        </View>
    )
}

const useStyles = createStyles(({ colors }) => ({
    badge: {
        minWidth: 20,
        minHeight: 20,
        paddingHorizontal: 5,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.pill,
        backgroundColor: colors.fill,
    },
}))
