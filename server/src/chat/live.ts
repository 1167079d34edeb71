import { and, eq, sql } from "drizzle-orm"
import type { Context } from "../platform/context"
import { preparedOnce } from "../platform/database/prepared"
import { type Hub, hubOf } from "../realtime/hub"
import { createTurns } from "../realtime/turns"
import { toMessage } from "./messages"
import { conversationRead } from "./read"
import { messageStored } from "./send"
import { type MemberRow, members, messages } from "./tables"

const messageWithMembers = preparedOnce((db) =>
    db
        .select({ message: messages, member: members })
        .from(messages)
        .innerJoin(members, eq(members.conversationId, messages.conversationId))
        .where(eq(messages.id, sql.placeholder("id")))
        .prepare("chat_deliver"),
)

function sendUpdate(hub: Hub, member: MemberRow): void {
    hub.send(member.userId, "conversation:update", {
        conversationId: member.conversationId,
        peerId: member.peerId,
        lastMessageAt: member.lastMessageAt.toISOString(),
        unreadCount: member.unreadCount,
    })
}

async function deliverMessage(context: Context, id: string): Promise<void> {
    const hub = hubOf(context)
    const rows = await messageWithMembers(context.db).execute({ id })
    for (const { message, member } of rows) {
        hub.send(member.userId, "message:new", toMessage(context, message))
        sendUpdate(hub, member)
    }
}

async function deliverRead(
    context: Context,
    conversationId: string,
    readerId: string,
): Promise<void> {
    const hub = hubOf(context)
    const [reader] = await context.db
        .select()
        .from(members)
        .where(
            and(
                eq(members.conversationId, conversationId),
                eq(members.userId, readerId),
            ),
        )
    if (!reader) return
    const mark = { conversationId, readerId, seq: reader.readSeq }
    hub.send(reader.peerId, "message:read", mark)
    hub.send(readerId, "message:read", mark)
    sendUpdate(hub, reader)
}

/** The bus speaks in commit order, and each conversation's events keep it. */
export function deliverChats(context: Context): void {
    const hub = hubOf(context)
    const turns = createTurns<string>()

    async function inTurn(
        conversationId: string,
        memberIds: string[],
        deliver: () => Promise<void>,
    ): Promise<void> {
        if (!memberIds.some((userId) => hub.has(userId))) return
        try {
            await turns.take(conversationId, deliver)
        } catch (error) {
            for (const userId of memberIds) hub.send(userId, "sync", {})
            throw error
        }
    }

    context.bus.subscribe(messageStored, ({ id, conversationId, memberIds }) =>
        inTurn(conversationId, memberIds, () => deliverMessage(context, id)),
    )
    context.bus.subscribe(
        conversationRead,
        ({ conversationId, readerId, peerId }) =>
            inTurn(conversationId, [readerId, peerId], () =>
                deliverRead(context, conversationId, readerId),
            ),
    )
}
