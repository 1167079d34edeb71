import { foldText } from "@avalado/contract/core/text"
import { OTHER_PROFESSION_NAMES } from "@avalado/contract/profiles/otherProfessionNames"
import {
    type Profession,
    PROFESSIONS,
} from "@avalado/contract/profiles/professions"
import Fuse from "fuse.js"

// In "Maestra en Derecho" and "Dra. en Psicología", the first word is only a degree.
const DEGREE = /^(dra?|doctora?|doctorado|mtr[oa]|maestr[oa]|maestria) en /
const FILLER = /^(lic|licenciad[oa]|licenciatura|en|de|del|y|a|and|of)$/

/** Without the endings of gender and number. */
function stemsOf(text: string): string[] {
    return foldText(text)
        .replace(DEGREE, "")
        .replace(/^dra?\b/, "doctor")
        .split(" ")
        .filter((word) => word !== "" && !FILLER.test(word))
        .map((word) => word.replace(/^(.{3,}?)[aeo]?s?$/, "$1"))
}

// "Cardióloga" names no profession, but leads to one.
const phrases = PROFESSIONS.flatMap((profession) => {
    const { id, masculine, en, specialties } = profession
    const weighted = (weight: number) => (text: string) => ({
        profession,
        weight,
        stems: stemsOf(text),
    })
    return [
        ...[masculine, en].map(weighted(1)),
        ...OTHER_PROFESSION_NAMES[id].split(", ").map(weighted(0.95)),
        ...specialties.flatMap(Object.values<string>).map(weighted(0.9)),
    ]
})

const vocabulary = new Fuse(
    [...new Set(phrases.flatMap(({ stems }) => stems))],
    {
        threshold: 0.3,
        // A match is near the start of a word, where typing begins.
        distance: 10,
        includeScore: true,
    },
)

/** How like the typed word each known one is: 1 for the same, less for a part or a slip. */
function likenessTo(typed: string): Map<string, number> {
    return new Map(
        vocabulary
            .search(typed)
            .map(({ item, score = 0 }) => [
                item,
                item === typed ? 1 : 0.85 * (1 - score),
            ]),
    )
}

/** The best first: the name that explains most of what was typed, with least left over. */
export function matchProfessions(text: string): Profession[] {
    const typed = stemsOf(text).map(likenessTo)
    if (typed.length === 0) return PROFESSIONS
    const ranked = phrases
        .map(({ profession, weight, stems }) => {
            const explained = typed.reduce(
                (sum, likeness) =>
                    sum +
                    Math.max(...stems.map((stem) => likeness.get(stem) ?? 0)),
                0,
            )
            const points = weight * explained * (1 + 0.2 / stems.length)
            return { profession, points }
        })
        .filter(({ points }) => points > 0)
        .sort((a, b) => b.points - a.points)
    return [...new Set(ranked.map(({ profession }) => profession))]
}
