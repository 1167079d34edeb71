import { copyLink } from "./copyLink"

export async function shareLink(title: string, url: string): Promise<void> {
    if (!navigator.share) return copyLink(url)
    await navigator.share({ title, url }).catch((error: Error) => {
        // Closing the browser's sheet is no failure.
        if (error.name !== "AbortError") return copyLink(url)
    })
}
