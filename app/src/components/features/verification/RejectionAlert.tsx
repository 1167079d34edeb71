import type { Credential } from "@avalado/contract/verification/credentials"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { goTo } from "../../../navigation/navigate"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"

/** Why a credential was refused and how to put it right. Nothing for any other. */
export function RejectionAlert({
    credential: { rejectReason, message },
}: {
    credential: Credential
}): ReactElement | null {
    const { t } = useTranslation(["verification", "profiles"])
    if (!rejectReason) return null
    const remedy = t(`remedy.${rejectReason}`)
    return (
        <InlineAlert
            tone="danger"
            title={t(`reason.${rejectReason}`)}
            message={
                message
                    ? `${remedy}\n\n${t("card.message", { message })}`
                    : remedy
            }
            action={
                rejectReason === "identity_mismatch" && (
                    <Button
                        variant="link"
                        label={t("profiles:edit")}
                        onPress={() => goTo("ProfileEdit")}
                    />
                )
            }
        />
    )
}
