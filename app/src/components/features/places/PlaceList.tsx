import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { PlaceChoice } from "../../../hooks/places/usePlaceChoices"
import { useIsCramped } from "../../../hooks/useTextRoom"
import { EmptyState } from "../../common/EmptyState"
import { Icon } from "../../common/Icon"
import { ListRow } from "../../common/ListRow"
import { PlaceRow } from "./PlaceRow"

interface PlaceListProps {
    places: PlaceChoice[]
    value?: string | null
    onChoose: (place: PlaceChoice) => void
    /** Adds "All of Mexico" as the first choice. */
    onClear?: () => void
}

export function PlaceList({
    places,
    value,
    onChoose,
    onClear,
}: PlaceListProps): ReactElement {
    const { t } = useTranslation("search")
    const isCramped = useIsCramped()
    if (places.length === 0)
        return (
            <EmptyState
                icon="map-marker-outline"
                message={t("places.none")}
                detail={t("places.noneHint")}
            />
        )
    return (
        <View role="radiogroup" aria-label={t("places.city")}>
            {onClear && (
                <ListRow
                    role="radio"
                    title={t("places.anywhere")}
                    leading={!isCramped && <Icon name="earth" />}
                    isSelected={!value}
                    isInset
                    onPress={onClear}
                />
            )}
            {places.map((place) => (
                <PlaceRow
                    key={place.id}
                    place={place}
                    isSelected={place.id === value}
                    onPress={() => onChoose(place)}
                />
            ))}
        </View>
    )
}
