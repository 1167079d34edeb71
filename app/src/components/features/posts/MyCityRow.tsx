import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useMyCity } from "../../../hooks/posts/useMyCity"
import { useIsOnline } from "../../../hooks/useIsOnline"
import { SettingsRow } from "../../common/SettingsRow"
import { CityPicker } from "../places/CityPicker"

export function MyCityRow(): ReactElement {
    const { t } = useTranslation("posts")
    const { city, openPicker, clear, picker } = useMyCity()
    const isOnline = useIsOnline()
    return (
        <>
            <SettingsRow
                icon="map-marker-outline"
                label={t("city.label")}
                description={t("city.description")}
                value={city === null ? t("city.none") : city?.label}
                isDisabled={!isOnline}
                onPress={openPicker}
            />
            {city && (
                <SettingsRow
                    icon="map-marker-off-outline"
                    label={t("city.clear")}
                    isDisabled={!isOnline}
                    onPress={clear}
                />
            )}
            <CityPicker {...picker} />
        </>
    )
}
