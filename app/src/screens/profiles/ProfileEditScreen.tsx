import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { QueryState } from "../../components/common/QueryState"
import { Screen } from "../../components/common/Screen"
import { ProfileForm } from "../../components/features/profiles/ProfileForm"
import { useOwnProfile } from "../../hooks/profiles/useOwnProfile"
import { useUser } from "../../hooks/useUser"

export function ProfileEditScreen(): ReactElement {
    const { t } = useTranslation("profiles")
    // It stays Setup although saving makes the account a professional.
    const [isSetup] = useState(!useUser().isProfessional)
    const query = useOwnProfile()
    const [earlierReadAt] = useState(query.dataUpdatedAt)
    if (isSetup) return <ProfileForm />
    // Starting from a stored copy could undo what was saved on another device.
    if (query.data && query.dataUpdatedAt > earlierReadAt)
        return <ProfileForm profile={query.data} />
    return (
        <Screen title={t("edit")}>
            <QueryState query={{ ...query, data: undefined }}>
                {() => null}
            </QueryState>
        </Screen>
    )
}
