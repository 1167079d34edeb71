import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, StyleSheet } from "react-native"
import type { ColorName } from "../../config/theme/palettes"
import { SPACE } from "../../config/theme/tokens"
import { useTheme } from "../../hooks/useTheme"

interface SpinnerProps {
    /** Small and without margins, to sit in a row. */
    isInline?: boolean
    color?: ColorName
}

export function Spinner({
    isInline,
    color = "accent",
}: SpinnerProps): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    return (
        <ActivityIndicator
            accessible
            accessibilityLabel={t("loading")}
            color={colors[color]}
            size={isInline ? "small" : "large"}
            style={!isInline && styles.block}
        />
    )
}

const styles = StyleSheet.create({ block: { flexGrow: 1, padding: SPACE.xl } })
