import type { Credential } from "@avalado/contract/verification/credentials"
import { credentialApi } from "@avalado/contract/verification/endpoints"
import {
    type IdPage,
    type IdType,
    pagesOf,
} from "@avalado/contract/verification/rules"
import { useRef, useState } from "react"
import { hasCode } from "../../services/api/ApiError"
import type { PickedFile } from "../../services/media/PickedFile"
import { uploadFile } from "../../services/media/uploadFile"
import { useIdentityDraftStore } from "../../store/identityDraftStore"
import { type KeptFile, useKeptFile } from "../media/useKeptFile"
import { useApiQuery } from "../useApiQuery"
import { useCredentialSubmission } from "./useCredentialSubmission"

export interface PageDraft extends KeptFile {
    page: IdPage
    isOptional: boolean
}

export interface IdentityCapture {
    idType: IdType
    pages: PageDraft[]
    /** The ID that this one corrects. */
    rejected: Credential | undefined
    progress: { current: number; total: number; share: number } | null
    failure: unknown
    submit: () => Promise<void>
}

export function useIdentityCapture(): IdentityCapture {
    const rejected = useApiQuery(
        credentialApi.mine,
        {},
    ).data?.credentials.findLast(
        ({ kind, state }) => kind === "identity" && state === "rejected",
    )
    const idType =
        useIdentityDraftStore((draft) => draft.idType) ??
        rejected?.idType ??
        "ine"
    const kept = {
        front: useKeptFile("id.front"),
        back: useKeptFile("id.back"),
        selfie: useKeptFile("id.selfie"),
    }
    const pages = pagesOf(idType).map((page) => ({
        ...kept[page],
        page,
        isOptional:
            page === "selfie" && rejected?.rejectReason !== "selfie_required",
    }))
    const send = useCredentialSubmission()
    // Retry sends only the photos that did not arrive.
    const uploaded = useRef(new Map<string, string>())
    const [progress, setProgress] = useState<IdentityCapture["progress"]>(null)
    const [failure, setFailure] = useState<unknown>()

    async function uploadAll(files: PickedFile[]): Promise<string[]> {
        const total = files.length
        for (const [index, file] of files.entries()) {
            const onProgress = (part: number): void =>
                setProgress({
                    current: index + 1,
                    total,
                    share: (index + part) / total,
                })
            onProgress(0)
            if (uploaded.current.has(file.uri)) continue
            const { url } = await uploadFile(file, "id_document", {
                onProgress,
            })
            uploaded.current.set(file.uri, url)
        }
        return files.map(({ uri }) => uploaded.current.get(uri)!)
    }

    async function submit(): Promise<void> {
        setFailure(undefined)
        try {
            const docUrls = await uploadAll(
                pages.flatMap(({ file }) => file ?? []),
            )
            await send({ kind: "identity", idType, docUrls })
            await Promise.all(Object.values(kept).map((each) => each.forget()))
            useIdentityDraftStore.setState(
                useIdentityDraftStore.getInitialState(),
            )
        } catch (error) {
            // An upload that waited too long is gone from the server.
            if (hasCode(error, "invalid_input")) uploaded.current.clear()
            setFailure(error)
        } finally {
            setProgress(null)
        }
    }

    return { idType, pages, rejected, progress, failure, submit }
}
