import * as z from "zod"

export const VERIFIED_STATES = [
    "unverified",
    "pending",
    "verified",
    "rejected",
] as const
export type VerifiedState = (typeof VERIFIED_STATES)[number]

export const CREDENTIAL_KINDS = ["identity", "license"] as const
export type CredentialKind = (typeof CREDENTIAL_KINDS)[number]

/** What anyone may know of an approved credential. Nothing comes from the ID. */
export const badgeSchema = z.object({
    kind: z.enum(CREDENTIAL_KINDS),
    reviewedAt: z.string(),
    /** The rest are null for an identity. */
    profession: z.string().nullable(),
    licenseNumber: z.string().nullable(),
    institution: z.string().nullable(),
    /** The specialty that a reviewer confirmed this license backs. */
    specialty: z.string().nullable(),
})
export type Badge = z.infer<typeof badgeSchema>
