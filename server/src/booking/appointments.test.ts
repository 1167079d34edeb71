import { eq } from "drizzle-orm"
import { expect, test } from "vitest"
import { updateUser } from "../accounts/users"
import { newId } from "../platform/database/columns"
import { violates } from "../platform/database/failures"
import { at, createPractice, noticeKinds } from "../testing/booking"
import { createClient, type Person } from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { appointments, schedules, services } from "./tables"

const server = useServer()
const act = (person: Person, id: string, action: string) =>
    person.post(`/appointments/${id}/${action}`)
const read = (person: Person, id: string, language = "en") =>
    ok(person.get(`/appointments/${id}`, { "accept-language": language }))

test("an appointment is closed only by its professional, once it starts", async () => {
    const { professional, client, book } = await createPractice(server)
    const stranger = await createClient(server)
    const { id } = await ok(book(client, at("09:00")))
    const outcome = async (person: Person, action: string) => {
        const { status, body } = await act(person, id, action)
        return `${status} ${body.code ?? body.state}`
    }
    expect((await stranger.get(`/appointments/${id}`)).status).toBe(404)
    expect(await outcome(stranger, "cancel")).toBe("404 not_found")
    expect(await outcome(client, "accept")).toBe("403 professional_only")
    expect(await outcome(professional, "complete")).toBe("409 still_requested")
    expect(await outcome(professional, "accept")).toBe("200 confirmed")
    expect(await outcome(professional, "no-show")).toBe("409 not_started")
    server.clock.set(at("09:00"))
    expect(await outcome(professional, "no-show")).toBe("200 no_show")
    expect(await outcome(client, "cancel")).toBe("409 already_no_show")
})

test("declining or cancelling frees the slot and tells the other side", async () => {
    const { professional, client, book, times } = await createPractice(server)
    const first = await ok(book(client, at("09:00")))
    await ok(act(professional, first.id, "decline"))
    const second = await ok(book(client, at("09:00")))
    expect((await ok(act(client, second.id, "cancel"))).cancelledBy).toBe(
        client.id,
    )
    expect(await times(client)).toEqual(["09:00", "10:00"])
    expect(await noticeKinds(client)).toEqual(["appointment_declined"])
    expect(await noticeKinds(professional)).toEqual([
        "appointment_cancelled",
        "appointment_requested",
        "appointment_requested",
    ])
})

test("an unanswered request is cancelled at its start, swept or not", async () => {
    const { professional, client, book } = await createPractice(server)
    const { id } = await ok(book(client, at("09:00")))
    server.clock.set(at("09:00"))
    const unswept = await read(client, id)
    expect(unswept).toMatchObject({ state: "cancelled", cancelledBy: null })
    expect(await act(professional, id, "accept")).toMatchObject({
        status: 409,
        body: { code: "request_lapsed" },
    })
    await server.sweep()
    await server.sweep()
    expect(await read(client, id)).toEqual(unswept)
    expect(await noticeKinds(client)).toEqual(["appointment_expired"])
})

test("nobody books themselves, and a retry returns the first booking", async () => {
    const { professional, client, service, book } = await createPractice(server)
    expect((await book(professional, at("09:00"))).status).toBe(403)
    const body = { serviceId: service.id, startAt: at("09:00") }
    const send = () =>
        ok(client.post("/appointments", body, { "idempotency-key": "one" }))
    const [first, second] = await Promise.all([send(), send()])
    expect(second).toEqual(first)
    expect(await noticeKinds(professional)).toHaveLength(1)
})

test("the database itself refuses an overlap", async () => {
    const { client, book } = await createPractice(server)
    const { id } = await ok(book(client, at("09:00")))
    const [row] = await server.db
        .select()
        .from(appointments)
        .where(eq(appointments.id, id))
    const overlapping = { ...row, id: newId(), startAt: new Date(at("09:45")) }
    await expect(
        server.db.insert(appointments).values(overlapping),
    ).rejects.toSatisfy((error) => violates(error, "appointments_no_overlap"))
})

test("lists and the calendar sort appointments by where they stand", async () => {
    const { professional, client, book, confirm } = await createPractice(
        server,
        { end: "14:00" },
    )
    const done = await confirm(client, at("09:00"))
    const lapsed = await ok(book(client, at("10:00")))
    const underWay = await confirm(client, at("11:00"))
    const waiting = await ok(book(client, at("12:00")))
    const coming = await confirm(client, at("13:00"))
    server.clock.set(at("11:30"))
    await ok(act(professional, done.id, "complete"))
    const ids = (items: { id: string }[]) => items.map((item) => item.id)
    const list = (person: Person, query: string) =>
        ok(person.get(`/appointments?${query}`))

    const first = await list(client, "limit=2")
    const rest = await list(client, `limit=2&cursor=${first.nextCursor}`)
    expect(ids([...first.items, ...rest.items])).toEqual(
        ids([underWay, waiting, coming]),
    )
    expect(ids((await list(client, "list=past")).items)).toEqual(
        ids([lapsed, done]),
    )
    const pending = await list(professional, "side=professional&list=pending")
    expect(ids(pending.items)).toEqual(ids([underWay, waiting]))
    expect((await list(professional, "")).items).toEqual([])
    const week = await ok(professional.get("/me/calendar"))
    expect(week.pendingCount).toBe(2)
    expect(week.days[0].hours).toEqual([{ start: "09:00", end: "14:00" }])
    expect(ids(week.days[0].appointments)).toEqual(
        ids([done, underWay, waiting, coming]),
    )
})

test.each(["client", "professional"] as const)(
    "a block by the %s stops new bookings and leaves the old one",
    async (side) => {
        const practice = await createPractice(server)
        const { professional, client, book, slots, confirm } = practice
        const { id, isOtherSideVisible } = await confirm(client, at("09:00"))
        expect(isOtherSideVisible).toBe(true)
        const other = side === "client" ? professional : client
        await ok(practice[side].put(`/blocks/${other.id}`))
        const offered = `/professionals/${professional.id}/services`
        expect((await client.get(offered)).status).toBe(404)
        expect((await slots(client)).status).toBe(404)
        expect((await book(client, at("10:00"))).status).toBe(404)
        expect(await ok(act(other, id, "cancel"))).toMatchObject({
            state: "cancelled",
            isOtherSideVisible: false,
        })
        expect(await noticeKinds(practice[side])).toContain(
            "appointment_cancelled",
        )
    },
)

test.each([
    ["professional", "suspended", "Pablo Pérez Luna"],
    ["professional", "deleted", "Usuario anterior"],
    ["client", "deleted", "Usuario anterior"],
] as const)(
    "a %s who is %s loses only future appointments",
    async (side, status, name) => {
        const practice = await createPractice(server)
        const { professional, client, confirm } = practice
        const past = await confirm(client, at("09:00"))
        const future = await confirm(client, at("10:00"))
        const userId = practice[side].id
        const other = side === "client" ? professional : client
        server.clock.set(at("09:30"))
        await server.db.transaction(async (tx) => {
            await updateUser(tx, userId, { status })
            const event = { userId, status }
            await server.context.hooks.run("accountClosed", tx, event)
        })
        expect((await read(other, past.id)).state).toBe("confirmed")
        expect(await read(other, future.id, "es")).toMatchObject({
            state: "cancelled",
            [`${side}Name`]: name,
        })
        expect(await noticeKinds(other)).toContain("appointment_cancelled")
    },
)

test("erasing an account removes its notes, services and hours", async () => {
    const { professional, client, book } = await createPractice(server)
    const { id } = await ok(book(client, at("09:00"), { note: "Privado" }))
    const userId = professional.id
    await server.db.transaction((tx) =>
        server.context.hooks.run("accountErased", tx, { userId }),
    )
    expect(await read(client, id)).toMatchObject({
        note: null,
        serviceName: "Consulta",
    })
    for (const table of [services, schedules]) {
        const isTheirs = eq(table.professionalId, userId)
        expect(await server.db.$count(table, isTheirs)).toBe(0)
    }
})
