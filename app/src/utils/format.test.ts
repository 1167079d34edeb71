import { createFormat, toDateText } from "./format"

const [es, en] = [createFormat("es"), createFormat("en")]

// jest.config.js sets a zone west of UTC, where a date read as UTC is a day early.
test("a date without a time keeps its day", () => {
    expect(new Date("2027-02-08").getDate()).toBe(7)
    expect(es.date("2027-02-08", "long")).toBe("8 de febrero de 2027")
    expect(en.date("2027-02-08", "weekdayLong")).toBe("Monday, February 8")
    expect(toDateText(new Date("2027-04-01T01:00:00Z"))).toBe("2027-03-31")
})

test("an instant is shown in the device's zone, and a local time as written", () => {
    expect(en.dateTime("2027-02-09T03:30:00.000Z")).toBe("Feb 8, 2027, 21:30")
    expect(en.time("09:00")).toBe("09:00")
})

test("pesos show cents only when there are some", () => {
    expect([es.money(1500), es.money(99.5), en.money(1500)]).toEqual([
        "$1,500",
        "$99.50",
        "MX$1,500",
    ])
})

test("durations are in hours and minutes", () => {
    expect([45, 60, 90].map(es.duration)).toEqual([
        "45 min",
        "1 h",
        "1 h 30 min",
    ])
})
