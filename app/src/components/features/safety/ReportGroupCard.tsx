import { moderationApi } from "@avalado/contract/moderation/endpoints"
import type {
    ReportGroup,
    StaffAction,
} from "@avalado/contract/moderation/schemas"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import { useStaffQuestion } from "../../../hooks/safety/useStaffQuestion"
import { useApiMutation } from "../../../hooks/useApiMutation"
import { useFormat } from "../../../hooks/useFormat"
import { goTo } from "../../../navigation/navigate"
import { showToast } from "../../../store/overlayStore"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { Row } from "../../common/Row"
import { StatusCard } from "../../common/StatusCard"
import { Tag } from "../../common/Tag"
import { ReportedContentView } from "./ReportedContentView"

const ICONS = {
    post: "image-text",
    profile: "account-outline",
    review: "star-outline",
} as const

/** Opens the reported thing where it has a screen of its own. */
function openerOf({
    targetType,
    targetId,
    author,
    content,
}: ReportGroup): (() => void) | undefined {
    if (targetType === "post" && content)
        return () => goTo("Post", { postId: targetId })
    if (targetType === "profile" && author.isProfessional)
        return () => goTo("Profile", { userId: targetId })
}

export function ReportGroupCard({
    group,
}: {
    group: ReportGroup
}): ReactElement {
    const { t } = useTranslation("safety")
    const format = useFormat()
    const confirmAction = useStaffQuestion()
    const settle = useApiMutation(moderationApi.settle, {
        invalidates: [moderationApi.queue],
    })
    const { id, targetType, author, content, reasons, notes } = group
    const count = reasons.reduce((sum, reason) => sum + reason.count, 0)
    const doubtsCredentials =
        author.isProfessional &&
        reasons.some(({ reason }) => reason === "false_credentials")

    async function decide(action: StaffAction): Promise<void> {
        // Even to dismiss: the next card slides under a second tap.
        if (!(await confirmAction(action, targetType))) return
        await settle.run({ params: { id, action } })
        showToast(t(`done.${action}`))
    }

    return (
        <View style={styles.spaced}>
            <StatusCard
                testID="report-group"
                tone="warning"
                icon={ICONS[targetType]}
                title={t(`targets.${targetType}`, { name: author.displayName })}
                subtitle={t("since", { date: format.date(group.createdAt) })}
                status={t("reportCount", { count })}
                onPress={openerOf(group)}
            >
                <Row wrap>
                    {reasons.map(({ reason, count: times }) => (
                        <Tag
                            key={reason}
                            label={
                                t(`reasons.${reason}`) +
                                (times > 1 ? ` · ${times}` : "")
                            }
                        />
                    ))}
                </Row>
                <ReportedContentView content={content} />
                {notes.map((note, index) => (
                    <AppText key={index} variant="small" color="muted">
                        {t("quotedNote", { note })}
                    </AppText>
                ))}
                {doubtsCredentials && (
                    <Button
                        variant="link"
                        icon="card-account-details-outline"
                        label={t("openCase")}
                        style={styles.link}
                        onPress={() =>
                            goTo("StaffCase", { professionalId: author.userId })
                        }
                    />
                )}
                <Row wrap>
                    <Button
                        variant="outlined"
                        isCompact
                        style={styles.choice}
                        label={t("actions.dismiss")}
                        onPress={() => decide("dismiss")}
                    />
                    {content && (
                        <Button
                            variant="dangerOutlined"
                            isCompact
                            style={styles.choice}
                            label={t("actions.remove")}
                            onPress={() => decide("remove")}
                        />
                    )}
                    <Button
                        variant="dangerOutlined"
                        isCompact
                        style={styles.choice}
                        label={t("actions.suspend")}
                        onPress={() => decide("suspend")}
                    />
                </Row>
            </StatusCard>
        </View>
    )
}

const styles = StyleSheet.create({
    spaced: { paddingBottom: SPACE.md },
    choice: { flexGrow: 1 },
    link: { alignSelf: "flex-start", marginVertical: -SPACE.sm },
})
