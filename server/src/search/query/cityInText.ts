import { placesLike, placesNamed } from "../../places/matching"
import type { Place } from "../../places/places"
import { isTopicWord } from "../vocabulary/topics"
import { FILLERS, type Word } from "../vocabulary/words"

export interface NamedCity {
    /** The likeliest first. */
    places: Place[]
    otherWords: Word[]
}

const MARKERS = new Set(["en", "in", "cerca", "near"])
/** After these, "en" brings a subject: "especialista en mer…" is not going to Mérida. */
const SUBJECT_WORDS = /^(especiali|expert|licenciad|maestr|ingenier)/
const MOST_PLACE_WORDS = 12
const SHORTEST_GUESS = 3
const SMALL_TOWN = { population: 100_000, shortestGuess: 8 }

function foldedOf(words: Word[]): string[] {
    return words.map((word) => word.folded)
}

/** "En el centro" and "en línea" name no city, though a municipality is called Centro. */
function mayBePlace(words: Word[]): boolean {
    return (
        words.length <= MOST_PLACE_WORDS &&
        words.some(({ folded }) => !FILLERS.has(folded))
    )
}

function exactly(words: Word[]): Place[] {
    return mayBePlace(words) ? placesNamed(foldedOf(words)) : []
}

function roughly(words: Word[]): Place[] {
    const folded = foldedOf(words)
    const isSubject = folded.every((w) => FILLERS.has(w) || isTopicWord(w))
    const isTooShort = folded.join("").length < SHORTEST_GUESS
    return isSubject || isTooShort || !mayBePlace(words)
        ? []
        : placesLike(folded)
}

/** Most short words resemble some small town: "en la noche" is not Nochistlán. */
function surely(words: Word[]): Place[] {
    const isLong = foldedOf(words).join("").length >= SMALL_TOWN.shortestGuess
    return roughly(words).filter(
        ({ population }) => isLong || population >= SMALL_TOWN.population,
    )
}

/** The city in "dentista en Mérida" or "en Mérida dentista". */
export function findAnnouncedCity(words: Word[]): NamedCity | undefined {
    for (let at = words.length - 2; at >= 0; at--) {
        if (!MARKERS.has(words[at]!.folded)) continue
        const before = words.slice(0, at)
        const after = words.slice(at + 1)
        const mayGuess = !SUBJECT_WORDS.test(before.at(-1)?.folded ?? "")
        for (let end = after.length; end > 0; end--) {
            const span = after.slice(0, end)
            let places = exactly(span)
            if (places.length === 0 && end === after.length && mayGuess) {
                places = surely(span)
            }
            if (places.length === 0) continue
            return { places, otherWords: [...before, ...after.slice(end)] }
        }
    }
    return undefined
}

/** The city in "dentista Mérida" or "Mérida dentista", which may also be a surname. */
export function findBareCity(words: Word[]): NamedCity | undefined {
    const longest = Math.min(words.length, MOST_PLACE_WORDS)
    for (let length = longest; length > 0; length--) {
        for (const start of new Set([words.length - length, 0])) {
            const places = exactly(words.slice(start, start + length))
            if (places.length === 0) continue
            return { places, otherWords: words.toSpliced(start, length) }
        }
    }
    return undefined
}

/** The city in "dentista guadalajra": whatever follows the last word about a profession. */
export function guessBareCity(words: Word[]): NamedCity | undefined {
    const start = words.findLastIndex(({ folded }) => isTopicWord(folded)) + 1
    const places = start > 0 ? roughly(words.slice(start)) : []
    if (places.length === 0) return undefined
    return { places, otherWords: words.slice(0, start) }
}
