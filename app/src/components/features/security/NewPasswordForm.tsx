import { recoveryApi } from "@avalado/contract/accounts/recovery"
import { PASSWORD_LENGTH } from "@avalado/contract/accounts/schemas"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useCheckedForm } from "../../../hooks/useCheckedForm"
import { goBack, replaceWith } from "../../../navigation/navigate"
import { callApi } from "../../../services/api/client"
import { Button } from "../../common/Button"
import { EmptyState } from "../../common/EmptyState"
import { InlineAlert } from "../../common/InlineAlert"
import { Stack } from "../../common/Stack"
import { TextField } from "../../common/TextField"

export function NewPasswordForm({ token }: { token: string }): ReactElement {
    const { t } = useTranslation(["security", "auth", "common"])
    const [isDone, setIsDone] = useState(false)
    const form = useCheckedForm({
        schema: recoveryApi.resetPassword.body,
        defaults: { password: "" },
        toInput: ({ password }) => ({ token, password }),
        async onSubmit(body) {
            await callApi(recoveryApi.resetPassword, { body })
            setIsDone(true)
        },
    })

    if (isDone)
        return (
            <EmptyState
                icon="lock-check-outline"
                message={t("reset.done")}
                detail={t("reset.doneDetail")}
                action={{ label: t("common:continue"), onPress: goBack }}
            />
        )
    return (
        <Stack>
            <TextField
                {...form.field("password")}
                label={t("reset.newPassword")}
                hint={t("auth:passwordHint", PASSWORD_LENGTH)}
                isPassword
                autoComplete="new-password"
                enterKeyHint="done"
                onSubmitEditing={form.submit}
            />
            <InlineAlert tone="danger" message={form.error} />
            <Stack gap="xs">
                <Button
                    label={t("reset.save")}
                    isLoading={form.isSubmitting}
                    onPress={form.submit}
                />
                {!!form.error && (
                    <Button
                        variant="link"
                        label={t("reset.askAgain")}
                        onPress={() => replaceWith("PasswordReset")}
                    />
                )}
            </Stack>
        </Stack>
    )
}
