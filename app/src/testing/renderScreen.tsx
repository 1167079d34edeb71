import type { Session, User } from "@avalado/contract/accounts/schemas"
import { act, render } from "@testing-library/react-native"
import { AppProviders } from "../context/AppProviders"
import { AppNavigation } from "../navigation/AppNavigation"
import { loadScreen } from "../navigation/LazyScreen"
import { isTabName, type RouteName } from "../navigation/params"
import { startSession } from "../store/sessionStore"
import { sessionOf } from "./sessions"
import type { InitialState } from "@react-navigation/native"

// Screens are tested without the socket, and without the other tabs beneath them.
jest.mock("../components/features/chat/RealtimeHost", () => ({
    RealtimeHost: () => null,
}))
jest.mock("../navigation/usePreloadedScreens", () => ({
    usePreloadedScreens: () => undefined,
}))

/** The whole app at its first screen, signed out unless a session is given. */
export async function renderApp(
    session?: Session,
    initialState?: InitialState,
) {
    if (session) await startSession(session)
    render(
        <AppProviders>
            <AppNavigation initialState={initialState} />
        </AppProviders>,
    )
    await act(async () => {})
}

/** The whole app in English, signed in and open at one screen. Its routes answer 404 until given an `answer`. */
export async function renderScreen(
    name: RouteName,
    { params, user }: { params?: object; user?: Partial<User> } = {},
) {
    await loadScreen(name)
    const route = { name, params }
    await renderApp(sessionOf(user), {
        routes: [
            isTabName(name)
                ? { name: "Tabs", state: { routes: [route] } }
                : route,
        ],
    })
}
