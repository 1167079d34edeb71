import type { Localized } from "@avalado/contract/core/language"
import { foldText } from "@avalado/contract/core/text"
import {
    findProfession,
    type Profession,
    PROFESSIONS,
} from "@avalado/contract/profiles/professions"
import Fuse from "fuse.js"

const TOLERANCE = {
    threshold: 0.3,
    ignoreDiacritics: true,
    ignoreLocation: true,
    includeScore: true,
}
const FILLER = /^(dra?|lic|licenciad[oa]|licenciatura|en|de|y)$/

// "Cardióloga" and "derecho" name no profession, but lead to one.
const terms = new Fuse(
    PROFESSIONS.flatMap((profession) => {
        const { masculine, feminine, en, specialties } = profession
        return [
            ...[masculine, feminine, en].map((text) => ({
                profession,
                text,
                weight: 1,
            })),
            ...specialties
                .flatMap(Object.values<string>)
                .map((text) => ({ profession, text, weight: 0.98 })),
        ]
    }),
    { ...TOLERANCE, ignoreFieldNorm: true, keys: ["text"] },
)

/** Word by word, since people type their degree: "Lic. en Derecho", "cirujano dentista". */
export function matchProfessions(text: string): Profession[] {
    const exact = findProfession(text)
    const totals = new Map<Profession, number>(exact && [[exact, Infinity]])
    for (const word of foldText(text).split(" ")) {
        if (FILLER.test(word)) continue
        const best = new Map<Profession, number>()
        for (const { item, score = 0 } of terms.search(word)) {
            const points = item.weight * (1 - score)
            best.set(
                item.profession,
                Math.max(points, best.get(item.profession) ?? 0),
            )
        }
        for (const [profession, points] of best) {
            totals.set(profession, points + (totals.get(profession) ?? 0))
        }
    }
    return [...totals]
        .sort((a, b) => b[1] - a[1])
        .map(([profession]) => profession)
}

/** The profession's own specialties; all of them while nothing is typed. */
export function matchSpecialties(
    professionId: string,
    text: string,
): Localized[] {
    const specialties = findProfession(professionId)?.specialties ?? []
    const words = foldText(text)
    if (!words) return specialties
    return new Fuse(specialties, { ...TOLERANCE, keys: ["es", "en"] })
        .search(words)
        .map(({ item }) => item)
}
