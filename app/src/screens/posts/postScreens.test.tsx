import { postApi } from "@avalado/contract/posts/endpoints"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import * as ImagePicker from "expo-image-picker"
import { Linking } from "react-native"
import { endSession } from "../../store/sessionStore"
import { answer } from "../../testing/fakeApi"
import { disk, sendUpload } from "../../testing/fakeDisk"
import { renderScreen } from "../../testing/renderScreen"

jest.mock("../../services/media/toJpeg", () => ({
    toJpeg: async () => "cache/converted.jpg",
}))

const PAGE = { items: [], nextCursor: null }
const POST = {
    id: "p1",
    authorId: "a1",
    author: {
        userId: "a1",
        displayName: "Irene Campos",
        photoUrl: null,
        profession: "abogado",
        verifiedState: "verified",
    },
    surface: "feed",
    type: "text_card",
    text: "Read before you sign",
    removed: false,
    createdAt: "2027-02-01T12:00:00.000Z",
}

async function press(name: string) {
    const button = await screen.findByRole("button", { name })
    await act(async () => fireEvent.press(button))
}

function openComposer(asset?: object, content = "") {
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockImplementation(
        async () => {
            disk.set("cache/picked.jpg", content)
            return {
                assets: [
                    {
                        uri: "cache/picked.jpg",
                        fileName: "ine.jpg",
                        width: 900,
                        height: 900,
                        ...asset,
                    },
                ],
            }
        },
    )
    return renderScreen("Composer", {
        params: { surface: "feed" },
        user: { role: "professional", isProfessional: true },
    })
}

test("Home shows the feed, and leaves out a story that has expired since it was loaded", async () => {
    const story = (displayName: string, inMs: number) => ({
        ...POST,
        id: displayName,
        authorId: displayName,
        author: { ...POST.author, userId: displayName, displayName },
        expiresAt: new Date(Date.now() + inMs).toISOString(),
    })
    answer(postApi.feed, { ...PAGE, items: [POST] })
    answer(postApi.stories, {
        ...PAGE,
        items: [story("Ana", 600_000), story("Beto", -1)],
    })
    await renderScreen("Home")
    await screen.findByText("Read before you sign")
    await screen.findByRole("button", { name: "New stories by Ana" })
    expect(screen.queryByText("Beto")).toBeNull()
    expect(screen.queryByRole("button", { name: "Create" })).toBeNull()
})

test("a removed post says so", async () => {
    answer(postApi.read, { ...POST, text: null, removed: true })
    await renderScreen("Post", { params: { postId: "p1" } })
    expect(await screen.findByText("Content removed")).toBeTruthy()
})

test("a denied camera is explained, with a link to the settings", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue()
    await openComposer()
    await press("Use the camera")
    await screen.findByText(/not allowed to use the camera/)
    await press("Open settings")
    await waitFor(() => expect(openSettings).toHaveBeenCalled())
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled()
})

test("a video of 61 seconds is refused before any upload", async () => {
    await openComposer({ duration: 61_000 }, "frames")
    fireEvent.press(await screen.findByRole("radio", { name: "Video" }))
    await press("Choose video")
    await screen.findByText(/longer than 60 seconds/)
    expect(disk.size).toBe(0)
})

test("HEIC bytes named .jpg are converted, retried after a failure, and erased once published", async () => {
    const published = answer(postApi.publish, POST)
    await openComposer({}, "\0\0\0\x18ftypheic")
    disk.set("cache/converted.jpg", "JPEG")
    sendUpload
        .mockRejectedValueOnce(new Error("no route"))
        .mockResolvedValue({ status: 201, body: '{"url":"/media/1.jpg"}' })
    await press("Choose image")
    await screen.findByText("ine.jpg")
    await press("Publish")
    await screen.findByText(/could not connect/)
    expect([...disk.keys()]).toEqual([expect.stringMatching(/\/drafts\//)])

    await press("Retry")
    await waitFor(() => expect(disk.size).toBe(0))
    expect(sendUpload).toHaveBeenLastCalledWith(
        "JPEG",
        expect.objectContaining({ parameters: { purpose: "post" } }),
    )
    expect(published.mock.calls).toMatchObject([
        [{ body: { type: "image", mediaUrl: "/media/1.jpg" } }],
    ])
})

test("signing out erases a draft's file", async () => {
    await openComposer({}, "JPEG")
    await press("Choose image")
    await screen.findByText("ine.jpg")
    expect(disk.size).toBe(1)
    screen.unmount()
    await endSession()
    expect(disk.size).toBe(0)
})
