import { validate } from "stdnum/lib/cjs/mx/curp.js"

export function isValidCurp(curp: string): boolean {
    return validate(curp).isValid
}

/** The 17th character is a digit for births before 2000, and a letter after. */
export function birthDateIn(curp: string): string {
    const century = /\d/.test(curp.charAt(16)) ? "19" : "20"
    return curp.replace(/^.{4}(..)(..)(..).*/, `${century}$1-$2-$3`)
}
