import { runOutbox } from "@avalado/contract/chat/outbox"
import { useEffect } from "react"
import { usePush } from "../../../hooks/chat/usePush"
import { useIsAppActive } from "../../../hooks/useIsAppActive"
import { useIsOnline } from "../../../hooks/useIsOnline"
import { useLanguage } from "../../../hooks/useLanguage"
import { useUser } from "../../../hooks/useUser"
import { channel } from "../../../services/realtime/channel"
import { followEvents } from "../../../services/realtime/followEvents"
import { chatQueue } from "../../../store/chatQueueStore"

/** Mounted while someone is signed in: runs the socket and push. Part of the first download. */
export function RealtimeHost(): null {
    const { id, notificationsEnabled } = useUser()
    const isOnline = useIsOnline()
    const isActive = useIsAppActive()
    const language = useLanguage()

    // In this order, a sent message enters the thread before it leaves the queue.
    useEffect(() => followEvents(id), [id])
    useEffect(() => runOutbox(channel, chatQueue, id), [id])

    useEffect(() => {
        if (isOnline) channel.start()
        return channel.stop
    }, [id, isOnline, language])

    // Coming back to the app cuts short the wait for the next try.
    useEffect(() => {
        if (isOnline && isActive) channel.start()
    }, [isOnline, isActive])

    usePush(notificationsEnabled)
    return null
}
