import { useNavigation, usePreventRemove } from "@react-navigation/native"

/** While `isNeeded`, the screen is left only when `mayLeave` says so. */
export function useLeaveQuestion(
    isNeeded: boolean,
    mayLeave: () => Promise<boolean>,
): void {
    const navigation = useNavigation()
    usePreventRemove(isNeeded, async ({ data }) => {
        if (await mayLeave()) navigation.dispatch(data.action)
    })
}
