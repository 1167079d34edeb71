import { accountApi } from "@avalado/contract/accounts/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useCheckedForm } from "../../../hooks/useCheckedForm"
import { callApi } from "../../../services/api/client"
import { startSession } from "../../../store/sessionStore"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { CodeField } from "../../common/CodeField"
import { InlineAlert } from "../../common/InlineAlert"
import { Stack } from "../../common/Stack"
import { AuthenticatorKey } from "./AuthenticatorKey"

interface SecondFactorStepProps {
    email: string
    password: string
    /** The code with which signing in was refused. */
    reason: "totp_required" | "totp_enrolment_required"
    onCancel: () => void
}

/** Replaces the form on Welcome. It ends by calling `startSession`. */
export function SecondFactorStep({
    email,
    password,
    reason,
    onCancel,
}: SecondFactorStepProps): ReactElement {
    const { t } = useTranslation(["security", "auth", "common"])
    const isEnrolling = reason === "totp_enrolment_required"
    const form = useCheckedForm({
        schema: accountApi.login.body,
        defaults: { code: "" },
        toInput: ({ code }) => ({ email, password, code }),
        onSubmit: async (body) =>
            startSession(await callApi(accountApi.login, { body })),
    })

    return (
        <Stack>
            <AppText variant="heading">{t("factor.title")}</AppText>
            {isEnrolling && (
                <AuthenticatorKey email={email} password={password} />
            )}
            <CodeField
                {...form.field("code")}
                onComplete={form.submit}
                autoFocus={!isEnrolling}
                label={t("factor.code")}
                hint={isEnrolling ? undefined : t("factor.lost")}
            />
            <InlineAlert tone="danger" message={form.error} />
            <Stack gap="xs">
                <Button
                    label={t("auth:signIn")}
                    isLoading={form.isSubmitting}
                    onPress={form.submit}
                />
                <Button
                    variant="link"
                    label={t("common:cancel")}
                    onPress={onCancel}
                />
            </Stack>
        </Stack>
    )
}
