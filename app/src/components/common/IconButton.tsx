import type { ReactElement } from "react"
import type { ColorName } from "../../config/theme/palettes"
import { RADIUS, SIZE } from "../../config/theme/tokens"
import { usePress } from "../../hooks/usePress"
import { createStyles } from "../../hooks/useTheme"
import { CountBadge } from "./CountBadge"
import { Icon, type IconName } from "./Icon"
import { Spinner } from "./Spinner"
import { Touchable, type TouchableProps } from "./Touchable"

interface IconButtonProps extends Omit<TouchableProps, "children"> {
    icon: IconName
    label: string
    /** `disc` is for use over the profile band or a picture. */
    variant?: "plain" | "disc" | "pale" | "filled"
    color?: ColorName
    count?: number
}

export function IconButton({
    icon,
    label,
    variant = "plain",
    color,
    count = 0,
    onPress,
    style,
    ...rest
}: IconButtonProps): ReactElement {
    const styles = useStyles()
    const { press, isBusy } = usePress(onPress)
    const ink = color ?? (variant === "filled" ? "onFill" : "accent")
    return (
        <Touchable
            aria-label={count > 0 ? `${label}, ${count}` : label}
            onPress={press}
            style={[styles.button, styles[variant], style]}
            {...rest}
        >
            {isBusy ? (
                <Spinner isInline color={ink} />
            ) : (
                <Icon name={icon} color={ink} />
            )}
            <CountBadge count={count} style={styles.count} />
        </Touchable>
    )
}

const useStyles = createStyles(({ colors }) => ({
    button: {
        width: SIZE.touch,
        height: SIZE.touch,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.pill,
    },
    plain: {},
    disc: { backgroundColor: colors.page },
    pale: { backgroundColor: colors.pale },
    filled: { backgroundColor: colors.fill },
    count: { position: "absolute", top: 0, right: 0 },
}))
