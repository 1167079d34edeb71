import {
    type CSSProperties,
    type ReactElement,
    useEffect,
    useRef,
    useState,
} from "react"
import type { VideoPlayerProps } from "./VideoPlayerProps"

const FILL: CSSProperties = {
    position: "absolute",
    width: "100%",
    height: "100%",
}

export function VideoPlayer({
    uri,
    label,
    isPlaying,
    hasControls,
    onEnd,
    onError,
}: VideoPlayerProps): ReactElement {
    const video = useRef<HTMLVideoElement>(null)
    // A browser may refuse to start sound by itself, and then the person needs its Play button.
    const [wasRefused, setWasRefused] = useState(false)

    useEffect(() => {
        if (!isPlaying) return video.current?.pause()
        video.current
            ?.play()
            .catch(({ name }: Error) =>
                setWasRefused(name === "NotAllowedError"),
            )
    }, [isPlaying, uri])

    return (
        <video
            ref={video}
            src={uri}
            aria-label={label}
            controls={hasControls || wasRefused}
            playsInline
            onEnded={onEnd}
            onError={onError}
            style={FILL}
        />
    )
}
