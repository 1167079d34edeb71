import { profileApi } from "@avalado/contract/profiles/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useOwnProfile } from "../../../hooks/profiles/useOwnProfile"
import { useApiMutation } from "../../../hooks/useApiMutation"
import { useIsOnline } from "../../../hooks/useIsOnline"
import { QueryState } from "../../common/QueryState"
import { SettingsRow } from "../../common/SettingsRow"

/** The public listing switch in Settings, shown to professionals. */
export function PublicListingRow(): ReactElement {
    const { t } = useTranslation("profiles", { keyPrefix: "listing" })
    const query = useOwnProfile()
    const isOnline = useIsOnline()
    const listing = useApiMutation(profileApi.setListing, {
        invalidates: [profileApi.mine, profileApi.read],
    })
    return (
        <QueryState query={query} isInline>
            {({ publicWebListed, publicUrl }) => (
                <SettingsRow
                    icon="web"
                    label={t("label")}
                    description={t(
                        publicUrl
                            ? "public"
                            : publicWebListed
                              ? "waiting"
                              : "off",
                    )}
                    isOn={publicWebListed}
                    isDisabled={!isOnline}
                    onPress={() =>
                        listing.run({
                            body: { publicWebListed: !publicWebListed },
                        })
                    }
                />
            )}
        </QueryState>
    )
}
