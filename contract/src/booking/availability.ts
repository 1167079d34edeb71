import * as z from "zod"
import { dateInput, idSchema } from "../core/fields"
import { refuse } from "../core/issues"
import type { Localized } from "../core/language"
import { toTime } from "./dates"

export const LEAD_TIME_HOURS = 2
export const SLOT_DAYS = { usual: 14, most: 31, ahead: 366 } as const
export const MOST_RULES = 70
export const MOST_BLOCKED_DATES = 400

const TYPED_TIME =
    /^(\d{1,2})(?:[:.,h]?([0-5]\d))?(?::00)?(?:([ap])\.?m\.?|h|hrs?\.?)?$/

/** Reads "9", "9:30", "0930" and "5:30 p. m." as well as "09:30". */
export function readTime(typed: string): string | undefined {
    const match = TYPED_TIME.exec(typed.toLowerCase().replace(/\s/g, ""))
    if (!match) return undefined
    const [, hours, minutes = 0, half] = match
    let hour = Number(hours)
    if (half && hour > 12) return undefined
    if (half) hour = (hour % 12) + (half === "p" ? 12 : 0)
    const total = hour * 60 + Number(minutes)
    return total <= 24 * 60 ? toTime(total) : undefined
}

const timeInput = z
    .string()
    .max(20)
    .transform(
        (typed, context) =>
            readTime(typed) ??
            refuse(context, {
                es: "Escribe una hora como 09:00 o 17:30.",
                en: "Write a time such as 09:00 or 17:30.",
            }),
    )

const ruleSchema = z.object({
    weekday: z.number(),
    start: z.string(),
    end: z.string(),
})
export type AvailabilityRule = z.infer<typeof ruleSchema>

const ENDS_TOO_EARLY: Localized = {
    es: "Debe terminar después de empezar. Usa el formato de 24 horas.",
    en: "It must end after it starts. Use the 24-hour clock.",
}
const OVERLAPS: Localized = {
    es: "Se encima con otro horario del mismo día.",
    en: "It overlaps other hours on the same day.",
}

function overlap(a: AvailabilityRule, b: AvailabilityRule): boolean {
    return a.weekday === b.weekday && a.start < b.end && b.start < a.end
}

const ruleInput = z.object({
    weekday: z.int().min(0).max(6),
    start: timeInput,
    // Hours that end at midnight end on their own day.
    end: timeInput.transform((end) => (end === "00:00" ? "24:00" : end)),
})

const rulesInput = z
    .array(ruleInput)
    .max(MOST_RULES)
    .transform((rules, context) => {
        function complain(text: Localized, ...path: PropertyKey[]): void {
            context.addIssue({ code: "custom", params: { text }, path })
        }
        rules.forEach((rule, index) => {
            if (rule.end <= rule.start) complain(ENDS_TOO_EARLY, index, "end")
            else if (rules.slice(0, index).some((a) => overlap(a, rule))) {
                complain(OVERLAPS, index, "start")
            }
        })
        return [...rules].sort(
            (a, b) => a.weekday - b.weekday || (a.start < b.start ? -1 : 1),
        )
    })

export const availabilityInput = z.object({
    rules: rulesInput,
    /** Left out, they stay as they are. */
    blockedDates: z
        .array(dateInput)
        .max(MOST_BLOCKED_DATES)
        .transform((dates) => [...new Set(dates)].sort())
        .optional(),
})
export type AvailabilityInput = z.output<typeof availabilityInput>

export const availabilitySchema = z.object({
    rules: z.array(ruleSchema),
    /** From today on. */
    blockedDates: z.array(z.string()),
    /** The dates with appointments still to come, which blocking does not cancel. */
    bookedDates: z.array(z.object({ date: z.string(), count: z.number() })),
    timeZone: z.string(),
    today: z.string(),
})
export type Availability = z.infer<typeof availabilitySchema>

/** A stretch of time, with what the professional's clock reads at its start. */
export const slotSchema = z.object({
    startAt: z.string(),
    endAt: z.string(),
    localDate: z.string(),
    localTime: z.string(),
    localEndTime: z.string(),
    timeZone: z.string(),
    /** Lets a phone with no zone data tell whether its own clock differs. */
    utcOffsetMin: z.number(),
})
export type Slot = z.infer<typeof slotSchema>

export const slotsQuery = z.object({
    serviceId: idSchema,
    /** The professional's today, unless given. */
    from: dateInput.optional(),
    /** Two weeks in all, unless given. */
    to: dateInput.optional(),
})
export type SlotsQuery = z.output<typeof slotsQuery>

export const slotListSchema = z.object({
    items: z.array(slotSchema),
    nextCursor: z.null(),
    from: z.string(),
    to: z.string(),
    today: z.string(),
    /** The last date that can be booked. */
    lastDate: z.string(),
    timeZone: z.string(),
})
export type SlotList = z.infer<typeof slotListSchema>
