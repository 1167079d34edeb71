import { StatusBar } from "expo-status-bar"
import { useIsFocused } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { SIZE, SPACE } from "../../../config/theme/tokens"
import { useStoryPlayback } from "../../../hooks/posts/useStoryPlayback"
import { createStyles } from "../../../hooks/useTheme"
import { goBack } from "../../../navigation/navigate"
import type { StoryGroup } from "../../../utils/storyGroups"
import { AppText } from "../../common/AppText"
import { EmptyState } from "../../common/EmptyState"
import { IconButton } from "../../common/IconButton"
import { Row } from "../../common/Row"
import { Screen } from "../../common/Screen"
import { Stack } from "../../common/Stack"
import { PostByline } from "../posts/PostByline"
import { StoryCarousel } from "./StoryCarousel"
import { StoryProgress } from "./StoryProgress"
import { StorySlide } from "./StorySlide"

interface StoryViewerProps {
    groups: StoryGroup[]
    authorId: string
}

export function StoryViewer({
    groups,
    authorId,
}: StoryViewerProps): ReactElement {
    const { t } = useTranslation(["posts", "common"])
    const styles = useStyles()
    const { top, bottom } = useSafeAreaInsets()
    const isFocused = useIsFocused()
    const { stories, index, isPaused, isRunning, togglePause, show } =
        useStoryPlayback(
            groups,
            groups.find(({ author }) => author.userId === authorId),
        )
    const [loadedIds, setLoadedIds] = useState<string[]>([])
    const story = stories[index]
    const showNext = (): void => show(index + 1)

    if (!story) {
        return (
            <Screen title={t("stories.title")}>
                <EmptyState
                    icon="timer-sand-complete"
                    message={t("stories.gone")}
                />
            </Screen>
        )
    }

    const safeArea = {
        paddingTop: top + SPACE.ms,
        paddingBottom: bottom + SPACE.ms,
    }
    return (
        <View role="main" style={[styles.stage, safeArea]}>
            {isFocused && <StatusBar style="light" />}
            <View style={styles.column}>
                <Stack inset gap="sm">
                    <StoryProgress
                        key={story.id}
                        story={story}
                        siblings={stories.filter(
                            (other) => other.authorId === story.authorId,
                        )}
                        isRunning={
                            isRunning &&
                            (story.type !== "image" ||
                                loadedIds.includes(story.id))
                        }
                        // A video ends by itself, later than its length when it has had to wait.
                        onEnd={story.type === "video" ? undefined : showNext}
                    />
                    <PostByline
                        post={story}
                        isOnStage
                        onDeleted={stories.length === 1 ? goBack : undefined}
                    >
                        <IconButton
                            icon="close"
                            label={t("common:close")}
                            color="onFill"
                            onPress={goBack}
                        />
                    </PostByline>
                </Stack>
                <StoryCarousel
                    stories={stories}
                    index={index}
                    onMove={show}
                    renderStory={(slide) => (
                        <StorySlide
                            story={slide}
                            isCurrent={slide.id === story.id}
                            isRunning={isRunning}
                            onImageLoad={() =>
                                setLoadedIds((ids) => [...ids, slide.id])
                            }
                            onVideoEnd={showNext}
                        />
                    )}
                />
                {!!story.caption && (
                    <ScrollView
                        key={story.id}
                        tabIndex={0}
                        style={styles.caption}
                    >
                        <AppText color="onFill" align="center">
                            {story.caption}
                        </AppText>
                    </ScrollView>
                )}
                <Row inset justify="space-between">
                    <IconButton
                        icon="chevron-left"
                        label={t("stories.previous")}
                        color="onFill"
                        isDisabled={index === 0}
                        onPress={() => show(index - 1)}
                    />
                    <IconButton
                        icon={isPaused ? "play" : "pause"}
                        label={t(isPaused ? "stories.resume" : "stories.pause")}
                        color="onFill"
                        onPress={togglePause}
                    />
                    <IconButton
                        icon="chevron-right"
                        label={t("stories.next")}
                        color="onFill"
                        onPress={showNext}
                    />
                </Row>
            </View>
        </View>
    )
}

const useStyles = createStyles(({ colors }) => ({
    stage: { flex: 1, alignItems: "center", backgroundColor: colors.stage },
    column: { flex: 1, gap: SPACE.sm, width: "100%", maxWidth: SIZE.narrow },
    caption: { flexGrow: 0, maxHeight: 140, paddingHorizontal: SPACE.side },
}))
