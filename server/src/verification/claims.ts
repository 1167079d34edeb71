import type { Claim } from "@avalado/contract/verification/cases"
import { verificationErrors } from "@avalado/contract/verification/errors"
import {
    CLAIM_MINUTES,
    POSTPONE_MINUTES,
} from "@avalado/contract/verification/rules"
import { readUser } from "../accounts/users"
import { MINUTE_MS, shifted } from "../platform/clock"
import type { Context } from "../platform/context"
import { ApiError } from "../platform/errors"
import { lockCaseFile, type LockedFile, logInFile, saveCase } from "./caseFile"
import { toClaim } from "./present"

export interface CaseRequest {
    reviewerId: string
    professionalId: string
}

/** Runs a reviewer's work on a case, which is claimed, or its claim renewed, first. */
export function withClaim<Result>(
    { db, clock }: Context,
    { reviewerId, professionalId }: CaseRequest,
    work: (file: LockedFile) => Promise<Result>,
): Promise<Result> {
    if (reviewerId === professionalId)
        throw new ApiError(verificationErrors.own_case)
    const now = clock.now()
    return db.transaction(async (tx) => {
        const file = await lockCaseFile(tx, professionalId, {
            actorId: reviewerId,
            now,
        })
        const holderId = toClaim(file.record, null, now)?.reviewerId
        if (holderId && holderId !== reviewerId) {
            throw new ApiError(verificationErrors.case_claimed)
        }
        if (!holderId) await logInFile(file, "claimed")
        file.record.reviewerId = reviewerId
        file.record.claimedUntil = shifted(now, CLAIM_MINUTES * MINUTE_MS)
        return work(file)
    })
}

export function claimCase(
    context: Context,
    request: CaseRequest,
): Promise<Claim> {
    return withClaim(context, request, async (file) => {
        await saveCase(file)
        const { displayName } = await readUser(file.tx, request.reviewerId)
        return toClaim(file.record, displayName, file.now)!
    })
}

export function releaseCase(
    { db, clock }: Context,
    { reviewerId, professionalId }: CaseRequest,
): Promise<void> {
    return db.transaction(async (tx) => {
        const file = await lockCaseFile(tx, professionalId, {
            actorId: reviewerId,
            now: clock.now(),
        })
        if (file.record.reviewerId !== reviewerId) return
        file.record.claimedUntil = null
        await saveCase(file)
    })
}

export function postponeCase(
    context: Context,
    request: CaseRequest,
): Promise<void> {
    return withClaim(context, request, async (file) => {
        if (!file.record.isWaiting)
            throw new ApiError(verificationErrors.not_pending)
        file.record.postponedUntil = shifted(
            file.now,
            POSTPONE_MINUTES * MINUTE_MS,
        )
        file.record.claimedUntil = null
        await logInFile(file, "postponed")
        await saveCase(file)
    })
}
