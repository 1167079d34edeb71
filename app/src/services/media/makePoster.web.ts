import { toJpeg } from "./toJpeg"

const WAIT_MS = 5000

export async function makePoster(videoUri: string): Promise<string> {
    const video = document.createElement("video")
    await new Promise((resolve, reject) => {
        // Safari draws no frame until it has been moved to one.
        video.onloadedmetadata = () => (video.currentTime = 0.01)
        video.onseeked = resolve
        video.onerror = reject
        setTimeout(reject, WAIT_MS)
        video.src = videoUri
    })
    const canvas = document.createElement("canvas")
    canvas.width = video.videoWidth
    canvas.height = video.videoHeight
    canvas.getContext("2d")?.drawImage(video, 0, 0)
    return toJpeg(canvas.toDataURL("image/jpeg"))
}
