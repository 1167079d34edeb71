import { Image } from "expo-image"
import { DeviceEventEmitter, Platform, TextInput } from "react-native"
import { endSession, startSession } from "../../store/sessionStore"
import { disk } from "../../testing/fakeDisk"
import { sessionOf } from "../../testing/sessions"
import { startPhone } from "./startPhone"

beforeAll(startPhone)

test("signing out erases picked files, PDFs and cached pictures, and leaves the fonts", async () => {
    await startSession(sessionOf())
    for (const path of [
        "ImagePicker/chat.jpg",
        "DocumentPicker/fees.pdf",
        "ImageManipulator/converted.jpg",
        "0a4d55a8.pdf",
        "ExponentAsset-1.ttf",
    ])
        disk.set(`cache/${path}`, "bytes")
    await endSession()
    expect([...disk.keys()]).toEqual(["cache/ExponentAsset-1.ttf"])
    expect(Image.clearDiskCache).toHaveBeenCalled()
    expect(Image.clearMemoryCache).toHaveBeenCalled()
})

test.each([
    ["a covered field", [500, 550], "RN:View", [[{ y: 40 + 182 }]]],
    ["a tall field, up to its top", [200, 900], "RN:View", [[{ y: 40 + 100 }]]],
    ["no field that is in sight", [200, 250], "RN:View", []],
    ["no screen beneath a sheet", [500, 550], "RN:ModalHostView", []],
])("the iOS keyboard scrolls to %s", (_name, [top, bottom], tagName, calls) => {
    const form = {
        scrollTop: 40,
        scrollTo: jest.fn(),
        getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
    }
    TextInput.State = {
        currentlyFocusedInput: () => ({
            parentElement: { tagName, parentElement: form },
            getBoundingClientRect: () => ({ top, bottom }),
        }),
    }
    DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: {} })
    expect(form.scrollTo.mock.calls).toEqual(Platform.OS === "ios" ? calls : [])
})
