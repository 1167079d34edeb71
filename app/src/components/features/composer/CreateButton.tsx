import type { Surface } from "@avalado/contract/posts/rules"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { Animated, Pressable, View } from "react-native"
import { RADIUS, SIZE, SPACE } from "../../../config/theme/tokens"
import { useGlide } from "../../../hooks/useGlide"
import { createStyles } from "../../../hooks/useTheme"
import { goTo } from "../../../navigation/navigate"
import { AppText } from "../../common/AppText"
import { Icon, type IconName } from "../../common/Icon"
import { Touchable } from "../../common/Touchable"

const DISC = 56
/** What a list must leave free beneath its last row. */
export const CREATE_BUTTON_ROOM = DISC + SPACE.side

const CHOICES: { surface: Surface; icon: IconName }[] = [
    { surface: "story", icon: "timer-sand" },
    { surface: "feed", icon: "square-edit-outline" },
]

/** The floating plus, which turns and releases "New story" and "New post". */
export function CreateButton(): ReactElement {
    const { t } = useTranslation("posts")
    const styles = useStyles()
    const [isOpen, setIsOpen] = useState(false)
    const { value, glideTo } = useGlide(0)

    useEffect(() => glideTo(isOpen ? 1 : 0), [isOpen, glideTo])

    function compose(surface: Surface): void {
        setIsOpen(false)
        goTo("Composer", { surface })
    }

    const inputRange = [0, 1]
    const turning = {
        transform: [
            {
                rotate: value.interpolate({
                    inputRange,
                    outputRange: ["0deg", "45deg"],
                }),
            },
        ],
    }
    const rising = {
        opacity: value,
        transform: [
            {
                translateY: value.interpolate({
                    inputRange,
                    outputRange: [SPACE.lg, 0],
                }),
            },
        ],
    }
    return (
        <>
            {isOpen && (
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    onPress={() => setIsOpen(false)}
                    style={styles.veil}
                />
            )}
            <View style={styles.corner}>
                <Touchable
                    aria-label={t("composer.create")}
                    aria-expanded={isOpen}
                    onPress={() => setIsOpen(!isOpen)}
                    style={styles.disc}
                >
                    <Animated.View style={turning}>
                        <Icon name="plus" size={30} color="onFill" />
                    </Animated.View>
                </Touchable>
                {isOpen && (
                    <Animated.View style={[styles.choices, rising]}>
                        {CHOICES.map(({ surface, icon }) => (
                            <Touchable
                                key={surface}
                                onPress={() => compose(surface)}
                                style={styles.choice}
                            >
                                <AppText
                                    variant="label"
                                    color="accentText"
                                    weight="semibold"
                                >
                                    {t(`composer.${surface}`)}
                                </AppText>
                                <Icon name={icon} color="accentText" />
                            </Touchable>
                        ))}
                    </Animated.View>
                )}
            </View>
        </>
    )
}

const useStyles = createStyles(({ colors }) => {
    const floating = {
        borderRadius: RADIUS.pill,
        alignItems: "center",
        boxShadow: `0 2px 8px -1px ${colors.scrim}`,
    } as const
    return {
        veil: {
            position: "absolute",
            inset: 0,
            opacity: 0.8,
            backgroundColor: colors.page,
        },
        corner: {
            position: "absolute",
            left: SPACE.side,
            right: SPACE.side,
            bottom: SPACE.side,
            flexDirection: "column-reverse",
            alignItems: "flex-end",
            gap: SPACE.ms,
            pointerEvents: "box-none",
        },
        disc: {
            ...floating,
            width: DISC,
            height: DISC,
            justifyContent: "center",
            backgroundColor: colors.fill,
        },
        choices: { alignItems: "flex-end", gap: SPACE.ms, maxWidth: "100%" },
        choice: {
            ...floating,
            flexDirection: "row",
            gap: SPACE.sm,
            maxWidth: "100%",
            minHeight: SIZE.field,
            paddingHorizontal: SPACE.md,
            backgroundColor: colors.pale,
        },
    }
})
