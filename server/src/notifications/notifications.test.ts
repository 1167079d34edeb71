import { eq } from "drizzle-orm"
import { expect, test } from "vitest"
import { updateUser } from "../accounts/users"
import { newId } from "../platform/database/columns"
import { createClient, createStaff } from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { type NewNotice, notify } from "./notify"
import { deviceTokens, notifications } from "./tables"

const server = useServer()

const tell = (userId: string, notice: Partial<NewNotice> = {}) =>
    notify(server.db, server.context, {
        userId,
        kind: "appointment_confirmed",
        subjectId: newId(),
        ...notice,
    })

const pair = () =>
    Promise.all([
        createClient(server),
        createClient(server, { displayName: "Beto Ruiz" }),
    ])

test("a notice is listed unread, for its owner alone, until it is read", async () => {
    const [ana, beto] = await pair()
    const subjectId = newId()
    await tell(ana.id, { subjectId, actorId: beto.id })
    const { items } = await ok(ana.get("/notifications"))
    expect(items).toMatchObject([
        { subjectId, actorName: "Beto Ruiz", isRead: false },
    ])
    const read = `/notifications/${items[0].id}/read`
    expect((await beto.post(read)).status).toBe(404)
    expect((await ok(beto.get("/notifications"))).items).toEqual([])
    expect(await ok(ana.get("/notifications/unread"))).toEqual({ count: 1 })
    await ok(ana.post(read))
    expect(await ok(ana.get("/notifications/unread"))).toEqual({ count: 0 })
})

test("a failed transaction leaves no notice", async () => {
    const ana = await createClient(server)
    const failing = server.db.transaction(async (tx) => {
        await notify(tx, server.context, {
            userId: ana.id,
            kind: "credential_approved",
            subjectId: newId(),
        })
        throw new Error("undone")
    })
    await expect(failing).rejects.toThrow("undone")
    expect((await ok(ana.get("/notifications"))).items).toEqual([])
})

test("notices of one instant are paged once each, and reading all spares later ones", async () => {
    const ana = await createClient(server)
    for (let n = 0; n < 25; n++) await tell(ana.id)
    const first = await ok(ana.get("/notifications"))
    const rest = await ok(ana.get(`/notifications?cursor=${first.nextCursor}`))
    const ids = [...first.items, ...rest.items].map((item) => item.id)
    expect([ids.length, new Set(ids).size, rest.nextCursor]).toEqual([
        25,
        25,
        null,
    ])
    server.clock.advance(1)
    await tell(ana.id)
    await ok(
        ana.post("/notifications/read", { upTo: first.items[0].createdAt }),
    )
    expect(await ok(ana.get("/notifications/unread"))).toEqual({ count: 1 })
})

test("a verification decision never names the reviewer", async () => {
    const ana = await createClient(server)
    const staff = await createStaff(server)
    await tell(ana.id, { kind: "credential_rejected", actorId: staff.id })
    expect((await ok(ana.get("/notifications"))).items).toMatchObject([
        { actorId: null, actorName: null },
    ])
})

test("a block hides message notices but not an appointment's", async () => {
    const [ana, beto] = await pair()
    await tell(ana.id, { kind: "message", subjectId: beto.id })
    await tell(ana.id, { actorId: beto.id })
    await ok(beto.put(`/blocks/${ana.id}`))
    expect((await ok(ana.get("/notifications"))).items).toMatchObject([
        { kind: "appointment_confirmed", actorName: "Beto Ruiz" },
    ])
    expect(await ok(ana.get("/notifications/unread"))).toEqual({ count: 1 })
})

test("a deleted account reads as a former user, and its own notices are erased", async () => {
    const [ana, beto] = await pair()
    await tell(ana.id, { kind: "appointment_cancelled", actorId: beto.id })
    await tell(ana.id, { kind: "message", subjectId: beto.id })
    await tell(beto.id)
    await updateUser(server.db, beto.id, { status: "deleted" })
    expect((await ok(ana.get("/notifications"))).items).toMatchObject([
        { actorId: null, actorName: "Former user" },
    ])
    await server.db.transaction((tx) =>
        server.context.hooks.run("accountErased", tx, { userId: beto.id }),
    )
    const countOf = (id: string) =>
        server.db.$count(notifications, eq(notifications.userId, id))
    expect([await countOf(ana.id), await countOf(beto.id)]).toEqual([1, 0])
})

test("a device token follows the phone's sign-in and ends with it", async () => {
    const [ana, beto] = await pair()
    const device = { token: "one-phone-token", platform: "android" }
    const owners = async () =>
        (await server.db.select().from(deviceTokens)).map((row) => row.userId)
    await ok(ana.put("/me/device-token", { ...device, token: "earlier-token" }))
    await ok(ana.put("/me/device-token", device))
    expect(await owners()).toEqual([ana.id])
    await ok(beto.put("/me/device-token", device))
    expect(await owners()).toEqual([beto.id])
    await ok(beto.post("/auth/logout"))
    expect(await owners()).toEqual([])
    await ok(ana.put("/me/device-token", device))
    await ok(ana.delete("/me/device-token"))
    expect(await owners()).toEqual([])
})
