import { createClient, createProfessional, type Person } from "./people"
import { ok } from "./requests"
import type { TestInstance } from "./server"

/** The Monday after the test clock's start. */
export const MONDAY = "2027-02-08"

/** An instant from a time in Mexico City. */
export const at = (time: string, date = MONDAY) =>
    new Date(`${date}T${time}:00-06:00`).toISOString()

export const CONSULTATION = {
    name: "Consulta",
    priceMxn: 800,
    durationMin: 60,
    format: "in_person",
}

/** A professional who works Mondays 09:00–11:00 with a 60-minute service. */
export async function createPractice(
    server: TestInstance,
    { start = "09:00", end = "11:00", durationMin = 60, city = "09003" } = {},
) {
    const professional = await createProfessional(server, { city })
    const rules = [{ weekday: 1, start, end }]
    await ok(professional.put("/me/availability", { rules, blockedDates: [] }))
    const service = await ok(
        professional.post("/services", { ...CONSULTATION, durationMin }),
    )
    const slots = (viewer: Person, from = MONDAY, to = from) =>
        viewer.get(
            `/professionals/${professional.id}/slots?serviceId=${service.id}&from=${from}&to=${to}`,
        )
    const book = (client: Pick<Person, "post">, startAt: string, more = {}) =>
        client.post("/appointments", {
            serviceId: service.id,
            startAt,
            ...more,
        })
    return {
        professional,
        client: await createClient(server),
        service,
        rules,
        slots,
        book,
        times: async (viewer: Person, date = MONDAY): Promise<string[]> =>
            (await ok(slots(viewer, date))).items.map(
                (slot: { localTime: string }) => slot.localTime,
            ),
        async confirm(client: Person, startAt: string) {
            const { id } = await ok(book(client, startAt))
            return ok(professional.post(`/appointments/${id}/accept`))
        },
    }
}

export const noticeKinds = async (person: Person): Promise<string[]> =>
    (await ok(person.get("/notifications"))).items
        .map((notice: { kind: string }) => notice.kind)
        .sort()
