import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { sendMessage } from "./chat/send"
import { at, CONSULTATION, createPractice, MONDAY } from "./testing/booking"
import { sendLicense } from "./testing/credentials"
import { createClient, createProfessional, createStaff } from "./testing/people"
import { publish } from "./testing/posts"
import { countQueries } from "./testing/queries"
import { ok } from "./testing/requests"
import { useServer } from "./testing/useServer"

const server = useServer()

/** The places are a table in memory. */
const WITHOUT_QUERIES = ["/places", "/search/places"]

async function createLists() {
    const { professional, client, service, book } = await createPractice(
        server,
        { end: "20:00" },
    )
    const staff = await createStaff(server)
    const { id } = professional
    const say = (senderId: string) =>
        sendMessage(server.context, senderId, {
            clientId: randomUUID(),
            toUserId: id,
            text: "Hola",
        })
    const act = (targetType: string, targetId: string, action: string) =>
        ok(staff.post("/staff/actions", { targetType, targetId, action }))
    await say(client.id)
    const [conversation] = (await ok(professional.get("/conversations"))).items

    /** Adds a row, about someone new, to every list. */
    async function grow(round: number) {
        server.clock.reset()
        const other = await createProfessional(server, {
            verifiedState: "verified",
            publicWebListed: true,
        })
        const visit = await ok(book(other, at(`${10 + round}:00`)))
        await ok(professional.post(`/appointments/${visit.id}/accept`))
        server.clock.set(at("20:00"))
        await ok(professional.post(`/appointments/${visit.id}/complete`))
        await ok(
            other.post(`/appointments/${visit.id}/review`, {
                stars: 5,
                text: "Muy buena atención.",
            }),
        )
        await ok(professional.post("/services", CONSULTATION))
        await ok(
            professional.put("/me/availability", {
                rules: [
                    { weekday: 1, start: "09:00", end: "20:00" },
                    { weekday: 2, start: "09:00", end: `${10 + round}:00` },
                ],
            }),
        )
        await ok(client.put(`/follows/${other.id}`))
        await publish(professional)
        await publish(other, { surface: "story" })
        const { id: targetId } = await publish(other)
        await ok(
            client.post("/reports", {
                targetType: "post",
                targetId,
                reason: "spam",
            }),
        )
        await say(other.id)
        await say(client.id)
        await ok(sendLicense(professional))
        await ok(sendLicense(await createProfessional(server)))
        await ok(client.put(`/blocks/${(await createClient(server)).id}`))
        await act("profile", (await createClient(server)).id, "suspend")
    }

    const lists = {
        "/": () => client.get("/"),
        "/sitemap.xml": () => client.get("/sitemap.xml"),
        "/appointments": () =>
            professional.get("/appointments?side=professional&list=past"),
        "/blocks": () => client.get("/blocks"),
        "/conversations": () => professional.get("/conversations"),
        "/conversations/{id}/messages": () =>
            client.get(`/conversations/${conversation.id}/messages`),
        "/conversations/with/{userId}/messages": () =>
            client.get(`/conversations/with/${id}/messages`),
        "/credentials": () => professional.get("/credentials"),
        "/feed": () => client.get("/feed"),
        "/me/calendar": () => professional.get(`/me/calendar?date=${MONDAY}`),
        "/notifications": () => professional.get("/notifications"),
        "/professionals/{id}/posts": () =>
            client.get(`/professionals/${id}/posts`),
        "/professionals/{id}/reviews": () =>
            client.get(`/professionals/${id}/reviews`),
        "/professionals/{id}/services": () =>
            client.get(`/professionals/${id}/services`),
        "/professionals/{id}/slots": () =>
            client.get(`/professionals/${id}/slots?serviceId=${service.id}`),
        "/search": () => client.get("/search"),
        "/staff/cases": () => staff.get("/staff/cases"),
        "/staff/cases/{professionalId}": () => staff.get(`/staff/cases/${id}`),
        "/staff/cases/{professionalId}/history": () =>
            staff.get(`/staff/cases/${id}/history`),
        "/staff/reports": () => staff.get("/staff/reports"),
        "/staff/suspensions": () => staff.get("/staff/suspensions"),
        "/stories": () => client.get("/stories"),
    }

    async function measure() {
        const measures = new Map()
        for (const [name, read] of Object.entries(lists)) {
            // The first search after a change also brings the index up to date.
            const { length } = JSON.stringify(await ok(read()))
            measures.set(name, { length, queries: await countQueries(read) })
        }
        return measures
    }
    return { grow, measure }
}

test("no list makes a query for each row", async () => {
    const { grow, measure } = await createLists()
    await grow(0)
    const few = await measure()
    for (const round of [1, 2, 3]) await grow(round)
    for (const [name, many] of await measure()) {
        expect(many.length, name).toBeGreaterThan(few.get(name).length + 100)
        expect(many.queries, name).toBe(few.get(name).queries)
        expect(many.queries, name).toBeGreaterThan(0)
    }

    const { paths } = await ok(server.anonymous.get("/openapi.json"))
    const paged = Object.keys(paths).filter(
        (path) =>
            paths[path].get?.responses[200]?.content?.["application/json"]
                .schema.properties?.items,
    )
    expect(paged.filter((path) => !few.has(path)).sort()).toEqual(
        WITHOUT_QUERIES,
    )
})
