import { blockApi } from "@avalado/contract/accounts/blocks"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { EmptyState } from "../../components/common/EmptyState"
import { PagedList } from "../../components/common/PagedList"
import { Screen } from "../../components/common/Screen"
import { RestrictedRow } from "../../components/features/safety/RestrictedRow"
import { useApiMutation } from "../../hooks/useApiMutation"
import { usePagedQuery } from "../../hooks/usePagedQuery"
import { askToConfirm, showToast } from "../../store/overlayStore"

export function BlockedUsersScreen(): ReactElement {
    const { t } = useTranslation("safety")
    const blocked = usePagedQuery(blockApi.list, { query: {} })
    const unblock = useApiMutation(blockApi.unblock, {
        invalidates: [blockApi.list],
    })

    async function lift(userId: string, name: string): Promise<void> {
        const isSure = await askToConfirm({
            title: t("unblockQuestion", { name }),
            message: t("unblockWarning"),
            confirmLabel: t("unblock"),
        })
        if (!isSure) return
        await unblock.run({ params: { userId } })
        showToast(t("unblockDone"))
    }

    return (
        <Screen title={t("blockedTitle")} isFixed isFlush>
            <PagedList
                query={blocked}
                keyOf={(person) => person.userId}
                renderItem={(person) => (
                    <RestrictedRow
                        name={person.displayName}
                        since={person.createdAt}
                        liftLabel={t("unblock")}
                        onLift={() => lift(person.userId, person.displayName)}
                    />
                )}
                empty={
                    <EmptyState
                        icon="account-cancel-outline"
                        message={t("nobodyBlocked")}
                        detail={t("howToBlock")}
                    />
                }
            />
        </Screen>
    )
}
