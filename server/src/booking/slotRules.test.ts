import { shiftDate, toTime } from "@avalado/contract/booking/dates"
import fc from "fast-check"
import { expect, test } from "vitest"
import { MUNICIPALITIES } from "../places/places"
import { cutSlots, expandHours, keepFree } from "./slotRules"
import { toSlot } from "./wallClock"

const MINUTE = 60_000
const ZONES = [...new Set(MUNICIPALITIES.map((place) => place.timeZone))]
const [FORWARD, BACK] = ["2027-03-14", "2027-11-07"]

function sundaySlots(date: string, start: string, end: string) {
    const timeZone = "America/Tijuana"
    const rules = [{ weekday: 0, start, end }]
    const hours = expandHours({ rules, blockedDates: [], timeZone }, date, date)
    return cutSlots(hours, 60)
        .map((span) => toSlot(span, timeZone))
        .map((slot) => `${slot.localTime}=${slot.startAt.slice(11, 16)}Z`)
        .join(" ")
}

test.each([
    ["2027-03-07", "09:00", "11:00", "09:00=17:00Z 10:00=18:00Z"],
    [FORWARD, "09:00", "11:00", "09:00=16:00Z 10:00=17:00Z"],
    [FORWARD, "01:00", "04:00", "01:00=09:00Z 03:00=10:00Z"],
    [FORWARD, "02:30", "04:00", "03:00=10:00Z"],
    [FORWARD, "02:00", "03:00", ""],
    [BACK, "00:00", "02:00", "00:00=07:00Z 01:00=08:00Z 01:00=09:00Z"],
    [BACK, "09:00", "10:30", "09:00=17:00Z"],
    [BACK, "22:00", "24:00", "22:00=06:00Z 23:00=07:00Z"],
])("Tijuana on %s from %s to %s", (date, start, end, expected) => {
    expect(sundaySlots(date, start, end)).toBe(expected)
})

// Up to three windows a day, many of them around the hour when clocks change.
const edges = fc.uniqueArray(
    fc.oneof(fc.integer({ min: 0, max: 48 }), fc.integer({ min: 0, max: 288 })),
    { minLength: 6, maxLength: 6 },
)
const week = fc.array(edges, { minLength: 7, maxLength: 7 }).map((days) =>
    days.flatMap((day, weekday) => {
        const times = day.map((fives) => toTime(fives * 5)).sort()
        return [0, 2, 4].map((n) => ({
            weekday,
            start: times[n],
            end: times[n + 1],
        }))
    }),
)
const quarters = (most: number) => fc.integer({ min: 1, max: most })

test.each(ZONES)("slots keep every rule in %s", (timeZone) => {
    // Intl reads the clocks here, apart from the code under test.
    const clock = new Intl.DateTimeFormat("sv-SE", {
        timeZone,
        dateStyle: "short",
        timeStyle: "short",
    })
    let offered = 0
    const property = fc.property(
        week,
        fc.constantFrom(FORWARD, BACK, "2027-04-04", "2027-10-31"),
        fc.oneof(quarters(4), quarters(32)),
        fc.array(fc.tuple(quarters(400), quarters(32)), { maxLength: 4 }),
        fc.nat(2 * 24 * 60),
        fc.subarray([-1, 0, 1], { maxLength: 1 }),
        (rules, sunday, length, taken, minutesIn, blocked) => {
            const [from, to] = [shiftDate(sunday, -1), shiftDate(sunday, 1)]
            const origin = Date.parse(from)
            const now = origin + minutesIn * MINUTE
            const blockedDates = blocked.map((days) => shiftDate(sunday, days))
            const busy = taken.map(([start, size]) => ({
                start: origin + start * 15 * MINUTE,
                end: origin + (start + size) * 15 * MINUTE,
            }))
            const schedule = { rules, blockedDates, timeZone }
            const all = cutSlots(expandHours(schedule, from, to), length * 15)
            let previousEnd = now + 120 * MINUTE
            for (const { start, end } of keepFree(all, busy, new Date(now))) {
                const [date, time] = clock.format(start).split(" ")
                const [lastDate, lastTime] = clock.format(end - 1).split(" ")
                const slot = toSlot({ start, end }, timeZone)
                const checks = {
                    isAfterLeadAndPrevious: start >= previousEnd,
                    hasItsLength: end - start === length * 15 * MINUTE,
                    isInRange: date >= from && date <= to && lastDate === date,
                    isNotBlocked: !blockedDates.includes(date),
                    isFree: busy.every((b) => b.end <= start || end <= b.start),
                    isNamed: slot.localDate === date && slot.localTime === time,
                    isInWindow: rules.some(
                        (rule) =>
                            rule.weekday === new Date(date).getUTCDay() &&
                            [time, lastTime].every(
                                (t) => rule.start <= t && t < rule.end,
                            ),
                    ),
                }
                expect(Object.entries(checks).filter(([, ok]) => !ok)).toEqual(
                    [],
                )
                previousEnd = end
                offered += 1
            }
        },
    )
    fc.assert(property, { seed: 5, numRuns: 60 })
    expect(offered).toBeGreaterThan(300)
})
