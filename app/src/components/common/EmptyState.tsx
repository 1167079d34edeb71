import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { SIZE, SPACE } from "../../config/theme/tokens"
import type { PressHandler } from "../../hooks/usePress"
import { useIsCramped } from "../../hooks/useTextRoom"
import { AppText } from "./AppText"
import { Button } from "./Button"
import { Icon, type IconName } from "./Icon"
import { Stack } from "./Stack"

interface EmptyStateProps {
    icon: IconName
    message: string
    detail?: string
    action?: { label: string; onPress: PressHandler }
    children?: ReactNode
}

export function EmptyState({
    icon,
    message,
    detail,
    action,
    children,
}: EmptyStateProps): ReactElement {
    const isCramped = useIsCramped()
    return (
        <Stack
            align="center"
            justify="center"
            style={[styles.state, isCramped && styles.cramped]}
        >
            <Icon name={icon} size={64} color="outline" />
            <Stack gap="xs">
                <AppText weight="medium" align="center">
                    {message}
                </AppText>
                {!!detail && (
                    <AppText variant="small" color="muted" align="center">
                        {detail}
                    </AppText>
                )}
            </Stack>
            {action && <Button {...action} />}
            {children}
        </Stack>
    )
}

const styles = StyleSheet.create({
    state: {
        flexGrow: 1,
        alignSelf: "center",
        width: "100%",
        maxWidth: SIZE.narrow,
        paddingHorizontal: SPACE.side,
        paddingVertical: 48,
    },
    cramped: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.md },
})
