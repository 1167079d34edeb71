import { REPORT_REASONS } from "@avalado/contract/moderation/schemas"
import { professionLabel } from "@avalado/contract/profiles/professions"
import type { Case } from "@avalado/contract/verification/cases"
import { REOPEN_CAUSES } from "@avalado/contract/verification/credentials"
import { REJECT_REASONS } from "@avalado/contract/verification/rules"
import type { LogEntry } from "@avalado/contract/verification/staffLog"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useFormat } from "../../../hooks/useFormat"
import { useLanguage } from "../../../hooks/useLanguage"
import { useCredentialLook } from "../../../hooks/verification/useCredentialLook"
import { AppText } from "../../common/AppText"

function isOneOf<Code extends string>(
    codes: readonly Code[],
    text: string,
): text is Code {
    return codes.includes(text as Code)
}

export function HistoryEntry({
    entry,
    staffCase,
}: {
    entry: LogEntry
    staffCase: Case
}): ReactElement {
    const { t } = useTranslation(["staff", "verification", "safety"])
    const language = useLanguage()
    const format = useFormat()
    const lookOf = useCredentialLook()
    const { action, actorId, actorName, targetId, reason, at } = entry
    const target = [
        ...staffCase.credentials,
        ...staffCase.earlierCredentials,
    ].find(({ id }) => id === targetId)

    function explain(code: string): string {
        if (action === "profession_changed")
            return professionLabel(code, language)
        if (isOneOf(REJECT_REASONS, code))
            return t(`verification:reason.${code}`)
        if (isOneOf(REOPEN_CAUSES, code))
            return t(`verification:reopened.${code}`)
        return isOneOf(REPORT_REASONS, code)
            ? t(`safety:reasons.${code}`)
            : code
    }

    const actor = actorId
        ? (actorName ?? t("history.formerUser"))
        : t("history.system")
    return (
        <View>
            <AppText variant="label">
                {t(`action.${action}`)}
                {target && ` · ${lookOf(target).title}`}
            </AppText>
            {reason && <AppText variant="small">{explain(reason)}</AppText>}
            <AppText
                variant="caption"
                weight="regular"
                color="muted"
            >{`${actor} · ${format.dateTime(at)}`}</AppText>
        </View>
    )
}
