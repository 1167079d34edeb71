import { PROFILE_LIMITS } from "@avalado/contract/profiles/schemas"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { CheckedForm } from "../../../hooks/useCheckedForm"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { Card } from "../../common/Card"
import { IconButton } from "../../common/IconButton"
import { Row } from "../../common/Row"
import { Section } from "../../common/Section"
import { TextField } from "../../common/TextField"
import type { ProfileDraft } from "./profileDraft"

export function TrainingFields({
    form,
}: {
    form: CheckedForm<ProfileDraft>
}): ReactElement {
    const { t } = useTranslation(["profiles", "common"])
    const { value: entries, onChange } = form.field("training")
    return (
        <Section title={t("training")}>
            {entries.map((_, index) => {
                const name = t("form.trainingEntry", { number: index + 1 })
                return (
                    <Card key={index} role="group" aria-label={name}>
                        <Row justify="space-between">
                            <AppText variant="strong">{name}</AppText>
                            <IconButton
                                icon="trash-can-outline"
                                color="muted"
                                label={t("common:remove", { name })}
                                onPress={() =>
                                    onChange(
                                        entries.filter(
                                            (_, other) => other !== index,
                                        ),
                                    )
                                }
                            />
                        </Row>
                        <TextField
                            label={t("form.degree")}
                            {...form.field(`training.${index}.degree`)}
                        />
                        <TextField
                            label={t("form.institution")}
                            autoCapitalize="words"
                            {...form.field(`training.${index}.institution`)}
                        />
                        <TextField
                            label={t("form.year")}
                            inputMode="numeric"
                            {...form.field(`training.${index}.year`)}
                        />
                    </Card>
                )
            })}
            {entries.length < PROFILE_LIMITS.trainingEntries && (
                <Button
                    variant="outlined"
                    isCompact
                    icon="plus"
                    label={t("form.addTraining")}
                    onPress={() =>
                        onChange([
                            ...entries,
                            { degree: "", institution: "", year: "" },
                        ])
                    }
                />
            )}
        </Section>
    )
}
