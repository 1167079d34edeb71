import { specialtyLabel } from "@avalado/contract/profiles/professions"
import { PROFILE_LIMITS } from "@avalado/contract/profiles/schemas"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { CheckedForm } from "../../../hooks/useCheckedForm"
import { useLanguage } from "../../../hooks/useLanguage"
import { Chip } from "../../common/Chip"
import { ChipRow } from "../../common/ChipRow"
import { IconButton } from "../../common/IconButton"
import { Stack } from "../../common/Stack"
import { TextField } from "../../common/TextField"
import { matchSpecialties } from "./matchSpecialties"
import { type ProfileDraft, withSpecialties } from "./profileDraft"

const MOST_SUGGESTIONS = 6

export function SpecialtiesField({
    form,
}: {
    form: CheckedForm<ProfileDraft>
}): ReactElement {
    const { t } = useTranslation("profiles", { keyPrefix: "form" })
    const language = useLanguage()
    const chosen = form.field("specialties")
    const text = form.field("specialtyText")
    const most = PROFILE_LIMITS.specialties
    const isFull = chosen.value.length >= most
    const suggestions = matchSpecialties(form.values.profession, text.value)
        .filter(({ es }) => !chosen.value.includes(es))
        .slice(0, isFull ? 0 : MOST_SUGGESTIONS)

    function add(typed: string): void {
        const all = withSpecialties(chosen.value, typed)
        chosen.onChange(all.slice(0, most))
        text.onChange(all.slice(most).join(", "))
    }

    return (
        <Stack gap="none">
            <TextField
                {...text}
                label={t("specialties")}
                isOptional
                error={chosen.error}
                focusRef={chosen.focusRef}
                hint={t(isFull ? "specialtiesFull" : "specialtiesHint", {
                    most,
                })}
                returnKeyType="done"
                submitBehavior="submit"
                onSubmitEditing={() => add(text.value)}
                trailing={
                    !!text.value.trim() && (
                        <IconButton
                            icon="plus"
                            label={t("addSpecialty")}
                            isDisabled={isFull}
                            onPress={() => add(text.value)}
                        />
                    )
                }
            />
            <ChipRow>
                {chosen.value.map((specialty) => (
                    <Chip
                        key={specialty}
                        label={specialtyLabel(specialty, language)}
                        onRemove={() =>
                            chosen.onChange(
                                chosen.value.filter(
                                    (other) => other !== specialty,
                                ),
                            )
                        }
                    />
                ))}
            </ChipRow>
            <ChipRow>
                {suggestions.map((specialty) => (
                    <Chip
                        key={specialty.es}
                        icon="plus"
                        label={specialty[language]}
                        onPress={() => add(specialty.es)}
                    />
                ))}
            </ChipRow>
        </Stack>
    )
}
