import { recoveryApi } from "@avalado/contract/accounts/recovery"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { useUser } from "../../../hooks/useUser"
import { callApi } from "../../../services/api/client"
import { showToast } from "../../../store/overlayStore"
import { SettingsRow } from "../../common/SettingsRow"

/** The row in Settings for an email that is not yet confirmed. */
export function EmailConfirmRow(): ReactElement | null {
    const { t } = useTranslation("security")
    const { email } = useUser()
    const state = useApiQuery(recoveryApi.emailState, {})
    if (!state.data?.mustConfirm) return null

    async function resend(): Promise<void> {
        await callApi(recoveryApi.resendConfirmation, {})
        showToast(t("confirm.resent"))
    }

    return (
        <SettingsRow
            icon="email-alert-outline"
            label={t("confirm.row")}
            description={t("confirm.rowDetail", { email })}
            onPress={resend}
        />
    )
}
