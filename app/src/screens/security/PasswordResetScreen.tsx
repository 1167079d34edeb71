import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Screen } from "../../components/common/Screen"
import { NewPasswordForm } from "../../components/features/security/NewPasswordForm"
import { ResetRequestForm } from "../../components/features/security/ResetRequestForm"
import { useParams } from "../../navigation/navigate"

export function PasswordResetScreen(): ReactElement {
    const { t } = useTranslation("security")
    const { token } = useParams<"PasswordReset">() ?? {}
    return (
        <Screen title={t("reset.title")} width="narrow">
            {token ? <NewPasswordForm token={token} /> : <ResetRequestForm />}
        </Screen>
    )
}
