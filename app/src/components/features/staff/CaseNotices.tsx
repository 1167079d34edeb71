import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { Desk } from "../../../hooks/staff/useCaseDesk"
import { useFormat } from "../../../hooks/useFormat"
import { InlineAlert } from "../../common/InlineAlert"

export function CaseNotices({ desk }: { desk: Desk }): ReactElement {
    const { t } = useTranslation(["staff", "verification"])
    const format = useFormat()
    const { lock, staffCase, selected } = desk
    const { claim, postponedUntil } = staffCase
    return (
        <>
            {lock === "own" && (
                <InlineAlert tone="warning" message={t("case.own")} />
            )}
            {lock === "held" && claim && (
                <InlineAlert
                    tone="warning"
                    icon="lock-outline"
                    message={t("case.held", {
                        name: claim.reviewerName,
                        time: format.time(claim.until),
                    })}
                />
            )}
            {staffCase.isSuspended && (
                <InlineAlert tone="danger" message={t("case.suspended")} />
            )}
            {staffCase.lacksIdentity && (
                <InlineAlert tone="warning" message={t("case.lacksIdentity")} />
            )}
            {postponedUntil && (
                <InlineAlert
                    tone="neutral"
                    icon="timer-sand"
                    message={t("case.postponed", {
                        time: format.time(postponedUntil),
                    })}
                />
            )}
            {selected?.reopenCause && (
                <InlineAlert
                    message={t(`verification:reopened.${selected.reopenCause}`)}
                />
            )}
        </>
    )
}
