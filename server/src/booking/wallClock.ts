import type { Slot } from "@avalado/contract/booking/availability"
import { toMinutes } from "@avalado/contract/booking/dates"
import { tzOffset } from "@date-fns/tz"
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../platform/clock"

/** In milliseconds since 1970. The end is not part of it. */
export interface Span {
    start: number
    end: number
}

const MOST_OFFSETS = 20_000
const offsets = new Map<string, number>()

/** Clocks change only on the hour, and asking `Intl` is slow. */
function offsetAt(instant: number, zone: string): number {
    const key = `${zone} ${Math.floor(instant / HOUR_MS)}`
    if (!offsets.has(key)) {
        if (offsets.size >= MOST_OFFSETS) offsets.clear()
        offsets.set(key, tzOffset(zone, new Date(instant)) * MINUTE_MS)
    }
    return offsets.get(key)!
}

/**
 * When the zone's clocks read this time: twice on the night they go back. For
 * a time that they skip, the moment at which they jump, always on the hour.
 */
function instantsOf(date: string, time: string, zone: string): number[] {
    const reading = Date.parse(date) + toMinutes(time) * MINUTE_MS
    const before = offsetAt(reading - DAY_MS, zone)
    const after = offsetAt(reading + DAY_MS, zone)
    if (before === after) return [reading - before]
    const instants = [reading - before, reading - after].filter(
        (instant) => instant + offsetAt(instant, zone) === reading,
    )
    if (instants.length > 0) return instants
    return [reading - (reading % HOUR_MS) - before]
}

/** The narrower reading of a repeated time, so that no part falls outside the hours. */
export function spanOf(
    date: string,
    hours: { start: string; end: string },
    zone: string,
): Span {
    return {
        start: Math.max(...instantsOf(date, hours.start, zone)),
        end: Math.min(...instantsOf(date, hours.end, zone)),
    }
}

export function toSlot({ start, end }: Span, timeZone: string): Slot {
    const offset = offsetAt(start, timeZone)
    const localStart = new Date(start + offset).toISOString()
    const localEnd = new Date(end + offsetAt(end, timeZone)).toISOString()
    return {
        startAt: new Date(start).toISOString(),
        endAt: new Date(end).toISOString(),
        localDate: localStart.slice(0, 10),
        localTime: localStart.slice(11, 16),
        localEndTime: localEnd.slice(11, 16),
        timeZone,
        utcOffsetMin: offset / MINUTE_MS,
    }
}
