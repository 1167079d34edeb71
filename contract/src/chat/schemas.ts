import * as z from "zod"
import { idSchema, paragraphText } from "../core/fields"
import { complaint } from "../core/issues"
import { mediaUrlInput } from "../media/schemas"

export const MESSAGE_LENGTH = 4000

export const sendInput = z
    .object({
        /** Made by the sender, so that sending again stores nothing twice. */
        clientId: idSchema,
        toUserId: idSchema,
        text: paragraphText(0, MESSAGE_LENGTH).nullish(),
        mediaUrl: mediaUrlInput.nullish(),
    })
    .refine(
        ({ text, mediaUrl }) => Boolean(text || mediaUrl),
        complaint(
            {
                es: "Escribe un mensaje o agrega una imagen.",
                en: "Write a message or add an image.",
            },
            ["text"],
        ),
    )
export type SendInput = z.output<typeof sendInput>

export const readInput = z.object({
    conversationId: idSchema,
    /** The last message seen; without it, all of them. */
    seq: z.int32().min(0).optional(),
})
export type ReadInput = z.output<typeof readInput>

export const messageSchema = z.object({
    id: z.string(),
    clientId: z.string(),
    conversationId: z.string(),
    /** Its place in the conversation: 1, 2, 3, without gaps. */
    seq: z.number(),
    senderId: z.string(),
    recipientId: z.string(),
    text: z.string().nullable(),
    /** Signed and short-lived. Reading the message again gives a new one. */
    mediaUrl: z.string().nullable(),
    createdAt: z.string(),
})
export type Message = z.infer<typeof messageSchema>

/** The other member of a conversation. */
export const peerSchema = z.object({
    userId: z.string(),
    displayName: z.string(),
    photoUrl: z.string().nullable(),
    isProfessional: z.boolean(),
})
export type Peer = z.infer<typeof peerSchema>

export const conversationSchema = z.object({
    id: z.string(),
    memberIds: z.array(z.string()),
    peer: peerSchema,
    lastMessageAt: z.string(),
    lastMessage: messageSchema,
    unreadCount: z.number(),
    /** The last message that the other member has read. */
    peerReadSeq: z.number(),
})
export type Conversation = z.infer<typeof conversationSchema>

export const threadSchema = z.object({
    peer: peerSchema,
    /** Null until the first message. */
    conversation: conversationSchema.nullable(),
})
export type Thread = z.infer<typeof threadSchema>
