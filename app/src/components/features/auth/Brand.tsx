import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { RADIUS, SPACE } from "../../../config/theme/tokens"
import { createStyles } from "../../../hooks/useTheme"
import { AppText } from "../../common/AppText"
import { Icon } from "../../common/Icon"
import { Stack } from "../../common/Stack"

/** Welcome is centred on a window taller than this. */
const FORM_HEIGHT = 790

export function Brand(): ReactElement {
    const { t } = useTranslation("auth")
    const styles = useStyles()
    const { height } = useWindowDimensions()
    const margins = {
        paddingTop:
            useSafeAreaInsets().top +
            Math.max(SPACE.md, (height - FORM_HEIGHT) / 2),
        paddingBottom: SPACE.sm,
    }
    return (
        <Stack gap="xs" align="center" style={margins}>
            <View style={styles.mark}>
                <Icon name="shield-check" size={44} color="onFill" />
            </View>
            <AppText variant="title">Avalado</AppText>
            <AppText color="muted" align="center">
                {t("tagline")}
            </AppText>
        </Stack>
    )
}

const useStyles = createStyles(({ colors }) => ({
    mark: {
        marginBottom: SPACE.xs,
        padding: SPACE.ms,
        borderRadius: RADIUS.sheet,
        backgroundColor: colors.fill,
    },
}))
