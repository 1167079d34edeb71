import { chatApi } from "@avalado/contract/chat/endpoints"
import type { QueuedMessage } from "@avalado/contract/chat/outbox"
import type { Message, Peer } from "@avalado/contract/chat/schemas"
import { useIsFocused } from "@react-navigation/native"
import { isSameDay } from "date-fns/isSameDay"
import { useEffect, useMemo } from "react"
import { isOutOfReach } from "../../services/api/ApiError"
import { channel } from "../../services/realtime/channel"
import { findListed, messagesWith } from "../../services/realtime/chatCache"
import { useChatQueueStore } from "../../store/chatQueueStore"
import { useApiQuery } from "../useApiQuery"
import { useIsAppActive } from "../useIsAppActive"
import { type PagedQuery, usePagedQuery } from "../usePagedQuery"
import { useIsConnected } from "./useIsConnected"

export type DeliveryState = "queued" | "sending" | "sent" | "read" | "refused"

export interface Bubble {
    key: string
    stored?: Message
    unsent?: QueuedMessage
    /** Null for the other person's messages. */
    state: DeliveryState | null
    isFirstOfDay: boolean
}

export interface ThreadView {
    peer: Peer | undefined
    /** Blocked, suspended, deleted or unknown. */
    isGone: boolean
    /** Newest first. */
    bubbles: Bubble[]
    history: PagedQuery<Message>
}

function useMarkRead(newestReceived: Message | undefined): void {
    const isFocused = useIsFocused()
    const isActive = useIsAppActive()
    const isConnected = useIsConnected()
    const { conversationId, seq } = newestReceived ?? {}
    useEffect(() => {
        if (conversationId && isFocused && isActive && isConnected) {
            channel.send("message:read", { conversationId, seq })
        }
    }, [conversationId, seq, isFocused, isActive, isConnected])
}

function storedBubbles(
    messages: Message[],
    peerId: string,
    peerReadSeq: number,
): Bubble[] {
    return messages.map((stored, index) => {
        const earlier = messages[index + 1]
        const ownState = stored.seq <= peerReadSeq ? "read" : "sent"
        return {
            key: `${stored.senderId === peerId ? "in" : "out"}-${stored.clientId}`,
            stored,
            state: stored.senderId === peerId ? null : ownState,
            isFirstOfDay:
                !earlier || !isSameDay(earlier.createdAt, stored.createdAt),
        }
    })
}

export function useThread(peerId: string): ThreadView {
    const thread = useApiQuery(
        chatApi.thread,
        { params: { userId: peerId } },
        { persist: true },
    )
    const history = usePagedQuery(
        chatApi.threadMessages,
        messagesWith(peerId),
        { persist: true },
    )
    const queue = useChatQueueStore((state) => state.queue)
    const isConnected = useIsConnected()
    const isGone = isOutOfReach(thread.error) || isOutOfReach(history.error)
    const peerReadSeq = thread.data?.conversation?.peerReadSeq ?? 0
    const { items } = history

    useMarkRead(items.find(({ senderId }) => senderId === peerId))

    const bubbles = useMemo(() => {
        const stored = storedBubbles(items, peerId, peerReadSeq)
        // One whose acknowledgement was lost is in the history and still in the queue.
        const keys = new Set(stored.map(({ key }) => key))
        const waitingState = isConnected ? "sending" : "queued"
        const waiting = queue
            .filter(({ toUserId }) => toUserId === peerId)
            .map((unsent): Bubble => ({
                key: `out-${unsent.clientId}`,
                unsent,
                state: unsent.refusal ? "refused" : waitingState,
                isFirstOfDay: false,
            }))
            .filter(({ key }) => !keys.has(key))
        return [...waiting.reverse(), ...stored]
    }, [items, queue, peerId, peerReadSeq, isConnected])

    const peer = isGone ? undefined : (thread.data ?? findListed(peerId))?.peer
    return { peer, isGone, bubbles, history }
}
