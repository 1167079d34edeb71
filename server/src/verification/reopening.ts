import type { ReopenCause } from "@avalado/contract/verification/credentials"
import { isSameName } from "@avalado/contract/verification/names"
import type { Db } from "../platform/database/types"
import type { HookEvents } from "../platform/hooks"
import {
    changeCredential,
    lockCaseFile,
    type LockedFile,
    logInFile,
    settleCase,
} from "./caseFile"
import { having } from "./standing"
import type { CredentialRow } from "./tables"

async function reopen(
    file: LockedFile,
    row: CredentialRow,
    cause: ReopenCause,
): Promise<void> {
    await changeCredential(file, row, {
        state: "pending",
        reopenCause: cause,
        submittedAt: file.now,
        reviewerId: null,
        reviewedAt: null,
        message: null,
    })
    await logInFile(file, "reopened", row, cause)
}

/** A match was about one person, so it falls with their name or their ID. The findings stay. */
export async function forgetMatches(file: LockedFile): Promise<void> {
    for (const row of having(file.rows, "license", "pending")) {
        await changeCredential(file, row, { registryMatch: null })
    }
}

export async function reopenLicenses(
    file: LockedFile,
    cause: ReopenCause,
): Promise<void> {
    for (const row of having(file.rows, "license", "approved")) {
        await reopen(file, row, cause)
    }
    await forgetMatches(file)
}

export async function retireIdentity(
    file: LockedFile,
    row: CredentialRow,
): Promise<void> {
    await changeCredential(file, row, { state: "replaced" })
    await logInFile(file, "replaced", row)
}

async function reopenAfterRename(file: LockedFile): Promise<void> {
    const [approved] = having(file.rows, "identity", "approved")
    const [newer] = having(file.rows, "identity", "pending")
    await logInFile(file, "renamed")
    // Only one identity may wait, and the newer one was going to replace this.
    if (approved && newer) await retireIdentity(file, approved)
    else if (approved) await reopen(file, approved, "renamed")
    await reopenLicenses(file, "renamed")
}

export async function followProfile(
    tx: Db,
    { userId, before, after }: HookEvents["profileSaved"],
    now: Date,
): Promise<void> {
    if (!before) return
    const isRenamed = !isSameName(before.displayName, after.displayName)
    const hasNewProfession = before.profession !== after.profession
    // Reviewers hold the ID against the profile's photo.
    const hasNewPhoto = before.photoUrl !== after.photoUrl
    if (!isRenamed && !hasNewProfession && !hasNewPhoto) return
    const file = await lockCaseFile(tx, userId, { actorId: userId, now })
    if (file.rows.length === 0) return
    if (isRenamed) await reopenAfterRename(file)
    if (hasNewProfession) {
        await logInFile(file, "profession_changed", undefined, after.profession)
    }
    file.record.version += 1
    await settleCase(file)
}
