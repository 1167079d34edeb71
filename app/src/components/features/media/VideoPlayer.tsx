import { useEventListener } from "expo"
import { useVideoPlayer, VideoView } from "expo-video"
import { type ReactElement, useEffect } from "react"
import { StyleSheet } from "react-native"
import type { VideoPlayerProps } from "./VideoPlayerProps"

/** Fills its parent. */
export function VideoPlayer({
    uri,
    label,
    isPlaying,
    hasControls = false,
    onEnd,
    onError,
}: VideoPlayerProps): ReactElement {
    const player = useVideoPlayer(uri)
    useEventListener(player, "playToEnd", () => onEnd?.())
    useEventListener(
        player,
        "statusChange",
        ({ error }) => error && onError?.(),
    )

    useEffect(() => {
        if (isPlaying) player.play()
        else player.pause()
    }, [player, isPlaying])

    return (
        <VideoView
            player={player}
            aria-label={label}
            nativeControls={hasControls}
            contentFit="contain"
            // Android's default surface does not move with a carousel.
            surfaceType="textureView"
            style={StyleSheet.absoluteFill}
        />
    )
}
