import type { CredentialKind } from "./badges"

export const CLAIM_MINUTES = 10
export const POSTPONE_MINUTES = 60
export const PHOTO_RETENTION_DAYS = 90
export const MOST_LICENSES = 10
export const MESSAGE_LENGTH = 500

export const ID_TYPES = [
    "ine",
    "passport",
    "residence_card",
    "biometric_curp",
] as const
export type IdType = (typeof ID_TYPES)[number]

export type IdPage = "front" | "back" | "selfie"

/** The photos of an ID in the order of `docUrls`. The selfie, last, is optional. */
export function pagesOf(idType: IdType): IdPage[] {
    return idType === "passport"
        ? ["front", "selfie"]
        : ["front", "back", "selfie"]
}

/** A permanent resident's card and the biometric CURP may print no expiry. */
export function mayNeverExpire(idType: IdType): boolean {
    return idType === "residence_card" || idType === "biometric_curp"
}

export const REJECT_REASONS = [
    "unreadable",
    "incomplete",
    "expired",
    "unaccepted_document",
    "identity_mismatch",
    "selfie_required",
    "not_in_registry",
    "registry_mismatch",
    "wrong_profession",
    "state_license",
    "sanctioned",
    "already_in_use",
    "suspected_fraud",
    "other",
] as const
export type RejectReason = (typeof REJECT_REASONS)[number]

/** What a reviewer is offered for each kind, the most common first. */
export const REASONS_BY_KIND: Record<CredentialKind, RejectReason[]> = {
    identity: [
        "unreadable",
        "incomplete",
        "expired",
        "identity_mismatch",
        "selfie_required",
        "unaccepted_document",
        "already_in_use",
        "suspected_fraud",
        "other",
    ],
    license: [
        "registry_mismatch",
        "not_in_registry",
        "wrong_profession",
        "state_license",
        "sanctioned",
        "already_in_use",
        "suspected_fraud",
        "other",
    ],
}

export type LicenseObstacle =
    "registry_not_recorded" | "registry_mismatch" | "identity_not_approved"

/** Why a license may not be approved yet, for the screen and the API alike. */
export function licenseObstacleOf(
    registryMatch: boolean | null,
    isIdentityApproved: boolean,
): LicenseObstacle | null {
    if (registryMatch === null) return "registry_not_recorded"
    if (!registryMatch) return "registry_mismatch"
    return isIdentityApproved ? null : "identity_not_approved"
}
