import type { MediaPurpose } from "@avalado/contract/media/rules"
import { type Upload, UPLOAD_PATH } from "@avalado/contract/media/schemas"
import { requestSignedIn } from "../api/client"
import type { Transfer } from "./PickedFile"

export const DURATION_UNIT_MS = 1000

export async function blobAt(uri: string): Promise<Blob> {
    return (await fetch(uri)).blob()
}

export async function inspectFile(
    uri: string,
    headBytes: number,
): Promise<{ bytes: number; head: Uint8Array }> {
    const blob = await blobAt(uri)
    const head = await blob.slice(0, headBytes).arrayBuffer()
    return { bytes: blob.size, head: new Uint8Array(head) }
}

export function discardFile(uri: string): void {
    URL.revokeObjectURL(uri)
}

export async function sendFile(
    uri: string,
    purpose: MediaPurpose,
    { onProgress, signal }: Required<Transfer>,
): Promise<Upload> {
    const form = new FormData()
    form.append("purpose", purpose)
    form.append("file", await blobAt(uri))
    return requestSignedIn<Upload>({
        method: "POST",
        url: UPLOAD_PATH,
        data: form,
        timeout: 0,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        signal,
    })
}
