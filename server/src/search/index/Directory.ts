import type { SearchOrder } from "@avalado/contract/search/schemas"
import { Lexicon } from "../../platform/spelling/Lexicon"
import { CardShelf, type Entry } from "./CardShelf"
import { termsOf } from "./entries"
import { Postings } from "./Postings"
import { Standings } from "./Standings"
import { TERM } from "./terms"

/** Every rating starts as five reviews of four stars, so one review moves it little. */
const PRIOR = { stars: 4, reviews: 5 }
const VERIFIED_BONUS = 2 ** 20
const MOST_REVIEWS = 2 ** 16 - 1

function relevanceOf({ verifiedState, ratingAvg, ratingCount }: Entry): number {
    const stars = ratingAvg * ratingCount + PRIOR.stars * PRIOR.reviews
    const weighted = stars / (ratingCount + PRIOR.reviews)
    const bonus = verifiedState === "verified" ? VERIFIED_BONUS : 0
    return bonus + Math.round(weighted * 100_000)
}

/** By the average as cards show it, then by the number of reviews. */
function ratingOf({ ratingAvg, ratingCount }: Entry): number {
    const reviews = Math.min(ratingCount, MOST_REVIEWS)
    return Math.round(ratingAvg * 10) * (MOST_REVIEWS + 1) + reviews
}

export const STANDINGS = { relevance: relevanceOf, rating: ratingOf }

/** Every active professional, indexed in memory by slot. */
export class Directory {
    readonly cards = new CardShelf()
    readonly postings = new Postings()
    readonly names = new Lexicon()
    readonly specialtyWords = new Lexicon()
    readonly standings: Record<SearchOrder, Standings> = {
        relevance: new Standings(),
        rating: new Standings(),
    }

    reserve(size: number): void {
        const room = this.postings.reserve(size)
        this.standings.relevance.reserve(room)
        this.standings.rating.reserve(room)
    }

    /** Replaces a slot's card. Null takes the person out of search. */
    put(slot: number, card: Entry | null): void {
        this.reserve(slot + 1)
        const terms = card ? termsOf(card) : new Set<string>()
        const old = this.cards.has(slot) ? termsOf(this.cards.get(slot)) : []
        for (const term of old) {
            const isKept = terms.delete(term)
            if (isKept || !this.postings.remove(term, slot)) continue
            this.lexiconOf(term)?.remove(term.slice(TERM.name.length))
        }
        for (const term of terms) {
            if (!this.postings.add(term, slot)) continue
            this.lexiconOf(term)?.add(term.slice(TERM.name.length))
        }
        this.cards.set(slot, card)
        if (!card) return
        this.standings.relevance.set(slot, relevanceOf(card))
        this.standings.rating.set(slot, ratingOf(card))
    }

    private lexiconOf(term: string): Lexicon | undefined {
        if (term.startsWith(TERM.name)) return this.names
        return term.startsWith(TERM.word) ? this.specialtyWords : undefined
    }
}
