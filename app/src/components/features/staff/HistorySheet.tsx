import type { Case } from "@avalado/contract/verification/cases"
import { caseApi } from "@avalado/contract/verification/staffEndpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { usePagedQuery } from "../../../hooks/usePagedQuery"
import { Button } from "../../common/Button"
import { QueryState } from "../../common/QueryState"
import { Sheet } from "../../common/Sheet"
import { HistoryEntry } from "./HistoryEntry"

export function HistorySheet({
    staffCase,
    onClose,
}: {
    staffCase: Case
    onClose: () => void
}): ReactElement {
    const { t } = useTranslation("staff")
    const { professionalId } = staffCase
    const query = usePagedQuery(
        caseApi.history,
        { params: { professionalId }, query: {} },
        { gcTime: 0 },
    )
    return (
        <Sheet title={t("history.title")} isOpen onClose={onClose}>
            <QueryState query={query} isInline>
                {() =>
                    query.items.map((entry) => (
                        <HistoryEntry
                            key={entry.id}
                            entry={entry}
                            staffCase={staffCase}
                        />
                    ))
                }
            </QueryState>
            {query.hasNextPage && (
                <Button
                    variant="link"
                    label={t("history.more")}
                    onPress={() => query.fetchNextPage({ throwOnError: true })}
                />
            )}
        </Sheet>
    )
}
