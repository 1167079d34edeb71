import { MEGABYTE } from "@avalado/contract/media/rules"
import type { PostType } from "@avalado/contract/posts/rules"
import type { IconName } from "../../common/Icon"

export const TYPE_ICONS: Record<PostType, IconName> = {
    image: "image-outline",
    video: "play-box-outline",
    pdf: "file-pdf-box",
    text_card: "card-text-outline",
}

export function describeSize(bytes: number): string {
    return bytes < MEGABYTE
        ? `${Math.ceil(bytes / 1024)} KB`
        : `${(bytes / MEGABYTE).toFixed(1)} MB`
}

/** As in 0:45. */
export function describeLength(durationMs: number): string {
    const seconds = Math.max(1, Math.round(durationMs / 1000))
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`
}
