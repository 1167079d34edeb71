import { isAvailableAsync, shareAsync } from "expo-sharing"
import { copyLink } from "./copyLink"

export async function shareLink(_title: string, url: string): Promise<void> {
    if (!(await isAvailableAsync())) return copyLink(url)
    await shareAsync(url).catch((error: Error) => {
        // Closing the browser's sheet is no failure.
        if (error.name !== "AbortError") return copyLink(url)
    })
}
