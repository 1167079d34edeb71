import {
    type Profession,
    professionLabel,
    PROFESSIONS,
} from "@avalado/contract/profiles/professions"
import type { ReactElement } from "react"
import { useLanguage } from "../../../hooks/useLanguage"
import type { FieldProps } from "../../common/FieldFrame"
import type { Option } from "../../common/Option"
import { SelectField } from "../../common/SelectField"
import { matchProfessions } from "./matchProfessions"

interface ProfessionFieldProps extends FieldProps<string> {
    /** Names a first choice that stands for no profession. */
    noneLabel?: string
}

/** Its value is a profession's id, or "". */
export function ProfessionField({
    noneLabel,
    ...props
}: ProfessionFieldProps): ReactElement {
    const language = useLanguage()
    const toOption = ({ id }: Profession): Option<string> => ({
        value: id,
        label: professionLabel(id, language),
    })
    return (
        <SelectField
            {...props}
            options={[
                ...(noneLabel ? [{ value: "", label: noneLabel }] : []),
                ...PROFESSIONS.map(toOption),
            ]}
            search={(text) => matchProfessions(text).map(toOption)}
        />
    )
}
