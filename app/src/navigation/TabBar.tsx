import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { Animated, View } from "react-native"
import { AppText } from "../components/common/AppText"
import { CountBadge } from "../components/common/CountBadge"
import { Icon, type IconName } from "../components/common/Icon"
import { Touchable } from "../components/common/Touchable"
import { SIZE } from "../config/theme/tokens"
import { useUnreadChats } from "../hooks/chat/useUnreadChats"
import { useUnreadNotifications } from "../hooks/chat/useUnreadNotifications"
import { useGlide } from "../hooks/useGlide"
import { createStyles } from "../hooks/useTheme"
import type { TabName } from "./params"

const ICONS: Record<TabName, [idle: IconName, current: IconName]> = {
    Home: ["home-variant-outline", "home-variant"],
    Search: ["magnify", "magnify"],
    Appointments: ["calendar-check-outline", "calendar-check"],
    Chats: ["chat-outline", "chat"],
    Me: ["account-outline", "account"],
}

export function TabBar({
    state,
    navigation,
    insets,
}: BottomTabBarProps): ReactElement {
    const { t } = useTranslation()
    const styles = useStyles()
    const counts: Partial<Record<TabName, number>> = {
        Chats: useUnreadChats(),
        Me: useUnreadNotifications(),
    }
    const [tabWidth, setTabWidth] = useState(0)
    const { value: position, glideTo } = useGlide(state.index)
    useEffect(() => glideTo(state.index), [glideTo, state.index])

    const line = {
        width: tabWidth,
        transform: [{ translateX: Animated.multiply(position, tabWidth) }],
    }
    return (
        <View
            role="navigation"
            style={[styles.bar, { paddingBottom: insets.bottom }]}
        >
            <View
                role="tablist"
                style={styles.tabs}
                onLayout={(event) =>
                    setTabWidth(
                        event.nativeEvent.layout.width / state.routes.length,
                    )
                }
            >
                <Animated.View style={[styles.line, line]} />
                {state.routes.map((route, index) => {
                    const name = route.name as TabName
                    const isCurrent = index === state.index
                    const [label, count] = [
                        t(`tabs.${name}`),
                        counts[name] ?? 0,
                    ]
                    function open(): void {
                        navigation.emit({
                            type: "tabPress",
                            target: route.key,
                            canPreventDefault: true,
                        })
                        if (!isCurrent) navigation.navigate(name, route.params)
                    }
                    return (
                        <Touchable
                            key={name}
                            role="tab"
                            aria-selected={isCurrent}
                            aria-label={
                                count > 0
                                    ? `${label}, ${t("unread", { total: count })}`
                                    : label
                            }
                            onPress={open}
                            style={styles.tab}
                        >
                            <Icon
                                name={ICONS[name][isCurrent ? 1 : 0]}
                                size={26}
                                color={isCurrent ? "accent" : "muted"}
                            />
                            <AppText
                                variant="caption"
                                color={isCurrent ? "accentText" : "muted"}
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.2}
                            >
                                {label}
                            </AppText>
                            <CountBadge count={count} style={styles.count} />
                        </Touchable>
                    )
                })}
            </View>
        </View>
    )
}

const useStyles = createStyles(({ colors }) => ({
    bar: {
        borderTopWidth: 1,
        borderColor: colors.hairline,
        backgroundColor: colors.page,
    },
    tabs: {
        flexDirection: "row",
        alignSelf: "center",
        width: "100%",
        maxWidth: SIZE.column,
    },
    tab: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: 2,
        minHeight: SIZE.tabBar,
    },
    line: {
        position: "absolute",
        top: -1,
        left: 0,
        height: 3,
        backgroundColor: colors.accent,
    },
    count: { position: "absolute", top: 3, right: "50%", marginRight: -26 },
}))
