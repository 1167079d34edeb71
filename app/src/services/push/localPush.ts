import { notificationApi } from "@avalado/contract/notifications/endpoints"
import type {
    DevicePlatform,
    Notice,
} from "@avalado/contract/notifications/schemas"
import { Platform } from "react-native"
import { callApi } from "../api/client"
import { channel } from "../realtime/channel"
import type { PushService } from "./PushService"

export interface LocalPushService extends PushService {
    /** Delivers a message as if it had been pushed. Tests use it too. */
    fire(notice: Notice): void
}

const handlers = new Set<(notice: Notice) => void>()

/** With no vendor: tokens are recorded on our server, and messages come from the socket. */
export const localPush: LocalPushService = {
    register: (token) =>
        callApi(notificationApi.registerDevice, {
            body: { token, platform: Platform.OS as DevicePlatform },
        }),
    unregister: () => callApi(notificationApi.unregisterDevice, {}),
    onMessage(handler) {
        handlers.add(handler)
        return () => handlers.delete(handler)
    },
    fire: (notice) => handlers.forEach((handler) => handler(notice)),
}

channel.on("notification:new", ({ isSilent, ...notice }) => {
    if (!isSilent) localPush.fire(notice)
})
