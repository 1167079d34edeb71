import { AccessibilityInfo } from "react-native"
import { create } from "zustand"
import { i18n } from "../i18n/i18n"
import { describeError } from "../services/api/ApiError"
import { onSignOut } from "./sessionStore"

export interface ToastMessage {
    text: string
    isError: boolean
}

export interface Question {
    title: string
    message?: string
    confirmLabel: string
    cancelLabel?: string
    isDestructive?: boolean
}

interface OverlayState {
    toast: ToastMessage | null
    question: (Question & { answer: (isConfirmed: boolean) => void }) | null
    /** The mounted hosts. Only the last draws, so that overlays cover an open sheet. */
    hostIds: string[]
}

export const useOverlayStore = create<OverlayState>(() => ({
    toast: null,
    question: null,
    hostIds: [],
}))

export function showToast(text: string, { isError = false } = {}): void {
    useOverlayStore.setState({ toast: { text, isError } })
    AccessibilityInfo.announceForAccessibility(text)
}

export function showError(error: unknown): void {
    showToast(describeError(error), { isError: true })
}

export function askToConfirm(question: Question): Promise<boolean> {
    useOverlayStore.getState().question?.answer(false)
    return new Promise((resolve) => {
        function answer(isConfirmed: boolean): void {
            useOverlayStore.setState({ question: null })
            resolve(isConfirmed)
        }
        useOverlayStore.setState({ question: { ...question, answer } })
    })
}

export function confirmDiscard(): Promise<boolean> {
    return askToConfirm({
        title: i18n.t("discard.title"),
        message: i18n.t("discard.message"),
        confirmLabel: i18n.t("discard.confirm"),
        cancelLabel: i18n.t("discard.cancel"),
        isDestructive: true,
    })
}

onSignOut(() => {
    useOverlayStore.getState().question?.answer(false)
    useOverlayStore.setState({ toast: null })
})
