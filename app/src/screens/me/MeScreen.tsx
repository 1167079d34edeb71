import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { ProfileHead } from "../../components/common/ProfileHead"
import { Screen } from "../../components/common/Screen"
import { SettingsGroup } from "../../components/common/SettingsGroup"
import { SettingsRow } from "../../components/common/SettingsRow"
import { Stack } from "../../components/common/Stack"
import { BecomeProfessionalRow } from "../../components/features/account/BecomeProfessionalRow"
import { ProfessionalTools } from "../../components/features/account/ProfessionalTools"
import { StaffTools } from "../../components/features/account/StaffTools"
import { SPACE } from "../../config/theme/tokens"
import { useUnreadNotifications } from "../../hooks/chat/useUnreadNotifications"
import { useOwnProfile } from "../../hooks/profiles/useOwnProfile"
import { useUser } from "../../hooks/useUser"
import { goTo } from "../../navigation/navigate"

export function MeScreen(): ReactElement {
    const { t } = useTranslation(["account", "common"])
    const user = useUser()
    const profile = useOwnProfile().data
    const unread = useUnreadNotifications()
    return (
        <Screen title={t("common:tabs.Me")} isHeaderless isFlush>
            <ProfileHead
                name={user.displayName ?? ""}
                photoPath={profile?.photoUrl}
                subtitle={user.email ?? user.phone ?? undefined}
            />
            <Stack inset gap="lg" style={styles.groups}>
                <SettingsGroup>
                    <SettingsRow
                        icon="bell-outline"
                        label={t("me.notifications")}
                        count={unread}
                        onPress={() => goTo("Notifications")}
                    />
                    <SettingsRow
                        icon="cog-outline"
                        label={t("settings")}
                        onPress={() => goTo("Settings")}
                    />
                </SettingsGroup>
                {user.role === "staff" && <StaffTools />}
                {user.isProfessional && (
                    <ProfessionalTools
                        userId={user.id}
                        verifiedState={profile?.verifiedState}
                    />
                )}
                {user.role === "client" && (
                    <SettingsGroup>
                        <BecomeProfessionalRow />
                    </SettingsGroup>
                )}
            </Stack>
        </Screen>
    )
}

const styles = StyleSheet.create({ groups: { paddingTop: SPACE.lg } })
