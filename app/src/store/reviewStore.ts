import type { CredentialKind } from "@avalado/contract/verification/badges"
import type { CaseState } from "@avalado/contract/verification/cases"
import { create } from "zustand"
import { onSignOut } from "./sessionStore"

export interface QueueFilters {
    state?: CaseState
    kind?: CredentialKind
    profession?: string
    mine?: boolean
}

interface ReviewState {
    filters: QueueFilters
    /** The cases passed over since the reviewer last started from the queue. */
    skipped: string[]
    /** What was typed, by credential. */
    drafts: Record<string, object | undefined>
}

/** In memory only: staff data is never written to the device. */
export const useReviewStore = create<ReviewState>(() => ({
    filters: {},
    skipped: [],
    drafts: {},
}))

export function saveReviewDraft(credentialId: string, draft?: object): void {
    useReviewStore.setState(({ drafts }) => ({
        drafts: { ...drafts, [credentialId]: draft },
    }))
}

export function readReviewDraft(credentialId: string): object | undefined {
    return useReviewStore.getState().drafts[credentialId]
}

onSignOut(() => useReviewStore.setState(useReviewStore.getInitialState()))
