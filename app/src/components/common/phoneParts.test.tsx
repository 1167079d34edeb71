import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { Modal, Platform } from "react-native"
import { AppProviders } from "../../context/AppProviders"
import { openSafetySheet } from "../../store/safetyStore"
import { renderScreen } from "../../testing/renderScreen"
import { DateField } from "./DateField"

test("swiping a sheet away asks about its text, and iOS asks without a second modal", async () => {
    await renderScreen("Settings")
    act(() =>
        openSafetySheet({
            targetType: "profile",
            targetId: "b",
            authorId: "b",
        }),
    )
    fireEvent.press(
        await screen.findByRole("button", { name: "Report profile" }),
    )
    fireEvent.changeText(screen.getByLabelText("Note"), "A false license")

    fireEvent(screen.getByTestId("sheet"), "swipe")
    await screen.findByText("Discard your changes?")
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(
        Platform.OS === "ios" ? 0 : 1,
    )

    await act(async () =>
        fireEvent.press(screen.getByRole("button", { name: "Discard" })),
    )
    expect(screen.queryByTestId("sheet")).toBeNull()
})

test("a birth date counts as soon as it is chosen, as the phone's own calendar day", () => {
    const onChange = jest.fn()
    render(
        <DateField
            label="Born"
            value=""
            opensAt="1995-01-01"
            onChange={onChange}
        />,
        { wrapper: AppProviders },
    )
    fireEvent.press(screen.getByRole("button", { name: /Born/ }))
    const picker =
        Platform.OS === "ios"
            ? screen.UNSAFE_getByType("DateTimePicker").props
            : jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
    act(() => picker.onValueChange({}, new Date(2009, 3, 1, 23)))
    expect(onChange.mock.calls).toEqual([["2009-04-01"]])
})
