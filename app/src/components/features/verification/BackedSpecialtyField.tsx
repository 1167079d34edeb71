import {
    findProfession,
    specialtyLabel,
} from "@avalado/contract/profiles/professions"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useLanguage } from "../../../hooks/useLanguage"
import type { FieldProps } from "../../common/FieldFrame"
import { SelectField } from "../../common/SelectField"

interface BackedSpecialtyFieldProps extends FieldProps<string> {
    profession: string
    /** Offered before the profession's own list. */
    likely: (string | null)[]
}

/** Its value is "" for none. */
export function BackedSpecialtyField({
    profession,
    likely,
    ...field
}: BackedSpecialtyFieldProps): ReactElement {
    const { t } = useTranslation("verification")
    const language = useLanguage()
    const listed =
        findProfession(profession)?.specialties.map(({ es }) => es) ?? []
    const names = new Set(
        [...likely, ...listed, field.value].flatMap((name) => name || []),
    )
    return (
        <SelectField
            {...field}
            options={[
                { value: "", label: t("license.noSpecialty") },
                ...[...names].map((value) => ({
                    value,
                    label: specialtyLabel(value, language),
                })),
            ]}
        />
    )
}
