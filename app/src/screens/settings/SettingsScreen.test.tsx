import { accountApi } from "@avalado/contract/accounts/endpoints"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { usePreferencesStore } from "../../store/preferencesStore"
import { answer } from "../../testing/fakeApi"
import { renderScreen } from "../../testing/renderScreen"
import { sessionOf } from "../../testing/sessions"

afterEach(() => usePreferencesStore.setState({ language: "en" }))

test("a new language changes the texts and the account", async () => {
    answer(accountApi.me, sessionOf().user)
    const saved = answer(
        accountApi.setPreferences,
        sessionOf({ language: "es" }).user,
    )
    await renderScreen("Settings")

    fireEvent.press(screen.getByRole("button", { name: /Language/ }))
    fireEvent.press(screen.getByRole("radio", { name: "Español" }))

    expect(await screen.findByText("Cerrar sesión")).toBeOnTheScreen()
    await waitFor(() =>
        expect(saved).toHaveBeenCalledWith(
            expect.objectContaining({ body: { language: "es" } }),
        ),
    )
})

test("signing out asks first, then tells the server", async () => {
    const logout = answer(accountApi.logout)
    await renderScreen("Settings")

    fireEvent.press(screen.getByRole("button", { name: "Sign out" }))
    expect(await screen.findByText("Sign out?")).toBeOnTheScreen()
    expect(logout).not.toHaveBeenCalled()
    fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1))

    expect(
        await screen.findByRole("button", { name: "Sign in" }),
    ).toBeOnTheScreen()
    await waitFor(() => expect(logout).toHaveBeenCalledTimes(1))
})
