import type { Language } from "@avalado/contract/core/language"
import type { Page, PageQuery } from "@avalado/contract/core/paging"
import type { ReportGroup } from "@avalado/contract/moderation/schemas"
import { and, eq, ne, sql } from "drizzle-orm"
import { shownName } from "../accounts/shownName"
import { users } from "../accounts/tables"
import type { Context } from "../platform/context"
import { pastCursor, toPage } from "../platform/paging"
import { reports } from "./tables"
import { readTargets } from "./targets"

const MOST_NOTES = 5

const onSameTarget = sql`from reports other
    where other.target_id = reports.target_id and other.state = 'open'`

const reasons = sql<ReportGroup["reasons"]>`(
    select json_agg(tally order by count desc, reason)
    from (select other.reason, count(*) ${onSameTarget} group by 1) tally)`

const notes = sql<string[]>`to_json(array(
    select other.note ${onSameTarget} and other.note is not null
    order by other.created_at desc, other.id desc limit ${MOST_NOTES}))`

// A scalar subquery, so that the queue's index gives the order and the scan stops at a page.
const isOldestOnTarget = sql`reports.id = (
    select other.id ${onSameTarget} order by other.created_at, other.id limit 1)`

/** Without those about the reader, since a note can give its reporter away. */
export async function listReportGroups(
    { db, clock }: Context,
    staffId: string,
    { cursor, limit }: PageQuery,
    language: Language,
): Promise<Page<ReportGroup>> {
    const { createdAt, id } = reports
    const { displayName, status, isProfessional } = users
    const rows = await db
        .select({
            report: reports,
            author: { displayName, status, isProfessional },
            reasons,
            notes,
        })
        .from(reports)
        .innerJoin(users, eq(users.id, reports.authorId))
        .where(
            and(
                sql`reports.state = 'open'`,
                ne(reports.authorId, staffId),
                isOldestOnTarget,
                pastCursor(cursor, [createdAt, id], "oldest_first"),
            ),
        )
        .orderBy(createdAt, id)
        .limit(limit + 1)
    const targets = rows.map((row) => row.report)
    const facts = await readTargets(db, targets, clock.now())
    return toPage(
        rows,
        limit,
        ({ report }) => [report.createdAt, report.id],
        ({ report, author, ...tallies }) => ({
            ...report,
            ...tallies,
            createdAt: report.createdAt.toISOString(),
            author: {
                userId: report.authorId,
                displayName: shownName(author, language),
                isProfessional: author.isProfessional,
            },
            content: facts.get(report.targetId)?.content ?? null,
        }),
    )
}
