// Control characters, lone surrogates and direction overrides cannot be typed,
// and would break storage or disguise a name.
const UNPRINTABLE =
    /(?![\t\n])[\p{Cc}\p{Cs}\u200b\u202a-\u202e\u2066-\u2069\ufeff]/gu

/** Multi-line text as it is stored. */
export function tidyParagraph(text: string): string {
    return text.replace(UNPRINTABLE, "").normalize("NFC").trim()
}

/** One-line text as it is stored. */
export function tidyLine(text: string): string {
    return tidyParagraph(text).replace(/\s+/g, " ")
}

/** Lower-case unaccented words, separated by single spaces, for comparing. */
export function foldText(text: string): string {
    return text
        .normalize("NFKD")
        .replace(/\p{M}/gu, "")
        .toLowerCase()
        .replace(/[^\p{L}\p{N}]+/gu, " ")
        .trim()
}
