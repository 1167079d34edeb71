import { onlineManager } from "@tanstack/react-query"

/** The query cache already follows the browser's events; it only lacks the first value. */
export function watchConnectivity(): void {
    onlineManager.setOnline(navigator.onLine)
}
