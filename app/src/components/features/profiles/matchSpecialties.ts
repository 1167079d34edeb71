import type { Localized } from "@avalado/contract/core/language"
import { foldText } from "@avalado/contract/core/text"
import { findProfession } from "@avalado/contract/profiles/professions"
import Fuse from "fuse.js"

/** The profession's own specialties; all of them while nothing is typed. */
export function matchSpecialties(
    professionId: string,
    text: string,
): Localized[] {
    const specialties = findProfession(professionId)?.specialties ?? []
    const words = foldText(text)
    if (!words) return specialties
    return new Fuse(specialties, {
        keys: ["es", "en"],
        threshold: 0.3,
        ignoreDiacritics: true,
        ignoreLocation: true,
    })
        .search(words)
        .map(({ item }) => item)
}
