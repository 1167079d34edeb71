import * as z from "zod"
import { dateInput, lineText, paragraphText } from "../core/fields"
import { complaint } from "../core/issues"
import { specialtyInput } from "./credentials"
import { MESSAGE_LENGTH, REJECT_REASONS } from "./rules"

/** Optional text, where blank means none. */
function finding(
    text: z.ZodString,
): z.ZodOptional<z.ZodNullable<z.ZodType<string | null, string>>> {
    return text.transform((value) => value || null).nullish()
}

const versionInput = z.number().int().min(0)

export const legalNameInput = lineText(2, 150).refine(
    (name) => /\p{L}/u.test(name),
    complaint({
        es: "Escribe el nombre como aparece en la identificación.",
        en: "Write the name as the ID shows it.",
    }),
)

/** The server checks its digit. */
const curpInput = finding(
    lineText(0, 40).overwrite((curp) =>
        curp.replace(/[\s.-]/g, "").toUpperCase(),
    ),
)

export const remarksInput = z.object({
    /** For the applicant. */
    message: finding(paragraphText(0, MESSAGE_LENGTH)),
    /** For staff alone. */
    note: finding(paragraphText(0, MESSAGE_LENGTH)),
})

/** A finding that is left out keeps its recorded value. */
export const registryInput = z.object({
    version: versionInput,
    registryMatch: z.boolean(),
    registryName: finding(lineText(0, 150)),
    registryTitle: finding(lineText(0, 200)),
    registryInstitution: finding(lineText(0, 150)),
    registryYear: z.number().int().min(1900).max(2199).nullish(),
    sanction: finding(paragraphText(0, MESSAGE_LENGTH)),
})
export type RegistryInput = z.output<typeof registryInput>

export const approvalInput = remarksInput.extend({
    version: versionInput,
    /** An identity needs these two. `expiresOn` is null if it never expires. */
    legalName: legalNameInput.optional(),
    expiresOn: dateInput.nullish(),
    curp: curpInput,
    /** The specialty that a license backs, confirmed by the reviewer. */
    specialty: specialtyInput,
})
export type ApprovalInput = z.output<typeof approvalInput>

export const rejectionInput = remarksInput.extend({
    version: versionInput,
    reason: z.enum(REJECT_REASONS),
    /** What the reviewer saw, so that a late rejection cannot turn into a revocation. */
    seenState: z.enum(["pending", "approved"]).optional(),
})
export type RejectionInput = z.output<typeof rejectionInput>

/** What a reviewer has typed and not yet recorded. */
export const draftFindingsInput = z.object({
    legalName: finding(lineText(0, 150)),
    curp: curpInput,
    registryName: finding(lineText(0, 150)),
    sanction: finding(paragraphText(0, MESSAGE_LENGTH)),
})
export type DraftFindings = z.output<typeof draftFindingsInput>
