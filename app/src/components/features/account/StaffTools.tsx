import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { goTo } from "../../../navigation/navigate"
import { SettingsGroup } from "../../common/SettingsGroup"
import { SettingsRow } from "../../common/SettingsRow"

export function StaffTools(): ReactElement {
    const { t } = useTranslation("account", { keyPrefix: "me" })
    return (
        <SettingsGroup title={t("staffGroup")}>
            <SettingsRow
                icon="shield-check-outline"
                label={t("cases")}
                onPress={() => goTo("StaffQueue")}
            />
            <SettingsRow
                icon="flag-outline"
                label={t("reports")}
                onPress={() => goTo("StaffReports")}
            />
            <SettingsRow
                icon="account-off-outline"
                label={t("suspended")}
                onPress={() => goTo("StaffSuspended")}
            />
        </SettingsGroup>
    )
}
