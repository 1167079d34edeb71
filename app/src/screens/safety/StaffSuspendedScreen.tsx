import { moderationApi } from "@avalado/contract/moderation/endpoints"
import type { Suspension } from "@avalado/contract/moderation/schemas"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { EmptyState } from "../../components/common/EmptyState"
import { PagedList } from "../../components/common/PagedList"
import { Screen } from "../../components/common/Screen"
import { RestrictedRow } from "../../components/features/safety/RestrictedRow"
import { useApiMutation } from "../../hooks/useApiMutation"
import { usePagedQuery } from "../../hooks/usePagedQuery"
import { askToConfirm, showToast } from "../../store/overlayStore"

export function StaffSuspendedScreen(): ReactElement {
    const { t } = useTranslation("safety")
    const suspended = usePagedQuery(moderationApi.suspensions, { query: {} })
    const reinstate = useApiMutation(moderationApi.liftSuspension, {
        invalidates: [moderationApi.suspensions],
    })

    async function lift({ userId, displayName }: Suspension): Promise<void> {
        const isSure = await askToConfirm({
            title: t("liftQuestion", { name: displayName }),
            message: t("liftWarning"),
            confirmLabel: t("lift"),
        })
        if (!isSure) return
        await reinstate.run({ params: { userId } })
        showToast(t("liftDone"))
    }

    return (
        <Screen title={t("suspendedTitle")} isFixed isFlush>
            <PagedList
                query={suspended}
                keyOf={(account) => account.userId}
                renderItem={(account) => (
                    <RestrictedRow
                        name={account.displayName}
                        since={account.suspendedAt}
                        liftLabel={t("lift")}
                        onLift={() => lift(account)}
                    />
                )}
                empty={
                    <EmptyState
                        icon="account-check-outline"
                        message={t("nobodySuspended")}
                    />
                }
            />
        </Screen>
    )
}
