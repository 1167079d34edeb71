import { type ReactElement, useEffect, useState } from "react"
import { StyleSheet, View } from "react-native"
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
            <Spinner />
        </View>
    )
}

const useStyles = createStyles(({ colors }) => ({
    veil: { backgroundColor: colors.veil, pointerEvents: "none" },
}))
