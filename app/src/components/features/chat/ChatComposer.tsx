import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import { useChatComposer } from "../../../hooks/chat/useChatComposer"
import { useIsConnected } from "../../../hooks/chat/useIsConnected"
import { useIsOnline } from "../../../hooks/useIsOnline"
import { useChatQueueStore } from "../../../store/chatQueueStore"
import { Button } from "../../common/Button"
import { IconButton } from "../../common/IconButton"
import { InlineAlert } from "../../common/InlineAlert"
import { OfflineNotice } from "../../common/OfflineNotice"
import { Row } from "../../common/Row"
import { PickerNotice } from "../media/PickerNotice"
import { AttachedPhoto } from "./AttachedPhoto"
import { MessageField } from "./MessageField"

export function ChatComposer({ peerId }: { peerId: string }): ReactElement {
    const { t } = useTranslation(["chat", "common"])
    const composer = useChatComposer(peerId)
    const isOnline = useIsOnline()
    const isWaiting = useChatQueueStore(({ queue }) =>
        queue.some(({ toUserId, refusal }) => toUserId === peerId && !refusal),
    )
    const isCutOff = !useIsConnected() && isOnline && isWaiting
    const { file, progress, pickProblem, uploadError, attach, detach } =
        composer.photo
    // Not awaited: a text is queued at once, and an upload shows its own progress.
    const send = (): void => void composer.send()

    return (
        <>
            {isCutOff && (
                <InlineAlert
                    tone="warning"
                    icon="cloud-off-outline"
                    message={t("thread.reconnecting")}
                />
            )}
            <PickerNotice problem={pickProblem} />
            <InlineAlert tone="danger" message={composer.complaint} />
            <InlineAlert
                tone="danger"
                message={uploadError}
                action={
                    <Button
                        variant="link"
                        label={t("common:retry")}
                        onPress={send}
                    />
                }
            />
            {file && <OfflineNotice message={t("composer.photoOffline")} />}
            {file && (
                <AttachedPhoto
                    uri={file.uri}
                    progress={progress}
                    onRemove={detach}
                />
            )}
            <Row gap="xs" align="flex-end" style={styles.row}>
                <IconButton
                    icon="image-outline"
                    label={t("composer.attach")}
                    isDisabled={!isOnline || progress !== null}
                    onPress={attach}
                />
                <MessageField
                    value={composer.draft}
                    onChange={composer.setDraft}
                    onSubmit={send}
                />
                <IconButton
                    icon="send"
                    variant="filled"
                    label={t("composer.send")}
                    isDisabled={!composer.canSend || (!!file && !isOnline)}
                    onPress={send}
                    style={styles.send}
                />
            </Row>
        </>
    )
}

const styles = StyleSheet.create({
    row: { marginLeft: -10 },
    send: { marginLeft: SPACE.xs },
})
