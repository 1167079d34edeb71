import { getPlace } from "@avalado/contract/places/endpoints"
import {
    MEXICO_CITY,
    type PlaceSummary,
} from "@avalado/contract/places/schemas"
import { useTranslation } from "react-i18next"
import { keyOf, queryClient } from "../../services/api/queryClient"
import { useApiQuery } from "../useApiQuery"

/** Spares a request for the name of a place that was just chosen. */
export function cachePlace(place: PlaceSummary): void {
    const key = keyOf(getPlace, { params: { id: place.id } })
    queryClient.setQueryData(key, place)
}

export function usePlaceLabeler(): (place: PlaceSummary) => string {
    const { t } = useTranslation("search")
    return ({ id, kind, name, label }) =>
        kind === "municipality" || id === MEXICO_CITY
            ? label
            : t(`places.${kind}`, { name })
}

/** Undefined without an id. */
export function usePlaceLabel(
    id: string | null | undefined,
): string | undefined {
    const { t } = useTranslation("search")
    const labelOf = usePlaceLabeler()
    const { data, isError } = useApiQuery(
        getPlace,
        { params: { id: id ?? "" } },
        { enabled: !!id, staleTime: Infinity, persist: true },
    )
    if (!id) return undefined
    if (data) return labelOf(data)
    return isError ? t("places.unknown") : "…"
}
