import { Readable } from "node:stream"
import { mediaErrors } from "@avalado/contract/media/errors"
import { isTooLong, type MediaPurpose } from "@avalado/contract/media/rules"
import { ApiError } from "../platform/errors"
import { freeingChunks } from "./garbage"
import { prepareImage } from "./images"
import { readAt, type Spooled } from "./spool"
import type { PreparedFile } from "./store"
import { openContainer, refuseVideo } from "./video/container"
import { cleanMp4 } from "./video/mp4"
import { cleanWebm } from "./video/webm"

const PDF_TAIL_BYTES = 4096

async function requireWholePdf({ file, bytes }: Spooled): Promise<void> {
    const start = Math.max(0, bytes - PDF_TAIL_BYTES)
    const tail = await readAt(file, start, PDF_TAIL_BYTES)
    if (!tail.includes("%%EOF")) throw new ApiError(mediaErrors.damaged_file)
}

async function cleanVideo({ file, bytes, format }: Spooled): Promise<number> {
    const clean = format === "webm" ? cleanWebm : cleanMp4
    const durationMs = await clean(openContainer(file, bytes)).catch(
        (error: unknown) => {
            // A table shorter than it claims makes a read fall off its buffer.
            if (error instanceof RangeError) refuseVideo()
            throw error
        },
    )
    if (!Number.isFinite(durationMs)) refuseVideo()
    if (isTooLong(durationMs)) throw new ApiError(mediaErrors.video_too_long)
    return Math.round(durationMs)
}

/** Checks an upload's content, and removes what must not be served. */
export async function prepareFile(
    spooled: Spooled,
    purpose: MediaPurpose,
): Promise<PreparedFile> {
    const { file, kind, format, bytes } = spooled
    if (kind === "image") {
        return prepareImage(await readAt(file, 0, bytes), purpose)
    }
    if (kind === "pdf") await requireWholePdf(spooled)
    return {
        kind,
        format,
        bytes,
        durationMs: kind === "video" ? await cleanVideo(spooled) : undefined,
        content: () =>
            Readable.from(freeingChunks(file.createReadStream({ start: 0 })), {
                objectMode: false,
            }),
    }
}
