import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { SIZE, SPACE } from "../../config/theme/tokens"
import { useOnLeave } from "../../hooks/useOnLeave"
import { createStyles } from "../../hooks/useTheme"
import { AppText } from "./AppText"
import { IconButton } from "./IconButton"
import { Row } from "./Row"
import { SCROLL_PROPS } from "./scrollProps"
import { SheetFrame, SheetScroll } from "./SheetFrame"
import { Stack } from "./Stack"

interface SheetProps {
    title: string
    isOpen: boolean
    /** A request: the sheet stays until `isOpen` is false. */
    onClose: () => void
    /** Pinned above the scrolling part. */
    header?: ReactNode
    /** Pinned buttons: the outlined one, then the filled one. */
    footer?: ReactNode
    /** Keeps its full height, for a list that is being filtered. */
    isTall?: boolean
    /** Without margins, for rows that have `isInset`. */
    isFlush?: boolean
    children: ReactNode
}

export function Sheet({
    title,
    isOpen,
    onClose,
    header,
    footer,
    isTall = false,
    isFlush,
    children,
}: SheetProps): ReactElement {
    const { t } = useTranslation()
    const styles = useStyles()
    // A link or the browser's Back can change the screen beneath an open sheet.
    useOnLeave(() => isOpen && onClose())
    return (
        <SheetFrame
            label={title}
            isOpen={isOpen}
            onClose={onClose}
            isTall={isTall}
        >
            <View style={styles.handle} />
            <Row style={styles.head}>
                <Stack grow>
                    <AppText variant="heading" align="center">
                        {title}
                    </AppText>
                </Stack>
                <IconButton
                    icon="close"
                    label={t("close")}
                    color="muted"
                    onPress={onClose}
                />
            </Row>
            {!!header && (
                <Stack inset gap="sm" style={styles.header}>
                    {header}
                </Stack>
            )}
            <SheetScroll
                {...SCROLL_PROPS}
                contentContainerStyle={isFlush ? styles.flush : styles.body}
            >
                {children}
            </SheetScroll>
            {!!footer && (
                <Stack inset gap="ms" style={styles.footer}>
                    {footer}
                </Stack>
            )}
        </SheetFrame>
    )
}

const useStyles = createStyles(({ colors }) => ({
    handle: {
        alignSelf: "center",
        width: 40,
        height: 5,
        marginTop: SPACE.sm,
        borderRadius: 3,
        backgroundColor: colors.outline,
    },
    head: {
        paddingLeft: SIZE.touch + SPACE.md,
        paddingRight: SPACE.sm,
        paddingTop: SPACE.xs,
        paddingBottom: SPACE.sm,
        borderBottomWidth: 1,
        borderColor: colors.hairline,
    },
    header: { paddingVertical: SPACE.ms },
    body: { gap: SPACE.md, padding: SPACE.side },
    flush: { paddingBottom: SPACE.md },
    footer: {
        paddingVertical: SPACE.md,
        borderTopWidth: 1,
        borderColor: colors.hairline,
    },
}))
