import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { RADIUS, SPACE } from "../../../config/theme/tokens"
import type { Bubble, DeliveryState } from "../../../hooks/chat/useThread"
import { useFormat } from "../../../hooks/useFormat"
import { useIsCramped } from "../../../hooks/useTextRoom"
import { createStyles } from "../../../hooks/useTheme"
import { AppText } from "../../common/AppText"
import { Icon, type IconName } from "../../common/Icon"
import { Row } from "../../common/Row"
import { MessageImage } from "./MessageImage"

const ICONS: Record<DeliveryState, IconName> = {
    queued: "clock-outline",
    sending: "clock-outline",
    sent: "check",
    read: "check-all",
    refused: "alert-circle-outline",
}

export function MessageBubble({ bubble }: { bubble: Bubble }): ReactElement {
    const { t } = useTranslation("chat")
    const styles = useStyles()
    const format = useFormat()
    const isCramped = useIsCramped()
    const { stored, unsent, state } = bubble
    const { text, mediaUrl } = stored ?? unsent ?? {}
    const isDelivered = !!state && !!stored
    const quietInk = state === "refused" ? "danger" : "muted"
    const ink = isDelivered ? "onFill" : quietInk
    const stateName = state ? t(`state.${state}`) : undefined

    return (
        <View
            testID="message"
            style={[
                styles.bubble,
                isCramped && styles.roomy,
                state ? styles.mine : styles.theirs,
                unsent && styles.waiting,
                state === "refused" && styles.refused,
            ]}
        >
            {!!mediaUrl && <MessageImage signedUrl={stored?.mediaUrl} />}
            {!!text && (
                <AppText selectable color={isDelivered ? "onFill" : "text"}>
                    {text}
                </AppText>
            )}
            <Row gap="xs" justify="flex-end">
                <AppText variant="caption" color={ink}>
                    {stored ? format.time(stored.createdAt) : stateName}
                </AppText>
                {state && (
                    <Icon
                        name={ICONS[state]}
                        size={16}
                        color={ink}
                        label={stored && stateName}
                    />
                )}
            </Row>
        </View>
    )
}

const useStyles = createStyles(({ colors, washes }) => ({
    bubble: {
        gap: 2,
        maxWidth: "85%",
        paddingHorizontal: SPACE.ms,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.md + SPACE.xs,
    },
    roomy: { maxWidth: "100%" },
    mine: { backgroundColor: colors.fill, borderBottomRightRadius: SPACE.xs },
    theirs: {
        backgroundColor: washes.neutral,
        borderBottomLeftRadius: SPACE.xs,
    },
    waiting: { backgroundColor: colors.tint },
    refused: { backgroundColor: washes.danger },
}))
