/** The kinds of term in the index. Each is a prefix of its terms. */
export const TERM = {
    name: "n:",
    /** The first letters of a name, which thousands of words share. */
    nameStart: "i:",
    profession: "p:",
    /** A specialty from our list. */
    specialty: "s:",
    /** A word of a specialty that is not in our list. */
    word: "w:",
    /** Before a specialty or word term: a license backs it. */
    backed: "b:",
    license: "l:",
    place: "c:",
} as const

export const LONGEST_START = 2
export const EVERYONE = "all"
export const VERIFIED = "verified"
