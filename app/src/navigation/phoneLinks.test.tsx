import { act, waitFor } from "@testing-library/react-native"
import { getInitialURL } from "expo-linking"
import { Linking } from "react-native"
import { startSession } from "../store/sessionStore"
import { renderApp } from "../testing/renderScreen"
import { sessionOf } from "../testing/sessions"
import { loadScreen } from "./LazyScreen"
import { navigationRef } from "./navigate"

const expectOpen = (name: string, params?: object) =>
    waitFor(() =>
        expect(navigationRef.getCurrentRoute()).toMatchObject({
            name,
            ...(params && { params }),
        }),
    )

beforeAll(() => Promise.all([loadScreen("Home"), loadScreen("Profile")]))

test("the link that launches a slow phone opens, over the tabs", async () => {
    jest.mocked(getInitialURL).mockImplementationOnce(
        () =>
            new Promise((resolve) =>
                setTimeout(resolve, 400, "avalado://pro/ana"),
            ),
    )
    await renderApp(sessionOf())
    await expectOpen("Profile", { userId: "ana" })
    expect(navigationRef.getRootState().routes[0].name).toBe("Tabs")
})

test("a shared link that arrives before signing in opens after it", async () => {
    await renderApp()
    await expectOpen("Welcome")
    const [, receive] = jest.mocked(Linking.addEventListener).mock.lastCall
    act(() => receive({ url: "http://localhost:3000/app/pro/ana" }))
    await expectOpen("Welcome")

    await act(() => startSession(sessionOf()))
    await expectOpen("Profile", { userId: "ana" })
})
