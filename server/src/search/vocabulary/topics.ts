import { foldText } from "@avalado/contract/core/text"
import { PROFESSIONS } from "@avalado/contract/profiles/professions"
import { Lexicon } from "../../platform/spelling/Lexicon"
import { TERM } from "../index/terms"
import { EVERYDAY_HEALTH } from "./everydayHealth"
import { EVERYDAY_SERVICES } from "./everydayServices"
import { OTHER_NAMES } from "./otherNames"
import { meaningfulWords, stemOf } from "./words"

/** Words, in any order, that lead to a profession or specialty. */
export interface Phrase {
    stems: string[]
    term: string
    /** A name means it exactly; everyday words and parts of names only point at it. */
    isName: boolean
    /** The name that the profession list gives it in Spanish. */
    isListed: boolean
}

const spellings = new Map<string, string>()
const phrasesByKey = new Map<string, Phrase[]>()

function keyOf(stems: string[]): string {
    return stems.toSorted().join(" ")
}

/** Names go in first. What is a name points at nothing else, so it never drifts. */
function teach(text: string, phrase: Omit<Phrase, "stems">): void {
    const stems = meaningfulWords(text).map(({ typed, folded }) => {
        if (!spellings.has(folded)) spellings.set(folded, typed.toLowerCase())
        return stemOf(folded)
    })
    const known = phrasesByKey.get(keyOf(stems)) ?? []
    const isTaken = known.some(
        ({ term, isName }) =>
            term === phrase.term || (isName && !phrase.isName),
    )
    if (!isTaken)
        phrasesByKey.set(keyOf(stems), [...known, { ...phrase, stems }])
}

const topics = PROFESSIONS.flatMap((profession) => [
    {
        id: profession.id,
        term: TERM.profession + profession.id,
        spanish: [profession.masculine, profession.feminine],
        english: profession.en,
    },
    ...profession.specialties.map(({ es, en }) => ({
        id: es,
        term: TERM.specialty + foldText(es),
        spanish: [es],
        english: en,
    })),
])

for (const { id, term, spanish, english } of topics) {
    for (const name of spanish) {
        teach(name, { term, isName: true, isListed: true })
    }
    for (const name of [english, ...(OTHER_NAMES[id]?.split(", ") ?? [])]) {
        teach(name, { term, isName: true, isListed: false })
    }
}
for (const { id, term, spanish, english } of topics) {
    const parts = meaningfulWords([...spanish, english].join(" "))
    const everyday = EVERYDAY_HEALTH[id] ?? EVERYDAY_SERVICES[id]
    for (const text of [
        ...parts.map((part) => part.typed),
        ...(everyday?.split(", ") ?? []),
    ]) {
        teach(text, { term, isName: false, isListed: false })
    }
}

const phrasesByStem = new Map<string, Phrase[]>()
for (const phrase of [...phrasesByKey.values()].flat()) {
    for (const stem of new Set(phrase.stems)) {
        phrasesByStem.set(stem, [...(phrasesByStem.get(stem) ?? []), phrase])
    }
}

export const topicWords = new Lexicon(spellings.keys())

/** A word of `topicWords` with its accents. */
export function spellingOf(word: string): string {
    return spellings.get(word)!
}

export function phrasesWith(stem: string): readonly Phrase[] {
    return phrasesByStem.get(stem) ?? []
}

export function isTopicWord(word: string): boolean {
    return phrasesByStem.has(stemOf(word))
}

export function namesTopic(stem: string): boolean {
    return phrasesByKey.get(stem)?.[0]?.isName ?? false
}

function readSpecialty(text: string): string[] {
    const words = meaningfulWords(text).map((word) => word.folded)
    const listed = (phrasesByKey.get(keyOf(words.map(stemOf))) ?? [])
        .filter(({ isName, term }) => isName && term.startsWith(TERM.specialty))
        .map(({ term }) => term)
    return listed.length > 0 ? listed : words.map((word) => TERM.word + word)
}

const listedSpecialties = new Map(
    topics.map(({ id }) => [id, readSpecialty(id)]),
)

/** A specialty from our list is one term, however it is named; any other is its words. */
export function specialtyTerms(text: string): readonly string[] {
    return listedSpecialties.get(text) ?? readSpecialty(text)
}
