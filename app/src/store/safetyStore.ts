import type { Target } from "@avalado/contract/moderation/schemas"
import { create } from "zustand"
import { onSignOut } from "./sessionStore"

/** What the Report sheet is about. */
export interface SafetySubject extends Target {
    /** Null for a former user, whose review can still be reported. */
    authorId: string | null
    authorName?: string
}

export const useSafetyStore = create<{ subject: SafetySubject | null }>(() => ({
    subject: null,
}))

export function openSafetySheet(subject: SafetySubject): void {
    useSafetyStore.setState({ subject })
}

export function closeSafetySheet(): void {
    useSafetyStore.setState({ subject: null })
}

onSignOut(closeSafetySheet)
