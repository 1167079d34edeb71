import { focusManager } from "@tanstack/react-query"
import { act, render, renderHook } from "@testing-library/react-native"
import * as ImagePicker from "expo-image-picker"
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { createVideoPlayer, useVideoPlayer } from "expo-video"
import { Platform } from "react-native"
import { VideoPlayer } from "../../components/features/media/VideoPlayer"
import { usePicker } from "../../hooks/media/usePicker"
import { startSession } from "../../store/sessionStore"
import { disk, sendUpload } from "../../testing/fakeDisk"
import { sessionOf } from "../../testing/sessions"
import { keepFile, readKeptFile } from "./keptFiles"
import { makePoster } from "./makePoster"
import { pickFile } from "./pickFile"
import { uploadFile } from "./uploadFile"

jest.mock("./toJpeg", () => ({ toJpeg: async (frame) => `${frame}.jpg` }))

const PHOTO = { kind: "image", uri: "cache/1.jpg", name: "", bytes: 4 } as const

beforeEach(async () => {
    await startSession(sessionOf())
    disk.set(PHOTO.uri, "JPEG")
})

test("a draft's photo is kept where no cloud backup reaches", async () => {
    await keepFile("id.front", PHOTO)
    const { uri } = await readKeptFile("id.front")
    expect([...disk.keys()]).toEqual([uri])
    expect(uri).toMatch(Platform.OS === "ios" ? /^cache/ : /^documents/)
})

test("an iPhone's video is asked for as H.264", async () => {
    const launch = jest.mocked(ImagePicker.launchImageLibraryAsync)
    launch.mockResolvedValue({ canceled: true, assets: null })
    expect(await pickFile({ purpose: "post", kind: "video" })).toBeNull()
    const { videoExportPreset } = launch.mock.lastCall[0]
    expect(ImagePicker.VideoExportPreset[videoExportPreset]).toMatch(/^H264/)
})

test("the camera of an old Android, refused its storage, leads to the settings", async () => {
    jest.mocked(
        ImagePicker.requestCameraPermissionsAsync,
    ).mockResolvedValueOnce({ granted: true })
    jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValueOnce({
        code: "ERR_USER_REJECTED_PERMISSIONS",
    })
    const { result } = renderHook(usePicker)
    await act(() =>
        result.current.pick({ purpose: "id_document", source: "camera" }),
    )
    expect(result.current.problem).toEqual({ denied: "library" })
})

test("a poster waits until the player holds the video", async () => {
    let frames = []
    let report
    const release = jest.fn()
    jest.mocked(createVideoPlayer).mockReturnValue({
        addListener: (_event, listener) => (report = listener),
        async replaceAsync() {
            setTimeout(() => {
                frames = ["frame"]
                report({ status: "readyToPlay", oldStatus: "loading" })
            })
        },
        generateThumbnailsAsync: async () => frames,
        release,
    })
    expect(await makePoster("cache/1.mov")).toBe("frame.jpg")
    expect(release).toHaveBeenCalledTimes(1)
})

test("an upload keeps the screen on, and ends as a timeout once it stops moving", async () => {
    jest.useFakeTimers()
    sendUpload.mockImplementation(
        (_content, { signal }) =>
            new Promise((_, reject) =>
                signal.addEventListener("abort", reject),
            ),
    )
    const outcome = uploadFile(PHOTO, "post").catch((error) => error.code)
    await jest.advanceTimersByTimeAsync(14_000)
    sendUpload.mock.lastCall[1].onProgress({ bytesSent: 1, totalBytes: 4 })
    await jest.advanceTimersByTimeAsync(14_000)
    expect(activateKeepAwakeAsync).toHaveBeenCalledWith(PHOTO.uri)
    expect(deactivateKeepAwake).not.toHaveBeenCalled()

    await jest.advanceTimersByTimeAsync(1000)
    expect(await outcome).toBe("timeout")
    expect(deactivateKeepAwake).toHaveBeenCalledWith(PHOTO.uri)
    jest.useRealTimers()
})

test.each([
    ["a story's video plays on", false, 2],
    ["a video with controls stays as it was left", true, 1],
])("back from the background, %s", (_name, hasControls, plays) => {
    const player = {
        play: jest.fn(),
        pause: jest.fn(),
        addListener: () => ({ remove() {} }),
    }
    jest.mocked(useVideoPlayer).mockReturnValue(player)
    render(
        <VideoPlayer
            uri="1.mp4"
            label="Video"
            isPlaying
            hasControls={hasControls}
        />,
    )
    act(() => focusManager.setFocused(false))
    act(() => focusManager.setFocused(true))
    expect(player.play).toHaveBeenCalledTimes(plays)
})
