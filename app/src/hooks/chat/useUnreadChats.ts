import { chatApi } from "@avalado/contract/chat/endpoints"
import { useApiQuery } from "../useApiQuery"

/** The count on the Chats tab. */
export function useUnreadChats(): number {
    return useApiQuery(chatApi.unread, {}, { persist: true }).data?.count ?? 0
}
