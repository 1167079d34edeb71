import { lineText } from "../core/fields"
import { refuse } from "../core/issues"
import { foldText } from "../core/text"

// What people copy along with the number: "Céd. Prof. No. 1234567".
const CAPTION =
    /^(?:cedula|ced|profesional|prof|especialidad|esp|federal|numero|num|no|de|dgp|sep|n)+(?=\d|ae)/

// Only short specialty numbers have a prefix. Kept before a whole number, any
// letters would let a second account claim it.
const LETTERS_BEFORE_WHOLE_NUMBER = /^[A-Z]+(?=0*[1-9]\d{6})/

function compact(typed: string): string {
    const joined = foldText(typed).replaceAll(" ", "")
    return joined.replace(CAPTION, "").toUpperCase()
}

/** The same for every spelling of one number: spaces, dots, hyphens, case and leading zeros are dropped. */
export function licenseKeyOf(typed: string): string {
    return compact(typed).replace(/^([A-Z]*)0+(?=\d)/, "$1")
}

/** Gives the number as the registry writes it, such as `01234567` or `AECEM-12345`. */
export const licenseNumberInput = lineText(1, 50).transform((typed, context) =>
    /^[A-Z]{0,8}[1-9]\d{0,9}$/.test(licenseKeyOf(typed)) &&
    /\d{4}/.test(compact(typed))
        ? compact(typed)
              .replace(LETTERS_BEFORE_WHOLE_NUMBER, "")
              .replace(/^([A-Z]+)/, "$1-")
        : refuse(context, {
              es: "Escribe un solo número de cédula, como 12345678 o AECEM-12345.",
              en: "Write one license number, such as 12345678 or AECEM-12345.",
          }),
)
