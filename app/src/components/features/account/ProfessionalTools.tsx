import type { VerifiedState } from "@avalado/contract/verification/badges"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { goTo } from "../../../navigation/navigate"
import { SettingsGroup } from "../../common/SettingsGroup"
import { SettingsRow } from "../../common/SettingsRow"

export function ProfessionalTools({
    userId,
    verifiedState,
}: {
    userId: string
    verifiedState: VerifiedState | undefined
}): ReactElement {
    const { t } = useTranslation("account", { keyPrefix: "me" })
    return (
        <>
            <SettingsGroup title={t("practiceGroup")}>
                <SettingsRow
                    icon="calendar-month-outline"
                    label={t("calendar")}
                    onPress={() => goTo("Calendar")}
                />
                <SettingsRow
                    icon="briefcase-outline"
                    label={t("services")}
                    onPress={() => goTo("Services")}
                />
                <SettingsRow
                    icon="clock-outline"
                    label={t("hours")}
                    onPress={() => goTo("Availability")}
                />
            </SettingsGroup>
            <SettingsGroup title={t("profileGroup")}>
                <SettingsRow
                    icon="account-eye-outline"
                    label={t("viewProfile")}
                    onPress={() => goTo("Profile", { userId })}
                />
                <SettingsRow
                    icon="pencil-outline"
                    label={t("editProfile")}
                    onPress={() => goTo("ProfileEdit")}
                />
                <SettingsRow
                    icon="check-decagram-outline"
                    label={t("verification")}
                    value={verifiedState && t(`states.${verifiedState}`)}
                    onPress={() => goTo("Verification")}
                />
                <SettingsRow
                    icon="chart-line"
                    label={t("statistics")}
                    onPress={() => goTo("Statistics")}
                />
            </SettingsGroup>
        </>
    )
}
