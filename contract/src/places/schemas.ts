import * as z from "zod"

export const PLACE_KINDS = ["municipality", "metro", "state"] as const
export type PlaceKind = (typeof PLACE_KINDS)[number]

export const placeSchema = z.object({
    id: z.string(),
    kind: z.enum(PLACE_KINDS),
    /** The everyday name: "Cancún", not "Benito Juárez". */
    name: z.string(),
    /** Short, such as "Q. Roo". */
    state: z.string(),
    /** "Cancún, Q. Roo" */
    label: z.string(),
})
export type PlaceSummary = z.infer<typeof placeSchema>
