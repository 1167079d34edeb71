import { accountApi } from "@avalado/contract/accounts/endpoints"
import { useQuery } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Linking } from "react-native"
import { useApiMutation } from "../../../hooks/useApiMutation"
import { useUser } from "../../../hooks/useUser"
import { tray } from "../../../services/push/tray"
import { setUser } from "../../../store/sessionStore"
import { SettingsRow } from "../../common/SettingsRow"

/** The notifications switch in Settings, and the way to the system's permission when it is missing. */
export function NotificationsRow(): ReactElement {
    const { t } = useTranslation("chat")
    const isOn = useUser().notificationsEnabled
    const save = useApiMutation(accountApi.setPreferences, {
        invalidates: [accountApi.me],
    })
    // As a query, it is read again on returning from the system's settings.
    const { data: permission, refetch } = useQuery({
        queryKey: ["trayPermission"],
        queryFn: tray.readPermission,
    })

    async function flip(): Promise<void> {
        setUser(await save.run({ body: { notificationsEnabled: !isOn } }))
    }

    async function allow(): Promise<void> {
        if (permission === "denied") return Linking.openSettings()
        await tray.askPermission()
        await refetch()
    }

    return (
        <>
            <SettingsRow
                icon="bell-outline"
                label={t("inbox.title")}
                description={t(isOn ? "settings.on" : "settings.off")}
                isOn={isOn}
                onPress={flip}
            />
            {isOn && (permission === "denied" || permission === "askable") && (
                <SettingsRow
                    icon="bell-off-outline"
                    label={t("settings.allow")}
                    description={t("settings.notAllowed")}
                    onPress={allow}
                />
            )}
        </>
    )
}
