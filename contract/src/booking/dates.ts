// Calendar dates are `YYYY-MM-DD` and times of day `HH:mm`. Arithmetic on them
// goes through UTC, so that the device's own zone never matters.

const DAY_MS = 86_400_000

export function shiftDate(date: string, days: number): string {
    return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10)
}

export function daysBetween(from: string, to: string): number {
    return (Date.parse(to) - Date.parse(from)) / DAY_MS
}

/** Both ends included. */
export function datesBetween(from: string, to: string): string[] {
    const length = daysBetween(from, to) + 1
    return Array.from({ length }, (_, days) => shiftDate(from, days))
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
    return new Date(date).getUTCDay()
}

export function mondayOf(date: string): string {
    return shiftDate(date, -((weekdayOf(date) + 6) % 7))
}

export function toMinutes(time: string): number {
    return Number(time.slice(0, 2)) * 60 + Number(time.slice(3))
}

export function toTime(minutes: number): string {
    return [Math.floor(minutes / 60), minutes % 60]
        .map((part) => String(part).padStart(2, "0"))
        .join(":")
}
