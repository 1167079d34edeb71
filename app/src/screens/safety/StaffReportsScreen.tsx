import { moderationApi } from "@avalado/contract/moderation/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { EmptyState } from "../../components/common/EmptyState"
import { IconButton } from "../../components/common/IconButton"
import { PagedList } from "../../components/common/PagedList"
import { Screen } from "../../components/common/Screen"
import { ReportGroupCard } from "../../components/features/safety/ReportGroupCard"
import { usePagedQuery } from "../../hooks/usePagedQuery"
import { goTo } from "../../navigation/navigate"

const REFRESH_MS = 30_000

export function StaffReportsScreen(): ReactElement {
    const { t } = useTranslation("safety")
    const queue = usePagedQuery(
        moderationApi.queue,
        { query: {} },
        { refetchInterval: REFRESH_MS },
    )
    return (
        <Screen
            title={t("queueTitle")}
            isFixed
            isFlush
            actions={
                <IconButton
                    icon="account-lock-outline"
                    label={t("suspendedTitle")}
                    onPress={() => goTo("StaffSuspended")}
                />
            }
        >
            <PagedList
                query={queue}
                keyOf={(group) => group.id}
                renderItem={(group) => <ReportGroupCard group={group} />}
                empty={
                    <EmptyState
                        icon="flag-checkered"
                        message={t("noReports")}
                    />
                }
            />
        </Screen>
    )
}
