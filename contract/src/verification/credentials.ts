import * as z from "zod"
import { idSchema, lineText } from "../core/fields"
import { complaint } from "../core/issues"
import { findSpecialty, professionInput } from "../profiles/professions"
import { CREDENTIAL_KINDS, VERIFIED_STATES } from "./badges"
import { licenseNumberInput } from "./licenseNumbers"
import { ID_TYPES, pagesOf, REJECT_REASONS } from "./rules"

/** The last two belong to a case's past. */
export const CREDENTIAL_STATES = [
    "pending",
    "approved",
    "rejected",
    "withdrawn",
    "replaced",
] as const
export type CredentialState = (typeof CREDENTIAL_STATES)[number]

/** Why an approved credential is waiting again. */
export const REOPEN_CAUSES = [
    "renamed",
    "identity_revoked",
    "identity_changed",
] as const
export type ReopenCause = (typeof REOPEN_CAUSES)[number]

export const specialtyInput = lineText(0, 80)
    .transform((text) => findSpecialty(text)?.es ?? (text || null))
    .nullish()

export const identityInput = z
    .object({
        kind: z.literal("identity"),
        idType: z.enum(ID_TYPES),
        docUrls: z.array(z.string().max(300)).min(1).max(3),
    })
    .refine(
        ({ idType, docUrls }) =>
            [0, 1].includes(pagesOf(idType).length - docUrls.length) &&
            new Set(docUrls).size === docUrls.length,
        complaint(
            {
                es: "Envía una foto del frente y otra del reverso (del pasaporte, solo la página con tu foto) y, si quieres, una selfie.",
                en: "Send one photo of the front and one of the back (of a passport, only the photo page) and, if you like, a selfie.",
            },
            ["docUrls"],
        ),
    )
export type IdentityInput = z.output<typeof identityInput>

export const licenseInput = z.object({
    kind: z.literal("license"),
    licenseNumber: licenseNumberInput,
    profession: professionInput,
    institution: lineText(2, 150),
    specialty: specialtyInput,
    /** The rejected license that this one corrects. */
    replacesId: idSchema.nullish(),
})
export type LicenseInput = z.output<typeof licenseInput>

export const credentialInput = z.discriminatedUnion("kind", [
    identityInput,
    licenseInput,
])
export type CredentialInput = z.output<typeof credentialInput>

/** A credential as its owner sees it: nothing that a reviewer noted in private. */
export const credentialSchema = z.object({
    id: z.string(),
    userId: z.string(),
    kind: z.enum(CREDENTIAL_KINDS),
    state: z.enum(CREDENTIAL_STATES),
    idType: z.enum(ID_TYPES).nullable(),
    /** They answer only to staff. Empty once the photos are erased. */
    docUrls: z.array(z.string()),
    photosExpireAt: z.string().nullable(),
    licenseNumber: z.string().nullable(),
    profession: z.string().nullable(),
    institution: z.string().nullable(),
    /** What the applicant says the license backs, and what a reviewer confirmed. */
    specialty: z.string().nullable(),
    confirmedSpecialty: z.string().nullable(),
    registryMatch: z.boolean().nullable(),
    rejectReason: z.enum(REJECT_REASONS).nullable(),
    /** True when it was rejected after having been approved. */
    isRevoked: z.boolean(),
    reopenCause: z.enum(REOPEN_CAUSES).nullable(),
    /** From the reviewer to the applicant. */
    message: z.string().nullable(),
    /** When it last joined the queue. */
    submittedAt: z.string(),
    reviewedAt: z.string().nullable(),
})
export type Credential = z.infer<typeof credentialSchema>

export const verificationSchema = z.object({
    verifiedState: z.enum(VERIFIED_STATES),
    profession: z.string(),
    specialties: z.array(z.string()),
    credentials: z.array(credentialSchema),
})
export type Verification = z.infer<typeof verificationSchema>
