export interface VideoPlayerProps {
    uri: string
    label: string
    /** With controls, it only starts or stops the video each time it changes. */
    isPlaying: boolean
    hasControls?: boolean
    onEnd?: () => void
    onError?: () => void
}
