import type { SystemTray } from "./SystemTray"

/** In a browser, notices show only in the app's lists and badges. */
export const tray: SystemTray = {
    readPermission: async () => "unsupported",
    askPermission: async () => undefined,
    show: async () => undefined,
    clear: async () => undefined,
    onTap: () => () => undefined,
}
