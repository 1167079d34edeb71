import { accountApi } from "@avalado/contract/accounts/endpoints"
import { setStringAsync } from "expo-clipboard"
import { useTranslation } from "react-i18next"
import { Linking } from "react-native"
import { callApi } from "../../services/api/client"
import { showToast } from "../../store/overlayStore"
import { useServerInfo } from "../useServerInfo"

export function useRegistry(
    licenseNumber: string,
): Record<"copy" | "open", () => Promise<void>> {
    const { t } = useTranslation("verification")
    const info = useServerInfo()
    return {
        async copy() {
            const isCopied = await setStringAsync(licenseNumber)
            showToast(
                isCopied ? t("registry.copied") : t("registry.notCopied"),
                { isError: !isCopied },
            )
        },
        async open() {
            const known =
                info.data ?? (await callApi(accountApi.serverInfo, {}))
            await Linking.openURL(known.registryUrl)
        },
    }
}
