import { useNavigation, useRoute } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { StyleProp, ViewStyle } from "react-native"
import { goBack } from "../../navigation/navigate"
import { IconButton } from "./IconButton"

/** False on a tab, and on the first screen of signing in. */
export function useHasBack(): boolean {
    const state = useNavigation().getState()
    const { name } = useRoute()
    return state?.type === "stack" && state.routeNames[0] !== name
}

export function BackButton({
    variant,
    style,
}: {
    variant?: "disc"
    style?: StyleProp<ViewStyle>
}): ReactElement | null {
    const { t } = useTranslation()
    const navigation = useNavigation()
    if (!useHasBack()) return null
    return (
        <IconButton
            icon="arrow-left"
            label={t("back")}
            color="text"
            variant={variant}
            // A second tap on a screen that is sliding away must not close the next one.
            onPress={() => navigation.isFocused() && goBack()}
            style={style}
        />
    )
}
