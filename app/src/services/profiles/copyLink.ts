import { setStringAsync } from "expo-clipboard"
import { i18n } from "../../i18n/i18n"
import { showToast } from "../../store/overlayStore"

export async function copyLink(url: string): Promise<void> {
    const isCopied = await setStringAsync(url)
    showToast(i18n.t(isCopied ? "profiles:copied" : "profiles:notCopied"), {
        isError: !isCopied,
    })
}
