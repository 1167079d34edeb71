export const MEDIA_PURPOSES = ["avatar", "post", "chat", "id_document"] as const
export type MediaPurpose = (typeof MEDIA_PURPOSES)[number]

export const MEDIA_KINDS = ["image", "video", "pdf"] as const
export type MediaKind = (typeof MEDIA_KINDS)[number]

export const MEGABYTE = 1024 * 1024

export const MOST_MEGABYTES = { image: 10, video: 100, pdf: 20 } as const
export const MOST_VIDEO_SECONDS = 60
export const MOST_IMAGE_MEGAPIXELS = 64
/** Below this many pixels on the short side, staff cannot read an ID. */
export const LEAST_ID_SIDE = 300

export function isOversize(kind: MediaKind, bytes: number): boolean {
    return bytes > MOST_MEGABYTES[kind] * MEGABYTE
}

/** Rounded as players show it: a camera stopped at 60 s writes a few frames more. */
export function isTooLong(durationMs: number): boolean {
    return Math.round(durationMs / 1000) > MOST_VIDEO_SECONDS
}

export function kindsFor(purpose: MediaPurpose): readonly MediaKind[] {
    return purpose === "post" ? MEDIA_KINDS : ["image"]
}
