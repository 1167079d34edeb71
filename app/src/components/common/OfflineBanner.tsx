import { useIsFocused } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { SPACE } from "../../config/theme/tokens"
import { useIsOnline } from "../../hooks/useIsOnline"
import { createStyles } from "../../hooks/useTheme"
import { AppText } from "./AppText"
import { Icon } from "./Icon"
import { Row } from "./Row"

/** Every `Screen` has one. */
export function OfflineBanner({
    message,
}: {
    message?: string
}): ReactElement | null {
    const { t } = useTranslation()
    const styles = useStyles()
    const isFocused = useIsFocused()
    if (useIsOnline() || !isFocused) return null
    return (
        <Row
            inset
            justify="center"
            role="status"
            aria-live="polite"
            style={styles.banner}
        >
            <Icon name="wifi-off" size={16} color="warning" />
            <AppText variant="label" color="warning">
                {message ?? t("offline.banner")}
            </AppText>
        </Row>
    )
}

const useStyles = createStyles(({ washes }) => ({
    banner: { paddingVertical: SPACE.sm, backgroundColor: washes.warning },
}))
