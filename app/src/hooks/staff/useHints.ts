import {
    type Hint,
    HINT_TONES,
    type ReviewedCredential,
} from "@avalado/contract/verification/cases"
import type { DraftFindings } from "@avalado/contract/verification/decisions"
import { reviewApi } from "@avalado/contract/verification/staffEndpoints"
import { useTranslation } from "react-i18next"
import { callApi } from "../../services/api/client"
import { askToConfirm } from "../../store/overlayStore"
import { useApiQuery } from "../useApiQuery"
import { useSettled } from "./useSettled"

interface Hints {
    hints: Hint[]
    /** True when there is nothing to warn of, or the reviewer approves all the same. */
    confirmWarnings: () => Promise<boolean>
}

export function useHintText(): (hint: Hint) => string {
    const { t } = useTranslation(["staff", "verification"])
    return ({ code, reasons = [] }) =>
        t(`hint.${code}`, {
            reasons: [...new Set(reasons)]
                .map((reason) => t(`verification:reason.${reason}`))
                .join("; "),
        })
}

/** The hints for what is typed, before any of it is recorded. */
export function useHints(
    credential: ReviewedCredential,
    draft: DraftFindings,
): Hints {
    const { t } = useTranslation("staff")
    const textOf = useHintText()
    const params = { id: credential.id }
    const body: DraftFindings = JSON.parse(useSettled(JSON.stringify(draft)))
    const { data } = useApiQuery(
        reviewApi.hints,
        { params, body },
        {
            enabled: Object.values(body).some(Boolean),
            keepPrevious: true,
            gcTime: 0,
        },
    )
    return {
        hints:
            (Object.values(body).some(Boolean) && data?.hints) ||
            credential.hints,
        async confirmWarnings() {
            // Asked again, since the ones on screen may lag behind the last keystroke.
            const { hints } = await callApi(reviewApi.hints, {
                params,
                body: draft,
            })
            const warnings = hints.filter(
                ({ code }) => HINT_TONES[code] === "warning",
            )
            return (
                warnings.length === 0 ||
                askToConfirm({
                    title: t("decision.despite"),
                    message: warnings.map(textOf).join("\n\n"),
                    confirmLabel: t("decision.anyway"),
                    cancelLabel: t("decision.lookAgain"),
                    isDestructive: true,
                })
            )
        },
    }
}
