import { readFileSync } from "node:fs"
import { PROFESSIONS } from "@avalado/contract/profiles/professions"
import type { Card } from "@avalado/contract/search/schemas"
import { expect, test } from "vitest"
import { createSampleDirectory } from "./testing/sampleDirectory"
import { EVERYDAY_HEALTH } from "./vocabulary/everydayHealth"
import { EVERYDAY_SERVICES } from "./vocabulary/everydayServices"
import { OTHER_NAMES } from "./vocabulary/otherNames"

const ask = createSampleDirectory()

function has(card: Card | undefined, label: string) {
    if (!card) return false
    if (/^\d+$/.test(label)) return card.city.startsWith(label)
    return (
        card.profession === label ||
        card.specialties.includes(label) ||
        card.displayName.includes(label)
    )
}

function readQueries(file: string) {
    return readFileSync(new URL(`testing/${file}`, import.meta.url), "utf8")
        .split("\n")
        .filter((line) => line && !line.startsWith("#"))
        .map((line) => line.split(" => ") as [string, string])
}

test.each([
    ["abogado en la benito juarez", "09014"],
    ["abogado en juarez", "08037"],
    ["therapist in cancun", "psicologo"],
    ["physical therapist", "fisioterapeuta"],
    ["abogado en materia penal", "Derecho penal"],
    ["Ma. de la Luz Pérez", "Pérez-Gavilán"],
    ["perezgavilan", "Pérez-Gavilán"],
    ["Jo\u200bsé Mu\u00adñoz", "José Muñoz"],
])("%s means %s", (q, label) => {
    expect(has(ask(q).items[0], label)).toBe(true)
})

test.each(["hematólogo", "patología", "fisiatra", "genetistas", "sexóloga"])(
    "%s, which nobody practises, is no typo for another field",
    (q) => expect(ask(q).items).toEqual([]),
)

test.each(["doctor en la noche", "dentista en domingo"])(
    "%s is not sent to a small town",
    (q) => expect(ask(q).city).toBeNull(),
)

test.each(["tuningQueries.txt", "laterQueries.txt"])(
    "98 in 100 of %s put a right result first",
    (file) => {
        const queries = readQueries(file)
        const misses = queries.flatMap(([query, labels]) => {
            const [first] = ask(query).items
            const isRight = labels
                .split(" & ")
                .every((need) =>
                    need.split(" / ").some((label) => has(first, label)),
                )
            return isRight
                ? []
                : `${query}: ${first?.displayName}, ${first?.specialties}`
        })
        expect(queries.length).toBeGreaterThanOrEqual(100)
        expect(
            misses.length / queries.length,
            misses.join("\n"),
        ).toBeLessThanOrEqual(0.02)
    },
)

const plural = (name: string) =>
    name.replace(/^\S+/, (word) => word + (/[aeiou]$/.test(word) ? "s" : "es"))
const practitioners = (field: string) =>
    /^\S+(log|iatr)ía$/.test(field)
        ? ["o", "a", "as"].map((ending) => field.replace(/ía$/, ending))
        : []

const topics = PROFESSIONS.flatMap(
    ({ id, masculine, feminine, en, specialties }) => [
        {
            id,
            names: [
                masculine,
                feminine,
                plural(masculine),
                plural(feminine),
                en,
                `${en}s`,
            ],
        },
        ...specialties.map(({ es, en }) => ({
            id: es,
            names: [es, en, ...practitioners(es)],
        })),
    ],
)

test("every name of every profession and specialty finds all of them and nobody else", () => {
    const directory = ask("", 10_000).items
    const wrong = topics.flatMap(({ id, names }) => {
        const everyone = directory.filter((card) => has(card, id))
        return [...names, ...(OTHER_NAMES[id]?.split(", ") ?? [])].filter(
            (name) => {
                const { items } = ask(name, 10_000)
                return (
                    items.length !== everyone.length ||
                    !items.every((card) => has(card, id))
                )
            },
        )
    })
    expect(wrong).toEqual([])
})

test("every profession and specialty has everyday words, and each reaches it", () => {
    const everyday = { ...EVERYDAY_HEALTH, ...EVERYDAY_SERVICES }
    const ids = new Set<string>(topics.map(({ id }) => id))
    expect(new Set(Object.keys(everyday))).toEqual(ids)
    expect(Object.keys(OTHER_NAMES).filter((id) => !ids.has(id))).toEqual([])
    // "Diabetes" alone is a nutritionist's specialty; beside "médico" it is everyday speech.
    const lost = PROFESSIONS.flatMap(({ id, masculine, specialties }) =>
        [id, ...specialties.map(({ es }) => es)].flatMap((topic) =>
            everyday[topic]!.split(", ").filter((phrase) =>
                [phrase, `${masculine} ${phrase}`].every(
                    (query) =>
                        !ask(query, 300).items.some((card) => has(card, topic)),
                ),
            ),
        ),
    )
    expect(lost).toEqual([])
})
