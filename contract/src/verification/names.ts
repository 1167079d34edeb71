import { foldText } from "../core/text"

// "Ma." is absent on purpose: it stands for María.
const TITLES = new Set(
    (
        "dr dra doctor doctora lic licda lcdo lcda licenciado licenciada " +
        "ing ingeniero ingeniera arq arquitecto arquitecta " +
        "mtro mtra maestro maestra prof profr profra profa profesor profesora " +
        "psic psicologo psicologa abg abog abogado abogada " +
        "cp cpc cpa contador contadora mvz qfb qbp biol enf nut ln lft odont " +
        "med medico medica esp phd sr sra srta don dona"
    ).split(" "),
)
// Written with dots, these fold into single letters, as initials do.
const DOTTED_TITLE = /^(c p c|c p a|c p|m v z|q f b|q b p|l f t|ph d) (?=.* )/
const PARTICLES = new Set(["de", "del", "la", "las", "los", "y", "e"])

/** A name's folded words, without the titles that precede it. */
export function nameWordsOf(name: string): string[] {
    let rest = foldText(name)
    for (;;) {
        const [first = "", ...others] = rest.split(" ")
        const shorter =
            others.length > 0 && TITLES.has(first)
                ? others.join(" ")
                : rest.replace(DOTTED_TITLE, "")
        if (shorter === rest) return rest === "" ? [] : rest.split(" ")
        rest = shorter
    }
}

/** The name as it was written, from its first word that is no title. */
export function withoutTitles(name: string): string {
    const words = name.split(" ")
    const start = words.findLastIndex((_, index) =>
        isSameName(words.slice(index).join(" "), name),
    )
    return words.slice(start).join(" ")
}

// Folding drops these, yet boxed letters and flags can spell a whole name.
function symbolsIn(name: string): string {
    return name.replace(/\P{So}/gu, "")
}

/** False when a rename needs a new review. Case, accents and titles do not count. */
export function isSameName(one: string, other: string): boolean {
    return (
        nameWordsOf(one).join(" ") === nameWordsOf(other).join(" ") &&
        symbolsIn(one) === symbolsIn(other)
    )
}

/** `partial`: all of the shorter name is in the longer one. */
export type NameAgreement = "same" | "partial" | "different"

function significantWordsOf(name: string): string[] {
    return nameWordsOf(name)
        .map((word) => (word === "ma" ? "maria" : word))
        .filter((word) => !PARTICLES.has(word))
}

/** The words of `part` that `whole` lacks, counting repeats. */
function missingWords(part: string[], whole: string[]): string[] {
    const unused = [...whole]
    return part.filter((word) => {
        const index = unused.indexOf(word)
        if (index >= 0) unused.splice(index, 1)
        return index < 0
    })
}

function isShortFormOf(part: string[], whole: string[]): boolean {
    const [strays, spare] = [
        missingWords(part, whole),
        missingWords(whole, part),
    ]
    const isInitial = (word: string): boolean =>
        word.length === 1 && spare.some((full) => full.startsWith(word))
    return part.length - strays.length >= 2 && strays.every(isInitial)
}

/** A hint for reviewers, whatever the order of the words: an INE prints surnames first. */
export function compareNames(one: string, other: string): NameAgreement {
    const [first, second] = [significantWordsOf(one), significantWordsOf(other)]
    const isSame =
        first.length > 0 &&
        first.length === second.length &&
        missingWords(first, second).length === 0
    if (isSame) return "same"
    return isShortFormOf(first, second) || isShortFormOf(second, first)
        ? "partial"
        : "different"
}
