import { MEXICO_CITY } from "@avalado/contract/places/schemas"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { PlaceChoice } from "../../../hooks/places/usePlaceChoices"
import { useFormat } from "../../../hooks/useFormat"
import { useIsCramped } from "../../../hooks/useTextRoom"
import { useRecentPlacesStore } from "../../../store/recentPlacesStore"
import { AppText } from "../../common/AppText"
import { Icon } from "../../common/Icon"
import { ListRow } from "../../common/ListRow"

const ICONS = {
    municipality: "map-marker-outline",
    metro: "city-variant-outline",
    state: "map-outline",
} as const

interface PlaceRowProps {
    place: PlaceChoice
    isSelected: boolean
    onPress: () => void
}

export function PlaceRow({
    place: { id, kind, name, state, count },
    ...row
}: PlaceRowProps): ReactElement {
    const { t } = useTranslation("search")
    const format = useFormat()
    const isCramped = useIsCramped()
    const isRecent = useRecentPlacesStore((store) => store.ids.includes(id))
    const whole = id === MEXICO_CITY ? "wholeCapital" : "wholeState"
    const matches = count !== undefined && (
        <AppText variant="label" color={count ? "accentText" : "muted"}>
            {t("count", { count, shown: format.number(count) })}
        </AppText>
    )
    return (
        <ListRow
            {...row}
            role="radio"
            title={kind === "metro" ? t("places.metro", { name }) : name}
            subtitle={kind === "state" ? t(`places.${whole}`) : state}
            leading={
                !isCramped && <Icon name={isRecent ? "history" : ICONS[kind]} />
            }
            trailing={!isCramped && matches}
            isInset
        >
            {isCramped && matches}
        </ListRow>
    )
}
