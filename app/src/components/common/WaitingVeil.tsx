import { type ReactElement, useEffect, useState } from "react"
import { StyleSheet, View } from "react-native"
import { RADIUS, SHADOW, SIZE, SPACE } from "../../config/theme/tokens"
import { createStyles } from "../../hooks/useTheme"
import { Spinner } from "./Spinner"

/** A shorter wait passes unmarked, so that nothing flickers under a typing thumb. */
const PATIENCE_MS = 500

/** Pales the old answer in its parent, while the new one is slow to come. */
export function WaitingVeil(): ReactElement | null {
    const styles = useStyles()
    const [isSlow, setIsSlow] = useState(false)
    useEffect(() => {
        const timer = setTimeout(() => setIsSlow(true), PATIENCE_MS)
        return () => clearTimeout(timer)
    }, [])

    if (!isSlow) return null
    return (
        <View style={[StyleSheet.absoluteFill, styles.veil]}>
            <View style={styles.disc}>
                <Spinner isInline />
            </View>
        </View>
    )
}

const useStyles = createStyles(({ colors }) => ({
    veil: {
        alignItems: "center",
        backgroundColor: colors.veil,
        pointerEvents: "none",
    },
    // Near the top, which the keyboard leaves in view.
    disc: {
        marginTop: SIZE.row,
        padding: SPACE.ms,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.page,
        boxShadow: SHADOW,
    },
}))
