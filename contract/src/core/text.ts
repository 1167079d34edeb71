// Control characters, lone surrogates, blank letters and direction overrides
// cannot be typed, and would break storage or disguise a name.
const UNPRINTABLE =
    /(?![\t\n])[\p{Cc}\p{Cs}\u115f\u1160\u3164\uffa0\u200b\u202a-\u202e\u2066-\u2069\ufeff]/gu

// No script stacks this many, and normalizing a pile takes its length squared.
const PILED_ACCENTS = /([\p{M}\uff9e\uff9f]{30})[\p{M}\uff9e\uff9f]+/gu

export function normalizeText(
    text: string,
    form: "NFC" | "NFKD" = "NFC",
): string {
    return text.replace(PILED_ACCENTS, "$1").normalize(form)
}

/** Multi-line text as it is stored. */
export function tidyParagraph(text: string): string {
    return normalizeText(text.replace(UNPRINTABLE, "")).trim()
}

/** One-line text as it is stored. */
export function tidyLine(text: string): string {
    return tidyParagraph(text).replace(/\s+/g, " ")
}

/** Pasted text can hide soft hyphens and zero-width marks inside a word. */
export function withoutInvisibles(text: string): string {
    return text.replace(/\p{Cf}/gu, "")
}

/** Lower-case unaccented words, separated by single spaces, for comparing. */
export function foldText(text: string): string {
    return normalizeText(withoutInvisibles(text), "NFKD")
        .replace(/\p{M}/gu, "")
        .toLowerCase()
        .replace(/[^\p{L}\p{N}]+/gu, " ")
        .trim()
}
