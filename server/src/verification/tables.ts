import type {
    CredentialKind,
    VerifiedState,
} from "@avalado/contract/verification/badges"
import type {
    CredentialState,
    ReopenCause,
} from "@avalado/contract/verification/credentials"
import type { IdType, RejectReason } from "@avalado/contract/verification/rules"
import type {
    LogAction,
    LogTarget,
} from "@avalado/contract/verification/staffLog"
import { sql } from "drizzle-orm"
import {
    bigint,
    boolean,
    check,
    date,
    index,
    integer,
    pgTable,
    text,
    uniqueIndex,
    uuid,
} from "drizzle-orm/pg-core"
import { users } from "../accounts/tables"
import { instant } from "../platform/database/columns"

export const ONE_ACCOUNT_PER_LICENSE = "credentials_one_account_per_license"

export const credentials = pgTable(
    "credentials",
    {
        id: uuid().primaryKey(),
        userId: uuid()
            .notNull()
            .references(() => users.id),
        kind: text().$type<CredentialKind>().notNull(),
        state: text().$type<CredentialState>().notNull(),
        submittedAt: instant().notNull(),
        reopenCause: text().$type<ReopenCause>(),
        /** The submission that answers this rejected one. */
        supersededBy: uuid(),

        // What the applicant gave.
        idType: text().$type<IdType>(),
        docUrls: text().array().notNull().default([]),
        photosExpireAt: instant(),
        licenseNumber: text(),
        licenseKey: text(),
        profession: text(),
        institution: text(),
        specialty: text(),

        // What a reviewer found.
        legalName: text(),
        expiresOn: date(),
        curp: text(),
        registryMatch: boolean(),
        registryName: text(),
        registryTitle: text(),
        registryInstitution: text(),
        registryYear: integer(),
        sanction: text(),
        confirmedSpecialty: text(),

        // The latest decision.
        reviewerId: uuid().references(() => users.id),
        reviewedAt: instant(),
        rejectReason: text().$type<RejectReason>(),
        isRevoked: boolean().notNull().default(false),
        message: text(),
        note: text(),
    },
    (table) => [
        index().on(table.userId),
        index()
            .on(table.licenseKey)
            .where(sql`license_key is not null`),
        index()
            .on(table.curp)
            .where(sql`curp is not null`),
        index()
            .on(table.reviewedAt)
            .where(sql`reviewed_at is not null`),
        index()
            .on(table.photosExpireAt)
            .where(sql`photos_expire_at is not null`),
        uniqueIndex(ONE_ACCOUNT_PER_LICENSE)
            .on(table.licenseKey)
            .where(sql`state = 'approved'`),
        uniqueIndex("credentials_no_license_twice")
            .on(table.userId, table.licenseKey)
            .where(sql`kind = 'license' and state in ('pending', 'approved')`),
        uniqueIndex("credentials_one_identity")
            .on(table.userId, table.state)
            .where(sql`kind = 'identity' and state in ('pending', 'approved')`),
        check(
            "credentials_approved_license_matches",
            sql`kind <> 'license' or state <> 'approved' or registry_match is true`,
        ),
        check(
            "credentials_approved_by_someone_else",
            sql`state <> 'approved' or (reviewer_id is not null and reviewer_id <> user_id and reviewed_at is not null)`,
        ),
    ],
)
export type CredentialRow = typeof credentials.$inferSelect

export type Outcome = "approved" | "rejected" | "revoked"

/** One for each professional whose credentials anyone has touched. */
export const cases = pgTable(
    "cases",
    {
        professionalId: uuid()
            .primaryKey()
            .references(() => users.id),
        version: integer().notNull().default(0),
        /** The latest decision. A submission clears a revocation. */
        lastOutcome: text().$type<Outcome>(),
        /** Stays after the claim ends, for the "mine" filter. */
        reviewerId: uuid().references(() => users.id),
        claimedUntil: instant(),
        postponedUntil: instant(),

        // Derived from the credentials and the profile, so that the queue reads one table.
        verifiedState: text()
            .$type<VerifiedState>()
            .notNull()
            .default("unverified"),
        isWaiting: boolean().notNull().default(false),
        /** Since when it waits, or else its latest activity. */
        sortedAt: instant().notNull(),
        hasPendingIdentity: boolean().notNull().default(false),
        pendingLicenses: integer().notNull().default(0),
        lacksIdentity: boolean().notNull().default(false),
        profession: text().notNull().default(""),
        foldedNames: text().notNull().default(""),
    },
    (table) => [
        index("cases_waiting_index")
            .on(table.sortedAt, table.professionalId)
            .where(sql`is_waiting`),
        index("cases_profession_index").on(
            table.profession,
            table.sortedAt,
            table.professionalId,
        ),
        index().on(table.sortedAt, table.professionalId),
        index("cases_state_index").on(
            table.verifiedState,
            table.sortedAt,
            table.professionalId,
        ),
        index("cases_reviewer_index").on(
            table.reviewerId,
            table.isWaiting,
            table.sortedAt,
        ),
        index()
            .on(table.postponedUntil)
            .where(sql`postponed_until is not null`),
        index("cases_names_index").using(
            "gin",
            table.foldedNames.op("gin_trgm_ops"),
        ),
    ],
)
export type CaseRow = typeof cases.$inferSelect

/** Ids and codes only, because a trigger forbids changing or removing a row. */
export const staffLog = pgTable(
    "staff_log",
    {
        id: bigint({ mode: "number" })
            .primaryKey()
            .generatedByDefaultAsIdentity(),
        at: instant().notNull(),
        actorId: uuid(),
        subjectId: uuid().notNull(),
        action: text().$type<LogAction>().notNull(),
        targetType: text().$type<LogTarget>(),
        targetId: uuid(),
        reason: text(),
    },
    (table) => [
        index().on(table.subjectId, table.id),
        check("staff_log_reason_is_code", sql`reason ~ '^[a-z_]{1,40}$'`),
    ],
)
