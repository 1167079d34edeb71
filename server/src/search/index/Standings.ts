import type { Bits } from "./Postings"

/** A place in a list: higher standings first, then lower slots. */
export interface Ranked {
    standing: number
    slot: number
}

export interface Contest {
    /** Only slots in both sets compete. */
    sets: [Bits, Bits]
    /** These stand above all others. */
    favoured: Bits | undefined
    size: number
}

/** Above any standing. */
const FAVOUR = 2 ** 29

/** A number for each slot, and the best few slots of any set. */
export class Standings {
    private standings = new Int32Array(0)
    /** No slot among each 32 stands higher, so most are never looked at. */
    private ceilings = new Int32Array(0)

    reserve(size: number): void {
        if (size <= this.standings.length) return
        const { standings, ceilings } = this
        this.standings = new Int32Array(size)
        this.standings.set(standings)
        this.ceilings = new Int32Array(size / 32)
        this.ceilings.set(ceilings)
    }

    set(slot: number, standing: number): void {
        this.standings[slot] = standing
        const block = slot >>> 5
        this.ceilings[block] = Math.max(this.ceilings[block]!, standing)
    }

    best({ sets, favoured, size }: Contest): Ranked[] {
        const { standings, ceilings } = this
        const one = sets[0].words
        const other = sets[1].words
        const favours = favoured?.words
        const leaders: Ranked[] = []
        let toBeat = -1
        for (let block = 0; block < ceilings.length; block++) {
            let bits = one[block]! & other[block]!
            if (bits === 0) continue
            const favour = favours ? favours[block]! & bits : 0
            if (ceilings[block]! + (favour ? FAVOUR : 0) <= toBeat) continue
            for (; bits !== 0; bits &= bits - 1) {
                const bit = bits & -bits
                const slot = block * 32 + 31 - Math.clz32(bit)
                const standing = standings[slot]! + (favour & bit ? FAVOUR : 0)
                if (standing <= toBeat) continue
                let place = Math.min(leaders.length, size - 1)
                while (place > 0 && leaders[place - 1]!.standing < standing) {
                    leaders[place] = leaders[place - 1]!
                    place--
                }
                leaders[place] = { standing, slot }
                if (leaders.length === size) toBeat = leaders.at(-1)!.standing
            }
        }
        return leaders
    }
}
