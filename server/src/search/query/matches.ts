import type { View } from "../index/LiveDirectory"
import type { Bits, Postings } from "../index/Postings"
import { EVERYONE } from "../index/terms"
import type { Meaning } from "./readings"

/** Everyone in the country whom the text finds. */
export interface Matches extends Meaning {
    all: Bits
    /** The same people, each under the lowest cost that finds them, cheapest first. */
    levels: [cost: number, bits: Bits][]
}

/** The readings that start at one word, as terms by where they end and what they cost. */
function stepsFrom(
    { readings }: Meaning,
    from: number,
): Iterable<{ to: number; cost: number; terms: string[] }> {
    const steps = new Map<
        number,
        { to: number; cost: number; terms: string[] }
    >()
    for (const { from: start, to, cost, term } of readings) {
        if (start !== from) continue
        const key = to * 1000 + cost
        const step = steps.get(key)
        if (step) step.terms.push(term)
        else steps.set(key, { to, cost, terms: [term] })
    }
    return steps.values()
}

/** Keeps each person at their lowest cost only. */
function settle(
    postings: Postings,
    byCost: Map<number, Bits>,
): Pick<Matches, "all" | "levels"> {
    const [first, ...dearer] = [...byCost].sort(([a], [b]) => a - b)
    if (!first) return { all: postings.borrow(), levels: [] }
    const all = dearer.length > 0 ? postings.borrow(first[1]) : first[1]
    const levels = [first]
    for (const [cost, people] of dearer) {
        if (people.difference(all).isEmpty()) continue
        all.union(people)
        levels.push([cost, people])
    }
    return { all, levels }
}

/** Walks the readings from the first word to the last with everyone at once. */
export function findMatches(view: View, meaning: Meaning): Matches {
    const { postings } = view.directory
    const visible = postings.without(
        postings.anyOf([EVERYONE]),
        view.hiddenSlots,
    )

    // reached[n] holds who matches the first n words, by cost.
    const reached = [
        new Map([[0, visible]]),
        ...meaning.words.map(() => new Map<number, Bits>()),
    ]
    for (const from of meaning.words.keys()) {
        const { levels } = settle(postings, reached[from]!)
        if (levels.length === 0) continue
        for (const { to, cost, terms } of stepsFrom(meaning, from)) {
            const holders = postings.anyOf(terms)
            for (const [spent, people] of levels) {
                if (!people.intersects(holders)) continue
                const next = postings.borrow(people).intersection(holders)
                const others = reached[to]!.get(spent + cost)
                reached[to]!.set(spent + cost, others?.union(next) ?? next)
            }
        }
    }
    return { ...meaning, ...settle(postings, reached.at(-1)!) }
}
