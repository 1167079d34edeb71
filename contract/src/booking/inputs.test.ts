import fc from "fast-check"
import { expect, test } from "vitest"
import { check } from "../core/issues"
import { availabilityInput, readTime } from "./availability"
import { priceInput } from "./prices"
import { serviceInput } from "./services"

function outcome(...args: Parameters<typeof check>) {
    const result = check(...args)
    if (result.isValid) return result.value
    return Object.entries(result.fields)
        .map(([path, text]) => `${path}: ${text.en}`)
        .join("; ")
}

test.each([
    ["800", 800],
    ["$1,200.50", 1200.5],
    ["1 200", 1200],
    ["1\u00a0200,5", 1200.5],
    ["1,200", 1200],
    ["1.200,50", 1200.5],
    ["800,50", 800.5],
    [" $ 950.00 MXN ", 950],
    ["MX$100,000", 100_000],
    ["500 pesos", 500],
    ["$650.00 M.N.", 650],
    ["0", 0],
    [19.99, 19.99],
])("the price %j is %d", (typed, price) => {
    expect(outcome(priceInput, typed)).toBe(price)
})

test.each([
    ["1.200", /unclear/],
    ["$12.500", /unclear/],
    ["1200.505", /two decimals/],
    [0.001, /two decimals/],
    ["100000.01", /from \$0/],
    ["-5", /from \$0/],
    [-5, /from \$0/],
    ["", /required/],
    [undefined, /required/],
    ["1,20,0", /in pesos/],
    ["0,500", /in pesos/],
    ["80 0", /in pesos/],
    ["800-1000", /in pesos/],
    ["1e3", /in pesos/],
    ["50 USD", /in pesos/],
])("the price %j gets a message", (typed, message) => {
    expect(outcome(priceInput, typed)).toMatch(message)
})

test("every price is read back exactly as the locale writes it", () => {
    const style = { style: "currency", currency: "MXN" } as const
    const formats = ["es-MX", "en-US"].map(
        (locale) => new Intl.NumberFormat(locale, style),
    )
    const property = fc.property(fc.nat(10_000_000), (cents) => {
        const price = cents / 100
        for (const given of [price, ...formats.map((f) => f.format(price))]) {
            expect(outcome(priceInput, given)).toBe(price)
        }
    })
    fc.assert(property, { seed: 5, numRuns: 500 })
})

test.each([0, 10, 50, 60.5, 495])("%d minutes is refused", (durationMin) => {
    const service = { name: "Cita", priceMxn: 0, durationMin, format: "online" }
    expect(outcome(serviceInput, service)).toMatch(/^durationMin:/)
})

test.each([
    ["9", "09:00"],
    ["9:30", "09:30"],
    ["930", "09:30"],
    ["1730", "17:30"],
    ["17.30 hrs", "17:30"],
    ["5:30 p. m.", "17:30"],
    ["12 AM", "00:00"],
    ["24:00", "24:00"],
    ["24:30", undefined],
    ["9:75", undefined],
    ["9:5", undefined],
    ["15 pm", undefined],
    ["", undefined],
])("the time %j is %s", (typed, time) => {
    expect(readTime(typed)).toBe(time)
})

test("a day's windows may touch but not overlap", () => {
    const monday = (...windows: string[]) =>
        outcome(availabilityInput, {
            rules: windows.map((window) => {
                const [start, end] = window.split("-")
                return { weekday: 1, start, end }
            }),
        })
    expect(monday("14-0", "9-14")).toEqual({
        rules: [
            { weekday: 1, start: "09:00", end: "14:00" },
            { weekday: 1, start: "14:00", end: "24:00" },
        ],
    })
    expect(monday("9-14", "13-15")).toMatch(/^rules.1.start: It overlaps/)
    expect(monday("9-5")).toMatch(/^rules.0.end: It must end after/)
    expect(monday("nine-14")).toMatch(/^rules.0.start: Write a time/)
})
