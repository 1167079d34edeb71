import type { Lexicon } from "../../platform/spelling/Lexicon"
import type { Directory } from "../index/Directory"
import { LONGEST_START, TERM } from "../index/terms"
import {
    isSpelledAsTopic,
    isTopicWord,
    namesTopic,
    topicWords,
} from "../vocabulary/topics"
import { isUnlistedField } from "../vocabulary/unlisted"
import { NAME_ABBREVIATIONS, stemOf, TITLES } from "../vocabulary/words"

/** How far a reading is from what was typed. A match's costs add up; the lowest leads. */
export const COST = {
    exact: 0,
    related: 1,
    prefix: 2,
    sound: 3,
    soundPrefix: 4,
    typo: 5,
    /** A misspelled profession is likelier than a name that resembles it. */
    typoInName: 7,
} as const

/** Which words may be taken for misspelled. Each is tried when the last finds nobody. */
export type Tolerance = "no_word" | "unknown_words" | "names_too"

export interface Spelling {
    word: string
    cost: number
}

/** The words that one typed word may be, in each vocabulary. */
export interface Spellings {
    names: Spelling[]
    nameStarts: Spelling[]
    specialtyWords: Spelling[]
    /** By stem. */
    topics: Map<string, Spelling>
}

function costing(cost: number, words: string[]): Spelling[] {
    return words.map((word) => ({ word, cost }))
}

function longer(lexicon: Lexicon, typed: string): Spelling[] {
    const words = lexicon.startingWith(typed).filter((word) => word !== typed)
    return costing(COST.prefix, words)
}

function alike(lexicon: Lexicon, typed: string, isOpen: boolean): Spelling[] {
    const starts = isOpen ? lexicon.soundingLike(typed, true) : []
    if (isOpen && starts.length === 0) return []
    return [
        ...costing(COST.sound, lexicon.soundingLike(typed, false)),
        ...costing(COST.soundPrefix, starts),
    ].filter(({ word }) => (isOpen ? !word.startsWith(typed) : word !== typed))
}

/** Each stem under its cheapest spelling, which comes first. */
function byStem(spellings: Spelling[]): Map<string, Spelling> {
    const stems = new Map<string, Spelling>()
    for (const spelling of spellings) {
        const stem = stemOf(spelling.word)
        if (!stems.has(stem)) stems.set(stem, spelling)
    }
    return stems
}

/** An open word is still being typed, so it may be the start of a longer one. */
export function spell(
    { names, specialtyWords, postings }: Directory,
    typed: string,
    isOpen: boolean,
    tolerance: Tolerance,
): Spellings {
    const stem = stemOf(typed)
    // The vocabulary lists few plurals.
    const singular = typed.replace(/(?<=.{5}[ao])s$/, "")
    const isName = postings.has(TERM.name + typed)
    const forms = specialtyWords
        .startingWith(stem.slice(0, -1) || stem)
        .filter((word) => stemOf(word) === stem)
    const exact = [TITLES.get(typed) ?? [], typed].flat().filter(isTopicWord)

    let asName = costing(COST.exact, isName ? [typed] : [])
    const inFull = NAME_ABBREVIATIONS.get(typed)
    if (inFull) asName.push({ word: inFull, cost: COST.related })
    let asWord = costing(COST.exact, forms)
    // The surname Segura only shares its stem with "seguros".
    const isNameFirst = isName && !isSpelledAsTopic(typed)
    let asTopic = costing(isNameFirst ? COST.related : COST.exact, exact)
    const isKnown =
        isUnlistedField(stem) ||
        forms.length > 0 ||
        (exact.length > 0 && !isNameFirst)
    const mayBeWrong = !isKnown && !/\d/.test(typed)
    const isStart = isOpen && typed.length <= LONGEST_START
    if (isOpen && !isStart) asName = asName.concat(longer(names, typed))
    if (isOpen && !namesTopic(stem)) {
        asWord = asWord.concat(longer(specialtyWords, typed))
        asTopic = asTopic.concat(longer(topicWords, typed))
    }
    if (mayBeWrong && !isStart) {
        asName = asName.concat(alike(names, typed, isOpen))
        if (!isName) {
            asWord = asWord.concat(alike(specialtyWords, typed, isOpen))
            asTopic = asTopic.concat(alike(topicWords, singular, isOpen))
        }
    }

    const count = (): number => asName.length + asWord.length + asTopic.length
    const before = count()
    const mayHaveTypo =
        mayBeWrong &&
        (tolerance === "names_too" || (tolerance !== "no_word" && before === 0))
    for (const edits of mayHaveTypo ? ([1, 2] as const) : []) {
        const corrected = (
            lexicon: Lexicon,
            word: string,
            cost: number,
        ): Spelling[] => costing(cost, lexicon.correcting(word, isOpen, edits))
        asWord = asWord.concat(corrected(specialtyWords, typed, COST.typo))
        asTopic = asTopic.concat(corrected(topicWords, singular, COST.typo))
        asName = asName.concat(corrected(names, typed, COST.typoInName))
        if (count() > before) break
    }
    return {
        names: asName,
        nameStarts: costing(COST.prefix, isStart ? [typed] : []),
        specialtyWords: asWord,
        topics: byStem(asTopic),
    }
}
