import type { Localized } from "../core/language"

/** Stands in for a deleted account's name. */
export const FORMER_USER: Localized = {
    es: "Usuario anterior",
    en: "Former user",
}
