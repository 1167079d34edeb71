import {
    type Profession,
    professionLabel,
    PROFESSIONS,
} from "@avalado/contract/profiles/professions"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useLanguage } from "../../../hooks/useLanguage"
import type { FieldProps } from "../../common/FieldFrame"
import type { Option } from "../../common/Option"
import { SelectField } from "../../common/SelectField"
import { matchProfessions } from "./matching"

/** Its value is a profession's id, or "". */
export function ProfessionField(props: FieldProps<string>): ReactElement {
    const { t } = useTranslation("profiles")
    const language = useLanguage()
    const toOption = ({ id }: Profession): Option<string> => ({
        value: id,
        label: professionLabel(id, language),
    })
    return (
        <SelectField
            {...props}
            placeholder={t("form.chooseProfession")}
            options={PROFESSIONS.map(toOption)}
            search={(text) => matchProfessions(text).map(toOption)}
        />
    )
}
