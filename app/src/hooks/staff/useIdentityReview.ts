import { complaint } from "@avalado/contract/core/issues"
import type { ReviewedCredential } from "@avalado/contract/verification/cases"
import { approvalInput } from "@avalado/contract/verification/decisions"
import { reviewApi } from "@avalado/contract/verification/staffEndpoints"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import * as z from "zod"
import { callApi } from "../../services/api/client"
import { readReviewDraft, saveReviewDraft } from "../../store/reviewStore"
import { type CheckedForm, useCheckedForm } from "../useCheckedForm"
import type { Desk } from "./useCaseDesk"
import { useHints } from "./useHints"

export const CHECKS = ["genuine", "details", "face"] as const
const CURP_LENGTH = 18
const UNCHECKED = { genuine: false, details: false, face: false }

type IdentityValues = typeof UNCHECKED & {
    legalName: string
    /** For an INE, only the year. */
    expiresOn: string
    neverExpires: boolean
    curp: string
}

const checkInput = z.boolean().refine(
    Boolean,
    complaint({
        es: "Confirma este punto o rechaza.",
        en: "Confirm this point, or reject.",
    }),
)

const identitySchema = approvalInput.required({ legalName: true }).extend({
    genuine: checkInput,
    details: checkInput,
    face: checkInput,
})

interface IdentityReview extends ReturnType<typeof useHints> {
    form: CheckedForm<IdentityValues>
    isExpired: boolean
}

export function useIdentityReview(
    desk: Desk,
    credential: ReviewedCredential,
): IdentityReview {
    const { t } = useTranslation("staff")
    const { id, idType, legalName, expiresOn, curp } = credential
    const isByYear = idType === "ine"

    function expiryOf(values: IdentityValues): string | null | false {
        const typed = values.expiresOn.trim()
        if (values.neverExpires) return null
        if (!isByYear || typed === "") return typed
        // Newer cards print a range, such as "2023 - 2033".
        const year = typed.match(/^(?:\d{4}\D+)?(\d{4})$/)?.[1]
        return !!year && `${year}-12-31`
    }

    const form = useCheckedForm({
        schema: identitySchema,
        defaults: {
            legalName: legalName ?? "",
            expiresOn: expiresOn?.slice(0, isByYear ? 4 : 10) ?? "",
            neverExpires: !!legalName && !expiresOn,
            curp: curp ?? "",
            ...readReviewDraft(id),
            // The checks vouch for what is on screen now, so they are never carried over.
            ...UNCHECKED,
        },
        toInput: (values) => ({
            ...values,
            version: desk.version,
            expiresOn: expiryOf(values),
        }),
        async onSubmit(body) {
            if (!(await hints.confirmWarnings())) return
            await desk.decide(
                id,
                () => callApi(reviewApi.approve, { params: { id }, body }),
                t("identity.approved"),
            )
        },
    })
    const { values } = form
    useEffect(() => saveReviewDraft(id, values), [id, values])
    const hints = useHints(credential, {
        legalName: values.legalName,
        curp: values.curp.trim().length < CURP_LENGTH ? null : values.curp,
    })
    const expiry = expiryOf(values)
    return {
        ...hints,
        form,
        isExpired: !!expiry && expiry < desk.staffCase.today,
    }
}
