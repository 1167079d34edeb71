import { sql } from "drizzle-orm"
import { expect, test, vi } from "vitest"
import { announce } from "../booking/notices"
import { lockAppointment } from "../booking/transitions"
import { rowsOf } from "../platform/database/queries"
import { at, createPractice } from "../testing/booking"
import { TEST_DATABASE_URL } from "../testing/databases"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"

const server = useServer()

const WAITING = sql`select 1 from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`

test.skipIf(!TEST_DATABASE_URL)(
    "a deletion waits for an answer to an appointment, and does not deadlock with it",
    async () => {
        const { professional, client, book } = await createPractice(server)
        const { id } = await ok(book(client, at("09:00")))
        const [deletion] = await server.db.transaction(async (tx) => {
            const row = await lockAppointment(tx, professional.id, id)
            const pending = client.delete("/me")
            await vi.waitFor(
                async () =>
                    expect(await rowsOf(server.db, WAITING)).toHaveLength(1),
                10_000,
            )
            await announce(tx, server.context, { ...row, state: "confirmed" })
            return [pending]
        })
        expect((await deletion).status).toBe(204)
    },
)
