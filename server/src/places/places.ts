import { foldText } from "@avalado/contract/core/text"
import type { PlaceSummary } from "@avalado/contract/places/schemas"
import { STATE_NAMES } from "./states"
import table from "./table.generated.json" with { type: "json" }

/** A municipality, a metro area or a state. */
export interface Place extends PlaceSummary {
    stateId: string
    municipalityIds: string[]
    /** An estimate, good for ranking only. */
    population: number
    aliases: string[]
}

export interface Municipality extends Place {
    kind: "municipality"
    officialName: string
    timeZone: string
    metroId: string | null
}

const METRO_ALIASES: Record<string, string[]> = {
    "metro-ciudad-de-mexico": ["Valle de México", "CDMX"],
    "metro-guadalajara": ["GDL", "ZMG"],
    "metro-monterrey": ["MTY"],
    "metro-la-laguna": ["Comarca Lagunera", "Torreón"],
}

function toMetroId(name: string): string {
    return `metro-${foldText(name).replaceAll(" ", "-")}`
}

function sumPopulation(members: Municipality[]): number {
    return members.reduce((sum, member) => sum + member.population, 0)
}

const metroIds = new Map(
    table.metroAreas.flatMap(({ name, municipalityIds }) =>
        municipalityIds.map((id) => [id, toMetroId(name)] as const),
    ),
)

export const MUNICIPALITIES: readonly Municipality[] = table.municipalities.map(
    (row) => {
        const stateId = row.id.slice(0, 2)
        const state = STATE_NAMES[Number(stateId) - 1]!.short
        return {
            ...row,
            kind: "municipality",
            state,
            stateId,
            label: `${row.name}, ${state}`,
            municipalityIds: [row.id],
            metroId: metroIds.get(row.id) ?? null,
        }
    },
)

const metroAreas = table.metroAreas.map(({ name, municipalityIds }): Place => {
    const id = toMetroId(name)
    const members = MUNICIPALITIES.filter((member) => member.metroId === id)
    const { state, stateId } = members.reduce((largest, member) =>
        member.population > largest.population ? member : largest,
    )
    return {
        id,
        kind: "metro",
        name,
        state,
        stateId,
        label: `${name}, ${state}`,
        municipalityIds,
        population: sumPopulation(members),
        aliases: METRO_ALIASES[id] ?? [],
    }
})

const states = STATE_NAMES.map(({ name, short, aliases }, index): Place => {
    const id = String(index + 1).padStart(2, "0")
    const members = MUNICIPALITIES.filter((member) => member.stateId === id)
    return {
        id,
        kind: "state",
        name,
        state: short,
        stateId: id,
        label: name,
        municipalityIds: members.map((member) => member.id),
        population: sumPopulation(members),
        aliases,
    }
})

export const PLACES: readonly Place[] = [
    ...MUNICIPALITIES,
    ...metroAreas,
    ...states,
]

const placesById = new Map(PLACES.map((place) => [place.id, place]))
const municipalitiesById = new Map(MUNICIPALITIES.map((m) => [m.id, m]))

export function findPlace(id: string): Place | undefined {
    return placesById.get(id)
}

export function findMunicipality(id: string): Municipality | undefined {
    return municipalitiesById.get(id)
}

/** The ids of a municipality's metro area, or only its own. */
export function nearbyMunicipalities(id: string): string[] {
    const metroId = findMunicipality(id)?.metroId
    return metroId ? placesById.get(metroId)!.municipalityIds : [id]
}
