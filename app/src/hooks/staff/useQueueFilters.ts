import { professionLabel } from "@avalado/contract/profiles/professions"
import { useTranslation } from "react-i18next"
import type { ActiveFilter } from "../../components/common/ActiveFilters"
import { type QueueFilters, useReviewStore } from "../../store/reviewStore"
import { useLanguage } from "../useLanguage"

interface QueueFilterControls {
    filters: QueueFilters
    active: ActiveFilter[]
    change: (changes: QueueFilters) => void
    clear: () => void
}

export function useQueueFilters(): QueueFilterControls {
    const { t } = useTranslation(["staff", "verification"])
    const language = useLanguage()
    const filters = useReviewStore((store) => store.filters)
    const change = (changes: QueueFilters): void =>
        useReviewStore.setState({ filters: { ...filters, ...changes } })
    const { state, kind, profession, mine } = filters
    const labels = {
        state: state && t(`state.${state}`),
        kind: kind && t(`verification:kind.${kind}`),
        profession: profession && professionLabel(profession, language),
        mine: mine && t("queue.mine"),
    }
    return {
        filters,
        change,
        clear: () => useReviewStore.setState({ filters: {} }),
        active: Object.entries(labels).flatMap(([name, label]) =>
            label
                ? { label, onRemove: () => change({ [name]: undefined }) }
                : [],
        ),
    }
}
