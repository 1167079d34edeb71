import { MESSAGE_LENGTH } from "@avalado/contract/chat/schemas"
import { tidyParagraph } from "@avalado/contract/core/text"
import { useTranslation } from "react-i18next"
import {
    readChatDraft,
    setChatDraft,
    useChatDraftStore,
} from "../../store/chatDraftStore"
import {
    MOST_QUEUED,
    queueMessage,
    useChatQueueStore,
} from "../../store/chatQueueStore"
import { useAskForNotifications } from "./useAskForNotifications"
import { type ChatPhoto, useChatPhoto } from "./useChatPhoto"

export interface ChatComposing {
    draft: string
    setDraft(text: string): void
    photo: ChatPhoto
    /** Why what is typed cannot be sent. */
    complaint: string | null
    canSend: boolean
    send(): Promise<void>
}

export function useChatComposer(peerId: string): ChatComposing {
    const { t } = useTranslation("chat")
    const draft = useChatDraftStore(({ drafts }) => drafts[peerId] ?? "")
    const isQueueFull = useChatQueueStore(
        ({ queue }) => queue.length >= MOST_QUEUED,
    )
    const photo = useChatPhoto()
    const askForNotifications = useAskForNotifications()

    const { length } = [...tidyParagraph(draft)]
    const extra = length - MESSAGE_LENGTH
    let complaint = isQueueFull ? t("composer.queueFull") : null
    if (extra > 0)
        complaint = t("composer.tooLong", { most: MESSAGE_LENGTH, extra })
    const canSend =
        (length > 0 || !!photo.file) && !complaint && photo.progress === null

    /** What was typed after `typed`, during an upload, stays in the field. */
    function queue(typed: string, mediaUrl?: string): void {
        const text = tidyParagraph(typed)
        if (!text && !mediaUrl) return
        queueMessage({ toUserId: peerId, text: text || undefined, mediaUrl })
        setChatDraft(
            peerId,
            readChatDraft(peerId).replace(typed, "").trimStart(),
        )
        askForNotifications()
    }

    return {
        draft,
        setDraft: (text) => setChatDraft(peerId, text),
        photo,
        complaint,
        canSend,
        async send() {
            if (!canSend) return
            // From the store, so that a second tap in the same instant finds it empty.
            const typed = readChatDraft(peerId)
            if (photo.file) {
                const url = await photo.upload()
                if (url) queue(typed, url)
            } else {
                photo.detach()
                queue(typed)
            }
        },
    }
}
