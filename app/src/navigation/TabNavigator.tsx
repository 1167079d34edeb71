import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { type ReactElement, useEffect } from "react"
import { LazyScreen, loadScreen } from "./LazyScreen"
import { TAB_NAMES, type TabParams } from "./params"
import { TabBar } from "./TabBar"

const Tabs = createBottomTabNavigator<TabParams>()
const PRELOAD_DELAY_MS = 1500

export function TabNavigator(): ReactElement {
    // A browser that goes offline can only open the screens that it has downloaded.
    useEffect(() => {
        const names = [...TAB_NAMES, "Profile", "Post", "ChatThread"] as const
        const timer = setTimeout(
            () => void Promise.allSettled(names.map(loadScreen)),
            PRELOAD_DELAY_MS,
        )
        return () => clearTimeout(timer)
    }, [])

    return (
        <Tabs.Navigator
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{ headerShown: false }}
            detachInactiveScreens
        >
            {TAB_NAMES.map((name) => (
                <Tabs.Screen key={name} name={name} component={LazyScreen} />
            ))}
        </Tabs.Navigator>
    )
}
