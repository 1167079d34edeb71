import type {
    CaseSummary,
    Claim,
    StaffCredential,
} from "@avalado/contract/verification/cases"
import type { Applicant } from "./caseFile"
import type { CaseRow, CredentialRow } from "./tables"

function whileAhead(instant: Date | null, now: Date): string | null {
    return instant && instant > now ? instant.toISOString() : null
}

/** An applicant's routes answer through a narrower schema, which drops the findings. */
export function toCredential(row: CredentialRow, now: Date): StaffCredential {
    const photosExpireAt = whileAhead(row.photosExpireAt, now)
    return {
        ...row,
        docUrls: row.photosExpireAt && !photosExpireAt ? [] : row.docUrls,
        photosExpireAt,
        submittedAt: row.submittedAt.toISOString(),
        reviewedAt: row.reviewedAt?.toISOString() ?? null,
    }
}

export function toClaim(
    { reviewerId, claimedUntil }: CaseRow,
    reviewerName: string | null,
    now: Date,
): Claim | null {
    const until = whileAhead(claimedUntil, now)
    return reviewerId && until
        ? { reviewerId, reviewerName: reviewerName ?? "", until }
        : null
}

export function toCaseSummary(
    record: CaseRow,
    applicant: Pick<
        Applicant,
        "displayName" | "photoUrl" | "profession" | "verifiedState"
    >,
    reviewerName: string | null,
    now: Date,
): CaseSummary {
    return {
        ...record,
        ...applicant,
        waitingSince: record.isWaiting ? record.sortedAt.toISOString() : null,
        postponedUntil: whileAhead(record.postponedUntil, now),
        claim: toClaim(record, reviewerName, now),
    }
}
