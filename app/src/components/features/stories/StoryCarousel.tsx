import type { Story } from "@avalado/contract/posts/schemas"
import { type ReactElement, useEffect, useRef, useState } from "react"
import { type LayoutRectangle, StyleSheet, View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { Carousel, type CarouselRef } from "react-native-reanimated-carousel"
import { useReducedMotion } from "../../../hooks/useReducedMotion"

const SWIPE_START = 12

interface StoryCarouselProps {
    stories: Story[]
    index: number
    onSwipe: (index: number) => void
    renderStory: (story: Story) => ReactElement
}

export function StoryCarousel({
    stories,
    index,
    onSwipe,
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

    return (
        <GestureHandlerRootView style={styles.room}>
            <View
                style={styles.room}
                onLayout={({ nativeEvent }) =>
                    nativeEvent.layout.width > 0 && setRoom(nativeEvent.layout)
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
                        onSnapToItem={onSwipe}
                        renderItem={({ item }) => renderStory(item)}
                        style={size}
                    />
                )}
            </View>
        </GestureHandlerRootView>
    )
}

const styles = StyleSheet.create({ room: { flex: 1, overflow: "hidden" } })
