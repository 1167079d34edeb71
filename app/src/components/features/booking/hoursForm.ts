import {
    type AvailabilityRule,
    availabilityInput,
    type AvailabilityInput,
    readTime,
} from "@avalado/contract/booking/availability"
import { toMinutes, toTime } from "@avalado/contract/booking/dates"
import { refuse } from "@avalado/contract/core/issues"
import * as z from "zod"
import type { CheckedForm } from "../../../hooks/useCheckedForm"

export interface HoursValues {
    rules: AvailabilityRule[]
    blockedDates: string[]
    /** Picked and not yet added. Saving blocks it too. */
    newDate: string
}

export type HoursForm = CheckedForm<HoursValues>

export const PAST_DATE = {
    es: "Esa fecha ya pasó.",
    en: "That date has passed.",
}

/** The route's schema, which would drop a past date without a word. */
export function hoursInput(today: string): z.ZodType<AvailabilityInput> {
    const newDate = z
        .string()
        .transform((date, context) =>
            date && date < today ? refuse(context, PAST_DATE) : date,
        )
    return availabilityInput
        .extend({ newDate })
        .transform(({ rules, blockedDates = [], newDate }) => ({
            rules,
            blockedDates: newDate ? [...blockedDates, newDate] : blockedDates,
        }))
}

const MORNING = { start: "09:00", end: "14:00" }
const [BREAK_MIN, WINDOW_MIN, DAY_MIN] = [120, 180, 24 * 60]

/** A day's first hours repeat those added last; later ones follow a break. */
export function suggestHours(
    rules: AvailabilityRule[],
    weekday: number,
): AvailabilityRule[] {
    const last = rules.filter((rule) => rule.weekday === weekday).at(-1)
    if (last) {
        const start = toMinutes(readTime(last.end) ?? MORNING.end) + BREAK_MIN
        if (start >= DAY_MIN) return [{ weekday, start: "", end: "" }]
        const end = Math.min(start + WINDOW_MIN, DAY_MIN)
        return [{ weekday, start: toTime(start), end: toTime(end) }]
    }
    const model = rules.filter((rule) => rule.weekday === rules.at(-1)?.weekday)
    return (model.length > 0 ? model : [MORNING]).map((rule) => ({
        ...rule,
        weekday,
    }))
}
