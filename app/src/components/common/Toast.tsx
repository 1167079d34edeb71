import { type ReactElement, useEffect } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { RADIUS, SHADOW, SPACE } from "../../config/theme/tokens"
import { createStyles } from "../../hooks/useTheme"
import { type ToastMessage, useOverlayStore } from "../../store/overlayStore"
import { AppText } from "./AppText"
import { Icon } from "./Icon"
import { Rise } from "./Rise"

const BASE_MS = 2500
const MS_PER_CHARACTER = 50

/** Over the title row, where it hides no content, keyboard or pinned button. */
export function Toast({ toast }: { toast: ToastMessage }): ReactElement {
    const styles = useStyles()
    const place = { top: useSafeAreaInsets().top + SPACE.ms }

    useEffect(() => {
        const timer = setTimeout(
            () => useOverlayStore.setState({ toast: null }),
            BASE_MS + toast.text.length * MS_PER_CHARACTER,
        )
        return () => clearTimeout(timer)
    }, [toast])

    return (
        <View style={[styles.lane, place]}>
            <Rise
                role="alert"
                style={[styles.toast, toast.isError && styles.error]}
            >
                <Icon
                    name={toast.isError ? "alert-circle" : "check-circle"}
                    size={20}
                    color="onFill"
                />
                <AppText variant="label" color="onFill">
                    {toast.text}
                </AppText>
            </Rise>
        </View>
    )
}

const useStyles = createStyles(({ colors }) => ({
    lane: {
        position: "absolute",
        zIndex: 10000,
        left: SPACE.side,
        right: SPACE.side,
        alignItems: "center",
        pointerEvents: "none",
    },
    toast: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.sm,
        maxWidth: "100%",
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.ms,
        borderRadius: RADIUS.sheet,
        backgroundColor: colors.fill,
        boxShadow: SHADOW,
    },
    error: { backgroundColor: colors.dangerFill },
}))
