import { chatApi } from "@avalado/contract/chat/endpoints"
import type { ReactElement } from "react"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { ConversationRow } from "./ConversationRow"

/** Keeps unsent messages in sight when the server lists no conversation for them. */
export function UnsentRow({ peerId }: { peerId: string }): ReactElement {
    const { data } = useApiQuery(
        chatApi.thread,
        { params: { userId: peerId } },
        { persist: true },
    )
    return <ConversationRow peerId={peerId} peer={data?.peer} />
}
