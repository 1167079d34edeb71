import { accountApi } from "@avalado/contract/accounts/endpoints"
import { commonErrors } from "@avalado/contract/core/errors"
import { profileApi } from "@avalado/contract/profiles/endpoints"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { Platform, Share } from "react-native"
import { goTo } from "../../navigation/navigate"
import { answer, NO_REPLY, refuse } from "../../testing/fakeApi"
import { renderScreen } from "../../testing/renderScreen"
import { sessionOf, USER_ID } from "../../testing/sessions"

const OTHER_ID = "00000000-0000-4000-8000-000000000002"
const LICENSE = {
    kind: "license",
    reviewedAt: "2027-01-02T18:00:00Z",
    profession: "medico",
    licenseNumber: "1234567",
    institution: "UADY",
    specialty: null,
}
const PROFILE = {
    userId: USER_ID,
    displayName: "Inés Muñoz",
    profession: "medico",
    specialties: [],
    city: "31050",
    cityName: "Mérida, Yuc.",
    timeZone: "America/Merida",
    bio: "",
    photoUrl: null,
    training: [],
    verifiedState: "verified",
    badges: [LICENSE],
    ratingAvg: 0,
    ratingCount: 0,
    shareUrl: "https://avalado.example/p/ines",
}

async function press(name: string | RegExp, role = "button") {
    const control = await screen.findByRole(role, { name })
    await act(async () => fireEvent.press(control))
}

test("a profile in review is labelled, and is shared as its platform expects", async () => {
    const share = jest
        .spyOn(Share, "share")
        .mockResolvedValue({ action: "sharedAction" })
    answer(profileApi.read, {
        ...PROFILE,
        userId: OTHER_ID,
        verifiedState: "pending",
        badges: [],
    })
    await renderScreen("Profile", { params: { userId: OTHER_ID } })
    await press("Share profile")
    expect(screen.getByText("Not verified")).toBeTruthy()
    expect(screen.queryByText("Edit profile")).toBeNull()
    await waitFor(() =>
        expect(share).toHaveBeenCalledWith({
            title: "Inés Muñoz",
            [Platform.OS === "ios" ? "url" : "message"]: PROFILE.shareUrl,
        }),
    )
})

describe("editing a verified profile", () => {
    let save: jest.Mock
    beforeEach(async () => {
        answer(profileApi.mine, PROFILE)
        answer(accountApi.me, sessionOf({ role: "professional" }).user)
        save = refuse(profileApi.save, commonErrors.unavailable)
        await renderScreen("ProfileEdit", { user: { role: "professional" } })
    })

    test("a title or an accent needs no warning, and a failed save keeps it", async () => {
        fireEvent.changeText(
            await screen.findByLabelText("Name"),
            "Dra. Ines Muñoz",
        )
        await press("Save")
        await screen.findByText(commonErrors.unavailable.en)
        expect(screen.getByDisplayValue("Dra. Ines Muñoz")).toBeTruthy()
    })

    test("a new name is saved only after the warning", async () => {
        fireEvent.changeText(await screen.findByLabelText("Name"), "Inés Paz")
        await press("Save")
        await screen.findByText("Change your name?")
        expect(save).not.toHaveBeenCalled()
        await press("Change name")
        await screen.findByText(commonErrors.unavailable.en)
        expect(save.mock.calls[0][0].body.displayName).toBe("Inés Paz")
    })

    test("a training entry left blank does not hold up the save", async () => {
        await press("Add training")
        await press("Save")
        await screen.findByText(commonErrors.unavailable.en)
        expect(save.mock.calls[0][0].body.training).toEqual([])
    })

    test("a profession without a license can be called off", async () => {
        await press(/^Profession/)
        await press("Lawyer", "radio")
        await press("Save")
        await screen.findByText("Change your profession?")
        await press("Cancel")
        await waitFor(() =>
            expect(screen.queryByText("Change your profession?")).toBeNull(),
        )
        expect(save).not.toHaveBeenCalled()
    })
})

test("editing never starts from a stored copy when the server is out of reach", async () => {
    const read = answer(profileApi.mine, PROFILE)
    await renderScreen("Settings", { user: { role: "professional" } })
    await screen.findByText("Show on the public site")
    read.mockRejectedValue(NO_REPLY)
    act(() => goTo("ProfileEdit"))
    await screen.findByRole("button", { name: "Retry" })
    expect(screen.queryByLabelText("Name")).toBeNull()
})
