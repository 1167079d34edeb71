import { profileInput } from "@avalado/contract/profiles/schemas"
import { eq } from "drizzle-orm"
import { afterEach, beforeEach, expect, test, vi } from "vitest"
import { users } from "../accounts/tables"
import { noticeMails, notifications } from "../notifications/tables"
import { profiles } from "../profiles/tables"
import { startTestServer, type TestServer } from "../testing/server"
import { seedDemo } from "./seed"

let server: TestServer
beforeEach(async () => {
    server = await startTestServer()
})
afterEach(() => server.stop())

const signIn = (email: string) =>
    server.anonymous.post("/auth/login", { email, password: "avalado-demo" })

test("a seed that fails leaves nothing, and the next start seeds once", async () => {
    // The first file is written after the accounts.
    vi.spyOn(server.context.storage, "put").mockRejectedValueOnce(
        new Error("disk full"),
    )
    await expect(seedDemo(server.context, { isEmpty: false })).rejects.toThrow(
        "disk full",
    )
    expect(await server.db.$count(users)).toBe(0)

    await Promise.all(
        [1, 2].map(() => seedDemo(server.context, { isEmpty: false })),
    )
    const rows = await server.db
        .select()
        .from(profiles)
        .innerJoin(users, eq(users.id, profiles.userId))
    expect(rows).toHaveLength(2001)
    for (const row of rows) {
        const profile = { ...row.profiles, displayName: row.users.displayName }
        expect(profile).toMatchObject(profileInput.parse(profile))
        expect(profile.bio).toContain("Perfil ficticio")
    }
    expect((await signIn("cliente@demo.test")).body.user.role).toBe("client")
    expect((await signIn("profesional@demo.test")).body.user.role).toBe(
        "professional",
    )
    expect((await signIn("staff@demo.test")).body.user.role).toBe("staff")

    expect(await server.db.$count(noticeMails)).toBe(0)
    const approvals = eq(notifications.kind, "credential_approved")
    expect(await server.db.$count(notifications, approvals)).toBe(3)
}, 120_000)

test("an empty demo holds only the staff account, and stays empty", async () => {
    await seedDemo(server.context, { isEmpty: true })
    await seedDemo(server.context, { isEmpty: false })
    expect(await server.db.$count(users)).toBe(1)
    expect((await signIn("staff@demo.test")).body.user.role).toBe("staff")
})
