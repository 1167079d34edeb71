import type { Story } from "@avalado/contract/posts/schemas"
import type { PersonSummary } from "@avalado/contract/profiles/schemas"
import { isAfter } from "date-fns/isAfter"

export interface StoryGroup {
    author: PersonSummary
    /** Oldest first, as they are told. */
    stories: Story[]
    isOwn: boolean
    hasUnseen: boolean
}

/** Takes stories newest first. The viewer's own come first, then authors with something unseen. */
export function groupStories(
    stories: Story[],
    viewerId: string,
    now: Date,
): StoryGroup[] {
    const groups = new Map<string, StoryGroup>()
    for (const story of stories) {
        // A list that was loaded before the story expired may still be on screen.
        if (story.expiresAt && !isAfter(story.expiresAt, now)) continue
        const { author, authorId } = story
        const isOwn = authorId === viewerId
        const group = groups.get(authorId) ?? {
            author,
            stories: [],
            isOwn,
            hasUnseen: false,
        }
        group.stories.unshift(story)
        group.hasUnseen ||= !isOwn && !story.isSeen
        groups.set(authorId, group)
    }
    const rankOf = ({ isOwn, hasUnseen }: StoryGroup): number =>
        isOwn ? 0 : hasUnseen ? 1 : 2
    return [...groups.values()].sort((a, b) => rankOf(a) - rankOf(b))
}
