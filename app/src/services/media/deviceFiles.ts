import type { MediaPurpose } from "@avalado/contract/media/rules"
import { type Upload, UPLOAD_PATH } from "@avalado/contract/media/schemas"
import { File, UploadType } from "expo-file-system"
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { i18n } from "../../i18n/i18n"
import { toApiError, unansweredError } from "../api/ApiError"
import { withAccessToken } from "../api/client"
import { serverUrl } from "../api/http"
import type { Transfer } from "./PickedFile"

/** Milliseconds in one unit of a picked video's `duration`. */
export const DURATION_UNIT_MS = 1

export async function inspectFile(
    uri: string,
    headBytes: number,
): Promise<{ bytes: number; head: Uint8Array }> {
    const file = new File(uri)
    const handle = file.open()
    try {
        return {
            bytes: file.size,
            head: handle.readBytes(Math.min(headBytes, file.size)),
        }
    } finally {
        handle.close()
    }
}

/** For the app's own copy of a picked file. The original is untouched. */
export function discardFile(uri: string): void {
    const file = new File(uri)
    if (file.exists) file.delete()
}

/** A proxy's error page is not JSON. */
function parseBody(text: string): unknown {
    try {
        return JSON.parse(text)
    } catch {
        return undefined
    }
}

function upload(
    uri: string,
    purpose: MediaPurpose,
    { onProgress, signal }: Required<Transfer>,
): Promise<Upload> {
    return withAccessToken(async (accessToken) => {
        const { status, body } = await new File(uri)
            .upload(serverUrl(UPLOAD_PATH), {
                uploadType: UploadType.MULTIPART,
                fieldName: "file",
                parameters: { purpose },
                headers: {
                    "Accept-Language": i18n.language,
                    Authorization: `Bearer ${accessToken}`,
                },
                // A background session waits for the network, where the person should get Retry.
                sessionType: "foreground",
                onProgress: ({ bytesSent, totalBytes }) =>
                    onProgress(bytesSent / totalBytes),
                signal,
            })
            .catch(() => Promise.reject(unansweredError("network")))
        const answer = parseBody(body)
        if (status >= 300 || !answer) throw toApiError(status, answer)
        return answer as Upload
    })
}

/** Keeps the screen on meanwhile: locking it would end the upload. */
export function sendFile(
    uri: string,
    purpose: MediaPurpose,
    transfer: Required<Transfer>,
): Promise<Upload> {
    // Android refuses both calls while the app has no window.
    activateKeepAwakeAsync(uri).catch(() => undefined)
    return upload(uri, purpose, transfer).finally(() =>
        deactivateKeepAwake(uri).catch(() => undefined),
    )
}
