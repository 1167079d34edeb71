import { expect, test, vi } from "vitest"
import { createPractice } from "../testing/booking"
import { ok } from "../testing/requests"
import { openSocket } from "../testing/sockets"
import { useServer } from "../testing/useServer"

const server = useServer()
const TIJUANA = "02004"

test("a notice and its mail give the time on the professional's clock", async () => {
    const { professional, client, book } = await createPractice(server, {
        city: TIJUANA,
        start: "22:00",
        end: "23:00",
    })
    const socket = await openSocket(server, professional)
    const { id } = await ok(book(client, "2027-02-09T06:00:00Z"))
    const appointment = {
        localDate: "2027-02-08",
        localTime: "22:00",
        timeZone: "America/Tijuana",
    }
    expect(await socket.next("notification:new")).toMatchObject({ appointment })

    await ok(professional.post(`/appointments/${id}/accept`))
    await ok(client.patch("/me", { language: "en" }))
    expect((await ok(client.get("/notifications"))).items).toMatchObject([
        { appointment },
    ])

    const send = vi.spyOn(server.context.mail!, "send")
    await server.sweep()
    const openings = send.mock.calls.map(([{ text }]) => text.split("\n")[0])
    expect(openings.sort()).toEqual([
        "Carla Cliente te pidió una cita. Lunes, 8 de febrero, 22:00, hora de Tijuana.",
        "Pablo Pérez Luna confirmed your appointment. Monday, February 8, 22:00, Tijuana time.",
    ])
})
