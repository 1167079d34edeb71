import { licenseKeyOf } from "@avalado/contract/verification/licenseNumbers"
import { MUNICIPALITIES } from "../../places/places"
import { memoize } from "../../platform/memoize"
import { specialtyTerms } from "../vocabulary/topics"
import { nameWords } from "../vocabulary/words"
import type { Entry } from "./CardShelf"
import { EVERYONE, LONGEST_START, TERM, VERIFIED } from "./terms"

export function isBacked(card: Entry, specialty: string): boolean {
    const key = specialtyTerms(specialty).join()
    return card.badges.some(
        (badge) =>
            badge.specialty && specialtyTerms(badge.specialty).join() === key,
    )
}

const placeTerms = new Map(
    MUNICIPALITIES.map(({ id, stateId, metroId }) => [
        id,
        [id, stateId, metroId ?? []].flat().map((place) => TERM.place + place),
    ]),
)

/** A few thousand names make up most of the directory. */
const nameTerms = memoize(4096, (part): string[] => {
    const terms: string[] = []
    for (const word of nameWords(part)) {
        terms.push(TERM.name + word)
        for (let length = 1; length <= LONGEST_START; length++) {
            terms.push(TERM.nameStart + word.slice(0, length))
        }
    }
    return terms
})

export function termsOf(card: Entry): Set<string> {
    const isVerified = card.verifiedState === "verified"
    const terms = new Set(placeTerms.get(card.city))
    terms.add(EVERYONE).add(TERM.profession + card.profession)
    if (isVerified) terms.add(VERIFIED)
    for (const part of card.displayName.split(" ")) {
        for (const term of nameTerms(part)) terms.add(term)
    }
    for (const specialty of card.specialties) {
        const counts = isVerified && isBacked(card, specialty)
        for (const term of specialtyTerms(specialty)) {
            terms.add(term)
            if (counts) terms.add(TERM.backed + term)
        }
    }
    for (const { licenseNumber } of card.badges) {
        if (licenseNumber) terms.add(TERM.license + licenseKeyOf(licenseNumber))
    }
    return terms
}
