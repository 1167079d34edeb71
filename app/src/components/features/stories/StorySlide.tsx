import type { Story } from "@avalado/contract/posts/schemas"
import type { ReactElement } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import { goTo } from "../../../navigation/navigate"
import { SCROLL_PROPS } from "../../common/scrollProps"
import { Touchable } from "../../common/Touchable"
import { PostMedia } from "../posts/PostMedia"
import { PostPreview } from "../posts/PostPreview"
import { TextCard } from "../posts/TextCard"

interface StorySlideProps {
    story: Story
    isCurrent: boolean
    isRunning: boolean
    onImageLoad: () => void
    onVideoEnd: () => void
}

export function StorySlide({
    story,
    isCurrent,
    isRunning,
    onImageLoad,
    onVideoEnd,
}: StorySlideProps): ReactElement {
    if (story.type === "image" || (story.type === "video" && isCurrent)) {
        return (
            <View style={styles.media}>
                <PostMedia
                    post={story}
                    isPlaying={isRunning}
                    onImageLoad={onImageLoad}
                    onEnd={onVideoEnd}
                />
            </View>
        )
    }
    return (
        <ScrollView
            {...SCROLL_PROPS}
            tabIndex={isCurrent ? 0 : -1}
            contentContainerStyle={styles.card}
        >
            {story.type === "text_card" ? (
                <TextCard text={story.text ?? ""} />
            ) : (
                <Touchable
                    isDisabled={!isCurrent}
                    onPress={() => goTo("Post", { postId: story.id })}
                >
                    <PostPreview post={story} />
                </Touchable>
            )}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    media: { flex: 1, justifyContent: "center" },
    card: { flexGrow: 1, justifyContent: "center", padding: SPACE.side },
})
