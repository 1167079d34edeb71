import * as z from "zod"
import { idSchema, lineText, queryFlag } from "../core/fields"
import { pageOf, pageQuery } from "../core/paging"
import { professionInput } from "../profiles/professions"
import { CREDENTIAL_KINDS, VERIFIED_STATES } from "./badges"
import { credentialSchema } from "./credentials"
import { REJECT_REASONS } from "./rules"
import { logEntrySchema } from "./staffLog"

export const HINT_TONES = {
    legal_name_agrees: "good",
    legal_name_differs: "warning",
    registry_name_agrees: "good",
    registry_name_partial: "warning",
    registry_name_differs: "warning",
    display_name_differs: "warning",
    curp_agrees: "good",
    curp_invalid: "warning",
    curp_birth_date_differs: "warning",
    curp_on_other_account: "warning",
    number_on_other_account: "warning",
    number_approved_elsewhere: "warning",
    other_profession: "warning",
    sanction_recorded: "warning",
    earlier_rejections: "info",
} as const
export type HintCode = keyof typeof HINT_TONES

/** Something for the reviewer to weigh. It never decides. */
export const hintSchema = z.object({
    code: z.enum(Object.keys(HINT_TONES) as HintCode[]),
    /** The other accounts that it is about. */
    accounts: z
        .array(z.object({ userId: z.string(), displayName: z.string() }))
        .optional(),
    reasons: z.array(z.enum(REJECT_REASONS)).optional(),
})
export type Hint = z.infer<typeof hintSchema>

export const staffCredentialSchema = credentialSchema.extend({
    reviewerId: z.string().nullable(),
    legalName: z.string().nullable(),
    expiresOn: z.string().nullable(),
    curp: z.string().nullable(),
    registryName: z.string().nullable(),
    registryTitle: z.string().nullable(),
    registryInstitution: z.string().nullable(),
    registryYear: z.number().nullable(),
    sanction: z.string().nullable(),
    note: z.string().nullable(),
})
export type StaffCredential = z.infer<typeof staffCredentialSchema>

const reviewedCredentialSchema = staffCredentialSchema.extend({
    hints: z.array(hintSchema),
})
export type ReviewedCredential = z.infer<typeof reviewedCredentialSchema>

export const claimSchema = z.object({
    reviewerId: z.string(),
    reviewerName: z.string(),
    until: z.string(),
})
export type Claim = z.infer<typeof claimSchema>

export const caseSummarySchema = z.object({
    professionalId: z.string(),
    version: z.number(),
    displayName: z.string(),
    photoUrl: z.string().nullable(),
    profession: z.string(),
    verifiedState: z.enum(VERIFIED_STATES),
    /** Null when nothing waits. */
    waitingSince: z.string().nullable(),
    hasPendingIdentity: z.boolean(),
    pendingLicenses: z.number(),
    /** Licenses wait, and there is no ID to check them against. */
    lacksIdentity: z.boolean(),
    postponedUntil: z.string().nullable(),
    claim: claimSchema.nullable(),
})
export type CaseSummary = z.infer<typeof caseSummarySchema>

export const caseSchema = caseSummarySchema.extend({
    birthDate: z.string().nullable(),
    specialties: z.array(z.string()),
    isSuspended: z.boolean(),
    /** A reviewer's own case comes without findings, hints or history. */
    isOwn: z.boolean(),
    /** Mexico City's date, by which an ID has expired or not. */
    today: z.string(),
    credentials: z.array(reviewedCredentialSchema),
    /** Withdrawn, replaced, or rejected and sent again. */
    earlierCredentials: z.array(staffCredentialSchema),
    history: pageOf(logEntrySchema),
})
export type Case = z.infer<typeof caseSchema>

/** The first three are cases that wait; the rest go by the profile's state. */
export const CASE_STATES = [
    "pending",
    "ready",
    "postponed",
    "verified",
    "rejected",
    "unverified",
] as const
export type CaseState = (typeof CASE_STATES)[number]

const caseFilters = z.object({
    kind: z.enum(CREDENTIAL_KINDS).optional(),
    profession: professionInput.optional(),
})

export const queueQuery = pageQuery.extend({
    ...caseFilters.shape,
    /** A name or a license number. Without `state` it also finds decided cases. */
    q: lineText(0, 100).optional(),
    state: z.enum(CASE_STATES).optional(),
    /** Cases that the caller was the last to claim. */
    mine: queryFlag.optional(),
})
export type QueueQuery = z.output<typeof queueQuery>

export const MOST_SKIPPED = 200

export const nextCaseInput = caseFilters.extend({
    /** Cases that the reviewer has passed over, which are not offered again. */
    skipped: z.array(idSchema).max(MOST_SKIPPED).optional(),
})
export type NextCaseInput = z.output<typeof nextCaseInput>

export const queueFiguresSchema = z.object({
    waiting: z.number(),
    oldestSince: z.string().nullable(),
    /** Over the latest decisions. */
    medianDecisionMs: z.number().nullable(),
})
export type QueueFigures = z.infer<typeof queueFiguresSchema>
