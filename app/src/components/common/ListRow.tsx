import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { SIZE, SPACE } from "../../config/theme/tokens"
import type { PressHandler } from "../../hooks/usePress"
import { createStyles } from "../../hooks/useTheme"
import { AppText } from "./AppText"
import { SelectedEdge } from "./SelectedEdge"
import { Stack } from "./Stack"
import { Touchable } from "./Touchable"

interface ListRowProps {
    title: string
    subtitle?: string
    subtitleLines?: number
    leading?: ReactNode
    /** Beneath the subtitle: tags or further lines. */
    children?: ReactNode
    /** On the right, and part of the row: a time, a count, a chevron. */
    trailing?: ReactNode
    /** On the right, and a control of its own. */
    action?: ReactNode
    onPress?: PressHandler
    isSelected?: boolean
    /** For a list that runs from edge to edge. */
    isInset?: boolean
    role?: "button" | "radio" | "checkbox"
    testID?: string
}

export function ListRow({
    title,
    subtitle,
    subtitleLines,
    leading,
    children,
    trailing,
    action,
    onPress,
    isSelected,
    isInset,
    role = "button",
    testID,
}: ListRowProps): ReactElement {
    const styles = useStyles()
    const content = (
        <>
            {leading}
            <Stack grow gap="none" style={styles.lines}>
                <AppText weight="medium">{title}</AppText>
                {!!subtitle && (
                    <AppText
                        variant="small"
                        color="muted"
                        numberOfLines={subtitleLines}
                    >
                        {subtitle}
                    </AppText>
                )}
                {children}
            </Stack>
            {trailing}
        </>
    )
    const bodyStyle = [
        styles.body,
        (isInset || isSelected) && (isInset ? styles.inset : styles.indented),
    ]
    return (
        <View
            testID={testID}
            style={[styles.row, isSelected && styles.selected]}
        >
            {onPress ? (
                <Touchable
                    role={role}
                    aria-checked={role === "button" ? undefined : !!isSelected}
                    onPress={onPress}
                    style={bodyStyle}
                >
                    {content}
                </Touchable>
            ) : (
                <View style={bodyStyle}>{content}</View>
            )}
            {action}
            {isSelected && <SelectedEdge />}
        </View>
    )
}

const useStyles = createStyles(({ colors }) => ({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.xs,
        borderBottomWidth: 1,
        borderColor: colors.hairline,
    },
    body: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.ms,
        minHeight: SIZE.row,
        paddingVertical: SPACE.ms,
    },
    lines: { gap: 2 },
    inset: { paddingHorizontal: SPACE.side },
    indented: { paddingHorizontal: SPACE.ms },
    selected: { backgroundColor: colors.tint },
}))
