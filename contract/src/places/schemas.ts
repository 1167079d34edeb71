import * as z from "zod"
import { pageQuery } from "../core/paging"

export const PLACE_KINDS = ["municipality", "metro", "state"] as const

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

/** A state whose municipalities are one city. */
export const MEXICO_CITY = "09"

export const LONGEST_QUERY = 200

export const queryText = z.string().max(LONGEST_QUERY).default("")

export const placeParams = z.object({ id: z.string() })

export const placeQuery = pageQuery.extend({
    q: queryText,
    /** Leaves out metro areas and states. */
    kind: z.literal("municipality").optional(),
    /** Comma-separated ids of places to put first, when they match. */
    recent: z.string().max(400).optional(),
})
export type PlaceQuery = z.output<typeof placeQuery>
