import type { Card } from "@avalado/contract/search/schemas"
import type {
    Badge,
    VerifiedState,
} from "@avalado/contract/verification/badges"
import { LruMap } from "toad-cache"
import { findMunicipality } from "../../places/places"

export type Entry = Omit<Card, "cityName" | "matchedSpecialty">

/** PostgreSQL's text cannot hold it. */
const SEPARATOR = "\0"
const UNPACKED_CARDS = 4096

/**
 * Each slot's card as one short string, with repeated texts replaced by
 * numbers. That takes a third of the memory of objects, and only the cards on
 * a page are unpacked.
 */
export class CardShelf {
    private readonly packed: (string | null)[] = []
    private readonly texts: (string | null)[] = []
    private readonly codes = new Map<string | null, number>()

    /** The same few people lead most lists. */
    private readonly unpacked = new LruMap<Card>(UNPACKED_CARDS)

    has(slot: number): boolean {
        return !!this.packed[slot]
    }

    set(slot: number, entry: Entry | null): void {
        while (this.packed.length < slot) this.packed.push(null)
        this.packed[slot] = entry && this.pack(entry)
        this.unpacked.delete(slot)
    }

    /** A shallow copy. */
    get(slot: number): Card {
        let card = this.unpacked.get(slot)
        if (!card) this.unpacked.set(slot, (card = this.unpack(slot)))
        return { ...card }
    }

    private unpack(slot: number): Card {
        const fields = this.packed[slot]!.split(SEPARATOR)
        let at = 0
        const next = (): string => fields[at++]!
        const nextText = (): string => this.texts[Number(next())]!
        const card: Card = {
            userId: next(),
            displayName: next(),
            photoUrl: next() || null,
            profession: nextText(),
            city: nextText(),
            verifiedState: nextText() as VerifiedState,
            ratingAvg: Number(next()),
            ratingCount: Number(next()),
            cityName: "",
            specialties: [],
            badges: [],
            matchedSpecialty: null,
        }
        card.cityName = findMunicipality(card.city)!.label
        for (let left = Number(next()); left > 0; left--) {
            card.specialties.push(nextText())
        }
        while (at < fields.length) {
            card.badges.push({
                kind: nextText() as Badge["kind"],
                reviewedAt: next(),
                licenseNumber: next() || null,
                profession: nextText(),
                institution: nextText(),
                specialty: nextText(),
            })
        }
        return card
    }

    private pack(entry: Entry): string {
        const fields = [
            entry.userId,
            entry.displayName,
            entry.photoUrl,
            this.codeOf(entry.profession),
            this.codeOf(entry.city),
            this.codeOf(entry.verifiedState),
            entry.ratingAvg,
            entry.ratingCount,
            entry.specialties.length,
        ]
        for (const text of entry.specialties) fields.push(this.codeOf(text))
        for (const badge of entry.badges) {
            fields.push(
                this.codeOf(badge.kind),
                badge.reviewedAt,
                badge.licenseNumber,
                this.codeOf(badge.profession),
                this.codeOf(badge.institution),
                this.codeOf(badge.specialty),
            )
        }
        return fields.join(SEPARATOR)
    }

    private codeOf(text: string | null): number {
        let code = this.codes.get(text)
        if (code === undefined) {
            code = this.texts.push(text) - 1
            this.codes.set(text, code)
        }
        return code
    }
}
