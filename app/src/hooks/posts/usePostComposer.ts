import { check, localizeFields } from "@avalado/contract/core/issues"
import { postApi } from "@avalado/contract/posts/endpoints"
import type { PostType, Surface } from "@avalado/contract/posts/rules"
import { postInput } from "@avalado/contract/posts/schemas"
import { useNavigation } from "@react-navigation/native"
import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { goBack } from "../../navigation/navigate"
import { describeError } from "../../services/api/ApiError"
import { invalidate } from "../../services/api/queryClient"
import type { PickedFile } from "../../services/media/PickedFile"
import {
    clearDraft,
    publishDraft,
    slotOf,
    toPostInput,
} from "../../services/posts/publishDraft"
import { askToConfirm, showToast } from "../../store/overlayStore"
import { type PostDraft, usePostDraftStore } from "../../store/postDraftStore"
import { useKeptFile } from "../media/useKeptFile"
import { useLanguage } from "../useLanguage"
import { useLeaveQuestion } from "../useLeaveQuestion"

export interface PostComposer {
    draft: PostDraft
    file: PickedFile | null
    /** By field, once Publish has been pressed. */
    errors: Record<string, string>
    /** Why the last attempt failed. */
    failure: string | null
    /** How many times Publish has found a field wrong. */
    refusals: number
    /** From 0 to 1 while publishing, otherwise null. */
    progress: number | null
    isUploading: boolean
    write: (change: Partial<Pick<PostDraft, "text" | "caption">>) => void
    setType: (type: PostType) => void
    setFile: (file: PickedFile | null) => Promise<void>
    publish: () => Promise<void>
    cancel: () => void
    discard: () => Promise<void>
}

export function usePostComposer(surface: Surface): PostComposer {
    const { t } = useTranslation(["posts", "common"])
    const language = useLanguage()
    const navigation = useNavigation()
    const draft = usePostDraftStore()
    const kept = useKeptFile(slotOf(draft.type))
    const [wasTried, setWasTried] = useState(false)
    const [refusals, setRefusals] = useState(0)
    const [failure, setFailure] = useState<string | null>(null)
    const [progress, setProgress] = useState<number | null>(null)
    const transfer = useRef<AbortController>(undefined)
    const isUploading =
        progress !== null && !!kept.file && !draft.uploaded && !!draft.attempt

    useEffect(() => () => transfer.current?.abort(), [])
    useLeaveQuestion(isUploading, () =>
        askToConfirm({
            title: t("composer.leaveQuestion"),
            message: t("composer.leaveWarning"),
            confirmLabel: t("composer.leave"),
            cancelLabel: t("composer.stay"),
        }),
    )

    // The file has no URL yet, so its kind stands in for one.
    const checked = check(postInput, {
        ...toPostInput(draft, surface),
        mediaUrl: kept.file?.kind,
    })

    function startAnew(change?: Partial<PostDraft>): void {
        usePostDraftStore.setState({ ...change, uploaded: null, attempt: null })
        setWasTried(false)
        setFailure(null)
    }

    async function publish(): Promise<void> {
        if (kept.isLoading) return
        setWasTried(true)
        if (!checked.isValid) return setRefusals(refusals + 1)
        transfer.current = new AbortController()
        const { signal } = transfer.current
        setWasTried(false)
        setFailure(null)
        setProgress(0)
        try {
            await publishDraft(surface, kept.file, {
                signal,
                onProgress: setProgress,
            })
            void invalidate(postApi.feed, postApi.stories, postApi.byAuthor)
            showToast(t(`composer.published.${surface}`))
            if (navigation.isFocused()) goBack()
        } catch (error) {
            if (!signal.aborted) setFailure(describeError(error))
        } finally {
            setProgress(null)
        }
    }

    async function discard(): Promise<void> {
        const isSure = await askToConfirm({
            title: t("composer.discard"),
            message: t("composer.discardWarning"),
            confirmLabel: t("common:discard.confirm"),
            isDestructive: true,
        })
        if (!isSure) return
        await clearDraft()
        goBack()
    }

    return {
        draft,
        file: kept.file,
        errors:
            wasTried && !checked.isValid
                ? localizeFields(checked.fields, language)
                : {},
        failure,
        refusals,
        progress,
        isUploading,
        write: (change) => usePostDraftStore.setState(change),
        setType(type) {
            if (type !== draft.type) startAnew({ type })
        },
        setFile(file) {
            startAnew()
            return file ? kept.keep(file) : kept.forget()
        },
        publish,
        cancel() {
            transfer.current?.abort()
            startAnew()
        },
        discard,
    }
}
