import type { Story } from "@avalado/contract/posts/schemas"
import { type ReactElement, useEffect, useRef, useState } from "react"
import { type LayoutRectangle, StyleSheet, View } from "react-native"
import {
    Gesture,
    GestureDetector,
    GestureHandlerRootView,
} from "react-native-gesture-handler"
import { Carousel, type CarouselRef } from "react-native-reanimated-carousel"
import { useReducedMotion } from "../../../hooks/useReducedMotion"

const SWIPE_START = 12
/** How long a flick carries on. However hard, it moves by one story. */
const FLICK_SECONDS = 0.2

interface StoryCarouselProps {
    stories: Story[]
    index: number
    /** By a swipe, or a tap: the left third goes back and the rest goes on. */
    onMove: (index: number) => void
    renderStory: (story: Story) => ReactElement
}

export function StoryCarousel({
    stories,
    index,
    onMove,
    renderStory,
}: StoryCarouselProps): ReactElement {
    const carousel = useRef<CarouselRef>(null)
    const [room, setRoom] = useState<LayoutRectangle>()
    const size = room && { width: room.width, height: room.height }
    const isMotionReduced = useReducedMotion()

    useEffect(() => {
        if (carousel.current?.getCurrentIndex() !== index)
            carousel.current?.scrollTo({ index, animated: false })
    }, [index])

    const tap = Gesture.Tap()
        .runOnJS(true)
        // A PDF's card is itself a button.
        .enabled(stories[index]?.type !== "pdf")
        .maxDistance(SWIPE_START)
        .onEnd(
            ({ x }, isTap) =>
                isTap && onMove(index + (x < (room?.width ?? 0) / 3 ? -1 : 1)),
        )

    return (
        <GestureHandlerRootView style={styles.room}>
            <GestureDetector gesture={tap} touchAction="pan-y">
                <View
                    style={styles.room}
                    onLayout={({ nativeEvent }) =>
                        nativeEvent.layout.width > 0 &&
                        setRoom(nativeEvent.layout)
                    }
                >
                    {size && (
                        <Carousel
                            key={stories.length}
                            ref={carousel}
                            data={stories}
                            keyExtractor={({ id }) => id}
                            defaultIndex={index}
                            loop={false}
                            renderWindowSize={3}
                            animation={{
                                type: "timing",
                                duration: isMotionReduced ? 0 : 200,
                            }}
                            // A vertical drag scrolls a long text card.
                            onConfigurePanGesture={(pan) =>
                                pan.activeOffsetX([-SWIPE_START, SWIPE_START])
                            }
                            // The default mode springs back from any drag that stops before it is let go.
                            snapMode="nearest"
                            snapMomentum={FLICK_SECONDS}
                            onSnapToItem={(reached) =>
                                onMove(index + Math.sign(reached - index))
                            }
                            renderItem={({ item }) => renderStory(item)}
                            style={size}
                        />
                    )}
                </View>
            </GestureDetector>
        </GestureHandlerRootView>
    )
}

const styles = StyleSheet.create({ room: { flex: 1, overflow: "hidden" } })
