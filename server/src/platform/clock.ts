import { TZDate } from "@date-fns/tz"
import { format } from "date-fns/format"

export interface Clock {
    now(): Date
}

export const systemClock: Clock = { now: () => new Date(Date.now()) }

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export const HOME_ZONE = "America/Mexico_City"

/** The `YYYY-MM-DD` date at an instant. "Today" is Mexico City's unless a zone is given. */
export function localDateOf(instant: Date, zone: string = HOME_ZONE): string {
    return format(new TZDate(instant, zone), "yyyy-MM-dd")
}

/** The `HH:mm` time at an instant. */
export function localTimeOf(instant: Date, zone: string): string {
    return format(new TZDate(instant, zone), "HH:mm")
}

export function shifted(instant: Date, milliseconds: number): Date {
    return new Date(instant.getTime() + milliseconds)
}
