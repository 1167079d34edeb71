import { listPlaces } from "@avalado/contract/places/endpoints"
import type { PlaceSummary } from "@avalado/contract/places/schemas"
import { countByPlace } from "@avalado/contract/search/endpoints"
import { useRecentPlacesStore } from "../../store/recentPlacesStore"
import { type ApiQuery, useApiQuery } from "../useApiQuery"

export interface PlaceScope {
    /** Leaves out metro areas and states, as a profile's city must. */
    isMunicipalityOnly?: boolean
    /** Shows how many professionals this search finds in each place. */
    countFor?: { text: string; verified: boolean }
}

export type PlaceChoice = PlaceSummary & { count?: number }

export function usePlaceChoices(
    q: string,
    { isMunicipalityOnly, countFor }: PlaceScope,
): ApiQuery<{ items: PlaceChoice[] }> {
    const recent = useRecentPlacesStore((store) => store.ids).join()
    const kind = isMunicipalityOnly ? ("municipality" as const) : undefined
    return useApiQuery(
        countFor ? countByPlace : listPlaces,
        { query: { q, kind, recent, ...countFor } },
        { keepPrevious: true, gcTime: 0 },
    )
}
