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
    /**
     * `listed` is its Spanish name in the profession list, and `name` any other
     * that means it exactly. An `everyday` word or a `part` of a name points at it.
     */
    kind: "listed" | "name" | "everyday" | "part"
    /** The words are also another topic's name, which is all that they mean alone. */
    isTaken: boolean
}

// The practitioner's spelling, so that a typo in it is one typo and not two.
const PRACTITIONERS: [field: RegExp, endings: string[]][] = [
    [/ología$/, ["ólogo", "óloga"]],
    [/terapia$/, ["terapeuta"]],
    [/iatría$/, ["iatra"]],
    [/(?<=donc|ped)ia$/, ["ista"]],
]

const spellings = new Map<string, string>()
const phrasesByKey = new Map<string, Phrase[]>()

function keyOf(stems: string[]): string {
    return stems.toSorted().join(" ")
}

export function isName({ kind }: Phrase): boolean {
    return kind === "listed" || kind === "name"
}

function learnSpellings(word: string): void {
    const [field = "", endings = []] =
        PRACTITIONERS.find(([ending]) => ending.test(word)) ?? []
    for (const form of [word, ...endings.map((e) => word.replace(field, e))]) {
        if (!spellings.has(foldText(form))) spellings.set(foldText(form), form)
    }
}

/** All names must go in first. */
function teach(text: string, term: string, kind: Phrase["kind"]): void {
    const words = meaningfulWords(text)
    for (const { typed } of words) learnSpellings(typed.toLowerCase())
    const stems = words.map(({ folded }) => stemOf(folded))
    const known = phrasesByKey.get(keyOf(stems)) ?? []
    const isTaken = known.some(isName)
    if (isTaken && kind === "part") return
    if (known.some((phrase) => phrase.term === term)) return
    phrasesByKey.set(keyOf(stems), [...known, { stems, term, kind, isTaken }])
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
    for (const name of spanish) teach(name, term, "listed")
    const others = OTHER_NAMES[id]?.split(", ") ?? []
    for (const name of [english, ...others]) teach(name, term, "name")
}
for (const { id, term, spanish, english } of topics) {
    const everyday = EVERYDAY_HEALTH[id] ?? EVERYDAY_SERVICES[id]
    for (const text of everyday?.split(", ") ?? [])
        teach(text, term, "everyday")
    for (const part of meaningfulWords([...spanish, english].join(" "))) {
        teach(part.typed, term, "part")
    }
}

const phrasesByStem = new Map<string, Phrase[]>()
for (const phrase of [...phrasesByKey.values()].flat()) {
    for (const stem of new Set(phrase.stems)) {
        phrasesByStem.set(stem, [...(phrasesByStem.get(stem) ?? []), phrase])
    }
}

export const topicWords = new Lexicon(spellings.keys())

/** A word of `topicWords` with its accents, and any other as it is. */
export function spellingOf(word: string): string {
    return spellings.get(word) ?? word
}

/** In the vocabulary as it stands or as a plural, not only by its stem. */
export function isSpelledAsTopic(word: string): boolean {
    return spellings.has(word) || spellings.has(word.replace(/s$/, ""))
}

export function phrasesWith(stem: string): readonly Phrase[] {
    return phrasesByStem.get(stem) ?? []
}

export function isTopicWord(word: string): boolean {
    return phrasesByStem.has(stemOf(word))
}

export function namesTopic(stem: string): boolean {
    return phrasesByKey.get(stem)?.some(isName) ?? false
}

function readSpecialty(text: string): string[] {
    const words = meaningfulWords(text).map((word) => word.folded)
    const listed = (phrasesByKey.get(keyOf(words.map(stemOf))) ?? [])
        .filter(
            (phrase) =>
                isName(phrase) && phrase.term.startsWith(TERM.specialty),
        )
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
