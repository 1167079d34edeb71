import {
    MEXICO_CITY,
    type PlaceSummary,
} from "@avalado/contract/places/schemas"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import {
    type PlaceScope,
    usePlaceChoices,
} from "../../../hooks/places/usePlaceChoices"
import { useFormat } from "../../../hooks/useFormat"
import { useRecentPlacesStore } from "../../../store/recentPlacesStore"
import { AppText } from "../../common/AppText"
import { EmptyState } from "../../common/EmptyState"
import { Icon } from "../../common/Icon"
import { ListRow } from "../../common/ListRow"
import { QueryState } from "../../common/QueryState"

const ICONS = {
    municipality: "map-marker-outline",
    metro: "city-variant-outline",
    state: "map-outline",
} as const

interface PlaceListProps extends PlaceScope {
    text: string
    value?: string | null
    onChoose: (place: PlaceSummary) => void
    onClear?: () => void
}

export function PlaceList({
    text,
    value,
    onChoose,
    onClear,
    ...scope
}: PlaceListProps): ReactElement {
    const { t } = useTranslation("search")
    const format = useFormat()
    const recentIds = useRecentPlacesStore((store) => store.ids)
    const choices = usePlaceChoices(text, scope)

    function describe({ id, kind, state }: PlaceSummary): string {
        if (kind !== "state") return state
        return t(`places.${id === MEXICO_CITY ? "wholeCapital" : "wholeState"}`)
    }

    return (
        <QueryState query={choices}>
            {({ items }) =>
                items.length === 0 ? (
                    <EmptyState
                        icon="map-marker-outline"
                        message={t("places.none")}
                        detail={t("places.noneHint")}
                    />
                ) : (
                    <View role="radiogroup" aria-label={t("places.city")}>
                        {onClear && text === "" && (
                            <ListRow
                                role="radio"
                                title={t("places.anywhere")}
                                leading={<Icon name="earth" />}
                                isSelected={!value}
                                isInset
                                onPress={onClear}
                            />
                        )}
                        {items.map(({ count, ...place }) => (
                            <ListRow
                                key={place.id}
                                role="radio"
                                title={
                                    place.kind === "metro"
                                        ? t("places.metro", place)
                                        : place.name
                                }
                                subtitle={describe(place)}
                                leading={
                                    <Icon
                                        name={
                                            recentIds.includes(place.id)
                                                ? "history"
                                                : ICONS[place.kind]
                                        }
                                    />
                                }
                                trailing={
                                    count !== undefined && (
                                        <AppText
                                            variant="label"
                                            color={
                                                count ? "accentText" : "muted"
                                            }
                                        >
                                            {t("count", {
                                                count,
                                                shown: format.number(count),
                                            })}
                                        </AppText>
                                    )
                                }
                                isSelected={place.id === value}
                                isInset
                                onPress={() => onChoose(place)}
                            />
                        ))}
                    </View>
                )
            }
        </QueryState>
    )
}
