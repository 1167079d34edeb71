import type { Card, SearchResults } from "@avalado/contract/search/schemas"
import type { Badge } from "@avalado/contract/verification/badges"
import { users } from "../../accounts/tables"
import { newId } from "../../platform/database/columns"
import { type ProfileRow, profiles } from "../../profiles/tables"
import { ok, type Requester } from "../../testing/requests"
import type { TestInstance } from "../../testing/server"

export type Listing = Partial<ProfileRow> & { displayName: string }

export function verified(license: Partial<Badge> = {}) {
    const identity: Badge = {
        kind: "identity",
        reviewedAt: "2027-01-15T18:00:00.000Z",
        profession: null,
        licenseNumber: null,
        institution: null,
        specialty: null,
    }
    const badges: Badge[] = [
        identity,
        {
            ...identity,
            kind: "license",
            profession: "medico",
            licenseNumber: "7000001",
            institution: "UNAM",
            ...license,
        },
    ]
    return { verifiedState: "verified" as const, badges }
}

/** Stores professionals in one transaction, and returns their ids. */
export async function list(server: TestInstance, listings: Listing[]) {
    const createdAt = server.clock.now()
    const rows = listings.map((listing) => ({ ...listing, id: newId() }))
    await server.db.transaction(async (tx) => {
        await tx.insert(users).values(
            rows.map(({ id, displayName }) => ({
                id,
                displayName,
                role: "professional" as const,
                isProfessional: true,
                termsAcceptedAt: createdAt,
                createdAt,
            })),
        )
        await tx.insert(profiles).values(
            rows.map((row) => ({
                userId: row.id,
                profession: "psicologo",
                city: "09003",
                slug: row.id,
                createdAt,
                ...row,
            })),
        )
    })
    return rows.map((row) => row.id)
}

export function find(
    viewer: Requester,
    query: Record<string, string>,
): Promise<SearchResults> {
    return ok(viewer.get(`/search?${new URLSearchParams(query)}`))
}

export async function findPages(
    viewer: Requester,
    query: Record<string, string>,
) {
    const pages = [await find(viewer, query)]
    for (let cursor; (cursor = pages.at(-1)!.nextCursor);) {
        pages.push(await find(viewer, { ...query, cursor }))
    }
    return pages
}

export const namesOf = ({ items }: { items: Card[] }) =>
    items.map((card) => card.displayName)
