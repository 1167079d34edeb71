import {
    caseApi,
    reviewApi,
} from "@avalado/contract/verification/staffEndpoints"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { usePreventScreenCapture } from "expo-screen-capture"
import { answer } from "../../testing/fakeApi"
import { renderScreen } from "../../testing/renderScreen"

jest.mock("expo-screen-capture", () => ({ usePreventScreenCapture: jest.fn() }))

const staffCase = {
    professionalId: "pro",
    version: 4,
    displayName: "Dra. Ana Ruiz Soto",
    profession: "medico",
    verifiedState: "pending",
    waitingSince: "2027-02-01T10:00:00.000Z",
    today: "2027-02-01",
    earlierCredentials: [],
    history: { items: [], nextCursor: null },
    credentials: [
        {
            id: "id",
            kind: "identity",
            state: "pending",
            idType: "ine",
            docUrls: [],
            submittedAt: "2027-02-01T10:00:00.000Z",
            hints: [],
        },
    ],
}

test("an identity is approved only unexpired and with its checklist, and screenshots are blocked", async () => {
    answer(caseApi.read, staffCase)
    answer(reviewApi.hints, { hints: [] })
    const approve = answer(reviewApi.approve, {})
    await renderScreen("StaffCase", {
        params: { professionalId: "pro" },
        user: { role: "staff" },
    })
    const button = () =>
        screen.getByRole("button", { name: "Approve identity" })
    fireEvent.press(await screen.findByLabelText("Same as the profile’s"))
    expect(usePreventScreenCapture).toHaveBeenCalled()

    const year = screen.getByLabelText("Valid through (year)")
    fireEvent.changeText(year, "2026")
    expect(button()).toBeDisabled()
    fireEvent.changeText(year, "3")
    fireEvent.press(button())
    expect(await screen.findByText(/such as 2031/)).toBeTruthy()
    fireEvent.changeText(year, "2023 - 2033")
    fireEvent.press(button())
    expect(
        await screen.findAllByText("Confirm this point, or reject."),
    ).toHaveLength(3)
    expect(approve).not.toHaveBeenCalled()

    for (const box of screen.getAllByRole("checkbox")) fireEvent.press(box)
    fireEvent.press(button())
    await waitFor(() => expect(approve).toHaveBeenCalledTimes(1))
    expect(approve.mock.calls[0][0].body).toMatchObject({
        version: 4,
        legalName: "Ana Ruiz Soto",
        expiresOn: "2033-12-31",
    })
    await screen.findByText("Identity approved")
})
