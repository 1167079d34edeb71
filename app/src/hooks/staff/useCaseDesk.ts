import { profileApi } from "@avalado/contract/profiles/endpoints"
import type {
    Case,
    ReviewedCredential,
} from "@avalado/contract/verification/cases"
import { caseApi } from "@avalado/contract/verification/staffEndpoints"
import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { goBack, replaceWith } from "../../navigation/navigate"
import type { RouteName } from "../../navigation/params"
import { hasCode } from "../../services/api/ApiError"
import { invalidate, keyOf, queryClient } from "../../services/api/queryClient"
import { showError, showToast } from "../../store/overlayStore"
import { saveReviewDraft } from "../../store/reviewStore"
import { useUser } from "../useUser"
import { claimNextCase } from "./nextCase"
import { useClaim } from "./useClaim"

/** One open case, and what a reviewer can do with it. */
export interface Desk {
    staffCase: Case
    /** The version that the reviewer has looked at, which every decision names. */
    version: number
    /** Why nothing can be decided right now. */
    lock: "own" | "held" | "changed" | null
    selected: ReviewedCredential | undefined
    select: (credentialId: string) => void
    acceptChange: () => void
    /** Sends a change, and reloads the case whether or not it was accepted. */
    act: (call: () => Promise<unknown>) => Promise<void>
    /** Sends a decision, then opens the case's next credential, or else the next case. */
    decide: (
        credentialId: string,
        call: () => Promise<unknown>,
        notice: string,
    ) => Promise<void>
    /** From sending a decision until what follows it is open. */
    isDeciding: boolean
    /** Opens the next case. The notice says what became of this one. */
    moveOn: (notice?: string) => Promise<void>
}

// A case opened from a hint or a report leads back there, where work is still open.
const DETOUR_ORIGINS: string[] = [
    "StaffCase",
    "StaffReports",
] satisfies RouteName[]

export function approvedIdentityOf({
    credentials,
}: Case): ReviewedCredential | undefined {
    return credentials.find(
        ({ kind, state }) => kind === "identity" && state === "approved",
    )
}

function firstToDecide(staffCase: Case): ReviewedCredential | undefined {
    return staffCase.lacksIdentity
        ? undefined
        : staffCase.credentials.find(({ state }) => state === "pending")
}

export function useCaseDesk(staffCase: Case): Desk {
    const { professionalId, credentials, claim, isOwn } = staffCase
    const me = useUser()
    const navigation = useNavigation()
    const [version, setVersion] = useState(staffCase.version)
    const [selectedId, select] = useState<string>()
    const [isDeciding, setIsDeciding] = useState(false)
    useClaim(professionalId, !isOwn && staffCase.waitingSince !== null)

    function lockOf(): Desk["lock"] {
        if (isOwn) return "own"
        if (claim && claim.reviewerId !== me.id) return "held"
        return version === staffCase.version ? null : "changed"
    }

    async function moveOn(notice?: string): Promise<void> {
        const next = await claimNextCase(professionalId, notice)
        if (!navigation.isFocused()) return
        if (next) replaceWith("StaffCase", { professionalId: next })
        else goBack()
    }

    async function act(call: () => Promise<unknown>): Promise<void> {
        try {
            await call()
        } catch (error) {
            // The reload removes the form that would have shown these.
            if (
                hasCode(error, "already_decided") ||
                hasCode(error, "not_pending")
            )
                showError(error)
            throw error
        } finally {
            await invalidate(caseApi.read)
        }
    }

    async function advance(notice: string): Promise<void> {
        const fresh = queryClient.getQueryData<Case>(
            keyOf(caseApi.read, { params: { professionalId } }),
        )
        const next = fresh && firstToDecide(fresh)
        if (next) return select(next.id)
        if (!navigation.isFocused()) return
        const origin = navigation.getState()?.routes.at(-2)?.name
        if (origin && DETOUR_ORIGINS.includes(origin)) goBack()
        // The decision stands even if the next case cannot be fetched.
        else await moveOn(notice).catch(showError)
    }

    return {
        staffCase,
        version,
        lock: lockOf(),
        isDeciding,
        selected:
            credentials.find(({ id }) => id === selectedId) ??
            credentials.find(({ state }) => state === "pending") ??
            credentials[0],
        select,
        acceptChange: () => setVersion(staffCase.version),
        act,
        async decide(credentialId, call, notice) {
            select(credentialId)
            setIsDeciding(true)
            try {
                await act(call)
                saveReviewDraft(credentialId)
                showToast(notice)
                void invalidate(profileApi.read)
                await advance(notice)
            } finally {
                setIsDeciding(false)
            }
        },
        moveOn,
    }
}
