import type { Notice } from "@avalado/contract/notifications/schemas"
import { randomUUID } from "expo-crypto"
import { useEffect } from "react"
import { AppState } from "react-native"
import { navigationRef } from "../../navigation/navigate"
import { createLogger } from "../../services/monitoring/logger"
import { localPush } from "../../services/push/localPush"
import { openNotice } from "../../services/push/openNotice"
import type { PushService } from "../../services/push/PushService"
import { tray } from "../../services/push/tray"
import { onSignOut } from "../../store/sessionStore"
import { useIsOnline } from "../useIsOnline"

const log = createLogger("push")
const push: PushService = localPush

// The next person to hold the phone must not see them.
onSignOut(() => tray.clear())

function isBeingRead({ kind, subjectId }: Notice): boolean {
    if (kind !== "message" || AppState.currentState !== "active") return false
    const route = navigationRef.getCurrentRoute()
    const params = route?.params as { userId?: string } | undefined
    return route?.name === "ChatThread" && params?.userId === subjectId
}

function show(notice: Notice): void {
    if (isBeingRead(notice)) return
    tray.show(notice).catch((error) =>
        log.warn("Could not show a notice", error),
    )
}

/** The tap that launches the app comes before there is anywhere to go. */
function openWhenReady(notice: Notice): void {
    if (navigationRef.isReady()) return openNotice(notice)
    const stop = navigationRef.addListener("ready", () => {
        stop()
        openNotice(notice)
    })
}

export function usePush(isEnabled: boolean): void {
    const isOnline = useIsOnline()

    useEffect(() => push.onMessage(show), [])
    useEffect(() => tray.onTap(openWhenReady), [])

    useEffect(() => {
        if (!isOnline) return
        const saving = isEnabled
            ? push.register(`local-${randomUUID()}`)
            : push.unregister()
        saving.catch((error) => log.warn("Could not save the token", error))
    }, [isEnabled, isOnline])
}
