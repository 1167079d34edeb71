import * as z from "zod"
import { postSchema } from "../posts/schemas"

export const STAT_RANGES = [7, 30, 90] as const
export type StatRange = (typeof STAT_RANGES)[number]

export const statsQuery = z.object({
    days: z.coerce
        .number<number | string>()
        .pipe(z.literal(STAT_RANGES))
        .default(7),
})

export const statsSchema = z.object({
    days: z.number(),
    /** Times that the profile was opened. */
    views: z.number(),
    /** Different people who saw the profile or a post. */
    reach: z.number(),
    mostViewedPost: z
        .object({ post: postSchema, impressions: z.number() })
        .nullable(),
    /** Profile views for every day of the range, ending today. */
    daily: z.array(z.object({ date: z.string(), views: z.number() })),
})
export type Stats = z.infer<typeof statsSchema>
