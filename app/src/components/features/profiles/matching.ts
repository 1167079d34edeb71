import type { Localized } from "@avalado/contract/core/language"
import { foldText } from "@avalado/contract/core/text"
import {
    findProfession,
    type Profession,
    PROFESSIONS,
} from "@avalado/contract/profiles/professions"
import Fuse from "fuse.js"

const TOLERANCE = {
    threshold: 0.34,
    ignoreDiacritics: true,
    ignoreLocation: true,
}

const byName = new Fuse(PROFESSIONS, {
    ...TOLERANCE,
    keys: ["masculine", "feminine", "en"],
})
// "Cardióloga" and "derecho" name no profession, but lead to one.
const bySpecialty = new Fuse(PROFESSIONS, {
    ...TOLERANCE,
    keys: ["specialties.es", "specialties.en"],
})

export function matchProfessions(text: string): Profession[] {
    const exact = findProfession(text)
    const matches = [byName, bySpecialty]
        .flatMap((index) => index.search(foldText(text)))
        .map(({ item }) => item)
    return [...new Set(exact ? [exact, ...matches] : matches)]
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
