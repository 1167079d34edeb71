import type { ComponentProps, ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useUser } from "../../../hooks/useUser"
import { openSafetySheet, type SafetySubject } from "../../../store/safetyStore"
import { IconButton } from "../../common/IconButton"

type Look = Pick<ComponentProps<typeof IconButton>, "variant" | "color">

type ContentActionsProps = SafetySubject & Look

/** Opens Report and Block, and for staff Remove and Suspend. Nothing on one's own content. */
export function ContentActions({
    variant,
    color = variant ? undefined : "muted",
    ...subject
}: ContentActionsProps): ReactElement | null {
    const { t } = useTranslation("safety")
    const user = useUser()
    if (subject.authorId === user.id) return null
    return (
        <IconButton
            icon="dots-vertical"
            label={t(`options.${subject.targetType}`)}
            variant={variant}
            color={color}
            onPress={() => openSafetySheet(subject)}
        />
    )
}
