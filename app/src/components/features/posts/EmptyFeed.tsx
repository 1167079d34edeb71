import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useMyCity } from "../../../hooks/posts/useMyCity"
import { goTo } from "../../../navigation/navigate"
import { Button } from "../../common/Button"
import { EmptyState } from "../../common/EmptyState"
import { CityPicker } from "../places/CityPicker"

export function EmptyFeed(): ReactElement {
    const { t } = useTranslation(["posts", "common"])
    const { city, openPicker, picker } = useMyCity()
    return (
        <EmptyState
            icon="newspaper-variant-outline"
            message={t("empty")}
            action={{
                label: t("common:search"),
                onPress: () => goTo("Search"),
            }}
        >
            {city === null && (
                <Button
                    variant="link"
                    icon="map-marker-outline"
                    label={t("city.choose")}
                    onPress={openPicker}
                />
            )}
            <CityPicker {...picker} />
        </EmptyState>
    )
}
