import { TypedFastBitSet } from "typedfastbitset"

export type Bits = TypedFastBitSet

/** One slot, a short list of them, or a bitset once the term is common. */
type Holders = number | number[] | { bits: Bits; count: number }

const SHORTEST_BITSET = 64
const SLOTS_PER_LISTED = 256
const MOST_SPARES = 64
const GROWTH = 1.25

/**
 * Which profiles hold each term. All bitsets have one length, so the library
 * never resizes them and a search allocates none.
 */
export class Postings {
    private readonly holders = new Map<string, Holders>()
    private wordCount = 0
    private spares: Bits[] = []
    private lent = 0

    /** Makes room for slots below `size`, and returns the room there is. */
    reserve(size: number): number {
        if (size <= this.wordCount * 32) return this.wordCount * 32
        this.wordCount = Math.ceil(Math.max(size / 32, this.wordCount * GROWTH))
        this.spares = []
        for (const holders of this.holders.values()) {
            if (typeof holders === "number" || Array.isArray(holders)) continue
            holders.bits = this.allocate().union(holders.bits)
        }
        return this.wordCount * 32
    }

    has(term: string): boolean {
        return this.holders.has(term)
    }

    /** True when nobody held the term before. */
    add(term: string, slot: number): boolean {
        const holders = this.holders.get(term)
        if (holders === undefined) this.holders.set(term, slot)
        else if (typeof holders === "number") {
            this.holders.set(term, [holders, slot])
        } else if (!Array.isArray(holders)) {
            holders.bits.add(slot)
            holders.count++
        } else if (holders.push(slot) > this.longestList()) {
            const bits = this.allocate()
            for (const each of holders) bits.add(each)
            this.holders.set(term, { bits, count: holders.length })
        }
        return holders === undefined
    }

    /** True when nobody holds the term any more. */
    remove(term: string, slot: number): boolean {
        const holders = this.holders.get(term)!
        if (Array.isArray(holders)) {
            holders.splice(holders.indexOf(slot), 1)
            if (holders.length > 0) return false
        } else if (typeof holders !== "number") {
            holders.bits.remove(slot)
            if (--holders.count > 0) return false
        }
        return this.holders.delete(term)
    }

    /** Who holds any of the terms. The set must not be changed. */
    anyOf(terms: readonly string[]): Bits {
        let union: Bits | undefined
        for (const term of terms) {
            const holders = this.holders.get(term)
            if (holders === undefined) continue
            if (typeof holders === "object" && !Array.isArray(holders)) {
                if (terms.length === 1) return holders.bits
                union = union?.union(holders.bits) ?? this.borrow(holders.bits)
                continue
            }
            union ??= this.borrow()
            if (typeof holders === "number") union.add(holders)
            else for (const slot of holders) union.add(slot)
        }
        return union ?? this.borrow()
    }

    /** The set must not be changed. */
    without(people: Bits, slots: readonly number[]): Bits {
        const present = slots.filter((slot) => people.has(slot))
        if (present.length === 0) return people
        const rest = this.borrow(people)
        for (const slot of present) rest.remove(slot)
        return rest
    }

    /** An empty set or a copy, valid until the enclosing `briefly` ends. */
    borrow(original?: Bits): Bits {
        const bits = (this.spares[this.lent++] ??= this.allocate())
        if (original) bits.words.set(original.words)
        else bits.words.fill(0)
        return bits
    }

    /** Takes back the sets that the work borrows. */
    briefly<Result>(work: () => Result): Result {
        const { lent } = this
        try {
            return work()
        } finally {
            this.lent = lent
            this.spares.splice(Math.max(lent, MOST_SPARES))
        }
    }

    private longestList(): number {
        const slots = this.wordCount * 32
        return Math.max(SHORTEST_BITSET, slots / SLOTS_PER_LISTED)
    }

    private allocate(): Bits {
        return TypedFastBitSet.fromWords(new Uint32Array(this.wordCount))
    }
}
