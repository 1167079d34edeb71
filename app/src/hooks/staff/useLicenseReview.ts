import type { ErrorKind } from "@avalado/contract/core/errors"
import { complaint, REQUIRED } from "@avalado/contract/core/issues"
import type {
    Hint,
    ReviewedCredential,
} from "@avalado/contract/verification/cases"
import { registryInput } from "@avalado/contract/verification/decisions"
import { verificationErrors } from "@avalado/contract/verification/errors"
import {
    licenseObstacleOf,
    POSTPONE_MINUTES,
} from "@avalado/contract/verification/rules"
import {
    caseApi,
    reviewApi,
} from "@avalado/contract/verification/staffEndpoints"
import { useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { callApi } from "../../services/api/client"
import { showToast } from "../../store/overlayStore"
import { readReviewDraft, saveReviewDraft } from "../../store/reviewStore"
import { type CheckedForm, useCheckedForm } from "../useCheckedForm"
import { approvedIdentityOf, type Desk } from "./useCaseDesk"
import { useHints } from "./useHints"

export interface LicenseValues {
    registryName: string
    registryTitle: string
    registryInstitution: string
    registryYear: string
    sanction: string
    specialty: string
}

// Without the registry's name, the hints would have nothing to compare.
const licenseSchema = registryInput.refine(
    ({ registryMatch, registryName }) => !registryMatch || !!registryName,
    complaint(REQUIRED, ["registryName"]),
)

interface LicenseReview {
    form: CheckedForm<LicenseValues>
    hints: Hint[]
    /** Why it cannot be approved. */
    obstacle: ErrorKind | null
    record: (isMatch: boolean) => Promise<void>
    approve: () => Promise<void>
    postpone: () => Promise<void>
}

export function useLicenseReview(
    desk: Desk,
    credential: ReviewedCredential,
): LicenseReview {
    const { t } = useTranslation("staff")
    const { id, userId: professionalId, registryMatch } = credential
    const { version } = desk
    const params = { id }
    // One form serves both buttons, so that approving also saves later edits.
    const intent = useRef({ isMatch: false, isApproval: false })

    const form = useCheckedForm({
        schema: licenseSchema,
        defaults: {
            registryName: credential.registryName ?? "",
            registryTitle: credential.registryTitle ?? "",
            registryInstitution: credential.registryInstitution ?? "",
            registryYear: String(credential.registryYear ?? ""),
            sanction: credential.sanction ?? "",
            specialty: credential.confirmedSpecialty ?? "",
            ...readReviewDraft(id),
        },
        toInput: (values) => ({
            ...values,
            version,
            registryMatch: intent.current.isMatch,
            registryYear: values.registryYear.trim()
                ? Number(values.registryYear)
                : null,
        }),
        async onSubmit(body, { specialty }) {
            const recorded: Record<string, unknown> = { ...credential, version }
            async function record(): Promise<void> {
                if (
                    Object.entries(body).some(
                        ([name, value]) => recorded[name] !== value,
                    )
                )
                    await callApi(reviewApi.recordRegistry, { params, body })
            }
            async function approve(): Promise<void> {
                await record()
                await callApi(reviewApi.approve, {
                    params,
                    body: { version, specialty },
                })
            }
            if (!intent.current.isApproval) await desk.act(record)
            else if (await confirmWarnings())
                await desk.decide(id, approve, t("license.approved"))
        },
    })
    const { values } = form
    useEffect(() => saveReviewDraft(id, values), [id, values])
    const { hints, confirmWarnings } = useHints(credential, {
        registryName: values.registryName,
        sanction: values.sanction,
    })
    const obstacle = hints.some(
        ({ code }) => code === "number_approved_elsewhere",
    )
        ? "license_taken"
        : licenseObstacleOf(registryMatch, !!approvedIdentityOf(desk.staffCase))

    function send(isMatch: boolean, isApproval: boolean): Promise<void> {
        intent.current = { isMatch, isApproval }
        return form.submit()
    }

    return {
        form,
        hints,
        obstacle: obstacle && verificationErrors[obstacle],
        record: (isMatch) => send(isMatch, false),
        approve: () => send(registryMatch === true, true),
        async postpone() {
            await callApi(caseApi.postpone, { params: { professionalId } })
            const notice = t("license.postponed", { minutes: POSTPONE_MINUTES })
            showToast(notice)
            await desk.moveOn(notice)
        },
    }
}
