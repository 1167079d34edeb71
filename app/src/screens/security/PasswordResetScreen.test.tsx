import {
    recoveryApi,
    recoveryErrors,
} from "@avalado/contract/accounts/recovery"
import { fireEvent, screen } from "@testing-library/react-native"
import { refuse } from "../../testing/fakeApi"
import { renderScreen } from "../../testing/renderScreen"

test("a link that has expired leads to asking for another", async () => {
    const reset = refuse(recoveryApi.resetPassword, recoveryErrors.link_expired)
    await renderScreen("PasswordReset", { params: { token: "old" } })

    fireEvent.changeText(
        screen.getByLabelText("New password"),
        "otra clave larga",
    )
    fireEvent.press(screen.getByRole("button", { name: "Save password" }))
    expect(
        await screen.findByText(recoveryErrors.link_expired.en),
    ).toBeOnTheScreen()
    expect(reset.mock.calls[0][0].body).toEqual({
        token: "old",
        password: "otra clave larga",
    })

    fireEvent.press(
        screen.getByRole("button", { name: "Ask for another link" }),
    )
    expect(
        await screen.findByRole("button", { name: "Send link" }),
    ).toBeOnTheScreen()
})
