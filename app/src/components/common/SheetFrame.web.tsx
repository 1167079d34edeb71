import type { ReactElement } from "react"
import { Modal, StyleSheet, View } from "react-native"
import { RADIUS } from "../../config/theme/tokens"
import { useIsWide } from "../../hooks/useIsWide"
import { createStyles } from "../../hooks/useTheme"
import { OverlayHost } from "./OverlayHost"
import { Rise } from "./Rise"
import type { SheetFrameProps } from "./SheetFrameProps"
import { Touchable } from "./Touchable"

export { ScrollView as SheetScroll } from "react-native"

/** A modal with a focus trap and Escape, which spares browsers the gesture libraries. */
export function SheetFrame({
    label,
    isOpen,
    onClose,
    isTall,
    children,
}: SheetFrameProps): ReactElement | null {
    const styles = useStyles()
    const isWide = useIsWide()
    if (!isOpen) return null
    return (
        <Modal transparent aria-label={label} onRequestClose={onClose}>
            <View style={[styles.scrim, isWide && styles.centred]}>
                <Rise
                    style={[
                        styles.sheet,
                        isTall && styles.tall,
                        isWide && styles.floating,
                    ]}
                >
                    {children}
                </Rise>
                <Touchable
                    role="none"
                    aria-hidden
                    tabIndex={-1}
                    onPress={onClose}
                    style={StyleSheet.absoluteFill}
                />
            </View>
            <OverlayHost />
        </Modal>
    )
}

const useStyles = createStyles(({ colors }) => ({
    scrim: {
        flex: 1,
        alignItems: "center",
        justifyContent: "flex-end",
        backgroundColor: colors.scrim,
    },
    centred: { justifyContent: "center" },
    sheet: {
        zIndex: 1,
        width: "100%",
        maxWidth: 560,
        maxHeight: "92%",
        overflow: "hidden",
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        backgroundColor: colors.page,
    },
    tall: { height: "88%" },
    floating: { borderRadius: RADIUS.sheet },
}))
