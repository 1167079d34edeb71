import * as z from "zod"
import { displayNameInput } from "../accounts/schemas"
import { lineText, paragraphText } from "../core/fields"
import { complaint } from "../core/issues"
import { foldText } from "../core/text"
import { badgeSchema, VERIFIED_STATES } from "../verification/badges"
import { findSpecialty, professionInput } from "./professions"

export const PROFILE_LIMITS = {
    specialties: 5,
    specialtyLength: 60,
    bioLength: 600,
    trainingEntries: 10,
} as const

/** Our list's spelling where it has one, and each specialty once. */
export function tidySpecialties(texts: string[]): string[] {
    const spelled = texts.map((text) => findSpecialty(text)?.es ?? text)
    const folded = spelled.map(foldText)
    return spelled.filter((_, at) => folded.indexOf(folded[at]!) === at)
}

export const specialtyInput = lineText(
    2,
    PROFILE_LIMITS.specialtyLength,
).refine(
    (text) => /\p{L}/u.test(text),
    complaint({
        es: "Escribe la especialidad con letras.",
        en: "Write the specialty with letters.",
    }),
)

export const trainingInput = z.object({
    degree: lineText(1, 120),
    institution: lineText(1, 120),
    year: z
        .union([z.number(), z.string().trim()])
        .refine(
            (year) => /^(19[4-9]|2[01]\d)\d$/.test(String(year)),
            complaint({
                es: "Escribe el año con cuatro dígitos, como 2015.",
                en: "Write the year with four digits, such as 2015.",
            }),
        )
        .transform(Number),
})
export type TrainingEntry = z.output<typeof trainingInput>

export const profileInput = z.object({
    displayName: displayNameInput,
    profession: professionInput,
    specialties: z
        .array(specialtyInput)
        .max(PROFILE_LIMITS.specialties, { abort: true })
        .overwrite(tidySpecialties)
        .default([]),
    /** A municipality's INEGI code. */
    city: lineText(1, 80),
    bio: paragraphText(0, PROFILE_LIMITS.bioLength).default(""),
    training: z
        .array(trainingInput)
        .max(PROFILE_LIMITS.trainingEntries)
        .default([]),
    /** Left out, the photo stays; null removes it. */
    photoUrl: z.string().max(300).nullish(),
})
export type ProfileInput = z.output<typeof profileInput>

export const listingInput = z.object({ publicWebListed: z.boolean() })

/** Someone shown in a row. A client has no photo, profession or state. */
export const personSchema = z.object({
    userId: z.string(),
    displayName: z.string(),
    photoUrl: z.string().nullable(),
    profession: z.string().nullable(),
    verifiedState: z.enum(VERIFIED_STATES).nullable(),
})
export type PersonSummary = z.infer<typeof personSchema>

export const profileSchema = z.object({
    userId: z.string(),
    displayName: z.string(),
    profession: z.string(),
    specialties: z.array(z.string()),
    city: z.string(),
    /** "Coyoacán, CDMX" */
    cityName: z.string(),
    timeZone: z.string(),
    bio: z.string(),
    photoUrl: z.string().nullable(),
    training: z.array(
        z.object({
            degree: z.string(),
            institution: z.string(),
            year: z.number(),
        }),
    ),
    verifiedState: z.enum(VERIFIED_STATES),
    badges: z.array(badgeSchema),
    ratingAvg: z.number(),
    ratingCount: z.number(),
    slug: z.string(),
    publicWebListed: z.boolean(),
    /** Null unless the profile is both verified and listed. */
    publicUrl: z.string().nullable(),
    /** The public page, or else the profile inside the app. */
    shareUrl: z.string(),
})
export type Profile = z.infer<typeof profileSchema>
