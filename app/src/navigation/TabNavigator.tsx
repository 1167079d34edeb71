import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"
import { LazyScreen } from "./LazyScreen"
import { TAB_NAMES, type TabParams } from "./params"
import { TabBar } from "./TabBar"
import { usePreloadedScreens } from "./usePreloadedScreens"

const Tabs = createBottomTabNavigator<TabParams>()

export function TabNavigator(): ReactElement {
    usePreloadedScreens()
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
