import { parsePhoneNumberFromString } from "libphonenumber-js/max"
import { invalidField } from "../platform/errors"

// People still type the country code's old "1" and the retired 044, 045 and 01.
const SPELLINGS = /^(?:(?:\+|00)?521?|044|045|01)?(\d{10})$/

/** E.164, the same for every spelling of one Mexican number. */
export function normalizePhone(typed: string): string {
    const compact = typed.normalize("NFKC").replace(/[\s().\p{Pd}\p{Cf}]/gu, "")
    const digits = SPELLINGS.exec(compact)?.[1]
    const phone = digits && parsePhoneNumberFromString(`+52${digits}`)
    if (!phone || !phone.isValid()) {
        throw invalidField("phone", {
            es: "Escribe un número de México de 10 dígitos.",
            en: "Write a 10-digit Mexican number.",
        })
    }
    return phone.number
}
