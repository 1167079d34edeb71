import { FORMER_USER } from "@avalado/contract/accounts/formerUser"
import type { Language } from "@avalado/contract/core/language"
import type { Page, PageQuery } from "@avalado/contract/core/paging"
import {
    MOST_UNREAD,
    type Notice,
} from "@avalado/contract/notifications/schemas"
import {
    and,
    desc,
    eq,
    lte,
    ne,
    not,
    or,
    type SQL,
    sql,
    type SQLWrapper,
} from "drizzle-orm"
import { alias } from "drizzle-orm/pg-core"
import { users } from "../accounts/tables"
import { isVisibleTo } from "../accounts/visibility"
import { localDateOf, localTimeOf } from "../platform/clock"
import { given, preparedOnce } from "../platform/database/prepared"
import type { Db } from "../platform/database/types"
import { found } from "../platform/errors"
import { pastCursor, toPage } from "../platform/paging"
import { deviceTokens, notifications } from "./tables"

const owners = alias(users, "owners")

export interface NoticeRow {
    notice: typeof notifications.$inferSelect
    /** Null for a deleted account too. */
    actorName: string | null
    isSilent: boolean
    start: { at: string; timeZone: string } | null
}

// Like names, the time is read from its source, and is null for any other subject.
const appointmentStart = sql<NoticeRow["start"]>`(
    select json_build_object('at', start_at, 'timeZone', time_zone)
    from appointments where appointments.id = ${notifications.subjectId})`

/** Blocks hide message notices, but not those of existing appointments. */
function isShownTo(userId: string | SQLWrapper): SQL | undefined {
    return and(
        eq(notifications.userId, userId),
        or(
            ne(notifications.kind, "message"),
            isVisibleTo(userId, notifications.subjectId),
        ),
    )
}

function selectNotices(
    db: Db,
    condition: SQL | undefined,
    limit: number,
): Promise<NoticeRow[]> & {
    prepare(name: string): {
        execute(values: { id: string }): Promise<NoticeRow[]>
    }
} {
    return db
        .select({
            notice: notifications,
            actorName: users.displayName,
            isSilent: not(owners.notificationsEnabled).mapWith(Boolean),
            start: appointmentStart,
        })
        .from(notifications)
        .innerJoin(owners, eq(owners.id, notifications.userId))
        .leftJoin(
            users,
            and(
                eq(users.id, notifications.actorId),
                ne(users.status, "deleted"),
            ),
        )
        .where(condition)
        .orderBy(desc(notifications.createdAt), desc(notifications.id))
        .limit(limit)
}

const noticeById = preparedOnce((db) => {
    const isThis = eq(notifications.id, sql.placeholder("id"))
    return selectNotices(
        db,
        and(isThis, isShownTo(notifications.userId)),
        1,
    ).prepare("notice")
})

/** Undefined when it is gone, or hidden from its owner. */
export async function readNotice(
    db: Db,
    id: string,
): Promise<NoticeRow | undefined> {
    return (await noticeById(db).execute({ id }))[0]
}

export function toNotice(
    { notice, actorName, start }: NoticeRow,
    language: Language,
): Notice {
    return {
        id: notice.id,
        kind: notice.kind,
        subjectId: notice.subjectId,
        actorId: actorName ? notice.actorId : null,
        actorName: notice.actorId && (actorName ?? FORMER_USER[language]),
        appointment: start
            ? {
                  localDate: localDateOf(new Date(start.at), start.timeZone),
                  localTime: localTimeOf(new Date(start.at), start.timeZone),
                  timeZone: start.timeZone,
              }
            : undefined,
        isRead: notice.isRead,
        createdAt: notice.createdAt.toISOString(),
    }
}

export async function listNotices(
    db: Db,
    userId: string,
    { cursor, limit }: PageQuery,
    language: Language,
): Promise<Page<Notice>> {
    const { createdAt, id } = notifications
    const isPast = pastCursor(cursor, [createdAt, id], "newest_first")
    return toPage(
        await selectNotices(db, and(isShownTo(userId), isPast), limit + 1),
        limit,
        ({ notice }) => [notice.createdAt, notice.id],
        (row) => toNotice(row, language),
    )
}

const unreadNotices = preparedOnce((db) =>
    db
        .select({ id: notifications.id })
        .from(notifications)
        .where(and(isShownTo(given("userId")), not(notifications.isRead)))
        .limit(MOST_UNREAD)
        .prepare("unread_notices"),
)

export async function countUnread(db: Db, userId: string): Promise<number> {
    return (await unreadNotices(db).execute({ userId })).length
}

export async function markRead(
    db: Db,
    userId: string,
    id: string,
): Promise<void> {
    const [row] = await db
        .update(notifications)
        .set({ isRead: true })
        .where(and(isShownTo(userId), eq(notifications.id, id)))
        .returning({ id: notifications.id })
    found(row)
}

async function markReadWhere(
    db: Db,
    userId: string,
    condition: SQL | undefined,
): Promise<void> {
    const isUnread = not(notifications.isRead)
    await db
        .update(notifications)
        .set({ isRead: true })
        .where(and(eq(notifications.userId, userId), isUnread, condition))
}

/** `upTo` spares what arrived after the list that the reader saw. */
export function markAllRead(
    db: Db,
    userId: string,
    upTo?: string,
): Promise<void> {
    const isSeen = upTo
        ? lte(notifications.createdAt, new Date(upTo))
        : undefined
    return markReadWhere(db, userId, isSeen)
}

function isMessageFrom(senderId: string): SQL | undefined {
    return and(
        eq(notifications.kind, "message"),
        eq(notifications.subjectId, senderId),
    )
}

export function markSenderRead(
    tx: Db,
    userId: string,
    senderId: string,
): Promise<void> {
    return markReadWhere(tx, userId, isMessageFrom(senderId))
}

export async function eraseNotices(tx: Db, userId: string): Promise<void> {
    await tx.delete(notifications).where(eq(notifications.userId, userId))
    await tx.delete(notifications).where(isMessageFrom(userId))
    await tx.delete(deviceTokens).where(eq(deviceTokens.userId, userId))
}
