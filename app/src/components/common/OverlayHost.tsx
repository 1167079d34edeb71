import { type ReactElement, useEffect, useId } from "react"
import { useOverlayStore } from "../../store/overlayStore"
import { ConfirmDialog } from "./ConfirmDialog"
import { Toast } from "./Toast"

/** The root has one, and so has each open sheet: nothing beneath a modal can cover it. */
export function OverlayHost(): ReactElement | null {
    const id = useId()
    const { toast, question, hostIds } = useOverlayStore()

    useEffect(() => {
        useOverlayStore.setState((state) => ({
            hostIds: [...state.hostIds, id],
        }))
        return () =>
            useOverlayStore.setState((state) => ({
                hostIds: state.hostIds.filter((other) => other !== id),
            }))
    }, [id])

    if (hostIds.at(-1) !== id) return null
    return (
        <>
            {toast && <Toast toast={toast} />}
            {question && (
                <ConfirmDialog question={question} onAnswer={question.answer} />
            )}
        </>
    )
}
