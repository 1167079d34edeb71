import type { LogAction } from "@avalado/contract/verification/staffLog"
import { isDeepStrictEqual } from "node:util"
import { and, eq, ne } from "drizzle-orm"
import { users } from "../accounts/tables"
import type { Db } from "../platform/database/types"
import { found } from "../platform/errors"
import { profiles } from "../profiles/tables"
import { logStaffEvent } from "./staffLog"
import {
    type Holder,
    queueFactsOf,
    type Standing,
    standingOf,
} from "./standing"
import { type CaseRow, cases, type CredentialRow, credentials } from "./tables"

export interface Applicant extends Holder, Standing {
    id: string
    birthDate: string | null
    photoUrl: string | null
    specialties: string[]
    isSuspended: boolean
}

/** Everything about one professional's verification. */
export interface CaseFile {
    applicant: Applicant
    record: CaseRow
    /** In the order they were sent. */
    rows: CredentialRow[]
}

/** A file that nobody else can change until the transaction ends. */
export interface LockedFile extends CaseFile {
    tx: Db
    now: Date
    actorId: string
}

export function blankCase(
    professionalId: string,
    holder: Holder,
    now: Date,
): CaseRow {
    return {
        ...queueFactsOf([], holder, now),
        professionalId,
        version: 0,
        verifiedState: "unverified",
        lastOutcome: null,
        reviewerId: null,
        claimedUntil: null,
        postponedUntil: null,
    }
}

export async function readCaseFile(
    db: Db,
    id: string,
    now: Date,
): Promise<CaseFile> {
    const [joined] = await db
        .select({
            displayName: users.displayName,
            birthDate: users.birthDate,
            status: users.status,
            profile: {
                profession: profiles.profession,
                photoUrl: profiles.photoUrl,
                specialties: profiles.specialties,
                verifiedState: profiles.verifiedState,
                badges: profiles.badges,
            },
            record: cases,
        })
        .from(users)
        .innerJoin(profiles, eq(profiles.userId, users.id))
        .leftJoin(cases, eq(cases.professionalId, users.id))
        .where(and(eq(users.id, id), ne(users.status, "deleted")))
    const { displayName, birthDate, status, profile, record } = found(joined)
    const applicant = {
        ...profile,
        id,
        birthDate,
        displayName: displayName ?? "",
        isSuspended: status === "suspended",
    }
    // Read after the version, so that a version is never newer than what it is shown with.
    const rows = await db
        .select()
        .from(credentials)
        .where(eq(credentials.userId, id))
        .orderBy(credentials.id)
    return { applicant, rows, record: record ?? blankCase(id, applicant, now) }
}

/** Locks the account's row, as saving a profile and closing an account do. */
export async function lockCaseFile(
    tx: Db,
    id: string,
    { actorId, now }: { actorId: string; now: Date },
): Promise<LockedFile> {
    await tx
        .select({ id: users.id })
        .from(users)
        .where(eq(users.id, id))
        .for("no key update")
    return { ...(await readCaseFile(tx, id, now)), tx, now, actorId }
}

export function logInFile(
    { tx, now, actorId, applicant }: LockedFile,
    action: LogAction,
    target?: CredentialRow,
    reason?: string,
): Promise<void> {
    return logStaffEvent(tx, {
        at: now,
        actorId,
        subjectId: applicant.id,
        action,
        targetType: target?.kind,
        targetId: target?.id,
        reason,
    })
}

/** Changes the stored row and the file's copy of it alike. */
export async function changeCredential(
    { tx }: LockedFile,
    row: CredentialRow,
    changes: Partial<CredentialRow>,
): Promise<void> {
    const [stored] = await tx
        .update(credentials)
        .set(changes)
        .where(eq(credentials.id, row.id))
        .returning()
    Object.assign(row, stored)
}

export async function saveCase({ tx, record }: LockedFile): Promise<void> {
    await tx
        .insert(cases)
        .values(record)
        .onConflictDoUpdate({ target: cases.professionalId, set: record })
}

/** Ends every change of credentials. Nothing else writes a profile's state and badges. */
export async function settleCase(file: LockedFile): Promise<void> {
    const { tx, now, applicant, record, rows } = file
    Object.assign(record, queueFactsOf(rows, applicant, now))
    if (!record.isWaiting) record.postponedUntil = null
    const standing = standingOf(rows, applicant, record.lastOutcome)
    record.verifiedState = standing.verifiedState
    await saveCase(file)
    const { verifiedState, badges } = applicant
    if (isDeepStrictEqual(standing, { verifiedState, badges })) return
    await tx
        .update(profiles)
        .set(standing)
        .where(eq(profiles.userId, applicant.id))
    Object.assign(applicant, standing)
}
