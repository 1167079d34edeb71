import {
    recoveryApi,
    recoveryErrors,
} from "@avalado/contract/accounts/recovery"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { EmptyState } from "../../components/common/EmptyState"
import { Screen } from "../../components/common/Screen"
import { goBack, useParams } from "../../navigation/navigate"
import { hasCode } from "../../services/api/ApiError"
import { callApi } from "../../services/api/client"

const ICONS = {
    intro: "email-outline",
    done: "email-check-outline",
    expired: "email-remove-outline",
} as const

/** It waits for a tap, so that a mail scanner opening the link confirms nothing. */
export function EmailConfirmScreen(): ReactElement {
    const { t } = useTranslation(["security", "common"])
    const { token = "" } = useParams<"EmailConfirm">() ?? {}
    const [step, setStep] = useState<keyof typeof ICONS>(
        token ? "intro" : "expired",
    )

    async function confirm(): Promise<void> {
        try {
            await callApi(recoveryApi.confirmEmail, { body: { token } })
            setStep("done")
        } catch (error) {
            if (!hasCode(error, recoveryErrors.link_expired.code)) throw error
            setStep("expired")
        }
    }

    return (
        <Screen title={t("confirm.title")} width="narrow">
            <EmptyState
                icon={ICONS[step]}
                message={t(`confirm.${step}`)}
                detail={t(`confirm.${step}Detail`)}
                action={
                    step === "intro"
                        ? { label: t("confirm.action"), onPress: confirm }
                        : { label: t("common:continue"), onPress: goBack }
                }
            />
        </Screen>
    )
}
