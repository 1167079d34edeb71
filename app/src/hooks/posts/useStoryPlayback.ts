import { postApi } from "@avalado/contract/posts/endpoints"
import type { Story } from "@avalado/contract/posts/schemas"
import { useIsFocused } from "@react-navigation/native"
import { useEffect, useState } from "react"
import { goBack } from "../../navigation/navigate"
import { invalidate } from "../../services/api/queryClient"
import {
    reportImpression,
    sendImpressions,
} from "../../services/posts/impressions"
import { useOverlayStore } from "../../store/overlayStore"
import { useSafetyStore } from "../../store/safetyStore"
import type { StoryGroup } from "../../utils/storyGroups"
import { useIsAppActive } from "../useIsAppActive"
import { useReducedMotion } from "../useReducedMotion"

export interface StoryPlayback {
    stories: Story[]
    index: number
    isPaused: boolean
    /** Not paused, in front, and with nothing open over it. */
    isRunning: boolean
    togglePause: () => void
    /** Past the last story, it leaves the viewer. */
    show: (index: number) => void
}

/** Plays every author's stories in turn, from the first unseen one of `first`. */
export function useStoryPlayback(
    groups: StoryGroup[],
    first: StoryGroup | undefined,
): StoryPlayback {
    // Fixed on opening: seeing a story changes the row's order, and must not move the viewer.
    const [order] = useState(() =>
        groups.flatMap(({ stories }) => stories.map(({ id }) => id)),
    )
    const [wanted, setWanted] = useState(() => {
        const unseen = first?.stories.find(({ isSeen }) => !isSeen)
        return order.indexOf((unseen ?? first?.stories[0])?.id ?? "")
    })
    const [isPaused, setIsPaused] = useState(useReducedMotion())
    const isFocused = useIsFocused()
    const isActive = useIsAppActive()
    const isReporting = useSafetyStore(({ subject }) => subject !== null)
    const isAsking = useOverlayStore(({ question }) => question !== null)

    const live = new Map(
        groups
            .flatMap(({ stories }) => stories)
            .map((story) => [story.id, story]),
    )
    const stories = wanted < 0 ? [] : order.flatMap((id) => live.get(id) ?? [])
    // A place in `order`, so that an earlier story's expiry skips nothing.
    const liveBefore = order.slice(0, wanted).filter((id) => live.has(id))
    const index = Math.min(liveBefore.length, stories.length - 1)
    const shownId = stories[index]?.id

    useEffect(() => {
        if (shownId) reportImpression(shownId)
    }, [shownId])

    useEffect(
        () => () =>
            void sendImpressions().then(() => invalidate(postApi.stories)),
        [],
    )

    return {
        stories,
        index,
        isPaused,
        isRunning:
            isFocused && isActive && !isPaused && !isReporting && !isAsking,
        togglePause: () => setIsPaused(!isPaused),
        show(next) {
            const story = stories[Math.max(next, 0)]
            if (story) setWanted(order.indexOf(story.id))
            else if (isFocused) goBack()
        },
    }
}
