import * as z from "zod"
import { complaint } from "./issues"
import { tidyLine, tidyParagraph } from "./text"

export const idSchema = z.guid().toLowerCase()
export const idParams = z.object({ id: idSchema })
export const userIdParams = z.object({ userId: idSchema })

function isOfOurEra(isoText: string): boolean {
    return isoText >= "1900" && isoText < "2200"
}
const OUT_OF_ERA = complaint({ es: "Revisa el año.", en: "Check the year." })

/** An instant that a caller sends. Responses use `z.string()`. */
export const instantInput = z.iso
    .datetime({ offset: true })
    .refine(isOfOurEra, OUT_OF_ERA)

/** A `YYYY-MM-DD` date that a caller sends. */
export const dateInput = z.iso.date().refine(isOfOurEra, OUT_OF_ERA)

export function lineText(least: number, most: number): z.ZodString {
    return z.string().overwrite(tidyLine).min(least).max(most)
}

export function paragraphText(least: number, most: number): z.ZodString {
    return z.string().overwrite(tidyParagraph).min(least).max(most)
}

/** A flag in a query string, where `"false"` must stay false. */
export const queryFlag = z.union([z.boolean(), z.stringbool()])
