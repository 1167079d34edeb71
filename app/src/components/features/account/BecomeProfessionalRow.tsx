import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { goTo } from "../../../navigation/navigate"
import { SettingsRow } from "../../common/SettingsRow"

export function BecomeProfessionalRow(): ReactElement {
    const { t } = useTranslation("account")
    return (
        <SettingsRow
            icon="briefcase-plus-outline"
            label={t("becomeProfessional")}
            description={t("becomeProfessionalDetail")}
            onPress={() => goTo("ProfileEdit")}
        />
    )
}
