import { Trie } from "./Trie"
import { soundOf } from "./sound"

/** The letters a typed word needs before each kind of guess is safe. */
const SHORTEST = { soundPrefix: 4, oneTypo: 4, typoInPrefix: 5, twoTypos: 8 }

/** Folded words that can be found by their start, their sound or a misspelling. */
export class Lexicon {
    private readonly spellings = new Trie()
    private readonly sounds = new Trie()
    private readonly wordsBySound = new Map<string, string[]>()

    constructor(words: Iterable<string> = []) {
        for (const word of words) this.add(word)
    }

    /** The word must not be there already. */
    add(word: string): void {
        this.spellings.add(word)
        const sound = soundOf(word)
        const alike = this.wordsBySound.get(sound)
        if (!alike) this.sounds.add(sound)
        this.wordsBySound.set(sound, alike ? alike.concat(word) : [word])
    }

    /** The word must be there. */
    remove(word: string): void {
        this.spellings.remove(word)
        const sound = soundOf(word)
        const others = this.wordsBySound.get(sound)!.filter((w) => w !== word)
        if (others.length > 0) return void this.wordsBySound.set(sound, others)
        this.wordsBySound.delete(sound)
        this.sounds.remove(sound)
    }

    startingWith(typed: string): string[] {
        return this.spellings.near(typed, 0, true)
    }

    soundingLike(typed: string, asPrefix: boolean): string[] {
        const sound = soundOf(typed)
        const mayGoOn = asPrefix && sound.length >= SHORTEST.soundPrefix
        return this.spelledFrom(this.sounds.near(sound, 0, mayGoOn))
    }

    /** The closest words only: a start is tried when no whole word fits. */
    correcting(typed: string, asPrefix: boolean, edits: 1 | 2): string[] {
        const attempts: [shortest: number, mayGoOn: boolean][] = [
            [edits === 1 ? SHORTEST.oneTypo : SHORTEST.twoTypos, false],
        ]
        if (asPrefix && edits === 1)
            attempts.push([SHORTEST.typoInPrefix, true])
        const sound = soundOf(typed)
        for (const [shortest, mayGoOn] of attempts) {
            if (typed.length < shortest) continue
            const words = this.spellings.near(typed, edits, mayGoOn)
            if (words.length > 0) return words
            if (sound.length < shortest) continue
            const sounds = this.sounds.near(sound, edits, mayGoOn)
            if (sounds.length > 0) return this.spelledFrom(sounds)
        }
        return []
    }

    private spelledFrom(sounds: string[]): string[] {
        return sounds.flatMap((sound) => this.wordsBySound.get(sound)!)
    }
}
