import { eq, sql } from "drizzle-orm"
import { describe, expect, onTestFinished, test } from "vitest"
import { sessions } from "../accounts/tables"
import { TEST_DATABASE_URL } from "../testing/databases"
import { createClient } from "../testing/people"
import { ok } from "../testing/requests"
import { openSocket } from "../testing/sockets"
import { useServer } from "../testing/useServer"

describe.runIf(TEST_DATABASE_URL)("two instances on one PostgreSQL", () => {
    const server = useServer()

    async function meetApart() {
        const twin = await server.startTwin()
        onTestFinished(() => twin.stop())
        const [ana, beto] = [
            await createClient(server),
            await createClient(server),
        ]
        const anas = await openSocket(server, ana)
        const betos = await openSocket(twin, beto)
        await Promise.all([anas.settle(), betos.settle()])
        return { ana, beto, anas, betos }
    }

    test("messages, read marks, notices, blocks and sign-out cross over", async () => {
        const { ana, beto, anas, betos } = await meetApart()
        const sent = await anas.say(beto.id, "Hola")
        expect(await betos.next("message:new")).toEqual(sent)
        expect(await betos.next("notification:new")).toMatchObject({
            subjectId: ana.id,
        })
        betos.send("message:read", { conversationId: sent.conversationId })
        expect(await anas.next("message:read")).toMatchObject({ seq: 1 })
        await ok(ana.put(`/blocks/${beto.id}`))
        expect(await betos.next("user:hidden")).toEqual({ userId: ana.id })
        await ok(beto.on(server).post("/auth/logout"))
        expect((await betos.closed).code).toBe(4401)
    })

    test("after the bus drops, sign-ins are checked again and clients catch up", async () => {
        const { beto, anas, betos } = await meetApart()
        // A sign-out whose announcement nobody heard.
        await server.db.delete(sessions).where(eq(sessions.userId, beto.id))
        await server.db
            .execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
            where datname = current_database() and query like 'listen %'`)
        expect(await anas.next("sync")).toEqual({})
        expect((await betos.closed).code).toBe(4401)
    })
})
