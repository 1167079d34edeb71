import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { SIZE, SPACE, TYPE } from "../../config/theme/tokens"
import { AppText } from "./AppText"
import { BackButton, useHasBack } from "./BackButton"
import { Row } from "./Row"
import { Stack } from "./Stack"

export interface ScreenHeaderProps {
    title: string
    subtitle?: string
    /** Between Back and the title, such as an avatar. */
    leading?: ReactNode
    actions?: ReactNode
}

export function ScreenHeader({
    title,
    subtitle,
    leading,
    actions,
}: ScreenHeaderProps): ReactElement {
    const hasBack = useHasBack()
    return (
        <Row inset style={styles.header}>
            <BackButton style={styles.back} />
            {leading}
            <Stack gap="none" style={styles.titles}>
                <AppText
                    variant="title"
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.4}
                    style={hasBack && styles.nested}
                >
                    {title}
                </AppText>
                {!!subtitle && (
                    <AppText variant="small" color="muted" numberOfLines={1}>
                        {subtitle}
                    </AppText>
                )}
            </Stack>
            {!!actions && (
                <Row gap="xs" style={styles.actions}>
                    {actions}
                </Row>
            )}
        </Row>
    )
}

const styles = StyleSheet.create({
    header: { minHeight: SIZE.tabBar + SPACE.xs, paddingVertical: SPACE.sm },
    // Pulls the icons, not their 44-wide targets, into line with the margins.
    back: { marginLeft: -10, marginRight: -SPACE.xs },
    actions: { flexShrink: 1, marginRight: -SPACE.sm },
    titles: { flexGrow: 1, flexShrink: 1 },
    nested: {
        fontSize: TYPE.title.fontSize * 0.8,
        lineHeight: TYPE.title.lineHeight * 0.8,
    },
})
