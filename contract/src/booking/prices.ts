import * as z from "zod"
import { refuse, REQUIRED } from "../core/issues"
import type { Localized } from "../core/language"

export const MOST_PRICE_MXN = 100_000

const UNREADABLE: Localized = {
    es: "Escribe un precio en pesos, como 800 o 1,200.50.",
    en: "Write a price in pesos, such as 800 or 1,200.50.",
}
const AMBIGUOUS: Localized = {
    es: "No queda claro si el punto separa miles o centavos. Escríbelo como 1200 o 1,200.50.",
    en: "It is unclear whether the dot marks thousands or cents. Write it like 1200 or 1,200.50.",
}
const OUT_OF_RANGE: Localized = {
    es: "El precio va de $0 a $100,000.",
    en: "The price goes from $0 to $100,000.",
}
const TOO_PRECISE: Localized = {
    es: "Usa dos decimales como máximo.",
    en: "Use at most two decimals.",
}

const CURRENCY = /^(?:mxn?)? ?\$? ?| ?\$? ?(?:mxn|m\.? ?n\.?|pesos?)?$/g

// Each names the pesos and the cents. A comma before three digits marks
// thousands, as is usual in Mexico; a dot does so only beside a decimal comma.
const SPELLINGS = [
    /^(\d+)(?:[.,](\d{0,2}))?$/,
    /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
    /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d{0,2}))?$/,
    /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
]

function readTyped(typed: string): number | Localized {
    const tidy = typed.normalize("NFKC").replace(/\s+/g, " ").trim()
    if (!tidy) return REQUIRED
    const text = tidy.toLowerCase().replace(CURRENCY, "")
    for (const spelling of SPELLINGS) {
        const [, pesos, cents = ""] = spelling.exec(text) ?? []
        if (pesos) return Number(`${pesos.replace(/\D/g, "")}.${cents}0`)
    }
    if (/^[1-9]\d{0,2}\.\d{3}$/.test(text)) return AMBIGUOUS
    if (/^[\d,]+\.\d{3,}$/.test(text)) return TOO_PRECISE
    return text.startsWith("-") ? OUT_OF_RANGE : UNREADABLE
}

/** A number of pesos, or the text that a person typed for it. */
export const priceInput = z
    .union([z.number(), z.string().max(40)])
    // A missing price reads "required", not "choose one of the options".
    .optional()
    .nonoptional()
    .transform((given, context) => {
        const price = typeof given === "number" ? given : readTyped(given)
        if (typeof price !== "number") return refuse(context, price)
        if (price < 0 || price > MOST_PRICE_MXN) {
            return refuse(context, OUT_OF_RANGE)
        }
        const isInCents = Number(price.toFixed(2)) === price
        return isInCents ? price : refuse(context, TOO_PRECISE)
    })
