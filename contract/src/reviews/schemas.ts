import * as z from "zod"
import { paragraphText } from "../core/fields"
import { complaint } from "../core/issues"
import { pageOf } from "../core/paging"

export const STARS = [1, 2, 3, 4, 5] as const
export const REVIEW_LENGTH = { least: 10, most: 1000 } as const

export const reviewInput = z.object({
    stars: z.number().refine(
        (given) => STARS.some((stars) => stars === given),
        complaint({
            es: "Elige de 1 a 5 estrellas.",
            en: "Choose 1 to 5 stars.",
        }),
    ),
    text: paragraphText(REVIEW_LENGTH.least, REVIEW_LENGTH.most),
})
export type ReviewInput = z.output<typeof reviewInput>

export const reviewSchema = z.object({
    id: z.string(),
    appointmentId: z.string(),
    /** Null once the author's account is deleted. */
    clientId: z.string().nullable(),
    authorName: z.string(),
    professionalId: z.string(),
    stars: z.number(),
    text: z.string(),
    hidden: z.boolean(),
    createdAt: z.string(),
})
export type Review = z.infer<typeof reviewSchema>

export const reviewPageSchema = pageOf(reviewSchema).extend({
    ratingAvg: z.number(),
    ratingCount: z.number(),
})
export type ReviewPage = z.infer<typeof reviewPageSchema>
