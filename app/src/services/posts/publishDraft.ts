import { MEDIA_KINDS } from "@avalado/contract/media/rules"
import { postApi } from "@avalado/contract/posts/endpoints"
import type { Surface } from "@avalado/contract/posts/rules"
import type { PostInput } from "@avalado/contract/posts/schemas"
import { randomUUID } from "expo-crypto"
import { type PostDraft, usePostDraftStore } from "../../store/postDraftStore"
import { ApiError } from "../api/ApiError"
import { callApi } from "../api/client"
import { discardFile } from "../media/deviceFiles"
import { forgetFile } from "../media/keptFiles"
import { makePoster } from "../media/makePoster"
import type { PickedFile, Transfer } from "../media/PickedFile"
import { uploadFile } from "../media/uploadFile"

export function slotOf(kind: string): string {
    return `post.${kind}`
}

export function toPostInput(
    { type, text, caption }: PostDraft,
    surface: Surface,
): PostInput {
    return { surface, type, caption, text: type === "text_card" ? text : null }
}

export async function clearDraft(): Promise<void> {
    usePostDraftStore.setState(usePostDraftStore.getInitialState())
    await Promise.all(MEDIA_KINDS.map((kind) => forgetFile(slotOf(kind))))
}

/** A video that this device cannot draw is published without a poster. */
async function uploadPoster(
    file: PickedFile,
    { signal }: Transfer,
): Promise<string | undefined> {
    const uri = await makePoster(file.uri).catch(() => undefined)
    if (!uri) return undefined
    try {
        return (await uploadFile({ uri }, "post", { signal })).url
    } finally {
        discardFile(uri)
    }
}

async function uploadDraftFile(
    file: PickedFile,
    transfer: Transfer,
): Promise<PostDraft["uploaded"]> {
    const posterUrl =
        file.kind === "video" ? await uploadPoster(file, transfer) : undefined
    const { url } = await uploadFile(file, "post", transfer)
    const uploaded = { mediaUrl: url, posterUrl }
    usePostDraftStore.setState({ uploaded })
    return uploaded
}

/** Each step is saved as it ends, so that a retry goes on from there, after a restart too. */
export async function publishDraft(
    surface: Surface,
    file: PickedFile | null,
    transfer: Transfer,
): Promise<void> {
    const draft = usePostDraftStore.getState()
    const key = draft.attempt?.key ?? randomUUID()
    usePostDraftStore.setState({ attempt: { key, surface } })
    const uploaded =
        file && (draft.uploaded ?? (await uploadDraftFile(file, transfer)))
    try {
        await callApi(
            postApi.publish,
            { body: { ...toPostInput(draft, surface), ...uploaded } },
            { idempotencyKey: key },
        )
    } catch (error) {
        // The server drops an unused upload after a day.
        const isUploadGone =
            error instanceof ApiError &&
            (error.fields.mediaUrl ?? error.fields.posterUrl)
        if (!isUploadGone || !draft.uploaded) throw error
        usePostDraftStore.setState({ uploaded: null })
        return publishDraft(surface, file, transfer)
    }
    await clearDraft()
}
