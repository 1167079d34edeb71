import type { MediaPurpose } from "@avalado/contract/media/rules"
import type { Upload } from "@avalado/contract/media/schemas"
import { unansweredError } from "../api/ApiError"
import { sendFile } from "./deviceFiles"
import type { PickedFile, Transfer } from "./PickedFile"

const STALL_MS = 15_000
// The last bytes may still be in the network's buffers, and the server then checks the file.
const ANSWER_MS = 60_000

/** Rejects with an ApiError. A large file may take long, so it times out only when it stops moving. */
export async function uploadFile(
    file: Pick<PickedFile, "uri">,
    purpose: MediaPurpose,
    { onProgress, signal }: Transfer = {},
): Promise<Upload> {
    const transfer = new AbortController()
    const abort = (): void => transfer.abort()
    let timer = setTimeout(abort, STALL_MS)
    signal?.addEventListener("abort", abort)
    if (signal?.aborted) abort()
    try {
        return await sendFile(file.uri, purpose, {
            signal: transfer.signal,
            onProgress(share) {
                clearTimeout(timer)
                timer = setTimeout(abort, share < 1 ? STALL_MS : ANSWER_MS)
                onProgress?.(share)
            },
        })
    } catch (error) {
        const hasStalled = transfer.signal.aborted && !signal?.aborted
        throw hasStalled ? unansweredError("timeout") : error
    } finally {
        clearTimeout(timer)
        signal?.removeEventListener("abort", abort)
    }
}
