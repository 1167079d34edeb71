import {
    findFocusedRoute,
    getStateFromPath,
    type LinkingOptions,
} from "@react-navigation/native"
import { createURL, getInitialURL } from "expo-linking"
import { Platform } from "react-native"
import { SERVER_URL } from "../config/environment"
import { navigationRef } from "./navigate"
import { isTabName, type RouteName, type StackParams } from "./params"
import { ROUTES } from "./routes"
import { getStage } from "./stage"

type LinkedState = ReturnType<typeof getStateFromPath>

const links = Object.entries(ROUTES).map(
    ([name, { path, parse }]) => [name, { path, parse }] as const,
)
let pendingState: LinkedState

/** Opens this once the person has finished signing in. */
export function openAfterSignIn(name: RouteName): void {
    pendingState = { routes: [{ name: "Tabs" }, { name }] }
}

export function openPendingLink(): void {
    if (pendingState) navigationRef.resetRoot(pendingState)
    pendingState = undefined
}

export const linking: LinkingOptions<StackParams> = {
    prefixes:
        Platform.OS === "web"
            ? []
            : ["avalado://", createURL("/"), `${SERVER_URL}/app`],
    // The default drops the link that launched the app unless the phone answers within 150 ms.
    getInitialURL,
    config: {
        path: Platform.OS === "web" ? "app" : undefined,
        initialRouteName: "Tabs",
        screens: {
            ...Object.fromEntries(links.filter(([name]) => !isTabName(name))),
            Tabs: {
                screens: Object.fromEntries(
                    links.filter(([name]) => isTabName(name)),
                ),
            },
            Welcome: "welcome",
            AgeAndTerms: "welcome/terms",
            RoleChoice: "welcome/role",
        },
    },
    getStateFromPath(path, config) {
        const state = getStateFromPath(path, config)
        const name = state && findFocusedRoute(state)?.name
        if (!name || !(name in ROUTES)) return undefined
        const stage = getStage()
        if (stage === "Tabs") return state
        if (ROUTES[name as RouteName].isPublic)
            return { routes: [{ name: stage }, ...state.routes.slice(1)] }
        pendingState = state
        return undefined
    },
}
