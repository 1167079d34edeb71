import { accountApi } from "@avalado/contract/accounts/endpoints"
import { PASSWORD_LENGTH } from "@avalado/contract/accounts/schemas"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useCheckedForm } from "../../../hooks/useCheckedForm"
import { hasCode } from "../../../services/api/ApiError"
import { callApi } from "../../../services/api/client"
import { startSession } from "../../../store/sessionStore"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"
import { Stack } from "../../common/Stack"
import { TextField } from "../../common/TextField"
import { ForgotPasswordLink } from "../security/ForgotPasswordLink"
import { SecondFactorStep } from "../security/SecondFactorStep"
import { EmailField } from "./EmailField"

const CHALLENGES = ["totp_required", "totp_enrolment_required"] as const

export function EmailSignIn(): ReactElement {
    const { t } = useTranslation("auth")
    const [isNew, setIsNew] = useState(false)
    const [challenge, setChallenge] = useState<(typeof CHALLENGES)[number]>()
    const endpoint = isNew ? accountApi.register : accountApi.login

    const form = useCheckedForm({
        schema: endpoint.body,
        defaults: { email: "", password: "" },
        async onSubmit(body) {
            try {
                await startSession(await callApi(endpoint, { body }))
            } catch (error) {
                const asked = CHALLENGES.find((code) => hasCode(error, code))
                if (!asked) throw error
                setChallenge(asked)
            }
        },
    })

    function switchPurpose(): void {
        form.reset(form.values)
        setIsNew(!isNew)
    }

    if (challenge)
        return (
            <SecondFactorStep
                {...form.values}
                reason={challenge}
                onCancel={() => setChallenge(undefined)}
            />
        )
    return (
        <Stack>
            <EmailField
                {...form.field("email")}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.focus("password")}
            />
            <Stack gap="none">
                <TextField
                    {...form.field("password")}
                    label={t("password")}
                    hint={
                        isNew ? t("passwordHint", PASSWORD_LENGTH) : undefined
                    }
                    isPassword
                    autoComplete={isNew ? "new-password" : "current-password"}
                    enterKeyHint="go"
                    onSubmitEditing={form.submit}
                />
                {!isNew && <ForgotPasswordLink email={form.values.email} />}
            </Stack>
            <InlineAlert tone="danger" message={form.error} />
            <Stack gap="xs">
                <Button
                    label={t(isNew ? "register" : "signIn")}
                    isLoading={form.isSubmitting}
                    onPress={form.submit}
                />
                <Button
                    variant="link"
                    label={t(isNew ? "toSignIn" : "toRegister")}
                    onPress={switchPurpose}
                />
            </Stack>
        </Stack>
    )
}
