import type { ReactElement, ReactNode } from "react"
import { useWindowDimensions } from "react-native"
import { TEXT_SCALE } from "../../config/theme/fonts"
import { SIZE, SPACE, TYPE } from "../../config/theme/tokens"
import { createStyles } from "../../hooks/useTheme"
import { AppText, MOST_TITLE_SCALE } from "./AppText"
import { BackButton, useHasBack } from "./BackButton"
import { Row } from "./Row"
import { Stack } from "./Stack"

// The average letter of bold Inter, as a share of the font size.
const LETTER_WIDTH = 0.58

export interface ScreenHeaderProps {
    title: string
    subtitle?: string
    /** Between Back and the title, such as an avatar. The title is then a name: smaller, and over a hairline. */
    leading?: ReactNode
    actions?: ReactNode
}

export function ScreenHeader({
    title,
    subtitle,
    leading,
    actions,
}: ScreenHeaderProps): ReactElement {
    const styles = useStyles()
    const size = useHasBack() ? "subtitle" : "title"
    const variant = leading ? "strong" : size
    const { fontScale, width } = useWindowDimensions()
    // The actions move to a line of their own before a word of the title has to break.
    const scale =
        Math.min(fontScale * TEXT_SCALE, MOST_TITLE_SCALE) / TEXT_SCALE
    const longestWord = Math.max(...title.split(" ").map((word) => word.length))
    const room = {
        minWidth: Math.min(
            longestWord * TYPE[variant].fontSize * scale * LETTER_WIDTH,
            leading ? width / 2 : width - 2 * SPACE.side - SIZE.touch,
        ),
    }
    return (
        <Row inset wrap style={[styles.header, !!leading && styles.ruled]}>
            <BackButton style={styles.back} />
            {leading}
            <Stack grow gap="none" style={room}>
                <AppText
                    variant={variant}
                    role="heading"
                    numberOfLines={leading ? 2 : undefined}
                    maxFontSizeMultiplier={MOST_TITLE_SCALE}
                >
                    {title}
                </AppText>
                {!!subtitle && (
                    <AppText variant="small" color="muted" numberOfLines={2}>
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

const useStyles = createStyles(({ colors }) => ({
    header: {
        minHeight: SIZE.tabBar + SPACE.xs,
        alignContent: "center",
        rowGap: 0,
        paddingVertical: SPACE.sm,
    },
    ruled: { borderBottomWidth: 1, borderColor: colors.hairline },
    // Pulls the icons, not their 44-wide targets, into line with the margins.
    back: { marginLeft: -10, marginRight: -SPACE.xs },
    actions: { maxWidth: "100%", marginLeft: "auto", marginRight: -SPACE.sm },
}))
