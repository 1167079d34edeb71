import { chatApi } from "@avalado/contract/chat/endpoints"
import { notificationApi } from "@avalado/contract/notifications/endpoints"
import { subjectOf } from "@avalado/contract/notifications/rules"
import { realtimeApi } from "@avalado/contract/realtime/endpoints"
import { useRealtimeStore } from "../../store/realtimeStore"
import { callApi } from "../api/client"
import { purgeCache } from "../api/offlineCache"
import { createLogger } from "../monitoring/logger"
import { channel } from "./channel"
import { receiveMessage, reload } from "./chatCache"
import { refreshSubject } from "./subjects"

const log = createLogger("realtime")
const INBOX = [notificationApi.list, notificationApi.unread]

/** A block made while this device was offline must clear its cache too. */
async function followBlocks({
    isPurged,
}: {
    isPurged: boolean
}): Promise<void> {
    try {
        const answer = await callApi(realtimeApi.lastBlock, {})
        const lastBlockAt = answer.lastBlockAt ?? ""
        const known = useRealtimeStore.getState().lastBlockAt
        useRealtimeStore.setState({ lastBlockAt })
        if (!isPurged && known !== null && lastBlockAt > known)
            await purgeCache()
    } catch (error) {
        log.warn("Could not check for blocks", error)
    }
}

function catchUp(): void {
    reload(...Object.values(chatApi), ...INBOX)
    refreshSubject("appointment")
    refreshSubject("credential")
    void followBlocks({ isPurged: false })
}

/** Keeps the cache in step with the socket. Returns the function that stops it. */
export function followEvents(userId: string): () => void {
    const stops = [
        channel.on("open", catchUp),
        channel.on("sync", catchUp),
        channel.on("message:new", (message) => {
            const { senderId, recipientId } = message
            receiveMessage(
                message,
                senderId === userId ? recipientId : senderId,
            )
        }),
        channel.on("conversation:update", () =>
            reload(chatApi.conversations, chatApi.unread),
        ),
        channel.on("message:read", ({ readerId }) =>
            readerId === userId ? reload(...INBOX) : reload(chatApi.thread),
        ),
        channel.on("notification:new", ({ kind }) => {
            reload(...INBOX)
            refreshSubject(subjectOf(kind))
        }),
        channel.on("user:hidden", () => {
            void purgeCache()
            void followBlocks({ isPurged: true })
        }),
    ]
    return () => stops.forEach((stop) => stop())
}
