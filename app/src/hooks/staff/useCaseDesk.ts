import { profileApi } from "@avalado/contract/profiles/endpoints"
import type {
    Case,
    ReviewedCredential,
} from "@avalado/contract/verification/cases"
import { caseApi } from "@avalado/contract/verification/staffEndpoints"
import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { goBack, replaceWith } from "../../navigation/navigate"
import { hasCode } from "../../services/api/ApiError"
import { invalidate, keyOf, queryClient } from "../../services/api/queryClient"
import { showError } from "../../store/overlayStore"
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
    /** After a decision: the case's next credential, or else the next case. */
    advance: () => Promise<void>
    moveOn: () => Promise<void>
}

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
    useClaim(professionalId, !isOwn && staffCase.waitingSince !== null)

    function lockOf(): Desk["lock"] {
        if (isOwn) return "own"
        if (claim && claim.reviewerId !== me.id) return "held"
        return version === staffCase.version ? null : "changed"
    }

    async function moveOn(): Promise<void> {
        const next = await claimNextCase(professionalId)
        if (!navigation.isFocused()) return
        if (next) replaceWith("StaffCase", { professionalId: next })
        else goBack()
    }

    return {
        staffCase,
        version,
        lock: lockOf(),
        selected:
            credentials.find(({ id }) => id === selectedId) ??
            credentials.find(({ state }) => state === "pending") ??
            credentials[0],
        select,
        acceptChange: () => setVersion(staffCase.version),
        async act(call) {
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
        },
        async advance() {
            const fresh = queryClient.getQueryData<Case>(
                keyOf(caseApi.read, { params: { professionalId } }),
            )
            const next = fresh && firstToDecide(fresh)
            void invalidate(profileApi.read)
            if (next) select(next.id)
            // The decision stands even if the next case cannot be fetched.
            else await moveOn().catch(showError)
        },
        moveOn,
    }
}
