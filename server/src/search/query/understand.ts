import type { View } from "../index/LiveDirectory"
import { TERM } from "../index/terms"
import { isTopicWord } from "../vocabulary/topics"
import { FILLERS, type Word } from "../vocabulary/words"
import {
    findAnnouncedCity,
    findBareCity,
    guessBareCity,
    type NamedCity,
} from "./cityInText"
import { findMatches, type Matches } from "./matches"
import { interpret } from "./readings"
import type { Tolerance } from "./spellings"

export interface Understanding {
    matches: Matches
    city?: NamedCity & { isApplied: boolean }
}

const SHORTEST_SURE_GUESS = 6
const BIG_CITY = 300_000

function match(view: View, words: Word[], ...tries: Tolerance[]): Matches {
    let matches: Matches | undefined
    for (const tolerance of tries) {
        matches = findMatches(view, interpret(view.directory, words, tolerance))
        if (matches.levels.length > 0) break
    }
    return matches!
}

/** Matches the words beside a city, forgiving as little as finds somebody. */
export function matchWords(view: View, words: Word[]): Matches {
    return match(view, words, "unknown_words", "names_too")
}

function applying(view: View, city: NamedCity): Understanding {
    const matches = matchWords(view, city.otherWords)
    return { matches, city: { ...city, isApplied: true } }
}

/** "Ana García" is a person even when nobody has that name and a town has. */
function isAboutPerson({ otherWords }: NamedCity): boolean {
    const words = otherWords.filter(({ folded }) => !FILLERS.has(folded))
    return words.length > 0 && !words.some(({ folded }) => isTopicWord(folded))
}

/** A long word that is nobody's name and nearly a big city's. */
function isSurelyCity(view: View, city: NamedCity, words: Word[]): boolean {
    const { folded } = words.at(-1)!
    return (
        folded.length >= SHORTEST_SURE_GUESS &&
        city.places[0]!.population >= BIG_CITY &&
        !view.directory.postings.has(TERM.name + folded)
    )
}

/**
 * What the text asks for. The filters play no part, so a count shown for
 * another city is what choosing that city gives.
 */
export function understand(
    view: View,
    text: string,
    words: Word[],
): Understanding {
    if (words.length === 0 && text.trim() !== "") {
        // Nobody is called "%" or "🦷".
        const unknown = { typed: text, folded: text }
        return {
            matches: findMatches(view, { words: [unknown], readings: [] }),
        }
    }
    const announced = findAnnouncedCity(words)
    if (announced) return applying(view, announced)

    const bare = findBareCity(words)
    if (bare && !isAboutPerson(bare)) {
        const matches = match(view, words, "no_word")
        return matches.levels.length > 0
            ? { matches, city: { ...bare, isApplied: false } }
            : applying(view, bare)
    }
    const matches = matchWords(view, words)
    if (matches.levels.length > 0) return { matches }
    if (bare) return { matches, city: { ...bare, isApplied: false } }
    const guessed = guessBareCity(words)
    if (guessed && isSurelyCity(view, guessed, words))
        return applying(view, guessed)
    return { matches, city: guessed && { ...guessed, isApplied: false } }
}

/** Fewer words that find somebody, for when all of them find nobody. */
export function shorten(view: View, words: Word[]): Matches | undefined {
    const kept = words.filter(({ folded }) => !FILLERS.has(folded))
    const topics = kept.filter(({ folded }) => isTopicWord(folded))
    for (const fewer of [topics, kept.slice(0, -1)]) {
        if (fewer.length === 0 || fewer.length === kept.length) continue
        const matches = matchWords(view, fewer)
        if (matches.levels.length > 0) return matches
    }
    return undefined
}
