import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useServerInfo } from "../../../hooks/useServerInfo"
import { goTo } from "../../../navigation/navigate"
import { useResetEmailStore } from "../../../store/resetEmailStore"
import { Button } from "../../common/Button"
import { Row } from "../../common/Row"

interface ForgotPasswordLinkProps {
    /** As typed so far. */
    email: string
}

/** Beneath the password on Welcome. */
export function ForgotPasswordLink({
    email,
}: ForgotPasswordLinkProps): ReactElement | null {
    const { t } = useTranslation("security")
    if (!useServerInfo().data?.hasMail) return null

    function open(): void {
        useResetEmailStore.setState({ email })
        goTo("PasswordReset")
    }

    return (
        <Row justify="flex-end">
            <Button variant="link" label={t("forgot")} onPress={open} />
        </Row>
    )
}
