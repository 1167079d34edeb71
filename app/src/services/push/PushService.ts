import type { Notice } from "@avalado/contract/notifications/schemas"

/** What the app needs from a push vendor. */
export interface PushService {
    register(token: string): Promise<void>
    unregister(): Promise<void>
    /** Returns the function that stops listening. */
    onMessage(handler: (notice: Notice) => void): () => void
}
