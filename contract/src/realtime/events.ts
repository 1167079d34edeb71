import type { Message, ReadInput, SendInput } from "../chat/schemas"
import type { ErrorBody } from "../core/errors"
import type { Notice } from "../notifications/schemas"

export const SOCKET_PATH = "/ws"
export const SOCKET_PROTOCOL = "bearer"
export const HEARTBEAT_MS = 25_000

/** What a client may send, by event name. */
export interface ClientEvents {
    "message:send": SendInput
    "message:read": ReadInput
    ping: object
}

/** What the server sends, by event name. */
export interface ServerEvents {
    "message:new": Message
    "message:read": { conversationId: string; readerId: string; seq: number }
    "conversation:update": {
        conversationId: string
        peerId: string
        lastMessageAt: string
        unreadCount: number
    }
    /** `isSilent` when the account has turned notifications off. */
    "notification:new": Notice & { isSilent: boolean }
    /** Drop whatever is cached of this person. */
    "user:hidden": { userId: string }
    /** Events may have been missed: read again what is on show. */
    sync: object
    pong: object
    /** `clientId` names the refused message, when the frame had one. */
    error: ErrorBody & { status: number; clientId?: string }
}
