import type { Conversation, Peer, Thread } from "@avalado/contract/chat/schemas"
import type { Page, PageQuery } from "@avalado/contract/core/paging"
import { MOST_UNREAD } from "@avalado/contract/notifications/schemas"
import {
    and,
    desc,
    eq,
    inArray,
    isNotNull,
    ne,
    type SQL,
    sql,
} from "drizzle-orm"
import { users } from "../accounts/tables"
import { isVisibleTo } from "../accounts/visibility"
import { releaseUploads } from "../media/attachments"
import type { Context } from "../platform/context"
import type { Db } from "../platform/database/types"
import { found } from "../platform/errors"
import { pastCursor, toPage } from "../platform/paging"
import { profiles } from "../profiles/tables"
import { toMessage } from "./messages"
import { conversations, members, messages } from "./tables"

const URLS_PER_STATEMENT = 1000

const peerColumns = {
    userId: users.id,
    displayName: sql<string>`${users.displayName}`,
    photoUrl: profiles.photoUrl,
    isProfessional: users.isProfessional,
} satisfies Record<keyof Peer, unknown>

function isListedFor(userId: string): SQL | undefined {
    return and(eq(members.userId, userId), isVisibleTo(userId, members.peerId))
}

/** A conversation's key: its members' ids, sorted. */
export function pairOf(
    a: string,
    b: string,
): { lowId: string; highId: string } {
    return a < b ? { lowId: a, highId: b } : { lowId: b, highId: a }
}

function isBetween(a: string, b: string): SQL | undefined {
    const { lowId, highId } = pairOf(a, b)
    return and(eq(conversations.lowId, lowId), eq(conversations.highId, highId))
}

async function readConversations(
    context: Context,
    userId: string,
    condition: SQL | undefined,
    limit: number,
): Promise<Conversation[]> {
    const { db } = context
    // The page is cut first and the rest looked up by key: one flat join plans slowly and badly.
    const page = db
        .select()
        .from(members)
        .where(and(isListedFor(userId), condition))
        .orderBy(desc(members.lastMessageAt), desc(members.conversationId))
        .limit(limit)
        .as("page")
    const latest = db
        .select()
        .from(messages)
        .where(eq(messages.conversationId, page.conversationId))
        .orderBy(desc(messages.seq))
        .limit(1)
        .as("latest")
    const peerMark = db
        .select({ seq: members.readSeq })
        .from(members)
        .where(
            and(
                eq(members.conversationId, page.conversationId),
                eq(members.userId, page.peerId),
            ),
        )
    const rows = await db
        .select({
            member: page._.selectedFields,
            peer: peerColumns,
            peerReadSeq: sql<number>`${peerMark}`,
            last: latest._.selectedFields,
        })
        .from(page)
        .crossJoinLateral(latest)
        .innerJoin(users, eq(users.id, page.peerId))
        .leftJoin(profiles, eq(profiles.userId, page.peerId))
        .orderBy(desc(page.lastMessageAt), desc(page.conversationId))
    return rows.map(({ member, peer, peerReadSeq, last }) => ({
        id: member.conversationId,
        memberIds: [userId, peer.userId].sort(),
        peer,
        lastMessageAt: member.lastMessageAt.toISOString(),
        lastMessage: toMessage(context, last),
        unreadCount: member.unreadCount,
        peerReadSeq,
    }))
}

export async function listConversations(
    context: Context,
    userId: string,
    { cursor, limit }: PageQuery,
): Promise<Page<Conversation>> {
    const { lastMessageAt, conversationId } = members
    const isPast = pastCursor(
        cursor,
        [lastMessageAt, conversationId],
        "newest_first",
    )
    return toPage(
        await readConversations(context, userId, isPast, limit + 1),
        limit,
        (item) => [new Date(item.lastMessageAt), item.id],
        (item) => item,
    )
}

export async function readThread(
    context: Context,
    userId: string,
    peerId: string,
): Promise<Thread> {
    const ours = context.db
        .select({ id: conversations.id })
        .from(conversations)
        .where(isBetween(userId, peerId))
    const isOurs = eq(members.conversationId, ours)
    const [conversation] = await readConversations(context, userId, isOurs, 1)
    if (conversation) return { peer: conversation.peer, conversation }
    const [peer] = await context.db
        .select(peerColumns)
        .from(users)
        .leftJoin(profiles, eq(profiles.userId, users.id))
        .where(
            and(
                eq(users.id, peerId),
                ne(users.id, userId),
                isVisibleTo(userId, users.id),
            ),
        )
    return { peer: found(peer), conversation: null }
}

export async function countUnreadConversations(
    db: Db,
    userId: string,
): Promise<number> {
    const unread = await db
        .select({ id: members.conversationId })
        .from(members)
        .where(and(isListedFor(userId), sql`${members.unreadCount} > 0`))
        .limit(MOST_UNREAD)
    return unread.length
}

/** Both sides of each conversation go, with the images that either member sent. */
export async function eraseConversations(
    tx: Db,
    userId: string,
): Promise<void> {
    const theirs = tx
        .select({ id: members.conversationId })
        .from(members)
        .where(eq(members.userId, userId))
    const images = await tx
        .select({ url: messages.mediaUrl })
        .from(messages)
        .where(
            and(
                inArray(messages.conversationId, theirs),
                isNotNull(messages.mediaUrl),
            ),
        )
    const urls = images.map(({ url }) => url)
    for (let from = 0; from < urls.length; from += URLS_PER_STATEMENT) {
        await releaseUploads(tx, urls.slice(from, from + URLS_PER_STATEMENT))
    }
    await tx.delete(conversations).where(inArray(conversations.id, theirs))
}
