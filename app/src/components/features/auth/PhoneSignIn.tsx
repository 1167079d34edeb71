import { accountApi } from "@avalado/contract/accounts/endpoints"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useCheckedForm } from "../../../hooks/useCheckedForm"
import { callApi } from "../../../services/api/client"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"
import { Stack } from "../../common/Stack"
import { TextField } from "../../common/TextField"
import { PhoneCodeStep } from "./PhoneCodeStep"

export function PhoneSignIn(): ReactElement {
    const { t } = useTranslation("auth")
    const [sentTo, setSentTo] = useState<string>()
    const form = useCheckedForm({
        schema: accountApi.requestCode.body,
        defaults: { phone: "" },
        async onSubmit(body) {
            await callApi(accountApi.requestCode, { body })
            setSentTo(body.phone)
        },
    })

    if (sentTo)
        return (
            <PhoneCodeStep
                phone={sentTo}
                onChangePhone={() => setSentTo(undefined)}
            />
        )
    return (
        <Stack>
            <TextField
                {...form.field("phone")}
                label={t("phone")}
                hint={t("phoneHint")}
                inputMode="tel"
                autoComplete="tel"
                onSubmitEditing={form.submit}
            />
            <InlineAlert tone="danger" message={form.error} />
            <Button
                label={t("sendCode")}
                isLoading={form.isSubmitting}
                onPress={form.submit}
            />
        </Stack>
    )
}
