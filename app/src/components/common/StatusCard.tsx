import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { type Tone, TONE_INKS } from "../../config/theme/palettes"
import { RADIUS, SPACE } from "../../config/theme/tokens"
import type { PressHandler } from "../../hooks/usePress"
import { useIsCramped } from "../../hooks/useTextRoom"
import { createStyles, useTheme } from "../../hooks/useTheme"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"
import { Stack } from "./Stack"
import { Touchable } from "./Touchable"

interface StatusCardProps {
    tone: Tone
    icon: IconName
    title: string
    subtitle?: string
    /** The state in words, in the tone's colour. */
    status?: string
    onPress?: PressHandler
    /** Beneath the three lines: a reason, or buttons. */
    children?: ReactNode
    testID?: string
}

export function StatusCard({
    tone,
    icon,
    title,
    subtitle,
    status,
    onPress,
    children,
    testID,
}: StatusCardProps): ReactElement {
    const styles = useStyles()
    const hasIcons = !useIsCramped()
    const ink = TONE_INKS[tone]
    const outline = {
        borderColor: useTheme().colors[tone === "neutral" ? "outline" : ink],
    }
    const head = (
        <>
            {hasIcons && <Icon name={icon} size={36} color={ink} />}
            <Stack grow gap="none" style={styles.lines}>
                <AppText variant="strong">{title}</AppText>
                {!!subtitle && (
                    <AppText variant="small" color="muted">
                        {subtitle}
                    </AppText>
                )}
                {!!status && (
                    <AppText variant="label" weight="semibold" color={ink}>
                        {status}
                    </AppText>
                )}
            </Stack>
            {onPress && <Icon name="chevron-right" color="muted" />}
        </>
    )
    return (
        <Stack gap="ms" testID={testID} style={[styles.card, outline]}>
            {onPress ? (
                <Touchable onPress={onPress} style={styles.head}>
                    {head}
                </Touchable>
            ) : (
                <View style={styles.head}>{head}</View>
            )}
            {children}
        </Stack>
    )
}

const useStyles = createStyles(({ colors }) => ({
    card: {
        padding: SPACE.md,
        borderRadius: RADIUS.md,
        borderWidth: 1.5,
        backgroundColor: colors.card,
    },
    head: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
    lines: { gap: 2 },
}))
