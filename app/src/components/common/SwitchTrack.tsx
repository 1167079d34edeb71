import type { ReactElement } from "react"
import { View } from "react-native"
import { RADIUS } from "../../config/theme/tokens"
import { createStyles } from "../../hooks/useTheme"

/** Only the picture: the row around it is the control. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
    const styles = useStyles()
    return (
        <View style={[styles.track, isOn && styles.on]}>
            <View style={styles.thumb} />
        </View>
    )
}

const useStyles = createStyles(({ colors, isDark }) => ({
    track: {
        width: 48,
        padding: 3,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.outline,
    },
    on: {
        alignItems: "flex-end",
        backgroundColor: isDark ? colors.accent : colors.fill,
    },
    thumb: {
        width: 22,
        height: 22,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.page,
    },
}))
