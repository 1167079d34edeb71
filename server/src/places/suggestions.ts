import type { Page } from "@avalado/contract/core/paging"
import { foldText } from "@avalado/contract/core/text"
import { MEXICO_CITY, type PlaceQuery } from "@avalado/contract/places/schemas"
import * as z from "zod"
import { decodeCursor, encodeCursor } from "../platform/paging"
import { PLACES_BY_SIZE, placesLike, placesNamed } from "./matching"
import { findMunicipality, findPlace, type Place } from "./places"

const offsetSchema = z.int().min(0)

// Mexico City is one choice, and then come the biggest cities.
const BIG_CITIES = PLACES_BY_SIZE.filter((place) =>
    place.stateId === MEXICO_CITY
        ? place.kind === "state"
        : place.kind === "municipality",
)
const BIG_MUNICIPALITIES = PLACES_BY_SIZE.filter(isMunicipality)

function isMunicipality(place: Place): boolean {
    return place.kind === "municipality"
}

/** The metro area and the state around a place, narrowest first. */
export function widerThan(place: Place): Place[] {
    const ids =
        place.kind === "state"
            ? [place.id === MEXICO_CITY ? "metro-ciudad-de-mexico" : null]
            : [findMunicipality(place.id)?.metroId, place.stateId]
    return ids
        .flatMap((id) => (id && findPlace(id)) || [])
        .filter((wider) => wider.municipalityIds.length > 1)
        .sort((a, b) => a.population - b.population)
}

function rankPlaces({ q, kind, recent }: PlaceQuery): Place[] {
    const recents = (recent?.split(",") ?? []).flatMap(
        (id) => findPlace(id) ?? [],
    )
    if (!q.trim()) {
        return [...recents, ...(kind ? BIG_MUNICIPALITIES : BIG_CITIES)]
    }
    const words = foldText(q).split(" ")
    const named = placesNamed(words)
    const alike = placesLike(words)
    const matches = [
        ...named,
        ...recents.filter((place) => alike.includes(place)),
        ...alike,
    ]
    const [best] = matches
    if (!best) return []
    const leading = named.length > 0 ? named : [best]
    if (!kind) return [...leading, ...widerThan(best), ...matches]
    // "CDMX" names no municipality, so its boroughs stand in for it.
    const members = BIG_MUNICIPALITIES.filter((member) =>
        best.municipalityIds.includes(member.id),
    )
    return [...leading, ...members, ...matches]
}

export function suggestPlaces(query: PlaceQuery): Page<Place> {
    const start = query.cursor ? decodeCursor(query.cursor, offsetSchema) : 0
    const end = start + query.limit
    const ranked = [...new Set(rankPlaces(query))]
    const places = query.kind ? ranked.filter(isMunicipality) : ranked
    return {
        items: places.slice(start, end),
        nextCursor: end < places.length ? encodeCursor(end) : null,
    }
}
