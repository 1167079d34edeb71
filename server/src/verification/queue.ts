import type { Page } from "@avalado/contract/core/paging"
import { nameWordsOf } from "@avalado/contract/verification/names"
import type {
    CaseState,
    CaseSummary,
    NextCaseInput,
    QueueFigures,
    QueueQuery,
} from "@avalado/contract/verification/cases"
import { licenseKeyOf } from "@avalado/contract/verification/licenseNumbers"
import {
    and,
    asc,
    desc,
    eq,
    exists,
    gt,
    inArray,
    isNull,
    like,
    lte,
    not,
    notInArray,
    or,
    type SQL,
    sql,
} from "drizzle-orm"
import { alias } from "drizzle-orm/pg-core"
import { users } from "../accounts/tables"
import type { Context } from "../platform/context"
import { only, rowsOf } from "../platform/database/queries"
import type { Db } from "../platform/database/types"
import { ApiError } from "../platform/errors"
import { pastCursor, toPage } from "../platform/paging"
import { profiles } from "../profiles/tables"
import { claimCase } from "./claims"
import { toCaseSummary } from "./present"
import { cases, credentials } from "./tables"

const DECISIONS_IN_MEDIAN = 200
const CANDIDATES = 50

const reviewers = alias(users, "reviewers")
const isWaiting = sql`${cases.isWaiting}`
// Closed accounts are few and have their own index; an erased one has no case.
const isAccountOpen = sql`${cases.professionalId} not in
    (select id from users where status <> 'active' and erased_at is null)`

function inState(state: CaseState, now: Date): SQL | undefined {
    const { postponedUntil, lacksIdentity } = cases
    switch (state) {
        case "pending":
            return isWaiting
        case "ready":
            return and(
                isWaiting,
                not(lacksIdentity),
                or(isNull(postponedUntil), lte(postponedUntil, now)),
            )
        case "postponed":
            return gt(postponedUntil, now)
        default:
            return eq(cases.verifiedState, state)
    }
}

function ofKind(
    db: Db,
    { kind }: NextCaseInput,
    amongWaiting: boolean,
): SQL | undefined {
    if (!kind) return undefined
    if (amongWaiting) {
        return kind === "identity"
            ? sql`${cases.hasPendingIdentity}`
            : gt(cases.pendingLicenses, 0)
    }
    const isTheirs = eq(credentials.userId, cases.professionalId)
    return exists(
        db
            .select({ id: credentials.id })
            .from(credentials)
            .where(and(isTheirs, eq(credentials.kind, kind))),
    )
}

async function matching(db: Db, text: string): Promise<SQL | undefined> {
    const holders = await db
        .select({ id: credentials.userId })
        .from(credentials)
        .where(eq(credentials.licenseKey, licenseKeyOf(text)))
    // Folding leaves only letters and digits, so no word holds a wildcard.
    const words = nameWordsOf(text).map((word) =>
        like(cases.foldedNames, `%${word}%`),
    )
    return or(
        and(...words),
        inArray(
            cases.professionalId,
            holders.map(({ id }) => id),
        ),
    )
}

export async function listCases(
    { db, clock }: Context,
    reviewerId: string,
    query: QueueQuery,
): Promise<Page<CaseSummary>> {
    const now = clock.now()
    const { q, profession, mine, cursor, limit } = query
    const state = query.state ?? (q ? undefined : "pending")
    const amongWaiting =
        state === "pending" || state === "ready" || state === "postponed"
    const direction = amongWaiting ? asc : desc
    const rows = await db
        .select({
            record: cases,
            displayName: users.displayName,
            photoUrl: profiles.photoUrl,
            profession: profiles.profession,
            verifiedState: profiles.verifiedState,
            reviewerName: reviewers.displayName,
        })
        .from(cases)
        .innerJoin(users, eq(users.id, cases.professionalId))
        .innerJoin(profiles, eq(profiles.userId, cases.professionalId))
        .leftJoin(reviewers, eq(reviewers.id, cases.reviewerId))
        .where(
            and(
                eq(users.status, "active"),
                state && inState(state, now),
                ofKind(db, query, amongWaiting),
                profession && eq(cases.profession, profession),
                mine ? eq(cases.reviewerId, reviewerId) : undefined,
                q ? await matching(db, q) : undefined,
                pastCursor(
                    cursor,
                    [cases.sortedAt, cases.professionalId],
                    amongWaiting ? "oldest_first" : "newest_first",
                ),
            ),
        )
        .orderBy(direction(cases.sortedAt), direction(cases.professionalId))
        .limit(limit + 1)
    return toPage(
        rows,
        limit,
        ({ record }) => [record.sortedAt, record.professionalId],
        ({ record, reviewerName, displayName, ...profile }) =>
            toCaseSummary(
                record,
                { ...profile, displayName: displayName ?? "" },
                reviewerName,
                now,
            ),
    )
}

export async function readQueueFigures({ db }: Context): Promise<QueueFigures> {
    const isQueued = and(isWaiting, isAccountOpen)
    const figures = only(
        await rowsOf<{
            waiting: number
            oldest: string | null
            median: number | null
        }>(
            db,
            sql`select
                (select count(*) from cases where ${isQueued}) as waiting,
                (select min(sorted_at) from cases where ${isQueued}) as oldest,
                (select percentile_cont(0.5) within group (order by waited) from
                    (select extract(epoch from reviewed_at - submitted_at) * 1000 as waited
                    from credentials where reviewed_at is not null and not is_revoked
                    order by reviewed_at desc limit ${DECISIONS_IN_MEDIAN}) latest) as median`,
        ),
    )
    return {
        waiting: figures.waiting,
        oldestSince: figures.oldest && new Date(figures.oldest).toISOString(),
        medianDecisionMs: figures.median,
    }
}

export async function claimNextCase(
    context: Context,
    reviewerId: string,
    input: NextCaseInput,
): Promise<string | null> {
    const { db, clock } = context
    const now = clock.now()
    const { professionalId: id, claimedUntil } = cases
    const candidates = await db
        .select({ professionalId: id })
        .from(cases)
        .where(
            and(
                inState("ready", now),
                isAccountOpen,
                ofKind(db, input, true),
                input.profession && eq(cases.profession, input.profession),
                notInArray(id, [reviewerId, ...(input.skipped ?? [])]),
                or(
                    isNull(claimedUntil),
                    lte(claimedUntil, now),
                    eq(cases.reviewerId, reviewerId),
                ),
            ),
        )
        .orderBy(cases.sortedAt, id)
        .limit(CANDIDATES)
    for (const { professionalId } of candidates) {
        try {
            await claimCase(context, { reviewerId, professionalId })
            return professionalId
        } catch (error) {
            // Another reviewer asked at the same moment and got this one.
            if (!(error instanceof ApiError)) throw error
        }
    }
    return null
}
