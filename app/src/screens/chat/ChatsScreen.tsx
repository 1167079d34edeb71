import { chatApi } from "@avalado/contract/chat/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { EmptyState } from "../../components/common/EmptyState"
import { PagedList } from "../../components/common/PagedList"
import { Screen } from "../../components/common/Screen"
import { ConversationRow } from "../../components/features/chat/ConversationRow"
import { UnsentRow } from "../../components/features/chat/UnsentRow"
import { usePagedQuery } from "../../hooks/usePagedQuery"
import { goTo } from "../../navigation/navigate"
import { useChatQueueStore } from "../../store/chatQueueStore"

export function ChatsScreen(): ReactElement {
    const { t } = useTranslation("chat")
    const chats = usePagedQuery(
        chatApi.conversations,
        { query: {} },
        { persist: true },
    )
    const queue = useChatQueueStore((state) => state.queue)
    const unlistedIds = [
        ...new Set(queue.map(({ toUserId }) => toUserId)),
    ].filter((id) => !chats.items.some(({ peer }) => peer.userId === id))

    return (
        <Screen title={t("list.title")} isFixed isFlush>
            <PagedList
                query={chats}
                keyOf={({ id }) => id}
                renderItem={(chat) => (
                    <ConversationRow
                        peerId={chat.peer.userId}
                        peer={chat.peer}
                        conversation={chat}
                    />
                )}
                header={
                    <>
                        {unlistedIds.map((id) => (
                            <UnsentRow key={id} peerId={id} />
                        ))}
                    </>
                }
                empty={
                    unlistedIds.length > 0 ? (
                        <></>
                    ) : (
                        <EmptyState
                            icon="message-text-outline"
                            message={t("list.empty")}
                            detail={t("list.emptyDetail")}
                            action={{
                                label: t("list.search"),
                                onPress: () => goTo("Search"),
                            }}
                        />
                    )
                }
            />
        </Screen>
    )
}
