import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { type ComponentType, type ReactElement, useEffect } from "react"
import { useReducedMotion } from "../hooks/useReducedMotion"
import { AgeAndTermsScreen } from "../screens/auth/AgeAndTermsScreen"
import { RoleChoiceScreen } from "../screens/auth/RoleChoiceScreen"
import { WelcomeScreen } from "../screens/auth/WelcomeScreen"
import { useSessionStore } from "../store/sessionStore"
import { LazyScreen } from "./LazyScreen"
import { openPendingLink } from "./linking"
import { isTabName, type StackParams } from "./params"
import { ROUTES } from "./routes"
import { getStage, type Stage } from "./stage"
import { TabNavigator } from "./TabNavigator"

const Stack = createNativeStackNavigator<StackParams>()

const FIRST_SCREENS: Record<Stage, ComponentType> = {
    Welcome: WelcomeScreen,
    AgeAndTerms: AgeAndTermsScreen,
    RoleChoice: RoleChoiceScreen,
    Tabs: TabNavigator,
}

export function RootNavigator(): ReactElement {
    const stage = useSessionStore(getStage)
    const isMotionReduced = useReducedMotion()
    const names = Object.entries(ROUTES)
        .filter(
            ([name, route]) =>
                !isTabName(name) && (stage === "Tabs" || route.isPublic),
        )
        .map(([name]) => name as keyof StackParams)

    useEffect(() => {
        if (stage === "Tabs") openPendingLink()
    }, [stage])

    return (
        <Stack.Navigator
            screenOptions={{
                headerShown: false,
                animation: isMotionReduced ? "none" : "default",
            }}
        >
            <Stack.Screen name={stage} component={FIRST_SCREENS[stage]} />
            <Stack.Group navigationKey={stage}>
                {names.map((name) => (
                    <Stack.Screen
                        key={name}
                        name={name}
                        component={LazyScreen}
                    />
                ))}
            </Stack.Group>
        </Stack.Navigator>
    )
}
