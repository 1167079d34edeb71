import type { ReactElement } from "react"

/** The notifications switch in Settings. */
export function NotificationsRow(): ReactElement | null {
    return null
}
