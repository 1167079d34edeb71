import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Screen } from "../../components/common/Screen"
import { SettingsGroup } from "../../components/common/SettingsGroup"
import { SettingsRow } from "../../components/common/SettingsRow"
import { AppearanceRows } from "../../components/features/account/AppearanceRows"
import { BecomeProfessionalRow } from "../../components/features/account/BecomeProfessionalRow"
import { ContactRow } from "../../components/features/account/ContactRow"
import { NotificationsRow } from "../../components/features/chat/NotificationsRow"
import { MyCityRow } from "../../components/features/posts/MyCityRow"
import { PublicListingRow } from "../../components/features/profiles/PublicListingRow"
import { EmailConfirmRow } from "../../components/features/security/EmailConfirmRow"
import { useUser } from "../../hooks/useUser"
import { goTo } from "../../navigation/navigate"
import { signOut } from "../../services/api/signOut"
import { askToConfirm } from "../../store/overlayStore"

export function SettingsScreen(): ReactElement {
    const { t } = useTranslation("account")
    const user = useUser()

    async function leave(): Promise<void> {
        const question = {
            title: t("signOutQuestion"),
            message: t("signOutWarning"),
            confirmLabel: t("signOut"),
            isDestructive: true,
        }
        if (await askToConfirm(question)) signOut()
    }

    return (
        <Screen title={t("settings")}>
            <SettingsGroup title={t("preferences")}>
                <AppearanceRows />
                <MyCityRow />
                <NotificationsRow />
            </SettingsGroup>
            <SettingsGroup title={t("account")}>
                <EmailConfirmRow />
                {user.isProfessional ? (
                    <PublicListingRow />
                ) : (
                    <BecomeProfessionalRow />
                )}
                <SettingsRow
                    icon="account-cancel-outline"
                    label={t("blocked")}
                    onPress={() => goTo("BlockedUsers")}
                />
            </SettingsGroup>
            <SettingsGroup title={t("about")}>
                <SettingsRow
                    icon="file-document-outline"
                    label={t("legal.terms")}
                    onPress={() => goTo("Legal", { name: "terms" })}
                />
                <SettingsRow
                    icon="shield-lock-outline"
                    label={t("legal.privacy")}
                    onPress={() => goTo("Legal", { name: "privacy" })}
                />
                <ContactRow />
            </SettingsGroup>
            <SettingsGroup>
                <SettingsRow
                    icon="logout"
                    label={t("signOut")}
                    isDestructive
                    onPress={leave}
                />
                <SettingsRow
                    icon="trash-can-outline"
                    label={t("deleteAccount")}
                    isDestructive
                    onPress={() => goTo("DeleteAccount")}
                />
            </SettingsGroup>
        </Screen>
    )
}
