import type { MediaKind } from "@avalado/contract/media/rules"

/** A file on the device, within the limits for its kind. */
export interface PickedFile {
    kind: MediaKind
    /** `file:` on phones and `blob:` on the web. Fit for an image's or a player's source. */
    uri: string
    name: string
    bytes: number
}

export interface Transfer {
    /** From 0 to 1. */
    onProgress?: (share: number) => void
    signal?: AbortSignal
}
