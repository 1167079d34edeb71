import {
    DarkTheme,
    DefaultTheme,
    type InitialState,
    NavigationContainer,
} from "@react-navigation/native"
import { type ReactElement, useMemo } from "react"
import { OverlayHost } from "../components/common/OverlayHost"
import { useTheme } from "../hooks/useTheme"
import { useSessionStore } from "../store/sessionStore"
import { linking } from "./linking"
import { MemberHosts } from "./MemberHosts"
import { navigationRef } from "./navigate"
import { RootNavigator } from "./RootNavigator"
import { getStage } from "./stage"

function nameTab(options: { title?: string } | undefined): string {
    return options?.title && options.title !== "Avalado"
        ? `${options.title} · Avalado`
        : "Avalado"
}

export function AppNavigation({
    initialState,
}: {
    initialState?: InitialState
}): ReactElement {
    const { colors, isDark } = useTheme()
    const isMember = useSessionStore((state) => getStage(state) === "Tabs")
    const theme = useMemo(() => {
        const base = isDark ? DarkTheme : DefaultTheme
        return {
            ...base,
            colors: {
                ...base.colors,
                background: colors.page,
                primary: colors.accent,
            },
        }
    }, [colors, isDark])

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={theme}
            linking={linking}
            initialState={initialState}
            documentTitle={{ formatter: nameTab }}
        >
            <RootNavigator />
            {isMember && <MemberHosts />}
            <OverlayHost />
        </NavigationContainer>
    )
}
