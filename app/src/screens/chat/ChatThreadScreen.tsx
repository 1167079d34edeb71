import type { Peer } from "@avalado/contract/chat/schemas"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Avatar } from "../../components/common/Avatar"
import { Screen } from "../../components/common/Screen"
import { Touchable } from "../../components/common/Touchable"
import { ChatComposer } from "../../components/features/chat/ChatComposer"
import { MessageList } from "../../components/features/chat/MessageList"
import { SafetyActions } from "../../components/features/safety/SafetyActions"
import { SIZE } from "../../config/theme/tokens"
import { useThread } from "../../hooks/chat/useThread"
import { goTo, useParams } from "../../navigation/navigate"

export function ChatThreadScreen(): ReactElement {
    const { t } = useTranslation("chat")
    const userId = useParams<"ChatThread">().userId.toLowerCase()
    const thread = useThread(userId)
    const { peer, isGone } = thread

    function renderAvatar({
        displayName,
        photoUrl,
        isProfessional,
    }: Peer): ReactElement {
        const avatar = (
            <Avatar name={displayName} path={photoUrl} size={SIZE.touch} />
        )
        if (!isProfessional) return avatar
        return (
            <Touchable
                role="link"
                aria-label={t("thread.openProfile", { name: displayName })}
                onPress={() => goTo("Profile", { userId })}
            >
                {avatar}
            </Touchable>
        )
    }

    return (
        <Screen
            title={peer?.displayName ?? t("thread.title")}
            leading={peer && renderAvatar(peer)}
            actions={
                peer && (
                    <SafetyActions
                        userId={userId}
                        displayName={peer.displayName}
                    />
                )
            }
            offlineMessage={t("thread.offline")}
            footer={!isGone && <ChatComposer key={userId} peerId={userId} />}
            isFixed
            isFlush
        >
            <MessageList thread={thread} />
        </Screen>
    )
}
