import { recoveryApi } from "@avalado/contract/accounts/recovery"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useCheckedForm } from "../../../hooks/useCheckedForm"
import { callApi } from "../../../services/api/client"
import { useResetEmailStore } from "../../../store/resetEmailStore"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { EmptyState } from "../../common/EmptyState"
import { InlineAlert } from "../../common/InlineAlert"
import { Stack } from "../../common/Stack"
import { EmailField } from "../auth/EmailField"

export function ResetRequestForm(): ReactElement {
    const { t } = useTranslation("security")
    const [sentTo, setSentTo] = useState<string>()
    const form = useCheckedForm({
        schema: recoveryApi.requestReset.body,
        defaults: { email: useResetEmailStore.getState().email },
        async onSubmit(body) {
            await callApi(recoveryApi.requestReset, { body })
            setSentTo(body.email)
        },
    })

    if (sentTo)
        return (
            <EmptyState
                icon="email-fast-outline"
                message={t("reset.sent")}
                detail={t("reset.sentDetail", { email: sentTo })}
            >
                <Button
                    variant="link"
                    label={t("reset.sendAgain")}
                    onPress={() => setSentTo(undefined)}
                />
            </EmptyState>
        )
    return (
        <Stack>
            <AppText color="muted">{t("reset.intro")}</AppText>
            <EmailField
                {...form.field("email")}
                enterKeyHint="send"
                onSubmitEditing={form.submit}
            />
            <InlineAlert tone="danger" message={form.error} />
            <Button
                label={t("reset.send")}
                isLoading={form.isSubmitting}
                onPress={form.submit}
            />
        </Stack>
    )
}
