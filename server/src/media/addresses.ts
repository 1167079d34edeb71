import { idSchema } from "@avalado/contract/core/fields"
import type { Upload } from "@avalado/contract/media/schemas"
import { ID_DOCUMENT_PREFIX, MEDIA_PREFIX } from "@avalado/contract/media/urls"
import type { MediaRow } from "./tables"

export function urlOf({ id, purpose, format }: MediaRow): string {
    return purpose === "id_document"
        ? ID_DOCUMENT_PREFIX + id
        : `${MEDIA_PREFIX}${id}.${format}`
}

/** Undefined for text that is no media URL. */
export function idIn(url: string): string | undefined {
    return idSchema.safeParse(url.match(/^\/[a-z-]+\/([^./?]+)/)?.[1]).data
}

export function storageKeys(id: string): { full: string; thumbnail: string } {
    const full = `${id.slice(0, 2)}/${id}`
    return { full, thumbnail: `${full}.thumb` }
}

export function toUpload(row: MediaRow): Upload {
    const { kind, bytes, width, height, durationMs } = row
    return { url: urlOf(row), kind, bytes, width, height, durationMs }
}
