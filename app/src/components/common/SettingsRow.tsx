import type { ReactElement } from "react"
import { SIZE, SPACE } from "../../config/theme/tokens"
import type { PressHandler } from "../../hooks/usePress"
import { useIsCramped } from "../../hooks/useTextRoom"
import { createStyles } from "../../hooks/useTheme"
import { AppText } from "./AppText"
import { CountBadge } from "./CountBadge"
import { Icon, type IconName } from "./Icon"
import { Row } from "./Row"
import { Stack } from "./Stack"
import { SwitchTrack } from "./SwitchTrack"
import { Touchable } from "./Touchable"

interface SettingsRowProps {
    icon: IconName
    label: string
    description?: string
    /** The current choice, in words. */
    value?: string
    count?: number
    /** Makes the row a switch, which `onPress` flips. */
    isOn?: boolean
    isDestructive?: boolean
    isDisabled?: boolean
    onPress: PressHandler
}

export function SettingsRow({
    icon,
    label,
    description,
    value,
    count = 0,
    isOn,
    isDestructive,
    isDisabled,
    onPress,
}: SettingsRowProps): ReactElement {
    const styles = useStyles()
    const hasIcons = !useIsCramped()
    const isSwitch = isOn !== undefined
    return (
        <Touchable
            role={isSwitch ? "switch" : "button"}
            aria-checked={isOn}
            onPress={onPress}
            isDisabled={isDisabled}
            style={styles.row}
        >
            {hasIcons && (
                <Icon
                    name={icon}
                    size={22}
                    color={isDestructive ? "danger" : "accent"}
                />
            )}
            <Stack grow gap="none">
                <Row wrap justify="space-between" style={styles.line}>
                    <AppText color={isDestructive ? "danger" : "text"}>
                        {label}
                    </AppText>
                    {!!value && (
                        <AppText variant="small" color="muted">
                            {value}
                        </AppText>
                    )}
                    {isSwitch && !hasIcons && <SwitchTrack isOn={isOn} />}
                </Row>
                {!!description && (
                    <AppText variant="small" color="muted">
                        {description}
                    </AppText>
                )}
            </Stack>
            <CountBadge count={count} />
            {isSwitch && hasIcons && <SwitchTrack isOn={isOn} />}
            {hasIcons && !isSwitch && !isDestructive && (
                <Icon name="chevron-right" size={20} color="muted" />
            )}
        </Touchable>
    )
}

const useStyles = createStyles(({ colors }) => ({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.ms,
        minHeight: SIZE.row,
        paddingLeft: SPACE.md,
        paddingRight: SPACE.ms,
        paddingVertical: 10,
        borderBottomWidth: 1,
        borderColor: colors.hairline,
    },
    line: { rowGap: 0 },
}))
