import { createVideoPlayer, type VideoPlayer } from "expo-video"
import { toJpeg } from "./toJpeg"

const WAIT_MS = 5000

/** iOS gives no frames before this, even when `replaceAsync` has ended. */
function whenReady(player: VideoPlayer): Promise<void> {
    let timer: ReturnType<typeof setTimeout>
    return new Promise<void>((resolve, reject) => {
        timer = setTimeout(reject, WAIT_MS)
        player.addListener("statusChange", ({ status, error }) => {
            if (status === "readyToPlay") resolve()
            if (status === "error") reject(error)
        })
    }).finally(() => clearTimeout(timer))
}

/** The URI of a new JPEG of the video's first frame. */
export async function makePoster(videoUri: string): Promise<string> {
    const player = createVideoPlayer(null)
    try {
        await Promise.all([whenReady(player), player.replaceAsync(videoUri)])
        const [frame] = await player.generateThumbnailsAsync([0], {
            maxWidth: 1280,
            maxHeight: 1280,
        })
        if (!frame) throw new Error("The video has no frame")
        return await toJpeg(frame)
    } finally {
        player.release()
    }
}
