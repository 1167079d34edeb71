import type { ReactElement } from "react"
import type { ColorName } from "../../config/theme/palettes"
import { RADIUS, SIZE, SPACE } from "../../config/theme/tokens"
import { usePress } from "../../hooks/usePress"
import { createStyles } from "../../hooks/useTheme"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"
import { Spinner } from "./Spinner"
import { Touchable, type TouchableProps } from "./Touchable"

const INKS = {
    filled: "onFill",
    outlined: "accentText",
    danger: "onFill",
    dangerOutlined: "danger",
    link: "accentText",
    dangerLink: "danger",
} satisfies Record<string, ColorName>

interface ButtonProps extends Omit<TouchableProps, "children"> {
    label: string
    variant?: keyof typeof INKS
    icon?: IconName
    /** 44 high, for rows and cards. Links always are. */
    isCompact?: boolean
    /** Not needed when `onPress` returns its promise. */
    isLoading?: boolean
}

export function Button({
    label,
    variant = "filled",
    icon,
    isCompact,
    isLoading,
    onPress,
    style,
    ...rest
}: ButtonProps): ReactElement {
    const styles = useStyles()
    const { press, isBusy } = usePress(onPress)
    const isWaiting = isLoading || isBusy
    const isLink = variant === "link" || variant === "dangerLink"
    const isSmall = isCompact || isLink
    const ink = INKS[variant]
    return (
        <Touchable
            aria-label={label}
            aria-busy={isWaiting}
            onPress={isWaiting ? undefined : press}
            style={[
                styles.pill,
                isSmall && styles.compact,
                styles[variant],
                style,
            ]}
            {...rest}
        >
            {isWaiting ? (
                <Spinner isInline color={ink} />
            ) : (
                icon && <Icon name={icon} size={20} color={ink} />
            )}
            <AppText
                variant={isSmall ? "label" : "strong"}
                weight="semibold"
                color={ink}
                align={isLink ? "left" : "center"}
            >
                {label}
            </AppText>
        </Touchable>
    )
}

const useStyles = createStyles(({ colors }) => ({
    pill: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: SPACE.sm,
        maxWidth: "100%",
        minHeight: SIZE.button,
        paddingHorizontal: SPACE.lg,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.pill,
    },
    compact: {
        minHeight: SIZE.touch,
        minWidth: SIZE.touch,
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.xs,
    },
    filled: { backgroundColor: colors.fill },
    danger: { backgroundColor: colors.dangerFill },
    outlined: { borderWidth: 1.5, borderColor: colors.accent },
    dangerOutlined: { borderWidth: 1.5, borderColor: colors.danger },
    link: { paddingHorizontal: 0 },
    dangerLink: { paddingHorizontal: 0 },
}))
