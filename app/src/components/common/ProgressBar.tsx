import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { RADIUS } from "../../config/theme/tokens"
import { createStyles } from "../../hooks/useTheme"

/** `value` runs from 0 to 1. The label is read aloud, not drawn. */
export function ProgressBar({
    value,
    label,
}: {
    value: number
    label: string
}): ReactElement {
    const styles = useStyles()
    const percent = Math.round(Math.min(1, Math.max(0, value)) * 100)
    const done: ViewStyle = { width: `${percent}%` }
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={[styles.done, done]} />
        </View>
    )
}

const useStyles = createStyles(({ colors }) => ({
    track: {
        height: 6,
        overflow: "hidden",
        borderRadius: RADIUS.pill,
        backgroundColor: colors.pale,
    },
    done: { height: "100%", backgroundColor: colors.accent },
}))
