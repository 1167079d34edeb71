import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { RADIUS, SPACE } from "../../config/theme/tokens"
import { createStyles } from "../../hooks/useTheme"
import { AppText, MOST_TITLE_SCALE } from "./AppText"
import { Avatar } from "./Avatar"
import { BackButton } from "./BackButton"
import { Row } from "./Row"
import { Stack } from "./Stack"

const BAND_HEIGHT = 136
const AVATAR_SIZE = 120
const RING = 4

interface ProfileHeadProps {
    name: string
    subtitle?: string
    photoPath?: string | null
    /** Icon buttons of the `disc` variant. */
    actions?: ReactNode
    /** Centred beneath the name. */
    children?: ReactNode
}

/** The top of a `Screen` that has `isHeaderless` and `isFlush`. It runs under the status bar. */
export function ProfileHead({
    name,
    subtitle,
    photoPath,
    actions,
    children,
}: ProfileHeadProps): ReactElement {
    const styles = useStyles()
    const { top } = useSafeAreaInsets()
    const band = { height: BAND_HEIGHT + top, paddingTop: top + SPACE.ms }
    return (
        <View>
            <Row align="flex-start" style={[styles.band, band]}>
                <BackButton variant="disc" />
                <Row grow justify="flex-end">
                    {actions}
                </Row>
            </Row>
            <View style={styles.ring}>
                <Avatar name={name} path={photoPath} size={AVATAR_SIZE} />
            </View>
            <Stack inset gap="xs" align="center">
                <AppText variant="title" align="center">
                    {name}
                </AppText>
                {!!subtitle && (
                    <AppText
                        color="muted"
                        align="center"
                        maxFontSizeMultiplier={MOST_TITLE_SCALE}
                    >
                        {subtitle}
                    </AppText>
                )}
                {children}
            </Stack>
        </View>
    )
}

const useStyles = createStyles(({ colors }) => ({
    band: { paddingHorizontal: SPACE.md, backgroundColor: colors.pale },
    ring: {
        alignSelf: "center",
        marginTop: -(AVATAR_SIZE / 2 + RING),
        marginBottom: SPACE.sm,
        padding: RING,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.page,
    },
}))
