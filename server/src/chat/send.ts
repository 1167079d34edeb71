import { chatErrors } from "@avalado/contract/chat/errors"
import type { SendInput } from "@avalado/contract/chat/schemas"
import { commonErrors } from "@avalado/contract/core/errors"
import { and, eq, gt, inArray, sql } from "drizzle-orm"
import { requireConfirmedEmail } from "../accounts/emailConfirmation"
import { users } from "../accounts/tables"
import { isVisibleTo } from "../accounts/visibility"
import { attachUpload } from "../media/attachments"
import { notify } from "../notifications/notify"
import { publish, type Topic } from "../platform/bus"
import { HOUR_MS, shifted } from "../platform/clock"
import type { Context } from "../platform/context"
import { newId } from "../platform/database/columns"
import { violates } from "../platform/database/failures"
import { only } from "../platform/database/queries"
import type { Db } from "../platform/database/types"
import { ApiError, invalidField } from "../platform/errors"
import { pairOf } from "./conversations"
import {
    conversations,
    members,
    type MessageRow,
    messages,
    ONE_PER_CLIENT_ID,
} from "./tables"

export const NEW_CHATS_PER_HOUR = 100

export const messageStored: Topic<{
    id: string
    conversationId: string
    memberIds: string[]
}> = { name: "messageStored" }

/** The lock keeps a message from slipping in behind an account's erasure. */
async function requireBothPresent(
    tx: Db,
    senderId: string,
    recipientId: string,
): Promise<void> {
    const present = await tx
        .select({ id: users.id })
        .from(users)
        .where(
            and(
                inArray(users.id, [senderId, recipientId]),
                eq(users.status, "active"),
                isVisibleTo(senderId, users.id),
            ),
        )
        .for("share")
        .prepare("chat_present")
        .execute()
    if (present.length < 2) throw new ApiError(commonErrors.not_found)
}

async function limitNewChats(
    tx: Db,
    senderId: string,
    now: Date,
): Promise<void> {
    const started = await tx.$count(
        messages,
        and(
            eq(messages.senderId, senderId),
            sql`${messages.seq} = 1`,
            gt(messages.createdAt, shifted(now, -HOUR_MS)),
        ),
    )
    if (started >= NEW_CHATS_PER_HOUR) {
        throw new ApiError(chatErrors.too_many_chats)
    }
}

// The statements are named so that PostgreSQL plans each once per connection.
async function store(
    tx: Db,
    context: Context,
    senderId: string,
    { clientId, toUserId: recipientId, text, mediaUrl }: SendInput,
): Promise<void> {
    await requireConfirmedEmail(tx, context, senderId)
    await requireBothPresent(tx, senderId, recipientId)
    const { conversationId, seq } = only(
        await tx
            .insert(conversations)
            .values({
                id: newId(),
                ...pairOf(senderId, recipientId),
                lastSeq: 1,
            })
            .onConflictDoUpdate({
                target: [conversations.lowId, conversations.highId],
                set: { lastSeq: sql`${conversations.lastSeq} + 1` },
            })
            .returning({
                conversationId: conversations.id,
                seq: conversations.lastSeq,
            })
            .prepare("chat_next_seq")
            .execute(),
    )
    // Read under the conversation's lock, so that times follow the order.
    const now = context.clock.now()
    if (seq === 1) await limitNewChats(tx, senderId, now)
    if (mediaUrl) {
        await attachUpload(tx, {
            url: mediaUrl,
            ownerId: senderId,
            purpose: "chat",
            field: "mediaUrl",
            now,
        })
    }
    const id = newId()
    const message = tx.$with("message").as(
        tx.insert(messages).values({
            id,
            conversationId,
            seq,
            senderId,
            recipientId,
            clientId,
            text: text || null,
            mediaUrl: mediaUrl ?? null,
            createdAt: now,
        }),
    )
    const both = { conversationId, lastMessageAt: now }
    await tx
        .with(message)
        .insert(members)
        .values([
            { ...both, userId: senderId, peerId: recipientId, unreadCount: 0 },
            { ...both, userId: recipientId, peerId: senderId, unreadCount: 1 },
        ])
        .onConflictDoUpdate({
            target: [members.conversationId, members.userId],
            set: {
                lastMessageAt: now,
                unreadCount: sql`${members.unreadCount} + excluded.unread_count`,
            },
        })
        .prepare("chat_store")
        .execute()
    const memberIds = [senderId, recipientId]
    await publish(tx, messageStored, { id, conversationId, memberIds })
    await notify(tx, context, {
        userId: recipientId,
        kind: "message",
        subjectId: senderId,
    })
}

/** Returns the stored message when this one repeats it, and null when it is new. */
export async function sendMessage(
    context: Context,
    senderId: string,
    input: SendInput,
): Promise<MessageRow | null> {
    if (input.toUserId === senderId) {
        throw invalidField("toUserId", {
            es: "No puedes enviarte mensajes.",
            en: "You cannot message yourself.",
        })
    }
    try {
        await context.db.transaction((tx) =>
            store(tx, context, senderId, input),
        )
        return null
    } catch (error) {
        // A repeat can also fail earlier, on its used image or on a block made since.
        if (
            !(error instanceof ApiError) &&
            !violates(error, ONE_PER_CLIENT_ID)
        ) {
            throw error
        }
        const [stored] = await context.db
            .select()
            .from(messages)
            .where(
                and(
                    eq(messages.senderId, senderId),
                    eq(messages.clientId, input.clientId),
                ),
            )
        if (!stored) throw error
        return stored
    }
}
