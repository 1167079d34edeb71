import { expect, test } from "vitest"
import { createClient } from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { updateUser } from "./users"
import { canSee } from "./visibility"

const server = useServer()
const people = (count: number) =>
    Promise.all(Array.from({ length: count }, () => createClient(server)))

test("a block hides both people from each other, and no one else", async () => {
    const [a, b, c] = await people(3)
    const seen = () =>
        Promise.all([
            canSee(server.db, a.id, b.id),
            canSee(server.db, b.id, a.id),
            canSee(server.db, c.id, b.id),
        ])
    await ok(a.put(`/blocks/${b.id}`))
    await ok(b.delete(`/blocks/${a.id}`))
    expect(await seen()).toEqual([false, false, true])
    await ok(a.delete(`/blocks/${b.id}`))
    expect(await seen()).toEqual([true, true, true])
    await updateUser(server.db, b.id, { status: "suspended" })
    expect(await seen()).toEqual([false, true, false])
})

test("the list pages through blocks made at one instant", async () => {
    const [me, ...others] = await people(4)
    for (const other of others) await ok(me.put(`/blocks/${other.id}`))
    const first = await ok(me.get("/blocks?limit=2"))
    const rest = await ok(me.get(`/blocks?limit=2&cursor=${first.nextCursor}`))
    expect(
        [...first.items, ...rest.items].map((row) => row.userId).sort(),
    ).toEqual(others.map((other) => other.id).sort())
    expect(rest.nextCursor).toBeNull()
    expect((await me.get("/blocks?cursor=nonsense")).status).toBe(422)
    expect((await me.put(`/blocks/${me.id}`)).status).toBe(422)
    expect((await me.put("/blocks/nobody")).status).toBe(404)
})
