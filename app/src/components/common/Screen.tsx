import { useNavigation } from "@react-navigation/native"
import { type ReactElement, type ReactNode, type Ref, useEffect } from "react"
import { KeyboardAvoidingView, ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { SIZE, SPACE } from "../../config/theme/tokens"
import { useScreenFocus } from "../../hooks/useScreenFocus"
import { createStyles } from "../../hooks/useTheme"
import { OfflineBanner } from "./OfflineBanner"
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader"
import { SCROLL_PROPS } from "./scrollProps"
import { Stack } from "./Stack"

interface ScreenProps extends ScreenHeaderProps {
    /** The title still names the browser tab. The content must clear the status bar, as `ProfileHead` does. */
    isHeaderless?: boolean
    /** The content fills the screen and scrolls by itself, as a list does. */
    isFixed?: boolean
    /** Without margins and gaps. */
    isFlush?: boolean
    /** How wide it grows on a desk. `wide` has room for two panes. */
    width?: "narrow" | "column" | "wide"
    /** Pinned beneath the title row. */
    toolbar?: ReactNode
    /** Pinned at the foot, above the keyboard. */
    footer?: ReactNode
    offlineMessage?: string
    scrollRef?: Ref<ScrollView>
    children: ReactNode
}

export function Screen({
    isHeaderless,
    isFixed,
    isFlush,
    width = "column",
    toolbar,
    footer,
    offlineMessage,
    scrollRef,
    children,
    ...header
}: ScreenProps): ReactElement {
    const styles = useStyles()
    const navigation = useNavigation()
    const insets = useSafeAreaInsets()
    const focusRef = useScreenFocus()
    const isTab = navigation.getState()?.type === "tab"
    const { title } = header

    useEffect(() => navigation.setOptions({ title }), [navigation, title])

    const safeArea = {
        paddingTop: isHeaderless ? 0 : insets.top,
        paddingBottom: isTab ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
    }
    const column = [styles.column, { maxWidth: SIZE[width] }]
    const banner = <OfflineBanner message={offlineMessage} />

    return (
        <View ref={focusRef} role="main" style={[styles.page, safeArea]}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                {!isHeaderless && (
                    <View style={column}>
                        <ScreenHeader {...header} />
                    </View>
                )}
                {!!toolbar && (
                    <Stack inset gap="sm" style={[column, styles.toolbar]}>
                        {toolbar}
                    </Stack>
                )}
                {!isHeaderless && banner}
                {isFixed ? (
                    <View
                        style={[
                            column,
                            styles.fill,
                            !isFlush && styles.margins,
                        ]}
                    >
                        {children}
                    </View>
                ) : (
                    <ScrollView
                        {...SCROLL_PROPS}
                        ref={scrollRef}
                        contentContainerStyle={[
                            column,
                            styles.scrolled,
                            !isFlush && styles.margins,
                        ]}
                    >
                        {children}
                    </ScrollView>
                )}
                {isHeaderless && banner}
                {!!footer && (
                    <View style={styles.foot}>
                        <Stack inset gap="ms" style={column}>
                            {footer}
                        </Stack>
                    </View>
                )}
            </KeyboardAvoidingView>
        </View>
    )
}

const useStyles = createStyles(({ colors }) => ({
    page: { flex: 1, backgroundColor: colors.page },
    fill: { flex: 1 },
    column: { width: "100%", alignSelf: "center" },
    toolbar: { zIndex: 1, paddingBottom: SPACE.sm },
    scrolled: { flexGrow: 1, paddingBottom: SPACE.xl },
    margins: {
        gap: SPACE.side,
        paddingHorizontal: SPACE.side,
        paddingTop: SPACE.sm,
    },
    foot: {
        paddingVertical: SPACE.ms,
        borderTopWidth: 1,
        borderColor: colors.hairline,
    },
}))
