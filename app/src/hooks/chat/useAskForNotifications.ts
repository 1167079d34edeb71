import { createLogger } from "../../services/monitoring/logger"
import { tray } from "../../services/push/tray"
import { useRealtimeStore } from "../../store/realtimeStore"
import { getSession } from "../../store/sessionStore"

const log = createLogger("push")

async function askOnce(): Promise<void> {
    if (!getSession()?.user.notificationsEnabled) return
    if (useRealtimeStore.getState().hasAskedForNotices) return
    useRealtimeStore.setState({ hasAskedForNotices: true })
    if ((await tray.readPermission()) === "askable") await tray.askPermission()
}

function ask(): void {
    askOnce().catch((error) => log.warn("Could not ask for permission", error))
}

/** Call the result when an answer is now awaited. The system's question shows once at most. */
export function useAskForNotifications(): () => void {
    return ask
}
