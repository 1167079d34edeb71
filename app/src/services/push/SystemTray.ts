import type { Notice } from "@avalado/contract/notifications/schemas"

/** `askable` while the system would still show its question. */
export type TrayPermission = "granted" | "askable" | "denied" | "unsupported"

/** The system's own notifications. */
export interface SystemTray {
    readPermission(): Promise<TrayPermission>
    askPermission(): Promise<void>
    show(notice: Notice): Promise<void>
    clear(): Promise<void>
    /** Also reports the tap that launched the app. Returns the function that stops listening. */
    onTap(handler: (notice: Notice) => void): () => void
}
