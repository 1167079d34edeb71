import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useIsOnline } from "../../hooks/useIsOnline"
import { InlineAlert } from "./InlineAlert"

/** Goes above an action that is disabled offline. Draws nothing online. */
export function OfflineNotice({
    message,
}: {
    message?: string
}): ReactElement | null {
    const { t } = useTranslation()
    if (useIsOnline()) return null
    return (
        <InlineAlert
            tone="warning"
            icon="wifi-off"
            message={message ?? t("offline.notice")}
        />
    )
}
