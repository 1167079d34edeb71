import { addHours } from "date-fns/addHours"

export const SURFACES = ["feed", "story"] as const
export type Surface = (typeof SURFACES)[number]

export const POST_TYPES = ["image", "video", "pdf", "text_card"] as const
export type PostType = (typeof POST_TYPES)[number]

export const POST_LIMITS = {
    textLength: 500,
    captionLength: 1000,
    impressionsAtOnce: 50,
    follows: 2000,
} as const

const STORY_HOURS = 24

export function expiryOf(surface: Surface, createdAt: Date): Date | null {
    return surface === "story" ? addHours(createdAt, STORY_HOURS) : null
}

/** A story created at or before this instant has expired. */
export function storyCutoff(now: Date): Date {
    return addHours(now, -STORY_HOURS)
}
