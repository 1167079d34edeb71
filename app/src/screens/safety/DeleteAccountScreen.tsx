import { complaint } from "@avalado/contract/core/issues"
import { foldText } from "@avalado/contract/core/text"
import { moderationApi } from "@avalado/contract/moderation/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import * as z from "zod"
import { AppText } from "../../components/common/AppText"
import { Button } from "../../components/common/Button"
import { Icon } from "../../components/common/Icon"
import { InlineAlert } from "../../components/common/InlineAlert"
import { Row } from "../../components/common/Row"
import { Screen } from "../../components/common/Screen"
import { TextField } from "../../components/common/TextField"
import { useCheckedForm } from "../../hooks/useCheckedForm"
import { callApi } from "../../services/api/client"
import { endSession } from "../../store/sessionStore"

const EFFECTS = [
    ["signIn", "logout"],
    ["appointments", "calendar-remove-outline"],
    ["content", "trash-can-outline"],
    ["reviews", "star-outline"],
] as const

export function DeleteAccountScreen(): ReactElement {
    const { t } = useTranslation("safety")
    const word = t("deletion.word")
    const prompt = t("deletion.prompt", { word })
    const mismatch = t("deletion.mismatch", { word })
    const form = useCheckedForm({
        schema: z.object({
            word: z
                .string()
                .refine(
                    (typed) => foldText(typed) === foldText(word),
                    complaint({ es: mismatch, en: mismatch }),
                ),
        }),
        defaults: { word: "" },
        async onSubmit() {
            await callApi(moderationApi.deleteAccount, {})
            await endSession(t("deletion.done"))
        },
    })

    return (
        <Screen
            title={t("deletion.title")}
            footer={
                <>
                    <InlineAlert tone="danger" message={form.error} />
                    <Button
                        variant="danger"
                        label={t("deletion.confirm")}
                        onPress={form.submit}
                    />
                </>
            }
        >
            <InlineAlert tone="warning" message={t("deletion.warning")} />
            {EFFECTS.map(([effect, icon]) => (
                <Row key={effect} gap="ms" align="flex-start">
                    <Icon name={icon} color="muted" />
                    <AppText>{t(`deletion.effects.${effect}`)}</AppText>
                </Row>
            ))}
            <TextField
                {...form.field("word")}
                label={prompt}
                autoCapitalize="characters"
                autoCorrect={false}
                autoComplete="off"
            />
        </Screen>
    )
}
