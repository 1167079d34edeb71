import * as z from "zod"
import { lineText } from "../core/fields"
import { complaint } from "../core/issues"
import type { Localized } from "../core/language"
import { pageOf } from "../core/paging"
import { VERIFIED_STATES } from "../verification/badges"
import { priceInput } from "./prices"

export const SERVICE_FORMATS = ["in_person", "online", "home_visit"] as const
export type ServiceFormat = (typeof SERVICE_FORMATS)[number]

export const FORMAT_NAMES: Record<ServiceFormat, Localized> = {
    in_person: { es: "Presencial", en: "In person" },
    online: { es: "En línea", en: "Online" },
    home_visit: { es: "A domicilio", en: "Home visit" },
}

export const DURATION_MIN = { least: 15, most: 480, step: 15 } as const
export const MOST_SERVICES = 30

export const serviceInput = z.object({
    name: lineText(1, 100),
    priceMxn: priceInput,
    durationMin: z
        .number()
        .min(DURATION_MIN.least)
        .max(DURATION_MIN.most)
        .refine(
            (minutes) => minutes % DURATION_MIN.step === 0,
            complaint({
                es: `La duración va en pasos de ${DURATION_MIN.step} minutos.`,
                en: `The duration goes in steps of ${DURATION_MIN.step} minutes.`,
            }),
        ),
    format: z.enum(SERVICE_FORMATS),
})
export type ServiceInput = z.output<typeof serviceInput>

/** What a client agrees to, and what an appointment keeps. */
export const serviceTermsSchema = z.object({
    priceMxn: z.number(),
    durationMin: z.number(),
    format: z.enum(SERVICE_FORMATS),
})
export type ServiceTerms = z.infer<typeof serviceTermsSchema>

export const serviceSchema = serviceTermsSchema.extend({
    id: z.string(),
    professionalId: z.string(),
    name: z.string(),
    active: z.boolean(),
})
export type Service = z.infer<typeof serviceSchema>

export const catalogSchema = pageOf(serviceSchema).extend({
    /** What Booking shows. Reading the profile for it would count as a view. */
    professional: z.object({
        displayName: z.string(),
        profession: z.string(),
        photoUrl: z.string().nullable(),
        verifiedState: z.enum(VERIFIED_STATES),
    }),
})
export type Catalog = z.infer<typeof catalogSchema>
