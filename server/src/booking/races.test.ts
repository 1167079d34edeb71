import { and, eq } from "drizzle-orm"
import { expect, onTestFinished, test } from "vitest"
import { updateUser } from "../accounts/users"
import {
    at,
    CONSULTATION,
    createPractice,
    noticeKinds,
} from "../testing/booking"
import { TEST_DATABASE_URL } from "../testing/databases"
import { createClient } from "../testing/people"
import { ok, type TestResponse } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { isOpen } from "./conditions"
import { appointments } from "./tables"

// The embedded database runs one transaction at a time, so these prove most
// with TEST_DATABASE_URL set.
const server = useServer()
const clients = (count: number) =>
    Promise.all(Array.from({ length: count }, () => createClient(server)))
const statuses = (replies: TestResponse[]) =>
    replies.map(({ status }) => status).sort()

test("Acceptance 5: of 50 clients at one slot, exactly one wins", async () => {
    const { professional, book } = await createPractice(server)
    const twin = TEST_DATABASE_URL ? await server.startTwin() : undefined
    onTestFinished(() => twin?.stop())
    const replies = await Promise.all(
        (await clients(50)).map((client, n) =>
            book(twin && n % 2 ? client.on(twin) : client, at("09:00")),
        ),
    )
    expect(statuses(replies)).toEqual([201, ...Array(49).fill(409)])
    for (const { body } of replies.filter(({ status }) => status === 409)) {
        expect(body.message).toBe("That time is no longer available")
    }
    expect(await noticeKinds(professional)).toEqual(["appointment_requested"])
})

test("different services cannot take overlapping times", async () => {
    const { professional, book } = await createPractice(server)
    const short = await ok(
        professional.post("/services", { ...CONSULTATION, durationMin: 30 }),
    )
    const [a, b] = await clients(2)
    const replies = await Promise.all([
        book(a, at("09:00")),
        book(b, at("09:30"), { serviceId: short.id }),
    ])
    expect(statuses(replies)).toEqual([201, 409])
})

test("a client has at most three unanswered requests with one professional", async () => {
    const { professional, client, book } = await createPractice(server, {
        end: "16:00",
    })
    const replies = await Promise.all(
        [10, 11, 12, 13, 14].map((hour) => book(client, at(`${hour}:00`))),
    )
    expect(statuses(replies)).toEqual([201, 201, 201, 409, 409])
    const { id } = replies.find(({ status }) => status === 201)!.body
    await ok(professional.post(`/appointments/${id}/accept`))
    expect((await book(client, at("15:00"))).status).toBe(201)
})

test("accepting twice at once confirms and notifies once", async () => {
    const { professional, client, book } = await createPractice(server)
    const { id } = await ok(book(client, at("09:00")))
    const accept = () => professional.post(`/appointments/${id}/accept`)
    expect(statuses(await Promise.all([accept(), accept()]))).toEqual([
        200, 409,
    ])
    expect(await noticeKinds(client)).toEqual(["appointment_confirmed"])
})

test("accepting while the client cancels ends cancelled", async () => {
    const { professional, client, book } = await createPractice(server)
    for (let round = 0; round < 10; round += 1) {
        const { id } = await ok(book(client, at("09:00")))
        const calls = [
            () => professional.post(`/appointments/${id}/accept`),
            () => ok(client.post(`/appointments/${id}/cancel`)),
        ]
        await Promise.all((round % 2 ? calls : calls.reverse()).map((f) => f()))
        const { state } = await ok(client.get(`/appointments/${id}`))
        expect(state).toBe("cancelled")
    }
})

test("no booking slips past a suspension", async () => {
    const { professional, book } = await createPractice(server, {
        start: "10:00",
        end: "20:00",
    })
    const userId = professional.id
    const bookings = (await clients(10)).map((client, n) =>
        book(client, at(`${10 + n}:00`)),
    )
    await Promise.race(bookings)
    await server.db.transaction(async (tx) => {
        const status = "suspended"
        await updateUser(tx, userId, { status })
        await server.context.hooks.run("accountClosed", tx, { userId, status })
    })
    await Promise.all(bookings)
    const isLeft = and(eq(appointments.professionalId, userId), isOpen)
    expect(await server.db.$count(appointments, isLeft)).toBe(0)
})
