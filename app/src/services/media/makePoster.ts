import { createVideoPlayer } from "expo-video"
import { toJpeg } from "./toJpeg"

/** The URI of a new JPEG of the video's first frame. */
export async function makePoster(videoUri: string): Promise<string> {
    const player = createVideoPlayer(null)
    try {
        await player.replaceAsync(videoUri)
        const [frame] = await player.generateThumbnailsAsync(0, {
            maxWidth: 1280,
            maxHeight: 1280,
        })
        if (!frame) throw new Error("The video has no frame")
        return await toJpeg(frame)
    } finally {
        player.release()
    }
}
