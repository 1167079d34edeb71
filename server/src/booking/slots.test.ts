import { expect, test } from "vitest"
import { at, CONSULTATION, createPractice, MONDAY } from "../testing/booking"
import { createClient } from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"

const server = useServer()
const TAKEN = {
    status: 409,
    body: { message: "That time is no longer available" },
}

test("Acceptance 4: a requested slot is gone for the next client", async () => {
    const { client, times, book } = await createPractice(server)
    const second = await createClient(server)
    expect(await times(client)).toEqual(["09:00", "10:00"])
    expect(await book(client, at("09:00"), { note: " Hola " })).toMatchObject({
        status: 201,
        body: { state: "requested", endAt: at("10:00"), note: "Hola" },
    })
    expect(await book(second, at("09:00"))).toMatchObject(TAKEN)
    expect(await times(second)).toEqual(["10:00"])
})

test("the two-hour lead is applied again when booking", async () => {
    const { client, times, book } = await createPractice(server)
    server.clock.set(at("06:59"))
    expect(await times(client)).toEqual(["09:00", "10:00"])
    server.clock.set(at("07:01"))
    expect(await book(client, at("09:00"))).toMatchObject(TAKEN)
    server.clock.set(at("07:00"))
    expect((await book(client, at("09:00"))).status).toBe(201)
})

test.each([
    ["is confirmed", true, ["13:00", "14:00"]],
    ["was never answered", false, ["12:00", "13:00", "14:00"]],
])("09:00–13:00 %s and it is 09:30", async (_, isAccepted, expected) => {
    const practice = await createPractice(server, { end: "15:00" })
    const { professional, client, times, book } = practice
    const long = await ok(
        professional.post("/services", { ...CONSULTATION, durationMin: 240 }),
    )
    const { id } = await ok(book(client, at("09:00"), { serviceId: long.id }))
    if (isAccepted) await ok(professional.post(`/appointments/${id}/accept`))
    server.clock.set(at("09:30"))
    expect(await times(client)).toEqual(expected)
    expect((await book(client, at("12:00"))).status).toBe(
        isAccepted ? 409 : 201,
    )
})

test("a blocked date has no slots, and tells of its appointments", async () => {
    const { professional, client, rules, slots, book } =
        await createPractice(server)
    await ok(book(client, at("10:00")))
    const blockedDates = [MONDAY, "2026-12-25", MONDAY]
    expect(
        await ok(professional.put("/me/availability", { rules, blockedDates })),
    ).toMatchObject({
        blockedDates: [MONDAY],
        bookedDates: [{ date: MONDAY, count: 1 }],
    })
    await ok(professional.put("/me/availability", { rules }))
    expect((await ok(slots(client, MONDAY, "2027-02-15"))).items).toMatchObject(
        [
            { startAt: "2027-02-15T15:00:00.000Z" },
            { startAt: "2027-02-15T16:00:00.000Z" },
        ],
    )
    expect(await book(client, at("09:00"))).toMatchObject(TAKEN)
})

test("hours belong to the professional's zone", async () => {
    const hours = { start: "22:00", end: "23:00" }
    const tijuana = await createPractice(server, { ...hours, city: "02004" })
    const slot = {
        startAt: "2027-02-09T06:00:00.000Z",
        localDate: MONDAY,
        localTime: "22:00",
        timeZone: "America/Tijuana",
        utcOffsetMin: -480,
    }
    expect((await ok(tijuana.slots(tijuana.client))).items).toMatchObject([
        slot,
    ])
    const fromCancun = "2027-02-09T01:00:00-05:00"
    expect(await ok(tijuana.book(tijuana.client, fromCancun))).toMatchObject(
        slot,
    )
    const week = await ok(
        tijuana.professional.get("/me/calendar?date=2027-02-14"),
    )
    expect(week.days[0]).toMatchObject({ date: MONDAY, appointments: [slot] })
})

test("Mexico City keeps no summer time", async () => {
    const { client, slots } = await createPractice(server)
    expect((await ok(slots(client, "2027-07-05"))).items[0]).toMatchObject({
        startAt: "2027-07-05T15:00:00.000Z",
        localTime: "09:00",
    })
})

test.each([
    ["between steps", at("09:30")],
    ["past the window", at("11:00")],
    ["on another weekday", at("09:00", "2027-02-09")],
    ["in the past", at("09:00", "2027-01-25")],
    ["in another century", "1900-01-01T15:00:00Z"],
    ["over a year ahead", at("09:00", "2028-02-07")],
])("a time %s cannot be booked", async (_, startAt) => {
    const { client, book } = await createPractice(server)
    expect(await book(client, startAt)).toMatchObject(TAKEN)
})

test("the range is limited, and two weeks from today unless given", async () => {
    const { professional, client, service, slots } =
        await createPractice(server)
    const path = `/professionals/${professional.id}/slots?serviceId=${service.id}`
    const usual = await ok(client.get(path))
    expect(usual).toMatchObject({ from: "2027-02-01", to: "2027-02-14" })
    expect(usual.items).toHaveLength(4)
    expect((await slots(client, "2027-03-01", "2027-03-31")).status).toBe(200)
    for (const [from, to, field] of [
        ["2027-03-01", "2027-04-01", "to"],
        ["2027-03-02", "2027-03-01", "to"],
        ["2028-03-01", "2028-03-01", "from"],
        ["2027-02-30", "2027-03-01", "from"],
    ]) {
        expect(await slots(client, from, to)).toMatchObject({
            status: 422,
            body: { fields: { [field]: expect.any(String) } },
        })
    }
    const elsewhere = path.replace(professional.id, client.id)
    expect((await client.get(elsewhere)).status).toBe(404)
})

test("services are their owner's, and appointments outlive changes", async () => {
    const { professional, client, service, book, confirm } =
        await createPractice(server)
    const other = (await createPractice(server)).professional
    const path = `/services/${service.id}`
    const booked = await confirm(client, at("09:00"))
    const dearer = { ...CONSULTATION, priceMxn: "$1,200.50", format: "online" }
    expect((await client.post("/services", CONSULTATION)).status).toBe(403)
    expect((await other.put(path, dearer)).status).toBe(404)
    expect((await other.delete(path)).status).toBe(404)
    expect((await ok(professional.put(path, dearer))).priceMxn).toBe(1200.5)
    const stale = await book(client, at("10:00"), { shownTerms: service })
    expect(stale.body.code).toBe("service_changed")

    await ok(professional.delete(path))
    await ok(professional.put("/me/availability", { rules: [] }))
    expect((await book(client, at("10:00"))).status).toBe(404)
    expect(
        await ok(client.get(`/professionals/${professional.id}/services`)),
    ).toMatchObject({
        items: [],
        professional: { verifiedState: "unverified" },
    })
    expect(await ok(professional.get(`/appointments/${booked.id}`))).toEqual(
        booked,
    )
})

test("a professional has at most 30 services", async () => {
    const { professional } = await createPractice(server)
    const replies = await Promise.all(
        Array.from({ length: 31 }, () =>
            professional.post("/services", CONSULTATION),
        ),
    )
    expect(replies.filter(({ status }) => status === 409)).toHaveLength(2)
})
