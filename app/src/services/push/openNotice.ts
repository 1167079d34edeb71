import { notificationApi } from "@avalado/contract/notifications/endpoints"
import type { Notice } from "@avalado/contract/notifications/schemas"
import { callApi } from "../api/client"
import { invalidate } from "../api/queryClient"
import { createLogger } from "../monitoring/logger"
import { openSubject } from "../realtime/subjects"

const log = createLogger("notices")

/** Opens what the notice is about, whether or not it can be marked as read. */
export function openNotice(notice: Notice): void {
    openSubject(notice)
    if (notice.isRead) return
    callApi(notificationApi.markRead, { params: { id: notice.id } })
        .then(() => invalidate(notificationApi.list, notificationApi.unread))
        .catch((error) => log.warn("Could not mark a notice as read", error))
}
