import type { ComponentProps, ReactElement } from "react"
import { ContentActions } from "./ContentActions"

interface SafetyActionsProps {
    userId: string
    displayName: string
    variant?: ComponentProps<typeof ContentActions>["variant"]
}

/** Report and Block for a person, from their profile or a chat. */
export function SafetyActions({
    userId,
    displayName,
    variant,
}: SafetyActionsProps): ReactElement {
    return (
        <ContentActions
            targetType="profile"
            targetId={userId}
            authorId={userId}
            authorName={displayName}
            variant={variant}
        />
    )
}
