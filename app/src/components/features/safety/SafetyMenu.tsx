import { blockApi } from "@avalado/contract/accounts/blocks"
import { moderationApi } from "@avalado/contract/moderation/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useStaffQuestion } from "../../../hooks/safety/useStaffQuestion"
import { useUser } from "../../../hooks/useUser"
import { goBack, navigationRef } from "../../../navigation/navigate"
import { isTabName } from "../../../navigation/params"
import { callApi } from "../../../services/api/client"
import { purgeCache } from "../../../services/api/offlineCache"
import { askToConfirm, showToast } from "../../../store/overlayStore"
import {
    closeSafetySheet,
    type SafetySubject,
} from "../../../store/safetyStore"
import { Icon } from "../../common/Icon"
import { ListRow } from "../../common/ListRow"

interface SafetyMenuProps {
    subject: SafetySubject
    onReport: () => void
}

export function SafetyMenu({
    subject,
    onReport,
}: SafetyMenuProps): ReactElement {
    const { t } = useTranslation("safety")
    const isStaff = useUser().role === "staff"
    const confirmAction = useStaffQuestion()
    const { targetType, targetId, authorId, authorName } = subject

    function finish(notice: string, isAuthorHidden: boolean): void {
        closeSafetySheet()
        showToast(notice)
        // A profile, chat or post of someone now hidden has nothing left to show.
        const screen = navigationRef.getCurrentRoute()?.name ?? ""
        const isTheirScreen = targetType !== "review" && !isTabName(screen)
        if (isAuthorHidden && isTheirScreen) goBack()
        void purgeCache()
    }

    async function block(userId: string): Promise<void> {
        const isSure = await askToConfirm({
            title: t("blockQuestion", { name: authorName ?? t("thisPerson") }),
            message: t("blockWarning"),
            confirmLabel: t("block"),
            isDestructive: true,
        })
        if (!isSure) return
        await callApi(blockApi.block, { params: { userId } })
        finish(t("blockDone"), true)
    }

    async function act(action: "remove" | "suspend"): Promise<void> {
        if (!(await confirmAction(action, targetType))) return
        const body = { targetType, targetId, action }
        await callApi(moderationApi.act, { body })
        finish(t(`done.${action}`), action === "suspend")
    }

    return (
        <>
            <ListRow
                title={t(`report.${targetType}`)}
                leading={<Icon name="flag-outline" />}
                isInset
                onPress={onReport}
            />
            {authorId && (
                <ListRow
                    title={t(
                        targetType === "profile" ? "block" : "blockAuthor",
                    )}
                    leading={<Icon name="account-cancel-outline" />}
                    isInset
                    onPress={() => block(authorId)}
                />
            )}
            {isStaff && (
                <ListRow
                    title={t("actions.remove")}
                    leading={<Icon name="eye-off-outline" color="danger" />}
                    isInset
                    onPress={() => act("remove")}
                />
            )}
            {isStaff && authorId && (
                <ListRow
                    title={t("actions.suspend")}
                    leading={
                        <Icon name="account-lock-outline" color="danger" />
                    }
                    isInset
                    onPress={() => act("suspend")}
                />
            )}
        </>
    )
}
