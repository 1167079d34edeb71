import { licenseKeyOf } from "@avalado/contract/verification/licenseNumbers"
import type { Directory } from "../index/Directory"
import { EVERYONE, TERM } from "../index/terms"
import { isName, type Phrase, phrasesWith } from "../vocabulary/topics"
import { FILLERS, VAGUE_WORDS, TITLES, type Word } from "../vocabulary/words"
import {
    COST,
    spell,
    type Spelling,
    type Spellings,
    type Tolerance,
} from "./spellings"

/** One meaning of the words in `from..to`. */
export interface Reading {
    from: number
    to: number
    term: string
    cost: number
    /** What each of those words was taken to be. */
    spellings: Spelling[]
}

/** A profile matches when readings whose terms it holds lead from the first word to the last. */
export interface Meaning {
    words: Word[]
    readings: Reading[]
}

/** Shorter starts reach only the Spanish names, or "an" would bring in anesthesia, anxiety and apps. */
const SHORTEST_EVERYDAY_PREFIX = 4
const MOST_LICENSE_PARTS = 5
const LONGEST_PARTICLE = 3

/** Without fillers, unless a short one is all there is: "la" may become "Laura". */
function chooseWords(all: Word[]): Word[] {
    const words = all.filter(({ folded }) => !FILLERS.has(folded))
    const isParticle =
        all.length === 1 && all[0]!.folded.length <= LONGEST_PARTICLE
    return isParticle ? all : words
}

/** The cheapest way to read each word as a different word of the phrase. */
function arrange(stems: string[], words: Spellings[]): Spelling[] | undefined {
    const [first, ...others] = words
    if (!first) return []
    for (const [at, stem] of stems.entries()) {
        const spelling = first.topics.get(stem)
        const rest = spelling && arrange(stems.toSpliced(at, 1), others)
        if (rest) return [spelling, ...rest]
    }
    return undefined
}

function readPhrases(words: Word[], spelled: Spellings[]): Reading[] {
    const found: [Reading, Phrase][] = []
    for (const [from, { topics }] of spelled.entries()) {
        const isShort = words[from]!.folded.length < SHORTEST_EVERYDAY_PREFIX
        for (const [stem, { cost: firstCost }] of topics) {
            for (const phrase of phrasesWith(stem)) {
                const to = from + phrase.stems.length
                if (to > words.length) continue
                if (isShort && firstCost > 0 && phrase.kind !== "listed")
                    continue
                const isAlone = phrase.stems.length === words.length
                if (phrase.isTaken && isAlone && !isName(phrase)) continue
                const spellings = arrange(phrase.stems, spelled.slice(from, to))
                if (!spellings) continue
                const cost = spellings.reduce<number>(
                    (sum, spelling) => sum + spelling.cost,
                    isName(phrase) ? COST.exact : COST.related,
                )
                const { term } = phrase
                found.push([{ from, to, term, cost, spellings }, phrase])
            }
        }
    }
    // In "medicina general", "general" does not also point at general surgery.
    const names = found.filter(([{ cost }]) => cost === COST.exact)
    const isInName = ({ from, to }: Reading): boolean =>
        names.some(
            ([name]) =>
                name.from <= from && to <= name.to && name.to - name.from > 1,
        )
    return found
        .filter(([reading, phrase]) => isName(phrase) || !isInName(reading))
        .map(([reading]) => reading)
}

/** "Dra." is passed over, but not "doctor" in "doctor de niños". */
function readOptional(words: Word[], phrases: Reading[]): Reading[] {
    const isOptional = ({ folded }: Word): boolean =>
        TITLES.has(folded) || VAGUE_WORDS.has(folded)
    const areAllOptional = words.every(isOptional)
    return words.flatMap((word, from) => {
        const isNeeded =
            (areAllOptional && from === words.length - 1) ||
            phrases.some(
                (phrase) =>
                    phrase.from === from &&
                    phrase.to > from + 1 &&
                    phrase.cost <= COST.related,
            )
        if (!isOptional(word) || isNeeded) return []
        const cost = TITLES.has(word.folded) ? COST.exact : COST.prefix
        return [{ from, to: from + 1, term: EVERYONE, cost, spellings: [] }]
    })
}

/** A number may be typed in parts, such as "AECEM-12 345". */
function readLicenses(all: Word[], words: Word[]): Reading[] {
    return words.flatMap((last, at) => {
        if (!/\d/.test(last.folded)) return []
        const end = all.indexOf(last) + 1
        const parts = all.slice(Math.max(0, end - MOST_LICENSE_PARTS), end)
        return parts.map((_, start) => {
            const number = parts.slice(start)
            const typed = number.map((part) => part.folded).join("")
            return {
                from: words.findIndex((word) => number.includes(word)),
                to: at + 1,
                term: TERM.license + licenseKeyOf(typed),
                cost: COST.exact,
                spellings: [],
            }
        })
    })
}

export function interpret(
    directory: Directory,
    all: Word[],
    tolerance: Tolerance,
): Meaning {
    const words = chooseWords(all)
    // A single letter is an initial, wherever it stands.
    const spelled = words.map(({ folded }, at) => {
        const isOpen = at === words.length - 1 || folded.length === 1
        return spell(directory, folded, isOpen, tolerance)
    })
    const readings = readPhrases(words, spelled)
    readings.push(...readOptional(words, readings), ...readLicenses(all, words))
    for (const [
        from,
        { names, nameStarts, specialtyWords },
    ] of spelled.entries()) {
        const add = (kind: string, base: number, spelling: Spelling): void => {
            readings.push({
                from,
                to: from + 1,
                term: kind + spelling.word,
                cost: base + spelling.cost,
                spellings: [spelling],
            })
        }
        for (const name of names) add(TERM.name, COST.exact, name)
        for (const start of nameStarts) add(TERM.nameStart, COST.exact, start)
        for (const word of specialtyWords) add(TERM.word, COST.related, word)
    }
    return { words, readings }
}
