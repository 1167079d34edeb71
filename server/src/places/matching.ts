import { foldText } from "@avalado/contract/core/text"
import { Lexicon } from "../platform/spelling/Lexicon"
import { findPlace, MUNICIPALITIES, type Place, PLACES } from "./places"
import { STATE_NAMES } from "./states"

const LINKS = new Set(["de", "del", "el", "la", "las", "los", "y"])
const ABBREVIATIONS = new Map([
    ["cd", "ciudad"],
    ["edo", "estado"],
    ["gral", "general"],
    ["pto", "puerto"],
    ["sn", "san"],
    ["sta", "santa"],
    ["sto", "santo"],
])
/** Above this, a name shared with the state means the city: Puebla, but not Sinaloa. */
const CITY_POPULATION = 60_000

function significant(words: string[]): string[] {
    return words
        .filter((word) => !LINKS.has(word))
        .map((word) => ABBREVIATIONS.get(word) ?? word)
}

/** Without spaces, so that "D. F." is "DF" and "sanluis" is "San Luis". */
function toKey(words: string[]): string {
    return significant(words).join("")
}

function wordsOf(text: string): string[] {
    return foldText(text).split(" ")
}

/** A wider place stands just behind the city that it is named after. */
function weigh(place: Place): number {
    if (place.kind === "municipality") return place.population
    const namesake = MUNICIPALITIES.find(
        ({ stateId, name, population }) =>
            stateId === place.stateId &&
            population > CITY_POPULATION &&
            place.name.startsWith(name),
    )
    if (namesake) return namesake.population - (place.kind === "metro" ? 1 : 2)
    const state = findPlace(place.stateId)!
    if (place.kind === "metro" && state.name === place.name) {
        return state.population - 1
    }
    const populations = place.municipalityIds.map(
        (id) => findPlace(id)!.population,
    )
    return place.kind === "metro"
        ? Math.max(...populations) - 1
        : place.population
}

/** Biggest first. A metro area of one municipality is no separate choice. */
export const PLACES_BY_SIZE: readonly Place[] = PLACES.filter(
    (place) => place.kind !== "metro" || place.municipalityIds.length > 1,
)
    .map((place) => ({ place, weight: weigh(place) }))
    .sort((a, b) => b.weight - a.weight)
    .map(({ place }) => place)

const ranks = new Map(PLACES_BY_SIZE.map((place, rank) => [place, rank]))
const byName = new Map<string, Place[]>()
const byEnding = new Map<string, Place[]>()
const byNameAndState = new Map<string, Place[]>()

function file(table: Map<string, Place[]>, key: string, place: Place): void {
    table.set(key, [...(table.get(key) ?? []), place])
}

const stateKeys = STATE_NAMES.map(({ name, short, aliases }) => [
    ...new Set([name, short, ...aliases].map((each) => toKey(wordsOf(each)))),
])

for (const place of PLACES_BY_SIZE) {
    const names = new Set([place.name, ...place.aliases])
    if ("officialName" in place) names.add(String(place.officialName))
    if (place.kind === "state") names.add(`Estado de ${place.name}`)
    if (place.kind === "state" && place.state.length > 3) {
        // "Col." and "Sin." would catch ordinary words; "CDMX" and "Edomex" do not.
        if (!place.state.endsWith(".")) names.add(place.state)
    }
    if (place.kind === "metro") names.add(`Zona metropolitana de ${place.name}`)
    for (const name of names) {
        const words = significant(wordsOf(name))
        file(byName, words.join(""), place)
        for (let start = 1; start < words.length; start++) {
            file(byEnding, words.slice(start).join(""), place)
        }
        if (place.kind !== "municipality") continue
        for (const state of stateKeys[Number(place.stateId) - 1]!) {
            file(byNameAndState, words.join("") + state, place)
        }
    }
}

const names = new Lexicon(byName.keys())
const endings = new Lexicon(byEnding.keys())
const namesWithState = new Lexicon(byNameAndState.keys())

function placesUnder(table: Map<string, Place[]>, keys: string[]): Place[] {
    return [...new Set(keys.flatMap((key) => table.get(key) ?? []))].sort(
        (a, b) => ranks.get(a)! - ranks.get(b)!,
    )
}

/** The places with exactly this name, which may end in the state, the likeliest first. */
export function placesNamed(words: string[]): Place[] {
    const key = toKey(words)
    const table = byName.has(key) ? byName : byNameAndState
    if (!table.has(key)) return []
    // Cancún is officially Benito Juárez, but nobody who types that means it.
    const isOnlyOfficial = ({ kind, name, aliases }: Place): number =>
        Number(
            kind === "municipality" &&
                ![name, ...aliases].some((each) =>
                    toKey(wordsOf(each)).includes(key),
                ),
        )
    return placesUnder(table, [key]).sort(
        (a, b) => isOnlyOfficial(a) - isOnlyOfficial(b),
    )
}

/** What unfinished or misspelled words may mean, the likeliest first. */
export function placesLike(words: string[]): Place[] {
    // A last word such as "la" may be the start of "Lagos".
    const keys = [toKey(words), toKey(words.slice(0, -1)) + words.at(-1)]
    const key = keys.find(Boolean)
    if (!key) return []
    const starting = (lexicon: Lexicon): string[] =>
        keys.filter(Boolean).flatMap((each) => lexicon.startingWith(each))
    const guesses = [
        () => [
            ...placesUnder(byName, starting(names)),
            ...placesUnder(byEnding, starting(endings)),
        ],
        () => placesUnder(byNameAndState, starting(namesWithState)),
        () => placesUnder(byName, names.soundingLike(key, true)),
        ...([1, 2] as const).flatMap((edits) => [
            () => placesUnder(byName, names.correcting(key, true, edits)),
            () =>
                placesUnder(
                    byNameAndState,
                    namesWithState.correcting(key, true, edits),
                ),
            () => placesUnder(byEnding, endings.correcting(key, true, edits)),
        ]),
    ]
    for (const guess of guesses) {
        const places = guess()
        if (places.length > 0) return [...new Set(places)]
    }
    return []
}
