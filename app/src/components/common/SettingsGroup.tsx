import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { RADIUS, SPACE } from "../../config/theme/tokens"
import { createStyles } from "../../hooks/useTheme"
import { AppText } from "./AppText"
import { Stack } from "./Stack"

export function SettingsGroup({
    title,
    children,
}: {
    title?: string
    children: ReactNode
}): ReactElement {
    const styles = useStyles()
    return (
        <Stack gap="sm">
            {!!title && (
                <AppText
                    role="heading"
                    aria-level={2}
                    variant="caption"
                    weight="semibold"
                    color="muted"
                    style={styles.caption}
                >
                    {title}
                </AppText>
            )}
            <View style={styles.group}>
                <View style={styles.rows}>{children}</View>
            </View>
        </Stack>
    )
}

const useStyles = createStyles(({ colors }) => ({
    caption: {
        paddingHorizontal: SPACE.xs,
        textTransform: "uppercase",
        letterSpacing: 0.6,
    },
    group: {
        overflow: "hidden",
        borderRadius: RADIUS.md,
        borderWidth: 1,
        borderColor: colors.hairline,
        backgroundColor: colors.card,
    },
    // Hides the last row's hairline.
    rows: { marginBottom: -1 },
}))
