import { complaint, REQUIRED } from "@avalado/contract/core/issues"
import type { ReviewedCredential } from "@avalado/contract/verification/cases"
import { rejectionInput } from "@avalado/contract/verification/decisions"
import {
    MESSAGE_LENGTH,
    type RejectReason,
} from "@avalado/contract/verification/rules"
import { reviewApi } from "@avalado/contract/verification/staffEndpoints"
import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import type { Desk } from "../../../hooks/staff/useCaseDesk"
import { useCheckedForm } from "../../../hooks/useCheckedForm"
import { useCredentialLook } from "../../../hooks/verification/useCredentialLook"
import { callApi } from "../../../services/api/client"
import { confirmDiscard } from "../../../store/overlayStore"
import { readReviewDraft, saveReviewDraft } from "../../../store/reviewStore"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"
import { Sheet } from "../../common/Sheet"
import { TextField } from "../../common/TextField"
import { ReasonChoice } from "./ReasonChoice"

interface RejectSheetProps {
    desk: Desk
    credential: ReviewedCredential
    likelyReason?: RejectReason
    onClose: () => void
}

// "Another reason" alone would leave the applicant with nothing to fix.
const rejectionSchema = rejectionInput.refine(
    ({ reason, message }) => reason !== "other" || !!message,
    complaint(REQUIRED, ["message"]),
)

export function RejectSheet({
    desk,
    credential,
    likelyReason,
    onClose,
}: RejectSheetProps): ReactElement {
    const { t } = useTranslation("staff")
    const { id, kind, state } = credential
    const { title } = useCredentialLook()(credential)
    const verb = state === "approved" ? "revoke" : "reject"
    // A change to the case closes the sheet, which must not lose what was typed.
    const draftName = `${id} rejection`
    const form = useCheckedForm({
        schema: rejectionSchema,
        defaults: {
            reason: (likelyReason ?? "") as RejectReason | "",
            message: "",
            note: "",
            ...readReviewDraft(draftName),
        },
        toInput: (values) => ({
            ...values,
            version: desk.version,
            seenState: state,
        }),
        async onSubmit(body) {
            await desk.decide(
                id,
                () => callApi(reviewApi.reject, { params: { id }, body }),
                t(`decision.${verb}.done`),
            )
            saveReviewDraft(draftName)
            onClose()
        },
    })
    const reason = form.field("reason")
    const { message, note } = form.values
    useEffect(
        () => saveReviewDraft(draftName, { message, note }),
        [draftName, message, note],
    )

    async function close(): Promise<void> {
        if ((message || note) && !(await confirmDiscard())) return
        saveReviewDraft(draftName)
        onClose()
    }

    return (
        <Sheet
            title={t(`decision.${verb}.title`, { name: title })}
            isOpen
            onClose={close}
            footer={
                <>
                    <InlineAlert tone="danger" message={form.error} />
                    <Button
                        variant="danger"
                        label={t(`decision.${verb}.confirm`)}
                        isDisabled={!reason.value}
                        onPress={form.submit}
                    />
                </>
            }
        >
            {verb === "revoke" && (
                <InlineAlert
                    tone="warning"
                    message={t(`decision.revoke.${kind}`)}
                />
            )}
            <ReasonChoice
                kind={kind}
                value={reason.value}
                onChange={reason.onChange}
            />
            {!!reason.value && (
                <>
                    <TextField
                        {...form.field("message")}
                        label={t("decision.message")}
                        isOptional={reason.value !== "other"}
                        limit={MESSAGE_LENGTH}
                        multiline
                    />
                    <TextField
                        {...form.field("note")}
                        label={t("decision.note")}
                        hint={t("decision.noteHint")}
                        isOptional
                        limit={MESSAGE_LENGTH}
                        multiline
                    />
                </>
            )}
        </Sheet>
    )
}
