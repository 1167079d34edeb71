import { credentialApi } from "@avalado/contract/verification/endpoints"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { requestPermissionsAsync } from "expo-notifications"
import { answer } from "../../testing/fakeApi"
import { renderScreen } from "../../testing/renderScreen"

const user = { role: "professional", notificationsEnabled: true } as const
const submittedAt = "2027-02-01T10:00:00.000Z"
const ID = {
    id: "id",
    kind: "identity",
    idType: "ine",
    state: "pending",
    submittedAt,
}
const LICENSE = {
    id: "00000000-0000-4000-8000-000000000009",
    kind: "license",
    state: "pending",
    licenseNumber: "1234567",
    profession: "medico",
    institution: "UADY",
    specialty: "Cardiología",
    submittedAt,
}
const REFUSED = {
    state: "rejected",
    rejectReason: "other",
    message: "Es otra.",
}

function answerWith(...credentials: object[]) {
    answer(credentialApi.mine, {
        verifiedState: "pending",
        profession: "medico",
        specialties: [],
        credentials,
    })
}

test.each([
    [[ID], /We still need your license/],
    [[LICENSE], /We still need your ID/],
    [[ID, { ...LICENSE, profession: "abogado" }], /We still need your license/],
    [[{ ...ID, ...REFUSED }, LICENSE], /Something needs correcting/],
    [[ID, { ...LICENSE, ...REFUSED }], /Something needs correcting/],
    [[ID, LICENSE, { ...LICENSE, ...REFUSED, id: "old" }], /under way/],
])("the status names the next step (%#)", async (credentials, text) => {
    answerWith(...credentials)
    await renderScreen("Verification", { user })
    expect(await screen.findByText(text)).toBeTruthy()
})

test("the ID is taken again beneath the reason for its rejection", async () => {
    answerWith({ ...ID, ...REFUSED, rejectReason: "unreadable" })
    await renderScreen("IdentityCapture", { user })
    fireEvent.press(await screen.findByText("Agree and continue"))
    expect(await screen.findByText(/in good light.*Es otra/s)).toBeTruthy()
})

test("another profession drops the specialty, and sending asks for notifications", async () => {
    answerWith(ID, { ...LICENSE, ...REFUSED })
    const submit = answer(credentialApi.submit, LICENSE)
    await renderScreen("LicenseForm", {
        params: { credentialId: LICENSE.id },
        user,
    })
    fireEvent.press(await screen.findByLabelText("Profession: Doctor"))
    fireEvent.press(await screen.findByRole("radio", { name: "Dentist" }))
    expect(requestPermissionsAsync).not.toHaveBeenCalled()
    answerWith(ID, LICENSE)
    fireEvent.press(screen.getByText("Send for review"))
    await waitFor(() => expect(requestPermissionsAsync).toHaveBeenCalled())
    expect(submit.mock.calls[0][0].body).toMatchObject({
        profession: "dentista",
        specialty: null,
    })
})
