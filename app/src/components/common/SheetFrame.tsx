import { type ReactElement, useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"
import ActionSheet, { type ActionSheetRef } from "react-native-actions-sheet"
import { RADIUS } from "../../config/theme/tokens"
import { useReducedMotion } from "../../hooks/useReducedMotion"
import { createStyles } from "../../hooks/useTheme"
import { OverlayHost } from "./OverlayHost"
import type { SheetFrameProps } from "./SheetFrameProps"

// Hands the drag to the sheet once its content is scrolled to the top.
export { ScrollView as SheetScroll } from "react-native-actions-sheet"

export function SheetFrame({
    label,
    isOpen,
    onClose,
    isTall,
    children,
}: SheetFrameProps): ReactElement | null {
    const { t } = useTranslation()
    const styles = useStyles()
    const sheet = useRef<ActionSheetRef>(null)
    const isMotionReduced = useReducedMotion()

    // The library's swipe keeps the handler of its first render, which knows of nothing typed since.
    const latestOnClose = useRef(onClose)
    useEffect(() => {
        latestOnClose.current = onClose
    })

    useEffect(() => {
        if (!isOpen) return
        // The library makes room only for a keyboard that opens after it.
        Keyboard.dismiss()
        sheet.current?.show()
    }, [isOpen])

    // It leaves without an animation: iOS presents no other modal while one is on its way out.
    if (!isOpen) return null
    return (
        <ActionSheet
            ref={sheet}
            gestureEnabled
            CustomHeaderComponent={<View />}
            animated={!isMotionReduced}
            defaultOverlayOpacity={0.5}
            containerStyle={[styles.sheet, isTall && styles.tall]}
            backdropProps={{ role: "button", "aria-label": t("close") }}
            ExtraOverlayComponent={<OverlayHost />}
            onRequestClose={() => {
                latestOnClose.current()
                return false
            }}
        >
            <View
                aria-label={label}
                accessibilityViewIsModal
                onAccessibilityEscape={onClose}
                style={styles.content}
            >
                {children}
            </View>
        </ActionSheet>
    )
}

const useStyles = createStyles(({ colors }) => ({
    sheet: {
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        backgroundColor: colors.page,
    },
    tall: { height: "90%" },
    content: { flexGrow: 1, flexShrink: 1, maxHeight: "100%" },
}))
