import { setStringAsync } from "expo-clipboard"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Linking } from "react-native"
import { useServerInfo } from "../../../hooks/useServerInfo"
import { showToast } from "../../../store/overlayStore"
import { SettingsRow } from "../../common/SettingsRow"

export function ContactRow(): ReactElement | null {
    const { t } = useTranslation("account")
    const contact = useServerInfo().data?.operator.contact
    if (!contact) return null

    const copy = async (): Promise<void> => {
        await setStringAsync(contact)
        showToast(t("contactCopied"))
    }
    // A phone may have no mail app, and the operator may give a number in place of an address.
    const open = (): Promise<unknown> =>
        /^\S+@\S+$/.test(contact)
            ? Linking.openURL(`mailto:${contact}`).catch(copy)
            : copy()

    return (
        <SettingsRow
            icon="email-outline"
            label={t("contact")}
            description={contact}
            onPress={open}
        />
    )
}
