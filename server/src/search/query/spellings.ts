import type { Lexicon } from "../../platform/spelling/Lexicon"
import type { Directory } from "../index/Directory"
import { TERM } from "../index/terms"
import { namesTopic, phrasesWith, topicWords } from "../vocabulary/topics"
import { stemOf, TITLES } from "../vocabulary/words"

/** How far a reading is from what was typed. A match's costs add up; the lowest leads. */
export const COST = {
    exact: 0,
    related: 1,
    prefix: 2,
    sound: 3,
    soundPrefix: 4,
    typo: 5,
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
    specialtyWords: Spelling[]
    /** By stem. */
    topics: Map<string, Spelling>
}

function costing(cost: number, words: string[]): Spelling[] {
    return words.map((word) => ({ word, cost }))
}

function alike(lexicon: Lexicon, typed: string, isOpen: boolean): Spelling[] {
    return [
        ...costing(COST.sound, lexicon.soundingLike(typed, false)),
        ...costing(
            COST.soundPrefix,
            isOpen ? lexicon.soundingLike(typed, true) : [],
        ),
    ].filter(({ word }) => (isOpen ? !word.startsWith(typed) : word !== typed))
}

/** An open word is still being typed, so it may be the start of a longer one. */
export function spell(
    { names, specialtyWords, postings }: Directory,
    typed: string,
    isOpen: boolean,
    tolerance: Tolerance,
): Spellings {
    const stem = stemOf(typed)
    const isName = postings.has(TERM.name + typed)
    const isTopic = phrasesWith(stem).length > 0
    const longer = (lexicon: Lexicon): Spelling[] =>
        costing(
            COST.prefix,
            isOpen
                ? lexicon.startingWith(typed).filter((w) => w !== typed)
                : [],
        )
    const forms = specialtyWords
        .startingWith(stem.slice(0, -1) || stem)
        .filter((word) => stemOf(word) === stem)

    const asName = [
        ...costing(COST.exact, isName ? [typed] : []),
        ...longer(names),
    ]
    const asWord = costing(COST.exact, forms)
    const asTopic = costing(COST.exact, [TITLES.get(typed) ?? [], typed].flat())
    if (!namesTopic(stem)) {
        asWord.push(...longer(specialtyWords))
        asTopic.push(...longer(topicWords))
    }
    const mayBeWrong = !isTopic && forms.length === 0 && !/\d/.test(typed)
    if (mayBeWrong) {
        asName.push(...alike(names, typed, isOpen))
        if (!isName) {
            asWord.push(...alike(specialtyWords, typed, isOpen))
            asTopic.push(...alike(topicWords, typed, isOpen))
        }
        const isUnknown = asName.length + asWord.length + asTopic.length === 1
        if (
            tolerance === "names_too" ||
            (tolerance !== "no_word" && isUnknown)
        ) {
            const corrected = (lexicon: Lexicon): string[] =>
                lexicon.correcting(typed, isOpen)
            asWord.push(...costing(COST.typo, corrected(specialtyWords)))
            asTopic.push(...costing(COST.typo, corrected(topicWords)))
            // A misspelled profession is likelier than a name that resembles it.
            asName.push(...costing(COST.typo + 2, corrected(names)))
        }
    }
    const topics = new Map<string, Spelling>()
    for (const spelling of asTopic) {
        const key = stemOf(spelling.word)
        if (!topics.has(key)) topics.set(key, spelling)
    }
    return { names: asName, specialtyWords: asWord, topics }
}
