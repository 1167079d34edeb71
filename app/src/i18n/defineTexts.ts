interface Texts {
    [key: string]: string | Texts
}

/** The compiler requires the same keys in both languages. */
export function defineTexts<T extends Texts>(texts: {
    es: T
    en: NoInfer<T>
}): { es: T; en: T } {
    return texts
}
