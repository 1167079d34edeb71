import { accountApi } from "@avalado/contract/accounts/endpoints"
import { accountErrors } from "@avalado/contract/accounts/errors"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { AppText } from "../../components/common/AppText"
import { Button } from "../../components/common/Button"
import { Checkbox } from "../../components/common/Checkbox"
import { DateField } from "../../components/common/DateField"
import { IconButton } from "../../components/common/IconButton"
import { InlineAlert } from "../../components/common/InlineAlert"
import { Screen } from "../../components/common/Screen"
import { TextField } from "../../components/common/TextField"
import { LegalLinks } from "../../components/features/auth/LegalLinks"
import { useCheckedForm } from "../../hooks/useCheckedForm"
import { hasCode } from "../../services/api/ApiError"
import { callApi } from "../../services/api/client"
import { signOut } from "../../services/api/signOut"
import { setUser, useSessionStore } from "../../store/sessionStore"
import { toDateText } from "../../utils/format"

export function AgeAndTermsScreen(): ReactElement {
    const { t } = useTranslation(["auth", "account", "common"])
    const form = useCheckedForm({
        schema: accountApi.acceptTerms.body,
        defaults: { displayName: "", birthDate: "", accepted: false },
        async onSubmit(body) {
            const user = await callApi(accountApi.acceptTerms, { body }).catch(
                (error: unknown) => {
                    // An earlier try went through, and its reply was lost.
                    if (
                        hasCode(
                            error,
                            accountErrors.terms_already_accepted.code,
                        )
                    )
                        return callApi(accountApi.me, {})
                    throw error
                },
            )
            useSessionStore.setState({ isChoosingRole: user.role === "client" })
            setUser(user)
        },
    })

    return (
        <Screen
            title={t("terms.title")}
            width="narrow"
            actions={
                <IconButton
                    icon="logout"
                    color="muted"
                    label={t("account:signOut")}
                    onPress={signOut}
                />
            }
            footer={
                <>
                    <InlineAlert tone="danger" message={form.error} />
                    <Button
                        label={t("common:continue")}
                        onPress={form.submit}
                    />
                </>
            }
        >
            <AppText color="muted">{t("terms.intro")}</AppText>
            <TextField
                {...form.field("displayName")}
                label={t("terms.name")}
                hint={t("terms.nameHint")}
                autoComplete="name"
                autoCapitalize="words"
            />
            <DateField
                {...form.field("birthDate")}
                label={t("terms.birthDate")}
                hint={t("terms.birthDateHint")}
                min="1900-01-01"
                max={toDateText(new Date())}
                opensAt="1995-01-01"
            />
            <InlineAlert
                icon="shield-lock-outline"
                message={t("terms.notice")}
                action={<LegalLinks justify="flex-start" />}
            />
            <Checkbox {...form.field("accepted")} label={t("terms.accept")} />
        </Screen>
    )
}
