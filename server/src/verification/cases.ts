import {
    PAGE_SIZE,
    type Page,
    type PageQuery,
} from "@avalado/contract/core/paging"
import type { Case, Hint } from "@avalado/contract/verification/cases"
import type { DraftFindings } from "@avalado/contract/verification/decisions"
import { verificationErrors } from "@avalado/contract/verification/errors"
import type { LogEntry } from "@avalado/contract/verification/staffLog"
import { readUser } from "../accounts/users"
import { localDateOf } from "../platform/clock"
import type { Context } from "../platform/context"
import { ApiError, found } from "../platform/errors"
import { readCaseFile } from "./caseFile"
import type { CaseRequest } from "./claims"
import { type CredentialRequest, ownerOf } from "./decisions"
import { findTwins, hintsFor } from "./hints"
import { toCaseSummary, toClaim, toCredential } from "./present"
import { readHistory } from "./staffLog"
import { isCurrent } from "./standing"
import type { CredentialRow } from "./tables"

const NO_FINDINGS = {
    reviewerId: null,
    legalName: null,
    expiresOn: null,
    curp: null,
    registryName: null,
    registryTitle: null,
    registryInstitution: null,
    registryYear: null,
    sanction: null,
    note: null,
}

const STATE_ORDER = ["pending", "approved", "rejected"]

/** The order of work: the identity before its licenses, and what waits first. */
function byWorkOrder(one: CredentialRow, other: CredentialRow): number {
    return (
        one.kind.localeCompare(other.kind) ||
        STATE_ORDER.indexOf(one.state) - STATE_ORDER.indexOf(other.state)
    )
}

export async function readCase(
    { db, clock }: Context,
    { reviewerId, professionalId }: CaseRequest,
): Promise<Case> {
    const now = clock.now()
    const file = await readCaseFile(db, professionalId, now)
    const { applicant, record, rows } = file
    const isOwn = reviewerId === professionalId
    const current = rows.filter(isCurrent).sort(byWorkOrder)
    const claim = toClaim(record, null, now)
    const [twins, history, holder] = await Promise.all([
        findTwins(db, professionalId, current),
        readHistory(db, professionalId, { limit: PAGE_SIZE.usual }),
        claim && readUser(db, claim.reviewerId),
    ])
    return {
        ...applicant,
        ...toCaseSummary(record, applicant, holder?.displayName ?? null, now),
        isOwn,
        today: localDateOf(now),
        credentials: current.map((row) => ({
            ...toCredential(row, now),
            ...(isOwn
                ? { ...NO_FINDINGS, hints: [] }
                : { hints: hintsFor(file, row, twins) }),
        })),
        earlierCredentials: rows
            .filter((row) => !isOwn && !isCurrent(row))
            .map((row) => toCredential(row, now))
            .reverse(),
        history: isOwn ? { items: [], nextCursor: null } : history,
    }
}

export function readCaseHistory(
    { db }: Context,
    { reviewerId, professionalId }: CaseRequest,
    page: PageQuery,
): Promise<Page<LogEntry>> {
    if (reviewerId === professionalId)
        throw new ApiError(verificationErrors.own_case)
    return readHistory(db, professionalId, page)
}

export async function previewHints(
    { db, clock }: Context,
    { reviewerId, credentialId }: CredentialRequest,
    draft: DraftFindings,
): Promise<Hint[]> {
    const userId = await ownerOf(db, credentialId)
    if (userId === reviewerId) throw new ApiError(verificationErrors.own_case)
    const file = await readCaseFile(db, userId, clock.now())
    const row = {
        ...found(file.rows.find(({ id }) => id === credentialId)),
        ...draft,
    }
    return hintsFor(file, row, await findTwins(db, userId, [row]))
}
