import { MESSAGE_LENGTH } from "@avalado/contract/chat/schemas"
import { tidyParagraph } from "@avalado/contract/core/text"
import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { describeError } from "../../services/api/ApiError"
import type { PickedFile } from "../../services/media/PickedFile"
import { uploadFile } from "../../services/media/uploadFile"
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
import { askToConfirm } from "../../store/overlayStore"
import { type PickProblem, usePicker } from "../media/usePicker"
import { useLeaveQuestion } from "../useLeaveQuestion"
import { useAskForNotifications } from "./useAskForNotifications"

export interface ChatComposing {
    draft: string
    setDraft(text: string): void
    photo: PickedFile | null
    attach(): Promise<void>
    detach(): void
    pickProblem: PickProblem | null
    /** From 0 to 1 while the photo uploads, otherwise null. */
    progress: number | null
    uploadError: string | null
    /** Why what is typed cannot be sent. */
    complaint: string | null
    canSend: boolean
    send(): Promise<void>
}

export function useChatComposer(peerId: string): ChatComposing {
    const { t } = useTranslation(["chat", "common"])
    const draft = useChatDraftStore(({ drafts }) => drafts[peerId] ?? "")
    const isQueueFull = useChatQueueStore(
        ({ queue }) => queue.length >= MOST_QUEUED,
    )
    const [photo, setPhoto] = useState<PickedFile | null>(null)
    const [progress, setProgress] = useState<number | null>(null)
    const [uploadError, setUploadError] = useState<string | null>(null)
    const transfer = useRef<AbortController>(undefined)
    const picker = usePicker()
    const askForNotifications = useAskForNotifications()

    // Also at sign-out, so that the photo never joins the next account's queue.
    useEffect(() => () => transfer.current?.abort(), [])
    useLeaveQuestion(!!photo, () =>
        askToConfirm({
            title: t("composer.leaveQuestion"),
            confirmLabel: t("common:discard.confirm"),
            cancelLabel: t("composer.stay"),
            isDestructive: true,
        }),
    )

    const { length } = [...tidyParagraph(draft)]
    const extra = length - MESSAGE_LENGTH
    let complaint = isQueueFull ? t("composer.queueFull") : null
    if (extra > 0)
        complaint = t("composer.tooLong", { most: MESSAGE_LENGTH, extra })
    const canSend = (length > 0 || !!photo) && !complaint && progress === null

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

    async function sendPhoto(file: PickedFile, typed: string): Promise<void> {
        if (transfer.current) return
        const { signal } = (transfer.current = new AbortController())
        setUploadError(null)
        setProgress(0)
        try {
            const { url } = await uploadFile(file, "chat", {
                onProgress: setProgress,
                signal,
            })
            queue(typed, url)
            setPhoto(null)
        } catch (error) {
            if (!signal.aborted) setUploadError(describeError(error))
        } finally {
            transfer.current = undefined
            setProgress(null)
        }
    }

    return {
        draft,
        setDraft: (text) => setChatDraft(peerId, text),
        photo,
        async attach() {
            const picked = await picker.pick({ purpose: "chat" })
            if (!picked) return
            setPhoto(picked)
            setUploadError(null)
        },
        detach() {
            transfer.current?.abort()
            setPhoto(null)
            setUploadError(null)
        },
        pickProblem: picker.problem,
        progress,
        uploadError,
        complaint,
        canSend,
        async send() {
            if (!canSend) return
            picker.clearProblem()
            // From the store, so that a second tap in the same instant finds it empty.
            const typed = readChatDraft(peerId)
            if (photo) await sendPhoto(photo, typed)
            else queue(typed)
        },
    }
}
