import type { QueuedMessage, QueueStore } from "@avalado/contract/chat/outbox"
import type { SendInput } from "@avalado/contract/chat/schemas"
import { randomUUID } from "expo-crypto"
import { createUserStore } from "./createUserStore"

/** Keeps the saved queue under the 2 MB that Android can read back. */
export const MOST_QUEUED = 100

export const useChatQueueStore = createUserStore<{ queue: QueuedMessage[] }>(
    { name: "chatQueue", version: 1 },
    () => ({ queue: [] }),
)

export const chatQueue: QueueStore = {
    read: () => useChatQueueStore.getState().queue,
    write: (queue) => useChatQueueStore.setState({ queue }),
    subscribe: useChatQueueStore.subscribe,
}

export function queueMessage(message: Omit<SendInput, "clientId">): void {
    chatQueue.write([
        ...chatQueue.read(),
        { ...message, clientId: randomUUID() },
    ])
}

function queueWithout({ clientId }: QueuedMessage): QueuedMessage[] {
    return chatQueue.read().filter((queued) => queued.clientId !== clientId)
}

export function discardMessage(message: QueuedMessage): void {
    chatQueue.write(queueWithout(message))
}

export function requeueMessage(message: QueuedMessage): void {
    chatQueue.write([
        ...queueWithout(message),
        { ...message, refusal: undefined },
    ])
}
