import type { ReactElement } from "react"
import { Modal } from "react-native"
import type { DialogFrameProps } from "./DialogFrameProps"

export function DialogFrame({
    label,
    onDismiss,
    children,
}: DialogFrameProps): ReactElement {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={onDismiss}
        >
            {children}
        </Modal>
    )
}
