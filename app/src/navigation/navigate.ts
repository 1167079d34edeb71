import {
    CommonActions,
    createNavigationContainerRef,
    type RouteProp,
    StackActions,
    useNavigation,
    useRoute,
} from "@react-navigation/native"
import { useCallback } from "react"
import {
    type AppParams,
    isTabName,
    type RouteName,
    type StackParams,
} from "./params"

export const navigationRef = createNavigationContainerRef<StackParams>()

export type Destination = {
    [Name in RouteName]: undefined extends AppParams[Name]
        ? [name: Name, params?: AppParams[Name]]
        : [name: Name, params: AppParams[Name]]
}[RouteName]

/** Opens any screen or tab, from anywhere. A double tap opens it once. */
export function goTo(...[name, params]: Destination): void {
    if (isTabName(name)) {
        navigationRef.dispatch(
            CommonActions.navigate(
                "Tabs",
                { screen: name, params },
                { pop: true },
            ),
        )
        return
    }
    const current = navigationRef.getCurrentRoute()
    if (
        current?.name === name &&
        JSON.stringify(current.params) === JSON.stringify(params)
    )
        return
    navigationRef.dispatch(StackActions.push(name, params))
}

/** Like `goTo`, but Back will skip the screen that is open now. */
export function replaceWith(...destination: Destination): void {
    const [name, params] = destination
    if (isTabName(name)) goTo(...destination)
    else navigationRef.dispatch(StackActions.replace(name, params))
}

/** A screen opened by a link may have nothing beneath it, and then leads to the first one. */
export function goBack(): void {
    const first = navigationRef.getRootState()?.routeNames[0]
    if (navigationRef.canGoBack()) navigationRef.goBack()
    else if (first) navigationRef.resetRoot({ routes: [{ name: first }] })
}

export function useParams<Name extends RouteName>(): AppParams[Name] {
    return useRoute<RouteProp<AppParams, Name>>().params as AppParams[Name]
}

/** Changes the screen's own params, and so its link. */
export function useSetParams<Name extends RouteName>(): (
    params: Partial<NonNullable<AppParams[Name]>>,
) => void {
    const navigation = useNavigation()
    return useCallback(
        (params) => navigation.dispatch(CommonActions.setParams(params)),
        [navigation],
    )
}
