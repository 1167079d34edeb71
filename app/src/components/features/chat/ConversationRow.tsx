import type { Conversation, Peer } from "@avalado/contract/chat/schemas"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useFormat } from "../../../hooks/useFormat"
import { useIsCramped } from "../../../hooks/useTextRoom"
import { goTo } from "../../../navigation/navigate"
import { useChatQueueStore } from "../../../store/chatQueueStore"
import { AppText } from "../../common/AppText"
import { Avatar } from "../../common/Avatar"
import { CountBadge } from "../../common/CountBadge"
import { ListRow } from "../../common/ListRow"
import { Stack } from "../../common/Stack"

interface ConversationRowProps {
    peerId: string
    peer: Peer | undefined
    conversation?: Conversation
}

export function ConversationRow({
    peerId,
    peer,
    conversation,
}: ConversationRowProps): ReactElement {
    const { t } = useTranslation(["chat", "common"])
    const format = useFormat()
    const unsent = useChatQueueStore((state) => state.queue).filter(
        ({ toUserId }) => toUserId === peerId,
    )
    const last = unsent.at(-1) ?? conversation?.lastMessage
    const text = last?.text?.replace(/\s+/g, " ") || t("thread.image")
    const isTheirs = last && "senderId" in last && last.senderId === peerId
    const isCramped = useIsCramped()
    const total = conversation?.unreadCount ?? 0

    function renderWhen(): ReactElement {
        const isRefused = unsent.some(({ refusal }) => refusal)
        const isSent = conversation && unsent.length === 0
        return (
            <AppText variant="caption" color={isRefused ? "danger" : "muted"}>
                {isSent
                    ? format.recent(conversation.lastMessageAt)
                    : t(isRefused ? "state.refused" : "state.queued")}
            </AppText>
        )
    }

    return (
        <ListRow
            title={peer?.displayName ?? t("thread.title")}
            subtitle={isTheirs ? text : t("list.yours", { text })}
            subtitleLines={1}
            leading={<Avatar name={peer?.displayName} path={peer?.photoUrl} />}
            onPress={() => goTo("ChatThread", { userId: peerId })}
            trailing={
                <Stack gap="xs" align="flex-end">
                    {!isCramped && renderWhen()}
                    {total > 0 && (
                        <View
                            role="img"
                            aria-label={t("common:unread", { total })}
                        >
                            <CountBadge count={total} />
                        </View>
                    )}
                </Stack>
            }
        >
            {isCramped && renderWhen()}
        </ListRow>
    )
}
