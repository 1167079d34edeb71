import { chatApi } from "@avalado/contract/chat/endpoints"
import type { Conversation, Message } from "@avalado/contract/chat/schemas"
import type { Endpoint, RequestOf } from "@avalado/contract/core/endpoint"
import type { Page } from "@avalado/contract/core/paging"
import type { InfiniteData, QueryKey } from "@tanstack/react-query"
import { keyOf, queryClient } from "../api/queryClient"

type Pages<Item> = InfiniteData<Page<Item>>

export function messagesWith(
    userId: string,
): RequestOf<typeof chatApi.threadMessages> {
    return { params: { userId }, query: { limit: 30 } }
}

async function reloadKey(queryKey: QueryKey): Promise<void> {
    // Invalidating leaves a first load running, and its answer may predate the event.
    await queryClient.cancelQueries({
        queryKey,
        predicate: ({ state }) => state.data === undefined,
    })
    await queryClient.invalidateQueries({ queryKey })
}

export function reload(...endpoints: Endpoint[]): void {
    for (const { path } of endpoints) void reloadKey([path])
}

/** Shows a message at once, and reads the thread again only when it may lack others. */
export function receiveMessage(message: Message, peerId: string): void {
    const key = [
        ...keyOf(chatApi.threadMessages, messagesWith(peerId)),
        "pages",
    ]
    const state = queryClient.getQueryState<Pages<Message>>(key)
    const [first, ...older] = state?.data?.pages ?? []
    const newestSeq = first?.items[0]?.seq ?? 0
    if (message.seq <= newestSeq) return
    if (state?.data && first) {
        const pages = [{ ...first, items: [message, ...first.items] }, ...older]
        queryClient.setQueryData(key, { ...state.data, pages })
    }
    // An answer on its way would overwrite the message.
    const isSettled = first && state?.fetchStatus === "idle"
    if (!isSettled || message.seq > newestSeq + 1) void reloadKey(key)
}

/** For a thread that is opened for the first time while offline. */
export function findListed(peerId: string): Conversation | undefined {
    return queryClient
        .getQueriesData<Pages<Conversation>>({
            queryKey: [chatApi.conversations.path],
        })
        .flatMap(([, data]) => data?.pages ?? [])
        .flatMap(({ items }) => items)
        .find(({ peer }) => peer.userId === peerId)
}
