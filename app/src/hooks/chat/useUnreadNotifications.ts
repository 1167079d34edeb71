import { notificationApi } from "@avalado/contract/notifications/endpoints"
import { useApiQuery } from "../useApiQuery"

/** The count on the Me tab and its Notifications row. */
export function useUnreadNotifications(): number {
    return useApiQuery(notificationApi.unread, {}).data?.count ?? 0
}
