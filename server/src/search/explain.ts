import type { Card } from "@avalado/contract/search/schemas"
import { isBacked, termsOf } from "./index/entries"
import { TERM } from "./index/terms"
import type { Meaning, Reading } from "./query/readings"
import { COST } from "./query/spellings"
import { specialtyTerms, spellingOf } from "./vocabulary/topics"
import { splitWords, type Word } from "./vocabulary/words"

/** Marks on each card the specialty that was asked for, a backed one first. */
export function markSpecialties(cards: Card[], { readings }: Meaning): void {
    const asked = new Set<string>()
    for (const { term } of readings) {
        if (!term.startsWith(TERM.name)) asked.add(term)
    }
    for (const card of asked.size > 0 ? cards : []) {
        const matched = card.specialties
            .filter((name) => specialtyTerms(name).some((t) => asked.has(t)))
            .map((name) => ({ name, isBacked: isBacked(card, name) }))
        card.matchedSpecialty =
            matched.find((specialty) => specialty.isBacked) ??
            matched[0] ??
            null
    }
}

/** The cheapest readings, first word to last, that find this card. */
function readingsFor(card: Card, { words, readings }: Meaning): Reading[] {
    const terms = termsOf(card)
    const paths = new Map([[0, { cost: 0, steps: [] as Reading[] }]])
    const held = readings.filter(({ term }) => terms.has(term))
    for (const reading of held.sort((a, b) => a.from - b.from)) {
        const before = paths.get(reading.from)
        if (!before) continue
        const cost = before.cost + reading.cost
        if (cost >= (paths.get(reading.to)?.cost ?? Infinity)) continue
        paths.set(reading.to, { cost, steps: [...before.steps, reading] })
    }
    return paths.get(words.length)!.steps
}

/** The typed words with the corrections that found this card, or null if it took none. */
export function correctedText(
    typed: Word[],
    card: Card,
    meaning: Meaning,
): string | null {
    const isGuess = ({ cost }: { cost: number }): boolean => cost >= COST.sound
    if (!meaning.readings.some(isGuess)) return null
    const corrections = new Map<Word | undefined, string>()
    for (const { from, spellings } of readingsFor(card, meaning)) {
        for (const [at, spelling] of spellings.entries()) {
            if (!isGuess(spelling)) continue
            const onCard = splitWords(
                [card.displayName, ...card.specialties].join(" "),
            ).find(({ folded }) => folded === spelling.word)
            const word = onCard?.typed ?? spellingOf(spelling.word)
            corrections.set(meaning.words[from + at], word)
        }
    }
    if (corrections.size === 0) return null
    return typed.map((word) => corrections.get(word) ?? word.typed).join(" ")
}
