import fc from "fast-check"
import { expect, test } from "vitest"
import { Lexicon } from "./Lexicon"
import { Trie } from "./Trie"
import { soundOf } from "./sound"

function distance(a: string, b: string): number {
    if (!a || !b) return a.length + b.length
    const isSwap = a.length > 1 && a[0] === b[1] && a[1] === b[0]
    return Math.min(
        distance(a.slice(1), b.slice(1)) + (a[0] === b[0] ? 0 : 1),
        distance(a.slice(1), b) + 1,
        distance(a, b.slice(1)) + 1,
        isSwap ? distance(a.slice(2), b.slice(2)) + 1 : Infinity,
    )
}

test("near finds what measuring every word finds", () => {
    const word = fc.stringMatching(/^[abc]{1,5}$/)
    const property = fc.property(
        fc.uniqueArray(word, { maxLength: 80, size: "max" }),
        word,
        fc.nat(2),
        fc.boolean(),
        (added, typed, edits, asPrefix) => {
            const trie = new Trie()
            added.forEach((each) => trie.add(each))
            const words = added.filter((_, at) => at % 4 !== 3)
            for (const each of added)
                if (!words.includes(each)) trie.remove(each)
            const starts = (each: string) =>
                Array.from({ length: 6 }, (_, end) => each.slice(0, end))
            const expected = words.filter((each) =>
                (asPrefix ? starts(each) : [each]).some(
                    (start) => distance(start, typed) <= edits,
                ),
            )
            expect(trie.near(typed, edits, asPrefix).sort()).toEqual(
                expected.sort(),
            )
        },
    )
    fc.assert(property, { seed: 4, numRuns: 300 })
})

test.each([
    ["vazquez", "basques"],
    ["hernandez", "ernandes"],
    ["psicologo", "sicologo"],
    ["cirujano", "sirujano"],
    ["jimenez", "gimenes"],
    ["ximena", "jimena"],
    ["castillo", "kastiyo"],
    ["christian", "cristian"],
    ["ybarra", "ibara"],
])("%s sounds like %s", (one, other) => {
    expect(soundOf(one)).toBe(soundOf(other))
})

test.each([
    ["chavez", "cavez"],
    ["guerra", "jerra"],
    ["urologo", "neurologo"],
])("%s does not sound like %s", (one, other) => {
    expect(soundOf(one)).not.toBe(soundOf(other))
})

test("a removed word is gone, and its sound-alike stays", () => {
    const lexicon = new Lexicon(["vazquez", "vasquez"])
    lexicon.remove("vasquez")
    expect(lexicon.soundingLike("basques", false)).toEqual(["vazquez"])
    lexicon.remove("vazquez")
    expect(lexicon.correcting("vazqez", true, 1)).toEqual([])
})
