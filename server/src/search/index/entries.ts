import { licenseKeyOf } from "@avalado/contract/verification/licenseNumbers"
import { findMunicipality } from "../../places/places"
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

export function termsOf(card: Entry): Set<string> {
    const { stateId, metroId } = findMunicipality(card.city)!
    const isVerified = card.verifiedState === "verified"
    const terms = new Set([
        EVERYONE,
        TERM.profession + card.profession,
        TERM.place + card.city,
        TERM.place + stateId,
    ])
    if (metroId) terms.add(TERM.place + metroId)
    if (isVerified) terms.add(VERIFIED)
    for (const word of nameWords(card.displayName)) {
        terms.add(TERM.name + word)
        for (let length = 1; length <= LONGEST_START; length++) {
            terms.add(TERM.nameStart + word.slice(0, length))
        }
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
