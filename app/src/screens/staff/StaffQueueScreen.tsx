import { caseApi } from "@avalado/contract/verification/staffEndpoints"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { ActiveFilters } from "../../components/common/ActiveFilters"
import { Button } from "../../components/common/Button"
import { EmptyState } from "../../components/common/EmptyState"
import { FilterButton } from "../../components/common/FilterButton"
import { PagedList } from "../../components/common/PagedList"
import { Screen } from "../../components/common/Screen"
import { SearchPill } from "../../components/common/SearchPill"
import { CaseRow } from "../../components/features/staff/CaseRow"
import { QueueFigureRow } from "../../components/features/staff/QueueFigureRow"
import { QueueFilterSheet } from "../../components/features/staff/QueueFilterSheet"
import { claimNextCase } from "../../hooks/staff/nextCase"
import { useQueueFilters } from "../../hooks/staff/useQueueFilters"
import { useSettled } from "../../hooks/staff/useSettled"
import { useShortcuts } from "../../hooks/staff/useShortcuts"
import { usePagedQuery } from "../../hooks/usePagedQuery"
import { usePress } from "../../hooks/usePress"
import { goTo } from "../../navigation/navigate"
import { isOutOfReach } from "../../services/api/ApiError"

const REFRESH_MS = 30_000

async function openNextCase(): Promise<void> {
    const professionalId = await claimNextCase()
    if (professionalId) goTo("StaffCase", { professionalId })
}

export function StaffQueueScreen(): ReactElement {
    const { t } = useTranslation(["staff", "common"])
    const [text, setText] = useState("")
    const [isFiltering, setIsFiltering] = useState(false)
    const { filters, active, clear } = useQueueFilters()
    const q = useSettled(text).trim() || undefined
    const query = usePagedQuery(
        caseApi.queue,
        { query: { ...filters, q } },
        { keepPrevious: true, refetchInterval: REFRESH_MS },
    )
    const next = usePress(openNextCase)
    useShortcuts({ n: next.press })

    function showAll(): void {
        setText("")
        clear()
    }

    return (
        <Screen
            title={t("queue.title")}
            isFixed
            isFlush
            actions={
                <FilterButton
                    count={active.length}
                    onPress={() => setIsFiltering(true)}
                />
            }
            toolbar={
                <>
                    <SearchPill
                        label={t("queue.search")}
                        value={text}
                        onChange={setText}
                        maxLength={100}
                    />
                    <ActiveFilters filters={active} onClear={clear} />
                </>
            }
            footer={
                !q &&
                query.items.some(({ waitingSince }) => waitingSince) && (
                    <Button
                        label={t("queue.next")}
                        isLoading={next.isBusy}
                        onPress={next.press}
                    />
                )
            }
        >
            <PagedList
                query={query}
                keyOf={({ professionalId }) => professionalId}
                renderItem={(summary) => <CaseRow summary={summary} />}
                header={
                    q || isOutOfReach(query.error) ? undefined : (
                        <QueueFigureRow />
                    )
                }
                empty={
                    q || active.length > 0 ? (
                        <EmptyState
                            icon="magnify"
                            message={t("queue.noMatches")}
                            action={{
                                label: t("common:clearFilters"),
                                onPress: showAll,
                            }}
                        />
                    ) : (
                        <EmptyState
                            icon="check-all"
                            message={t("queue.empty")}
                        />
                    )
                }
            />
            {isFiltering && (
                <QueueFilterSheet onClose={() => setIsFiltering(false)} />
            )}
        </Screen>
    )
}
