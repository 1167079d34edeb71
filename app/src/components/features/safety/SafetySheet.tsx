import { moderationApi } from "@avalado/contract/moderation/endpoints"
import {
    REPORT_NOTE_LENGTH,
    REPORT_REASONS,
    type ReportReason,
} from "@avalado/contract/moderation/schemas"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useCheckedForm } from "../../../hooks/useCheckedForm"
import { callApi } from "../../../services/api/client"
import { showToast } from "../../../store/overlayStore"
import {
    closeSafetySheet,
    type SafetySubject,
} from "../../../store/safetyStore"
import { Button } from "../../common/Button"
import { ChoiceTiles } from "../../common/ChoiceTiles"
import { InlineAlert } from "../../common/InlineAlert"
import { Sheet } from "../../common/Sheet"
import { TextField } from "../../common/TextField"
import { SafetyMenu } from "./SafetyMenu"

const REASON_ICONS = {
    spam: "email-alert-outline",
    false_credentials: "card-bulleted-off-outline",
    offensive: "emoticon-angry-outline",
    harassment: "account-alert-outline",
    other: "dots-horizontal-circle-outline",
} as const

export function SafetySheet({
    subject,
}: {
    subject: SafetySubject
}): ReactElement {
    const { t } = useTranslation("safety")
    const [isReporting, setIsReporting] = useState(false)
    const { targetType, targetId } = subject
    const form = useCheckedForm({
        schema: moderationApi.report.body,
        defaults: { reason: "" as ReportReason | "", note: "" },
        toInput: (values) => ({ ...values, targetType, targetId }),
        async onSubmit(body) {
            await callApi(moderationApi.report, { body })
            closeSafetySheet()
            showToast(t("reportSent"))
        },
    })

    async function close(): Promise<void> {
        if (!form.values.note || (await form.mayDiscard())) closeSafetySheet()
    }

    if (!isReporting) {
        const title = subject.authorName ?? t(`options.${targetType}`)
        return (
            <Sheet title={title} isOpen onClose={close} isFlush>
                <SafetyMenu
                    subject={subject}
                    onReport={() => setIsReporting(true)}
                />
            </Sheet>
        )
    }
    return (
        <Sheet
            title={t(`report.${targetType}`)}
            isOpen
            onClose={close}
            footer={
                <>
                    <InlineAlert tone="danger" message={form.error} />
                    <Button label={t("sendReport")} onPress={form.submit} />
                </>
            }
        >
            <ChoiceTiles
                {...form.field("reason")}
                label={t("reason")}
                options={REPORT_REASONS.map((value) => ({
                    value,
                    label: t(`reasons.${value}`),
                    icon: REASON_ICONS[value],
                }))}
            />
            <TextField
                {...form.field("note")}
                label={t("note")}
                hint={t("noteHint")}
                limit={REPORT_NOTE_LENGTH}
                isOptional
                multiline
            />
        </Sheet>
    )
}
