import { eq } from "drizzle-orm"
import { beforeEach, expect, onTestFinished, test } from "vitest"
import { type UserRow, users } from "../accounts/tables"
import { HOUR_MS } from "../platform/clock"
import { newId } from "../platform/database/columns"
import type { Mailer } from "../platform/messengers"
import { TEST_DATABASE_URL } from "../testing/databases"
import { createClient } from "../testing/people"
import { useServer } from "../testing/useServer"
import { type NewNotice, notify } from "./notify"
import { sendNoticeMails } from "./outbox"
import { noticeMails } from "./tables"

const server = useServer()
let sent: Parameters<Mailer["send"]>[0][]
const mailer: Mailer = { send: async (mail) => void sent.push(mail) }

beforeEach(() => {
    sent = []
    server.context.mail = mailer
})

async function tell(
    details: Partial<UserRow> = {},
    notice: Partial<NewNotice> = {},
) {
    const { id } = await createClient(server, details)
    await notify(server.db, server.context, {
        userId: id,
        kind: "credential_approved",
        subjectId: newId(),
        ...notice,
    })
}

test("a notice is mailed once, in its reader's language", async () => {
    const actor = await createClient(server, { displayName: "Beto Ruiz" })
    const notice = { kind: "appointment_confirmed", actorId: actor.id } as const
    await tell({ email: "es@example.test" }, notice)
    await server.sweep()
    await tell({ email: "en@example.test", language: "en" }, notice)
    server.clock.advance(HOUR_MS)
    await server.sweep()
    expect(sent).toMatchObject([
        {
            to: "es@example.test",
            subject: "Avalado: Cita confirmada",
            text: expect.stringContaining("Beto Ruiz confirmó tu cita."),
        },
        { to: "en@example.test", subject: "Avalado: Appointment confirmed" },
    ])
})

test("nothing is mailed to an unconfirmed, silenced, closed or phone account, nor for chat", async () => {
    await tell({ emailConfirmedAt: null })
    await tell({ notificationsEnabled: false })
    await tell({ email: null })
    await tell(
        {},
        { kind: "message", subjectId: (await createClient(server)).id },
    )
    await tell({ email: "closed@example.test" })
    await server.db
        .update(users)
        .set({ status: "deleted" })
        .where(eq(users.email, "closed@example.test"))
    await sendNoticeMails(server.context)
    expect(sent).toEqual([])
    expect(await server.db.$count(noticeMails)).toBe(0)
})

test("a mail that fails waits, and goes when the mail server is back", async () => {
    server.context.mail = { send: () => Promise.reject(new Error("refused")) }
    await tell()
    await sendNoticeMails(server.context)
    server.context.mail = mailer
    await sendNoticeMails(server.context)
    expect(sent).toHaveLength(0)
    server.clock.advance(HOUR_MS)
    await sendNoticeMails(server.context)
    expect(sent).toHaveLength(1)
})

test.runIf(TEST_DATABASE_URL)(
    "two instances never both send a mail",
    async () => {
        const twin = await server.startTwin()
        onTestFinished(() => twin.stop())
        twin.context.mail = mailer
        for (let n = 0; n < 45; n++) await tell()
        await Promise.all([server.context, twin.context].map(sendNoticeMails))
        expect(sent).toHaveLength(45)
        expect(new Set(sent.map(({ to }) => to)).size).toBe(45)
    },
)
