import type { StaffCredential } from "@avalado/contract/verification/cases"
import type {
    ApprovalInput,
    RegistryInput,
    RejectionInput,
} from "@avalado/contract/verification/decisions"
import { verificationErrors } from "@avalado/contract/verification/errors"
import { PHOTO_RETENTION_DAYS } from "@avalado/contract/verification/rules"
import { eq } from "drizzle-orm"
import { notify } from "../notifications/notify"
import { DAY_MS, shifted } from "../platform/clock"
import type { Context } from "../platform/context"
import { violates } from "../platform/database/failures"
import type { Db } from "../platform/database/types"
import { ApiError, found } from "../platform/errors"
import { admitIdentity, admitLicense } from "./approvals"
import {
    changeCredential,
    type LockedFile,
    logInFile,
    settleCase,
} from "./caseFile"
import { withClaim } from "./claims"
import { toCredential } from "./present"
import { forgetMatches, reopenLicenses } from "./reopening"
import {
    type CredentialRow,
    credentials,
    ONE_ACCOUNT_PER_LICENSE,
    type Outcome,
} from "./tables"

export interface CredentialRequest {
    reviewerId: string
    credentialId: string
}

export async function ownerOf(db: Db, credentialId: string): Promise<string> {
    const [row] = await db
        .select({ userId: credentials.userId })
        .from(credentials)
        .where(eq(credentials.id, credentialId))
    return found(row).userId
}

async function review(
    context: Context,
    { reviewerId, credentialId }: CredentialRequest,
    version: number,
    work: (file: LockedFile, row: CredentialRow) => Promise<void>,
): Promise<StaffCredential> {
    const professionalId = await ownerOf(context.db, credentialId)
    return withClaim(context, { reviewerId, professionalId }, async (file) => {
        if (file.record.version !== version)
            throw new ApiError(verificationErrors.case_changed)
        const row = found(file.rows.find(({ id }) => id === credentialId))
        await work(file, row)
        file.record.postponedUntil = null
        await settleCase(file)
        return toCredential(row, file.now)
    })
}

function requirePending(row: CredentialRow): void {
    if (row.state !== "pending")
        throw new ApiError(verificationErrors.not_pending)
}

async function decide(
    context: Context,
    file: LockedFile,
    row: CredentialRow,
    outcome: Outcome,
    changes: Partial<CredentialRow>,
): Promise<void> {
    // A later decision never extends how long the photos are kept.
    const startsRetention = row.docUrls.length > 0 && !row.photosExpireAt
    await changeCredential(file, row, {
        ...changes,
        state: outcome === "approved" ? outcome : "rejected",
        isRevoked: outcome === "revoked",
        reviewerId: file.actorId,
        reviewedAt: file.now,
        reopenCause: null,
        ...(startsRetention && {
            photosExpireAt: shifted(file.now, PHOTO_RETENTION_DAYS * DAY_MS),
        }),
    })
    file.record.lastOutcome = outcome
    await logInFile(file, outcome, row, row.rejectReason ?? undefined)
    await notify(file.tx, context, {
        userId: row.userId,
        kind: `credential_${outcome}`,
        subjectId: row.id,
    })
}

export function recordRegistry(
    context: Context,
    request: CredentialRequest,
    { version, ...findings }: RegistryInput,
): Promise<StaffCredential> {
    return review(context, request, version, async (file, row) => {
        if (row.kind !== "license")
            throw new ApiError(verificationErrors.not_a_license)
        requirePending(row)
        await changeCredential(file, row, findings)
        await logInFile(
            file,
            findings.registryMatch ? "registry_matched" : "registry_mismatched",
            row,
        )
    })
}

export function approveCredential(
    context: Context,
    request: CredentialRequest,
    input: ApprovalInput,
): Promise<StaffCredential> {
    const { version, message = null, note } = input
    return review(context, request, version, async (file, row) => {
        requirePending(row)
        if (file.applicant.isSuspended)
            throw new ApiError(verificationErrors.applicant_suspended)
        const findings =
            row.kind === "identity"
                ? await admitIdentity(file, row, input)
                : admitLicense(file, row, input)
        await decide(context, file, row, "approved", {
            ...findings,
            message,
            note,
        })
    }).catch((error: unknown) => {
        throw violates(error, ONE_ACCOUNT_PER_LICENSE)
            ? new ApiError(verificationErrors.license_taken)
            : error
    })
}

export function rejectCredential(
    context: Context,
    request: CredentialRequest,
    { version, reason, seenState, message = null, note }: RejectionInput,
): Promise<StaffCredential> {
    return review(context, request, version, async (file, row) => {
        if (seenState && seenState !== row.state)
            throw new ApiError(verificationErrors.already_decided)
        const isRevocation = row.state === "approved"
        if (!isRevocation) requirePending(row)
        await decide(
            context,
            file,
            row,
            isRevocation ? "revoked" : "rejected",
            {
                rejectReason: reason,
                message,
                note,
            },
        )
        if (row.kind !== "identity") return
        if (isRevocation) await reopenLicenses(file, "identity_revoked")
        else await forgetMatches(file)
    })
}
