import { mediaErrors } from "@avalado/contract/media/errors"
import type { MediaPurpose } from "@avalado/contract/media/rules"
import { ApiError } from "../platform/errors"
import { prepareImage } from "./images"
import { readAt, type Spooled } from "./spool"
import type { PreparedFile } from "./store"

const PDF_TAIL_BYTES = 4096

async function requireWholePdf({ file, bytes }: Spooled): Promise<void> {
    const start = Math.max(0, bytes - PDF_TAIL_BYTES)
    const tail = await readAt(file, start, PDF_TAIL_BYTES)
    if (!tail.includes("%%EOF")) throw new ApiError(mediaErrors.damaged_file)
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
    await requireWholePdf(spooled)
    return {
        kind,
        format,
        bytes,
        content: () => file.createReadStream({ start: 0 }),
    }
}
