import { MOST_SKIPPED } from "@avalado/contract/verification/cases"
import { caseApi } from "@avalado/contract/verification/staffEndpoints"
import { i18n } from "../../i18n/i18n"
import { callApi } from "../../services/api/client"
import { showToast } from "../../store/overlayStore"
import { useReviewStore } from "../../store/reviewStore"

/**
 * Claims the oldest case within the queue's filters, or says that none is left.
 * Without a case being left, it starts over with those that were skipped.
 * A notice about the case being left is repeated, since one toast replaces another.
 */
export async function claimNextCase(
    left?: string,
    notice?: string,
): Promise<string | null> {
    const { filters, skipped: earlier } = useReviewStore.getState()
    const skipped = left ? [...earlier, left].slice(-MOST_SKIPPED) : []
    const { professionalId } = await callApi(caseApi.next, {
        body: { kind: filters.kind, profession: filters.profession, skipped },
    })
    useReviewStore.setState({ skipped: professionalId ? skipped : [] })
    if (!professionalId) {
        const end = i18n.t(left ? "staff:queue.end" : "staff:queue.none")
        showToast(notice ? `${notice}. ${end}` : end)
    }
    return professionalId
}
