import { isDeepStrictEqual } from "node:util"
import type {
    Credential,
    CredentialInput,
    IdentityInput,
    LicenseInput,
    Verification,
} from "@avalado/contract/verification/credentials"
import { verificationErrors } from "@avalado/contract/verification/errors"
import { licenseKeyOf } from "@avalado/contract/verification/licenseNumbers"
import { MOST_LICENSES } from "@avalado/contract/verification/rules"
import { attachUpload } from "../media/attachments"
import { spendAttempt } from "../platform/attempts"
import { DAY_MS } from "../platform/clock"
import type { Context } from "../platform/context"
import { newId } from "../platform/database/columns"
import { only } from "../platform/database/queries"
import { ApiError, found } from "../platform/errors"
import {
    changeCredential,
    lockCaseFile,
    type LockedFile,
    logInFile,
    readCaseFile,
    settleCase,
} from "./caseFile"
import { erasePhotos } from "./photos"
import { toCredential } from "./present"
import { forgetMatches } from "./reopening"
import { having, isCurrent } from "./standing"
import { type CredentialRow, credentials } from "./tables"

const SUBMISSIONS = { name: "credentials", most: 100, windowMs: DAY_MS }

/** Stores a submission, which takes the place of the rejected ones that it answers. */
async function addCredential(
    file: LockedFile,
    values: Partial<CredentialRow> & Pick<CredentialRow, "kind">,
    isAnswered: (rejected: CredentialRow) => boolean,
): Promise<CredentialRow> {
    const { tx, now, applicant, record, rows } = file
    const row = only(
        await tx
            .insert(credentials)
            .values({
                ...values,
                id: newId(),
                userId: applicant.id,
                state: "pending",
                submittedAt: now,
            })
            .returning(),
    )
    for (const old of having(rows, row.kind, "rejected")) {
        if (isCurrent(old) && isAnswered(old)) {
            await changeCredential(file, old, { supersededBy: row.id })
        }
    }
    rows.push(row)
    record.version += 1
    if (record.lastOutcome === "revoked") record.lastOutcome = null
    await logInFile(file, "submitted", row)
    await settleCase(file)
    return row
}

async function addIdentity(
    file: LockedFile,
    input: IdentityInput,
): Promise<CredentialRow> {
    const [waiting] = having(file.rows, "identity", "pending")
    // The same photos again are a retry whose first answer was lost.
    if (waiting && isDeepStrictEqual(waiting.docUrls, input.docUrls))
        return waiting
    for (const [index, url] of input.docUrls.entries()) {
        await attachUpload(file.tx, {
            url,
            ownerId: file.applicant.id,
            purpose: "id_document",
            field: `docUrls.${index}`,
            now: file.now,
        })
    }
    if (waiting) throw new ApiError(verificationErrors.identity_pending)
    return addCredential(file, input, () => true)
}

function addLicense(
    file: LockedFile,
    { replacesId, ...input }: LicenseInput,
): Promise<CredentialRow> {
    const { license_repeated, too_many_licenses } = verificationErrors
    const licenseKey = licenseKeyOf(input.licenseNumber)
    const live = having(file.rows, "license", "pending", "approved")
    if (live.some((row) => row.licenseKey === licenseKey)) {
        throw new ApiError(license_repeated, {
            licenseNumber: license_repeated,
        })
    }
    if (live.length >= MOST_LICENSES) throw new ApiError(too_many_licenses)
    return addCredential(
        file,
        { ...input, licenseKey },
        (old) => old.id === replacesId || old.licenseKey === licenseKey,
    )
}

export async function submitCredential(
    context: Context,
    userId: string,
    input: CredentialInput,
): Promise<Credential> {
    await spendAttempt(context, SUBMISSIONS, userId)
    const now = context.clock.now()
    return context.db.transaction(async (tx) => {
        const file = await lockCaseFile(tx, userId, { actorId: userId, now })
        const row = await (input.kind === "identity"
            ? addIdentity(file, input)
            : addLicense(file, input))
        return toCredential(row, now)
    })
}

export function withdrawCredential(
    { db, clock }: Context,
    userId: string,
    id: string,
): Promise<void> {
    return db.transaction(async (tx) => {
        const file = await lockCaseFile(tx, userId, {
            actorId: userId,
            now: clock.now(),
        })
        const row = found(file.rows.find((each) => each.id === id))
        if (row.state === "withdrawn") return
        if (row.state !== "pending")
            throw new ApiError(verificationErrors.not_pending)
        await changeCredential(file, row, { state: "withdrawn" })
        for (const old of file.rows.filter(
            (each) => each.supersededBy === id,
        )) {
            await changeCredential(file, old, { supersededBy: null })
        }
        if (row.kind === "identity") await forgetMatches(file)
        file.record.version += 1
        await logInFile(file, "withdrawn", row)
        await erasePhotos(tx, row, file.now)
        await settleCase(file)
    })
}

export async function readVerification(
    { db, clock }: Context,
    userId: string,
): Promise<Verification> {
    const now = clock.now()
    const { applicant, rows } = await readCaseFile(db, userId, now)
    return {
        ...applicant,
        credentials: rows
            .filter(isCurrent)
            .map((row) => toCredential(row, now)),
    }
}
