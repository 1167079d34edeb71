import {
    type AvailabilityRule,
    LEAD_TIME_HOURS,
} from "@avalado/contract/booking/availability"
import { datesBetween, weekdayOf } from "@avalado/contract/booking/dates"
import { HOUR_MS, MINUTE_MS } from "../platform/clock"
import { type Span, spanOf } from "./wallClock"

export interface Schedule {
    /** In order, and never overlapping. */
    rules: AvailabilityRule[]
    blockedDates: string[]
    timeZone: string
}

export function hoursOn(schedule: Schedule, date: string): AvailabilityRule[] {
    const weekday = weekdayOf(date)
    return schedule.rules.filter((rule) => rule.weekday === weekday)
}

/** The working hours between two local dates, both included. */
export function expandHours(
    schedule: Schedule,
    from: string,
    to: string,
): Span[] {
    return datesBetween(from, to)
        .filter((date) => !schedule.blockedDates.includes(date))
        .flatMap((date) =>
            hoursOn(schedule, date).map((hours) =>
                spanOf(date, hours, schedule.timeZone),
            ),
        )
}

/** Steps from the start of each window, and drops what does not fit at its end. */
export function cutSlots(windows: Span[], durationMin: number): Span[] {
    const length = durationMin * MINUTE_MS
    const slots: Span[] = []
    for (const { start, end } of windows) {
        for (let at = start; at + length <= end; at += length) {
            slots.push({ start: at, end: at + length })
        }
    }
    return slots
}

export function keepFree(slots: Span[], busy: Span[], now: Date): Span[] {
    const earliest = now.getTime() + LEAD_TIME_HOURS * HOUR_MS
    return slots.filter(
        ({ start, end }) =>
            start >= earliest &&
            !busy.some((taken) => taken.start < end && start < taken.end),
    )
}
