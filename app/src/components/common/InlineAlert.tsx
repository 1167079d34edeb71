import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { type Tone, TONE_INKS } from "../../config/theme/palettes"
import { RADIUS, SPACE } from "../../config/theme/tokens"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useTheme } from "../../hooks/useTheme"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"
import { Row } from "./Row"
import { Stack } from "./Stack"

const ICONS: Record<Tone, IconName> = {
    accent: "information-outline",
    success: "check-circle-outline",
    warning: "alert-outline",
    danger: "alert-circle-outline",
    neutral: "information-outline",
}

interface InlineAlertProps {
    /** Without one, nothing is drawn. */
    message: string | null | undefined
    tone?: Tone
    title?: string
    icon?: IconName
    /** A link button, beneath the message. */
    action?: ReactNode
}

export function InlineAlert({
    message,
    tone = "accent",
    title,
    icon = ICONS[tone],
    action,
}: InlineAlertProps): ReactElement | null {
    const wash = { backgroundColor: useTheme().washes[tone] }
    const isUrgent = tone === "danger"
    useAnnouncement(isUrgent && message)
    if (!message) return null
    return (
        <Row
            gap="ms"
            align="flex-start"
            role={isUrgent ? "alert" : undefined}
            aria-live={isUrgent ? undefined : "polite"}
            style={[styles.alert, wash]}
        >
            <Icon name={icon} size={20} color={TONE_INKS[tone]} />
            <Stack grow gap="none" align="flex-start">
                {!!title && (
                    <AppText
                        variant="label"
                        weight="semibold"
                        color={TONE_INKS[tone]}
                    >
                        {title}
                    </AppText>
                )}
                <AppText variant="small">{message}</AppText>
                {!!action && <View style={styles.action}>{action}</View>}
            </Stack>
        </Row>
    )
}

const styles = StyleSheet.create({
    // A link's 44-high target brings its own room.
    action: { maxWidth: "100%", marginBottom: -SPACE.sm },
    alert: { padding: SPACE.ms, borderRadius: RADIUS.md },
})
