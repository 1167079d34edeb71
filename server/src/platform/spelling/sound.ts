import { memoize } from "../memoize"

/** One search asks about the same word many times. */
const RECENT_WORDS = 64

// In order: each rule sees the result of those before it.
const SOUND_RULES: [RegExp, string][] = [
    [/ph/g, "f"],
    [/[cs]h(?![lr])/g, "#"],
    [/h/g, ""],
    [/c(?=[eiy])|z|ps|^x(?=o)/g, "s"],
    [/qu(?=[ei]|$)|[cq]/g, "k"],
    [/g(?=[ei])|^x/g, "j"],
    [/gu(?=[ei])/g, "g"],
    [/gu(?=a)|w/g, "u"],
    [/ll|y/g, "i"],
    [/x/g, "ks"],
    [/v/g, "b"],
    [/mb/g, "nb"],
    [/(\D)\1+/g, "$1"],
]

/** The same key for folded words that sound alike in Mexican Spanish. */
export const soundOf = memoize(RECENT_WORDS, (word): string =>
    SOUND_RULES.reduce(
        (sound, [spelling, letter]) => sound.replace(spelling, letter),
        word,
    ),
)
