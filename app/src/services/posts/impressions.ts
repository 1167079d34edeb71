import { postApi } from "@avalado/contract/posts/endpoints"
import { POST_LIMITS } from "@avalado/contract/posts/rules"
import { onSignOut } from "../../store/sessionStore"
import { callApi } from "../api/client"
import { createLogger } from "../monitoring/logger"

const BATCH_MS = 1000
// The server counts a viewer once a day, so this only saves requests.
const QUIET_MS = 3_600_000

const log = createLogger("impressions")
const reportedAt = new Map<string, number>()
const waiting: string[] = []
let timer: ReturnType<typeof setTimeout> | undefined

export async function sendImpressions(): Promise<void> {
    clearTimeout(timer)
    timer = undefined
    while (waiting.length > 0) {
        const postIds = waiting.splice(0, POST_LIMITS.impressionsAtOnce)
        await callApi(postApi.recordImpressions, { body: { postIds } }).catch(
            (error) => {
                log.warn("Could not send", error)
                // Seeing them again counts them, and marks a story as seen.
                postIds.forEach((id) => reportedAt.delete(id))
            },
        )
    }
}

export function isReported(postId: string): boolean {
    return Date.now() - (reportedAt.get(postId) ?? 0) < QUIET_MS
}

export function reportImpression(postId: string): void {
    if (isReported(postId)) return
    reportedAt.set(postId, Date.now())
    waiting.push(postId)
    timer ??= setTimeout(sendImpressions, BATCH_MS)
}

onSignOut(() => {
    reportedAt.clear()
    return sendImpressions()
})
