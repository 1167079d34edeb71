import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { PressHandler } from "../../hooks/usePress"
import {
    describeError,
    hasCode,
    isOutOfReach,
} from "../../services/api/ApiError"
import { Button } from "./Button"
import { EmptyState } from "./EmptyState"
import { InlineAlert } from "./InlineAlert"

interface ErrorStateProps {
    error: unknown
    onRetry: PressHandler
    /** An alert, for one section of a screen. */
    isInline?: boolean
}

export function ErrorState({
    error,
    onRetry,
    isInline,
}: ErrorStateProps): ReactElement {
    const { t } = useTranslation()
    const message = describeError(error)
    const retry = isOutOfReach(error)
        ? undefined
        : { label: t("retry"), onPress: onRetry }
    if (isInline)
        return (
            <InlineAlert
                tone="warning"
                message={message}
                action={retry && <Button variant="link" {...retry} />}
            />
        )
    const faultIcon = hasCode(error, "network")
        ? "wifi-off"
        : "alert-circle-outline"
    return (
        <EmptyState
            icon={retry ? faultIcon : "eye-off-outline"}
            message={message}
            action={retry}
        />
    )
}
