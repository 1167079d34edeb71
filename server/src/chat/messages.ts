import type { Message } from "@avalado/contract/chat/schemas"
import type { Page, PageQuery } from "@avalado/contract/core/paging"
import { and, desc, eq, lt } from "drizzle-orm"
import * as z from "zod"
import { isVisibleTo } from "../accounts/visibility"
import { signMediaUrl } from "../media/signedUrls"
import type { Context } from "../platform/context"
import { given, preparedOnce } from "../platform/database/prepared"
import type { Db } from "../platform/database/types"
import { found } from "../platform/errors"
import { decodeCursor, encodeCursor } from "../platform/paging"
import { type MemberRow, members, type MessageRow, messages } from "./tables"

export function toMessage(context: Context, row: MessageRow): Message {
    return {
        id: row.id,
        clientId: row.clientId,
        conversationId: row.conversationId,
        seq: row.seq,
        senderId: row.senderId,
        recipientId: row.recipientId,
        text: row.text,
        mediaUrl: row.mediaUrl && signMediaUrl(context, row.mediaUrl),
        createdAt: row.createdAt.toISOString(),
    }
}

const membership = preparedOnce((db) =>
    db
        .select()
        .from(members)
        .where(
            and(
                eq(members.conversationId, given("conversationId")),
                eq(members.userId, given("userId")),
                isVisibleTo(given("userId"), members.peerId),
            ),
        )
        .prepare("chat_member"),
)

/** To outsiders, staff included, and across a block, the conversation does not exist. */
export async function requireMember(
    db: Db,
    userId: string,
    conversationId: string,
): Promise<MemberRow> {
    const [member] = await membership(db).execute({ userId, conversationId })
    return found(member)
}

/** Check first that the reader is a member. */
export async function listMessages(
    context: Context,
    conversationId: string,
    { cursor, limit }: PageQuery,
): Promise<Page<Message>> {
    const isPast = cursor
        ? lt(messages.seq, decodeCursor(cursor, z.int32()))
        : undefined
    const rows = await context.db
        .select()
        .from(messages)
        .where(and(eq(messages.conversationId, conversationId), isPast))
        .orderBy(desc(messages.seq))
        .limit(limit)
    const oldestSeq = rows.at(-1)?.seq ?? 1
    return {
        items: rows.map((row) => toMessage(context, row)),
        nextCursor: oldestSeq > 1 ? encodeCursor(oldestSeq) : null,
    }
}
