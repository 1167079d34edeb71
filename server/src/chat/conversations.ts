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
    type Placeholder,
    type SQL,
    sql,
} from "drizzle-orm"
import { users } from "../accounts/tables"
import { isVisibleTo } from "../accounts/visibility"
import { releaseUploads } from "../media/attachments"
import type { Context } from "../platform/context"
import { given, preparedOnce } from "../platform/database/prepared"
import type { Db } from "../platform/database/types"
import { found } from "../platform/errors"
import { toPage } from "../platform/paging"
import {
    isOlderThanCursor,
    type Preparable,
    preparedPage,
} from "../platform/preparedPage"
import { profiles } from "../profiles/tables"
import { toMessage } from "./messages"
import {
    conversations,
    type MemberRow,
    members,
    type MessageRow,
    messages,
} from "./tables"

const URLS_PER_STATEMENT = 1000

const peerColumns = {
    userId: users.id,
    displayName: sql<string>`${users.displayName}`,
    photoUrl: profiles.photoUrl,
    isProfessional: users.isProfessional,
} satisfies Record<keyof Peer, unknown>

const USER = given("userId")
const IS_LISTED = and(
    eq(members.userId, USER),
    isVisibleTo(USER, members.peerId),
)

/** A conversation's key: its members' ids, sorted. */
export function pairOf(
    a: string,
    b: string,
): { lowId: string; highId: string } {
    return a < b ? { lowId: a, highId: b } : { lowId: b, highId: a }
}

interface ConversationRow {
    member: MemberRow
    peer: Peer
    peerReadSeq: number
    last: MessageRow
}

function selectConversations(
    db: Db,
    condition: SQL,
    limit: number | Placeholder,
): Preparable<ConversationRow> {
    // The page is cut first and the rest looked up by key: one flat join plans slowly and badly.
    const page = db
        .select()
        .from(members)
        .where(and(IS_LISTED, condition))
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
    return db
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
}

function toConversation(
    context: Context,
    { member, peer, peerReadSeq, last }: ConversationRow,
): Conversation {
    return {
        id: member.conversationId,
        memberIds: [member.userId, peer.userId].sort(),
        peer,
        lastMessageAt: member.lastMessageAt.toISOString(),
        lastMessage: toMessage(context, last),
        unreadCount: member.unreadCount,
        peerReadSeq,
    }
}

const latestConversations = preparedPage("conversations", (db, count) =>
    selectConversations(
        db,
        isOlderThanCursor(members.lastMessageAt, members.conversationId),
        count,
    ),
)

const conversationOfPair = preparedOnce((db) => {
    const { id, lowId, highId } = conversations
    const ours = db
        .select({ id })
        .from(conversations)
        .where(and(eq(lowId, given("lowId")), eq(highId, given("highId"))))
    return selectConversations(db, eq(members.conversationId, ours), 1).prepare(
        "conversation_of_pair",
    )
})

export async function listConversations(
    context: Context,
    userId: string,
    page: PageQuery,
): Promise<Page<Conversation>> {
    return toPage(
        await latestConversations(context.db, { userId }, page),
        page.limit,
        ({ member }) => [member.lastMessageAt, member.conversationId],
        (row) => toConversation(context, row),
    )
}

export async function readThread(
    context: Context,
    userId: string,
    peerId: string,
): Promise<Thread> {
    const [row] = await conversationOfPair(context.db).execute({
        userId,
        ...pairOf(userId, peerId),
    })
    if (row)
        return { peer: row.peer, conversation: toConversation(context, row) }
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

const unreadConversations = preparedOnce((db) =>
    db
        .select({ id: members.conversationId })
        .from(members)
        .where(and(IS_LISTED, sql`${members.unreadCount} > 0`))
        .limit(MOST_UNREAD)
        .prepare("unread_conversations"),
)

export async function countUnreadConversations(
    db: Db,
    userId: string,
): Promise<number> {
    return (await unreadConversations(db).execute({ userId })).length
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
