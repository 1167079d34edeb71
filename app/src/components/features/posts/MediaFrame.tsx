import type { ReactElement, ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"
import { RADIUS } from "../../../config/theme/tokens"
import { createStyles } from "../../../hooks/useTheme"

interface MediaFrameProps {
    aspectRatio: number | null
    /** Black, for video. */
    isStage?: boolean
    children: ReactNode
}

/** Has its height before the picture loads, so that a list does not jump. */
export function MediaFrame({
    aspectRatio,
    isStage,
    children,
}: MediaFrameProps): ReactElement {
    const styles = useStyles()
    const shape = {
        aspectRatio: Math.min(Math.max(aspectRatio ?? 16 / 9, 0.5), 2),
        maxHeight: useWindowDimensions().height * 0.6,
    }
    return (
        <View style={[styles.frame, isStage && styles.stage]}>
            <View style={[styles.shape, shape]} />
            <View style={styles.content}>{children}</View>
        </View>
    )
}

const useStyles = createStyles(({ colors, washes }) => ({
    frame: {
        overflow: "hidden",
        borderRadius: RADIUS.md,
        backgroundColor: washes.neutral,
    },
    stage: { backgroundColor: colors.stage },
    shape: { width: "100%" },
    content: {
        position: "absolute",
        inset: 0,
        alignItems: "center",
        justifyContent: "center",
    },
}))
