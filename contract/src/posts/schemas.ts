import * as z from "zod"
import { idSchema, lineText, paragraphText } from "../core/fields"
import { complaint, REQUIRED } from "../core/issues"
import { mediaUrlInput } from "../media/schemas"
import { placeSchema } from "../places/schemas"
import { personSchema } from "../profiles/schemas"
import { POST_LIMITS, POST_TYPES, SURFACES } from "./rules"

export const postInput = z
    .object({
        surface: z.enum(SURFACES),
        type: z.enum(POST_TYPES),
        text: paragraphText(0, POST_LIMITS.textLength).nullish(),
        mediaUrl: mediaUrlInput.nullish(),
        /** An uploaded image that stands for a video in lists. */
        posterUrl: mediaUrlInput.nullish(),
        caption: paragraphText(0, POST_LIMITS.captionLength).nullish(),
    })
    .refine(
        ({ type, text }) => type !== "text_card" || text,
        complaint(REQUIRED, ["text"]),
    )
    .refine(
        ({ type, text }) => type === "text_card" || !text,
        complaint(
            {
                es: "Solo las tarjetas llevan texto. Escríbelo en la descripción.",
                en: "Only text cards take text. Write it in the caption.",
            },
            ["text"],
        ),
    )
    .refine(
        ({ type, mediaUrl }) => type === "text_card" || mediaUrl,
        complaint({ es: "Elige un archivo.", en: "Choose a file." }, [
            "mediaUrl",
        ]),
    )
    .refine(
        ({ type, mediaUrl }) => type !== "text_card" || !mediaUrl,
        complaint(
            {
                es: "Una tarjeta de texto no lleva archivo.",
                en: "A text card takes no file.",
            },
            ["mediaUrl"],
        ),
    )
    .refine(
        ({ type, posterUrl }) => type === "video" || !posterUrl,
        complaint(
            {
                es: "Solo los videos llevan portada.",
                en: "Only videos take a poster.",
            },
            ["posterUrl"],
        ),
    )
export type PostInput = z.output<typeof postInput>

/** A removed post has no text, caption or file. */
export const postSchema = z.object({
    id: z.string(),
    authorId: z.string(),
    author: personSchema,
    surface: z.enum(SURFACES),
    type: z.enum(POST_TYPES),
    text: z.string().nullable(),
    caption: z.string().nullable(),
    mediaUrl: z.string().nullable(),
    posterUrl: z.string().nullable(),
    /** Width over height of the image or the poster. */
    aspectRatio: z.number().nullable(),
    bytes: z.number().nullable(),
    durationMs: z.number().nullable(),
    views: z.number(),
    removed: z.boolean(),
    createdAt: z.string(),
    expiresAt: z.string().nullable(),
})
export type Post = z.infer<typeof postSchema>

export const storySchema = postSchema.extend({ isSeen: z.boolean() })
export type Story = z.infer<typeof storySchema>

export const impressionsInput = z.object({
    postIds: z.array(idSchema).max(POST_LIMITS.impressionsAtOnce),
})

export const followSchema = z.object({ isFollowing: z.boolean() })

/** A place id; null clears the choice. */
export const myCityInput = z.object({ city: lineText(1, 80).nullable() })
export const myCitySchema = z.object({ city: placeSchema.nullable() })
