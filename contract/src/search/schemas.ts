import * as z from "zod"
import { queryFlag } from "../core/fields"
import { pageOf, pageQuery } from "../core/paging"
import { placeQuery, placeSchema, queryText } from "../places/schemas"
import { badgeSchema, VERIFIED_STATES } from "../verification/badges"

export const SEARCH_ORDERS = ["relevance", "rating"] as const
export type SearchOrder = (typeof SEARCH_ORDERS)[number]

const verifiedOnly = z
    .union([queryFlag, z.literal("").transform(() => false)])
    .default(false)

export const searchQuery = pageQuery.extend({
    /** Longer than other lists' cursors, because it names who has been listed. */
    cursor: z.string().max(2000).optional(),
    q: queryText,
    /** A municipality, metro area or state. A city named in `q` replaces it. */
    city: z.string().trim().max(60).optional(),
    verified: verifiedOnly,
    sort: z.enum(SEARCH_ORDERS).default("relevance"),
})
export type SearchQuery = z.output<typeof searchQuery>

export const cardSchema = z.object({
    userId: z.string(),
    displayName: z.string(),
    photoUrl: z.string().nullable(),
    profession: z.string(),
    specialties: z.array(z.string()),
    city: z.string(),
    cityName: z.string(),
    verifiedState: z.enum(VERIFIED_STATES),
    badges: z.array(badgeSchema),
    ratingAvg: z.number(),
    ratingCount: z.number(),
    /** The specialty that the text asked for, and whether a license backs it. */
    matchedSpecialty: z
        .object({ name: z.string(), isBacked: z.boolean() })
        .nullable(),
})
export type Card = z.infer<typeof cardSchema>

export const countedPlaceSchema = placeSchema.extend({ count: z.number() })
export type CountedPlace = z.infer<typeof countedPlaceSchema>

/** A looser search that finds `count` professionals. */
export const looseningSchema = z.object({
    city: placeSchema.nullable(),
    verified: z.boolean(),
    /** Only when it takes fewer words. */
    q: z.string().optional(),
    count: z.number(),
})
export type Loosening = z.infer<typeof looseningSchema>

export const searchResultsSchema = pageOf(cardSchema).extend({
    /** Both count the text and the city, whether or not `verified` is on. */
    total: z.number(),
    verifiedTotal: z.number(),
    /** The place that the results are limited to. */
    city: placeSchema.nullable(),
    /** The text as corrected, when the first result needed a correction. */
    searchedFor: z.string().nullable(),
    /** Present when some of the words name a place. */
    cityInText: z
        .object({
            /** False when they were read as a person's name. */
            isApplied: z.boolean(),
            otherWords: z.string(),
            /** The other places that they may mean. */
            choices: z.array(countedPlaceSchema),
        })
        .nullable(),
    /** Offered only when nobody matches. */
    loosenings: z.array(looseningSchema),
})
export type SearchResults = z.infer<typeof searchResultsSchema>

export const placeCountQuery = placeQuery.extend({
    /** The search whose matches are counted in each place. */
    text: queryText,
    verified: verifiedOnly,
})
export type PlaceCountQuery = z.output<typeof placeCountQuery>
