import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { describeError } from "../../services/api/ApiError"
import { discardFile } from "../../services/media/deviceFiles"
import type { PickedFile } from "../../services/media/PickedFile"
import { uploadFile } from "../../services/media/uploadFile"
import { askToConfirm } from "../../store/overlayStore"
import { type PickProblem, usePicker } from "../media/usePicker"
import { useLeaveQuestion } from "../useLeaveQuestion"

export interface ChatPhoto {
    file: PickedFile | null
    pickProblem: PickProblem | null
    /** From 0 to 1 while it uploads, otherwise null. */
    progress: number | null
    uploadError: string | null
    attach(): Promise<void>
    /** Also clears a problem of the last pick. */
    detach(): void
    /** Gives its URL and detaches it. After a failure it stays attached. */
    upload(): Promise<string | undefined>
}

/** The photo of the message being written. */
export function useChatPhoto(): ChatPhoto {
    const { t } = useTranslation(["chat", "common"])
    const [file, setFile] = useState<PickedFile | null>(null)
    const [progress, setProgress] = useState<number | null>(null)
    const [uploadError, setUploadError] = useState<string | null>(null)
    const transfer = useRef<AbortController>(undefined)
    const picker = usePicker()

    // Neither the upload nor the app's copy outlasts the thread, or the sign-in.
    useEffect(() => {
        if (!file) return
        return () => {
            transfer.current?.abort()
            discardFile(file.uri)
        }
    }, [file])

    useLeaveQuestion(!!file, () =>
        askToConfirm({
            title: t("composer.leaveQuestion"),
            confirmLabel: t("common:discard.confirm"),
            cancelLabel: t("composer.stay"),
            isDestructive: true,
        }),
    )

    function replace(next: PickedFile | null): void {
        picker.clearProblem()
        setUploadError(null)
        setFile(next)
    }

    async function upload(): Promise<string | undefined> {
        if (!file || transfer.current) return
        const { signal } = (transfer.current = new AbortController())
        setUploadError(null)
        setProgress(0)
        try {
            const { url } = await uploadFile(file, "chat", {
                onProgress: setProgress,
                signal,
            })
            replace(null)
            return url
        } catch (error) {
            if (!signal.aborted) setUploadError(describeError(error))
        } finally {
            transfer.current = undefined
            setProgress(null)
        }
    }

    return {
        file,
        pickProblem: picker.problem,
        progress,
        uploadError,
        async attach() {
            const picked = await picker.pick({ purpose: "chat" })
            if (picked) replace(picked)
        },
        detach: () => replace(null),
        upload,
    }
}
