import { type ReactElement, useEffect } from "react"
import { AccessibilityInfo, Keyboard, StyleSheet, View } from "react-native"
import type { DialogFrameProps } from "./DialogFrameProps"

/**
 * Not a modal: an answer often closes the sheet beneath, and when two modals
 * leave at once, iOS may keep the lower one over the app for good.
 */
export function DialogFrame({
    label,
    onDismiss,
    children,
}: DialogFrameProps): ReactElement {
    useEffect(() => {
        Keyboard.dismiss()
        AccessibilityInfo.announceForAccessibility(label)
    }, [label])

    return (
        <View
            accessibilityViewIsModal
            onAccessibilityEscape={onDismiss}
            style={StyleSheet.absoluteFill}
        >
            {children}
        </View>
    )
}
