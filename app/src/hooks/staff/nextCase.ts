import { caseApi } from "@avalado/contract/verification/staffEndpoints"
import { i18n } from "../../i18n/i18n"
import { callApi } from "../../services/api/client"
import { showToast } from "../../store/overlayStore"
import { useReviewStore } from "../../store/reviewStore"

/** Claims the oldest case within the queue's filters, or says that none is left. */
export async function claimNextCase(after?: string): Promise<string | null> {
    const { kind, profession } = useReviewStore.getState().filters
    const { professionalId } = await callApi(caseApi.next, {
        body: { kind, profession, after },
    })
    if (!professionalId) showToast(i18n.t("staff:queue.none"))
    return professionalId
}
