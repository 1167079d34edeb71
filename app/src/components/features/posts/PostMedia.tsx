import { thumbnailOf } from "@avalado/contract/media/urls"
import type { Post } from "@avalado/contract/posts/schemas"
import { Image } from "expo-image"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { serverUrl } from "../../../services/api/http"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"
import { Stack } from "../../common/Stack"
import { VideoPlayer } from "../media/VideoPlayer"
import type { VideoPlayerProps } from "../media/VideoPlayerProps"

interface PostMediaProps extends Pick<
    VideoPlayerProps,
    "isPlaying" | "hasControls" | "onEnd"
> {
    post: Post
    onImageLoad?: () => void
}

/** The whole image, or the playing video, filling its parent. */
export function PostMedia({
    post,
    onImageLoad,
    ...video
}: PostMediaProps): ReactElement {
    const { t } = useTranslation(["posts", "common"])
    const [hasFailed, setHasFailed] = useState(false)
    const uri = serverUrl(post.mediaUrl ?? "")
    const onError = (): void => setHasFailed(true)
    if (post.type === "video" && !hasFailed)
        return (
            <VideoPlayer
                {...video}
                uri={uri}
                label={t("types.video")}
                onError={onError}
            />
        )
    return (
        <>
            {post.type === "image" && (
                <Image
                    // Offline, the list's thumbnail may still be in the cache.
                    source={{ uri: hasFailed ? thumbnailOf(uri) : uri }}
                    accessible
                    accessibilityLabel={t("types.image")}
                    contentFit="contain"
                    onLoad={onImageLoad}
                    onError={onError}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {hasFailed && (
                <Stack inset style={styles.failure}>
                    <InlineAlert
                        tone="warning"
                        message={t("loadFailed")}
                        action={
                            <Button
                                variant="link"
                                label={t("common:retry")}
                                onPress={() => setHasFailed(false)}
                            />
                        }
                    />
                </Stack>
            )}
        </>
    )
}

const styles = StyleSheet.create({ failure: { alignSelf: "stretch" } })
