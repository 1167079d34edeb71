export const LANGUAGES = ["es", "en"] as const
export type Language = (typeof LANGUAGES)[number]

/** One sentence in every language of the product. */
export type Localized = Record<Language, string>
