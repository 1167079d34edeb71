import { useEventListener } from "expo"
import { useVideoPlayer, VideoView } from "expo-video"
import { type ReactElement, useEffect } from "react"
import { StyleSheet } from "react-native"
import { useIsAppActive } from "../../../hooks/useIsAppActive"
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

    // The system pauses it in the background, and without controls nobody could start it again.
    const isAppActive = useIsAppActive()
    const shouldPlay = isPlaying && (hasControls || isAppActive)
    useEffect(() => {
        if (shouldPlay) player.play()
        else player.pause()
    }, [player, shouldPlay])

    return (
        <VideoView
            player={player}
            accessibilityLabel={label}
            nativeControls={hasControls}
            contentFit="contain"
            // Android's default surface does not move with a carousel.
            surfaceType="textureView"
            style={StyleSheet.absoluteFill}
        />
    )
}
