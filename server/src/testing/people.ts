import { ACCESS_LIFE_MS, openSession } from "../accounts/sessions"
import { type UserRow, users } from "../accounts/tables"
import { accessTokens } from "../accounts/tokens"
import { newId } from "../platform/database/columns"
import { only } from "../platform/database/queries"
import { type ProfileRow, profiles } from "../profiles/tables"
import { createRequester } from "./requests"
import type { TestInstance } from "./server"

/** A signed-in adult whose access token stays fresh however the clock moves. */
export async function createClient(
    server: TestInstance,
    details: Partial<UserRow> = {},
) {
    const { context } = server
    const id = details.id ?? newId()
    const now = context.clock.now()
    const rows = await context.db
        .insert(users)
        .values({
            id,
            email: `${id}@example.test`,
            displayName: "Carla Cliente",
            birthDate: "1990-05-17",
            termsAcceptedAt: now,
            emailConfirmedAt: now,
            createdAt: now,
            ...details,
        })
        .returning()
    const session = await openSession(context, only(rows))
    const claims = accessTokens.read(context, session.accessToken)
    const token = () => {
        const exp = (context.clock.now().getTime() + ACCESS_LIFE_MS) / 1000
        return accessTokens.sign(context, { ...claims, exp: Math.floor(exp) })
    }
    return {
        id,
        session,
        token,
        ...createRequester(server.url, token),
        /** The same person, calling another instance. */
        on: (other: { url: string }) => createRequester(other.url, token),
    }
}

export type Person = Awaited<ReturnType<typeof createClient>>

export function createStaff(
    server: TestInstance,
    details: Partial<UserRow> = {},
) {
    return createClient(server, {
        role: "staff",
        displayName: "Sara Revisora",
        ...details,
    })
}

/** An unverified psychologist in Coyoacán, unless told otherwise. */
export async function createProfessional(
    server: TestInstance,
    details: Partial<ProfileRow> & { displayName?: string } = {},
) {
    const { displayName = "Pablo Pérez Luna", ...profile } = details
    const person = await createClient(server, {
        displayName,
        role: "professional",
        isProfessional: true,
    })
    await server.db.insert(profiles).values({
        userId: person.id,
        profession: "psicologo",
        city: "09003",
        slug: `perfil-${person.id}`,
        createdAt: server.clock.now(),
        ...profile,
    })
    return person
}
