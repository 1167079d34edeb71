import type { ReadInput } from "@avalado/contract/chat/schemas"
import { and, eq, gt, lt } from "drizzle-orm"
import { markSenderRead } from "../notifications/inbox"
import { publish, type Topic } from "../platform/bus"
import type { Db } from "../platform/database/types"
import { found } from "../platform/errors"
import { requireMember } from "./messages"
import { conversations, members, messages } from "./tables"

export const conversationRead: Topic<{
    conversationId: string
    readerId: string
    peerId: string
}> = { name: "conversationRead" }

/** The mark only moves forward, and never past the last message. */
export async function markConversationRead(
    db: Db,
    readerId: string,
    { conversationId, seq = Infinity }: ReadInput,
): Promise<void> {
    const { peerId } = await requireMember(db, readerId, conversationId)
    await db.transaction(async (tx) => {
        const [conversation] = await tx
            .select()
            .from(conversations)
            .where(eq(conversations.id, conversationId))
            .for("no key update")
        const readSeq = Math.min(seq, found(conversation).lastSeq)
        const unreadCount = tx.$count(
            messages,
            and(
                eq(messages.conversationId, conversationId),
                gt(messages.seq, readSeq),
                eq(messages.senderId, peerId),
            ),
        )
        const [moved] = await tx
            .update(members)
            .set({ readSeq, unreadCount })
            .where(
                and(
                    eq(members.conversationId, conversationId),
                    eq(members.userId, readerId),
                    lt(members.readSeq, readSeq),
                ),
            )
            .returning({ unreadCount: members.unreadCount })
        if (!moved) return
        if (moved.unreadCount === 0) await markSenderRead(tx, readerId, peerId)
        await publish(tx, conversationRead, {
            conversationId,
            readerId,
            peerId,
        })
    })
}
