import { describeNotice } from "@avalado/contract/notifications/rules"
import type {
    Notice,
    NoticeKind,
} from "@avalado/contract/notifications/schemas"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { type Tone, TONE_INKS } from "../../../config/theme/palettes"
import { RADIUS, SIZE, SPACE } from "../../../config/theme/tokens"
import { useFormat } from "../../../hooks/useFormat"
import { useLanguage } from "../../../hooks/useLanguage"
import { useIsCramped } from "../../../hooks/useTextRoom"
import { useTheme } from "../../../hooks/useTheme"
import { openNotice } from "../../../services/push/openNotice"
import { AppText } from "../../common/AppText"
import { Icon, type IconName } from "../../common/Icon"
import { ListRow } from "../../common/ListRow"

const LOOKS: Record<NoticeKind, [IconName, Tone]> = {
    appointment_requested: ["calendar-clock-outline", "accent"],
    appointment_confirmed: ["calendar-check-outline", "success"],
    appointment_declined: ["calendar-remove-outline", "danger"],
    appointment_cancelled: ["calendar-remove-outline", "danger"],
    appointment_expired: ["calendar-alert-outline", "warning"],
    credential_approved: ["check-decagram", "success"],
    credential_rejected: ["alert-decagram-outline", "danger"],
    credential_revoked: ["alert-decagram-outline", "danger"],
    message: ["message-text-outline", "accent"],
}

export function NoticeRow({ notice }: { notice: Notice }): ReactElement {
    const { t } = useTranslation("chat")
    const format = useFormat()
    const { title, body } = describeNotice(notice, useLanguage())
    const [icon, tone] = LOOKS[notice.kind]
    const isCramped = useIsCramped()
    const wash = { backgroundColor: useTheme().washes[tone] }
    return (
        <ListRow
            title={title}
            subtitle={body}
            onPress={() => openNotice(notice)}
            leading={
                !isCramped && (
                    <View style={[styles.disc, wash]}>
                        <Icon name={icon} size={22} color={TONE_INKS[tone]} />
                    </View>
                )
            }
            trailing={
                <View style={styles.mark}>
                    {!notice.isRead && (
                        <Icon
                            name="circle"
                            size={12}
                            label={t("inbox.unread")}
                        />
                    )}
                </View>
            }
        >
            <AppText variant="caption" color="muted">
                {format.recent(notice.createdAt)}
            </AppText>
        </ListRow>
    )
}

const styles = StyleSheet.create({
    disc: {
        width: SIZE.touch,
        height: SIZE.touch,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.pill,
    },
    mark: { width: SPACE.ms },
})
