import { randomUUID } from "node:crypto"
import { hashPassword } from "../../accounts/passwords"
import type { UserRow } from "../../accounts/tables"
import { editProfile } from "../credentials"
import { createClient } from "../people"
import { ok } from "../requests"
import type { TestInstance } from "../server"

export const PASSWORD = "una contraseña larga"

/** Made when first asked for, and the same from then on. */
export function lazily<Thing>(make: () => Promise<Thing>) {
    let made: Promise<Thing> | undefined
    return () => (made ??= make())
}

const passwordHash = lazily(() => hashPassword(PASSWORD))
let lastPhone = 5_520_000_000

export function freshAddresses() {
    return { email: `${randomUUID()}@example.test`, phone: `+52${++lastPhone}` }
}

/** Gives a maker of casts: one account of each kind, each created when first needed. */
export function createCasting(server: TestInstance) {
    async function hire(details: Partial<UserRow> = {}) {
        const addresses = freshAddresses()
        const person = await createClient(server, {
            ...addresses,
            passwordHash: await passwordHash(),
            ...details,
        })
        return { ...person, ...addresses }
    }
    async function hireProfessional() {
        const person = await hire()
        await editProfile(person, {})
        return person
    }
    const hireStaff = () => hire({ role: "staff" })
    async function hireSuspended() {
        const person = await hireProfessional()
        const order = {
            targetType: "profile",
            targetId: person.id,
            action: "suspend",
        }
        await ok((await hireStaff()).post("/staff/actions", order))
        return person
    }
    // Closed accounts can change nothing, so every cast shares them.
    const suspended = lazily(hireSuspended)
    const deleted = lazily(async () => {
        const person = await hireProfessional()
        await ok(person.delete("/me"))
        return person
    })
    const beforeTerms = {
        displayName: null,
        birthDate: null,
        termsAcceptedAt: null,
    }
    return () => ({
        nobody: async () => null,
        newcomer: lazily(() => hire(beforeTerms)),
        client: lazily(hire),
        owner: lazily(hireProfessional),
        other: lazily(hireProfessional),
        staff: lazily(hireStaff),
        suspended,
        deleted,
        hireSuspended,
    })
}

export type Cast = ReturnType<ReturnType<typeof createCasting>>
export type Actor = Awaited<ReturnType<Cast["client"]>>
