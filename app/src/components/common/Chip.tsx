import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { RADIUS, SIZE, SPACE } from "../../config/theme/tokens"
import type { PressHandler } from "../../hooks/usePress"
import { createStyles } from "../../hooks/useTheme"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"
import { Touchable } from "./Touchable"

export interface ChipProps {
    label: string
    icon?: IconName
    /** Makes it a checkbox. */
    isSelected?: boolean
    isDisabled?: boolean
    onPress?: PressHandler
    /** Adds a cross, and the whole chip removes. */
    onRemove?: PressHandler
}

/** Drawn small inside a 44-high target, so rows of chips need no gap between them. */
export function Chip({
    label,
    icon,
    isSelected,
    isDisabled,
    onPress,
    onRemove,
}: ChipProps): ReactElement {
    const { t } = useTranslation()
    const styles = useStyles()
    const isTinted = isSelected || !!onRemove
    const ink = isTinted ? "accentText" : "text"
    return (
        <Touchable
            role={isSelected === undefined ? "button" : "checkbox"}
            aria-checked={isSelected}
            aria-label={onRemove ? t("remove", { name: label }) : label}
            onPress={onRemove ?? onPress}
            isDisabled={isDisabled}
            style={styles.target}
        >
            <View
                style={[
                    styles.chip,
                    isTinted && styles.tinted,
                    !!onRemove && styles.slim,
                ]}
            >
                {icon && (
                    <Icon
                        name={icon}
                        size={16}
                        color={isTinted ? ink : "muted"}
                    />
                )}
                <AppText variant={onRemove ? "caption" : "label"} color={ink}>
                    {label}
                </AppText>
                {onRemove && <Icon name="close" size={16} color={ink} />}
            </View>
        </Touchable>
    )
}

const useStyles = createStyles(({ colors, washes }) => ({
    target: {
        minHeight: SIZE.touch,
        maxWidth: "100%",
        flexShrink: 1,
        justifyContent: "center",
    },
    chip: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 6,
        minHeight: 36,
        minWidth: SIZE.touch,
        paddingHorizontal: SPACE.ms,
        paddingVertical: 2,
        borderRadius: RADIUS.sheet,
        borderWidth: 1,
        borderColor: colors.outline,
    },
    tinted: { borderColor: colors.accent, backgroundColor: washes.accent },
    slim: { minHeight: 28, gap: SPACE.xs, paddingLeft: 10, paddingRight: 6 },
}))
