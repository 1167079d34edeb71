import { accountApi } from "@avalado/contract/accounts/endpoints"
import { accountErrors } from "@avalado/contract/accounts/errors"
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { act, fireEvent, screen } from "@testing-library/react-native"
import { Platform } from "react-native"
import { answer, refuse } from "../../testing/fakeApi"
import { renderApp } from "../../testing/renderScreen"
import { sessionOf } from "../../testing/sessions"

const newcomer = sessionOf({
    termsAccepted: false,
    displayName: null,
    birthDate: null,
})
const press = (name) => fireEvent.press(screen.getByRole("button", { name }))

function pickDate(date) {
    press("Date of birth")
    if (Platform.OS === "android") {
        act(() =>
            jest
                .mocked(DateTimePickerAndroid.open)
                .mock.lastCall[0].onValueChange({}, date),
        )
    } else {
        fireEvent(
            screen.UNSAFE_getByType("DateTimePicker"),
            "valueChange",
            {},
            date,
        )
        press("Done")
    }
}

test("a refused sign-in says why and keeps what was typed; a double tap sends once", async () => {
    const login = refuse(accountApi.login, accountErrors.wrong_password)
    await renderApp()
    fireEvent.changeText(screen.getByLabelText("Email"), " Ana@Example.test ")
    fireEvent.changeText(screen.getByLabelText("Password"), "not-the-one")
    press("Sign in")
    press("Sign in")

    expect(
        await screen.findByText(accountErrors.wrong_password.en),
    ).toBeOnTheScreen()
    expect(login.mock.calls.map(([{ body }]) => body)).toEqual([
        { email: "ana@example.test", password: "not-the-one" },
    ])
    expect(screen.getByLabelText("Password")).toHaveDisplayValue("not-the-one")
})

test("the phone's date picker gives the chosen day, even late in the evening", async () => {
    const accept = answer(accountApi.acceptTerms, sessionOf().user)
    await renderApp(newcomer)
    fireEvent.changeText(screen.getByLabelText("Name"), "Ana López")
    pickDate(new Date(1990, 4, 17, 23, 30))
    press("Continue")
    expect(
        await screen.findByText("Accept the terms to continue."),
    ).toBeOnTheScreen()

    fireEvent.press(screen.getByRole("checkbox"))
    press("Continue")

    expect(
        await screen.findByText("How will you use Avalado?"),
    ).toBeOnTheScreen()
    expect(accept.mock.calls.map(([{ body }]) => body)).toEqual([
        { displayName: "Ana López", birthDate: "1990-05-17", accepted: true },
    ])
})
