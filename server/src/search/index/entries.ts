import type { Card } from "@avalado/contract/search/schemas"
import type {
    Badge,
    VerifiedState,
} from "@avalado/contract/verification/badges"
import { licenseKeyOf } from "@avalado/contract/verification/licenseNumbers"
import { sql } from "drizzle-orm"
import { findMunicipality } from "../../places/places"
import { specialtyTerms } from "../vocabulary/topics"
import { nameWords } from "../vocabulary/words"
import { EVERYONE, TERM, VERIFIED } from "./terms"

/**
 * A card as the index keeps it, over `profiles p` and `users u`. One JSON
 * string of tuples takes half the memory of objects, and is parsed only for
 * the cards on a page.
 */
export const PACKED_CARD = sql`json_build_array(
    p.user_id, u.display_name, p.photo_url, p.profession, p.specialties, p.city,
    p.verified_state, p.rating_avg, p.rating_count,
    array(select case b->>'kind' when 'identity' then array_to_json(array[b->>'reviewedAt'])
        else array_to_json(array[b->>'reviewedAt', b->>'profession', b->>'licenseNumber',
            b->>'institution', b->>'specialty']) end
        from jsonb_array_elements(p.badges) b))::text`

type PackedBadge = [reviewedAt: string, ...license: (string | null)[]]
type PackedCard = [
    userId: string,
    displayName: string,
    photoUrl: string | null,
    profession: string,
    specialties: string[],
    city: string,
    verifiedState: VerifiedState,
    ratingAvg: number,
    ratingCount: number,
    badges: PackedBadge[],
]

function unpackBadge(badge: PackedBadge): Badge {
    return {
        kind: badge.length > 1 ? "license" : "identity",
        reviewedAt: badge[0],
        profession: badge[1] ?? null,
        licenseNumber: badge[2] ?? null,
        institution: badge[3] ?? null,
        specialty: badge[4] ?? null,
    }
}

export function unpackCard(packed: string): Card {
    const card = JSON.parse(packed) as PackedCard
    return {
        userId: card[0],
        displayName: card[1],
        photoUrl: card[2],
        profession: card[3],
        specialties: card[4],
        city: card[5],
        cityName: findMunicipality(card[5])!.label,
        verifiedState: card[6],
        ratingAvg: card[7],
        ratingCount: card[8],
        badges: card[9].map(unpackBadge),
        matchedSpecialty: null,
    }
}

export function isBacked(card: Card, specialty: string): boolean {
    const key = specialtyTerms(specialty).join()
    return card.badges.some(
        (badge) =>
            badge.specialty && specialtyTerms(badge.specialty).join() === key,
    )
}

export function termsOf(card: Card): Set<string> {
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
    for (const word of nameWords(card.displayName)) terms.add(TERM.name + word)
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
