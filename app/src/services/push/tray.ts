import { describeNotice } from "@avalado/contract/notifications/rules"
import { noticeSchema } from "@avalado/contract/notifications/schemas"
import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import { i18n } from "../../i18n/i18n"
import { usePreferencesStore } from "../../store/preferencesStore"
import type { SystemTray } from "./SystemTray"

const CHANNEL_ID = "notices"

Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
})

/** Android shows neither its question nor a banner without a channel. */
async function createChannel(): Promise<void> {
    if (Platform.OS !== "android") return
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t("chat:inbox.title"),
        importance: Notifications.AndroidImportance.HIGH,
    })
}

export const tray: SystemTray = {
    async readPermission() {
        const { granted, canAskAgain } =
            await Notifications.getPermissionsAsync()
        if (granted) return "granted"
        return canAskAgain ? "askable" : "denied"
    },
    async askPermission() {
        await createChannel()
        await Notifications.requestPermissionsAsync()
    },
    async show(notice) {
        if ((await tray.readPermission()) !== "granted") return
        await createChannel()
        const { language } = usePreferencesStore.getState()
        await Notifications.scheduleNotificationAsync({
            identifier: notice.id,
            content: { ...describeNotice(notice, language), data: notice },
            trigger:
                Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
        })
    },
    clear: () => Notifications.dismissAllNotificationsAsync(),
    onTap(handler) {
        function handle(tap: Notifications.NotificationResponse | null): void {
            if (!tap) return
            Notifications.clearLastNotificationResponse()
            const { data } = noticeSchema.safeParse(
                tap.notification.request.content.data,
            )
            if (data) handler(data)
        }
        handle(Notifications.getLastNotificationResponse())
        const listener =
            Notifications.addNotificationResponseReceivedListener(handle)
        return () => listener.remove()
    },
}
