import { beforeEach, expect, test } from "vitest"
import { updateUser } from "../accounts/users"
import { HOUR_MS, MINUTE_MS } from "../platform/clock"
import { deskOf, sendIdentity, sendLicense } from "../testing/credentials"
import { createProfessional, createStaff, type Person } from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { cases, credentials } from "./tables"

const server = useServer()
beforeEach(async () => {
    await server.db.delete(cases)
    await server.db.delete(credentials)
})

async function applicant(displayName: string, profession = "psicologo") {
    const person = await createProfessional(server, { displayName, profession })
    const identity = await ok(sendIdentity(person))
    server.clock.advance(HOUR_MS)
    return { ...person, identity }
}

async function namesIn(staff: Person, query = "") {
    const { items } = await ok(staff.get(`/staff/cases?${query}`))
    return items.map((item: { displayName: string }) => item.displayName)
}

test("one case per professional, oldest first, with filters, search and figures", async () => {
    const staff = await createStaff(server)
    const desk = deskOf(staff)
    const ana = await applicant("Ana Muñoz")
    const beto = await applicant("Beto Ruiz", "abogado")
    const caro = await applicant("Caro Díaz")
    const license = await ok(sendLicense(ana, { licenseNumber: "0998877" }))
    expect(await namesIn(staff)).toEqual([
        "Ana Muñoz",
        "Beto Ruiz",
        "Caro Díaz",
    ])
    const { nextCursor } = await ok(staff.get("/staff/cases?limit=2"))
    expect(await namesIn(staff, `cursor=${nextCursor}`)).toEqual(["Caro Díaz"])
    expect(await namesIn(staff, "kind=license")).toEqual(["Ana Muñoz"])
    expect(await namesIn(staff, "profession=abogado")).toEqual(["Beto Ruiz"])

    await ok(desk.approve(ana.identity))
    await ok(desk.record(license))
    await ok(desk.approve(license))
    await ok(desk.reject(beto.identity))
    expect(await namesIn(staff)).toEqual(["Caro Díaz"])
    expect(await namesIn(staff, "mine=true")).toEqual([])
    expect(await namesIn(staff, "mine=true&state=rejected")).toEqual([
        "Beto Ruiz",
    ])
    for (const query of [
        "q=MUNOZ ana",
        "q=Dra. Ana",
        "q=998-877",
        "state=verified&kind=license",
    ]) {
        expect(await namesIn(staff, query)).toEqual(["Ana Muñoz"])
    }
    expect(await namesIn(staff, "q=%25")).toEqual([])
    expect(await ok(staff.get("/staff/queue"))).toEqual({
        waiting: 1,
        oldestSince: caro.identity.submittedAt,
        medianDecisionMs: 2 * HOUR_MS,
    })
    expect((await ana.get("/staff/cases")).status).toBe(403)
})

test("a claim keeps a second reviewer out for ten minutes after its last renewal", async () => {
    const [first, second] = [
        await createStaff(server, { displayName: "Primera" }),
        await createStaff(server),
    ]
    const person = await applicant("Ana Muñoz")
    const claim = `/staff/cases/${person.id}/claim`
    await ok(first.post(claim))
    server.clock.advance(9 * MINUTE_MS)
    await ok(first.post(claim))
    server.clock.advance(10 * MINUTE_MS - 1)
    await ok(second.delete(claim))
    const desk = deskOf(second)
    expect((await desk.open(person.id)).claim.reviewerName).toBe("Primera")
    expect((await desk.approve(person.identity)).body.code).toBe("case_claimed")
    server.clock.advance(1)
    await ok(desk.approve(person.identity))
    expect((await first.post(claim)).status).toBe(409)
    await ok(second.delete(claim))
    await ok(first.post(claim))
})

test("the next case skips what is claimed, postponed or without an ID", async () => {
    const [staff, colleague] = [
        await createStaff(server),
        await createStaff(server),
    ]
    await ok(
        sendLicense(
            await createProfessional(server, { displayName: "Sin INE" }),
        ),
    )
    const [ana, beto, caro] = [
        await applicant("Ana"),
        await applicant("Beto"),
        await applicant("Caro"),
    ]
    const next = async (who: Person, ...skipped: string[]) =>
        (await ok(who.post("/staff/queue/next", { skipped }))).professionalId
    expect(await next(colleague)).toBe(ana.id)
    expect(await next(staff)).toBe(beto.id)
    await ok(staff.post(`/staff/cases/${beto.id}/postpone`))
    expect(await namesIn(staff, "state=postponed")).toEqual(["Beto"])
    expect(await namesIn(staff, "state=ready")).toEqual(["Ana", "Caro"])
    expect(await next(staff)).toBe(caro.id)
    expect(await next(staff, caro.id)).toBeNull()
    server.clock.advance(HOUR_MS)
    expect(await next(staff, ana.id)).toBe(beto.id)
    expect(await next(staff, ana.id, beto.id)).toBe(caro.id)
})

test("a closed account leaves the queue, and any professional's case opens", async () => {
    const staff = await createStaff(server)
    const desk = deskOf(staff)
    const [ana, beto] = [await applicant("Ana"), await applicant("Beto")]
    await updateUser(server.db, ana.id, { status: "suspended" })
    await updateUser(server.db, beto.id, { status: "deleted" })
    expect(await namesIn(staff)).toEqual([])
    expect(await ok(staff.get("/staff/queue"))).toMatchObject({
        waiting: 0,
        oldestSince: null,
    })
    expect((await desk.approve(ana.identity)).body.code).toBe(
        "applicant_suspended",
    )
    expect((await staff.get(`/staff/cases/${beto.id}`)).status).toBe(404)
    await updateUser(server.db, ana.id, { status: "active" })
    expect(await namesIn(staff)).toEqual(["Ana"])
    const newcomer = await createProfessional(server)
    expect(await desk.open(newcomer.id)).toMatchObject({
        version: 0,
        credentials: [],
    })
})
