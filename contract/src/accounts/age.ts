import { differenceInYears } from "date-fns/differenceInYears"
import { parseISO } from "date-fns/parseISO"

export const ADULT_AGE = 18

/** Both are calendar dates. Noon keeps clock changes from moving the day. */
export function isAdultOn(birthDate: string, today: string): boolean {
    const age = differenceInYears(
        parseISO(`${today}T12:00`),
        parseISO(`${birthDate}T12:00`),
    )
    return age >= ADULT_AGE
}
