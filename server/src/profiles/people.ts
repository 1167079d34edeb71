import type { PersonSummary } from "@avalado/contract/profiles/schemas"
import { eq, inArray, sql } from "drizzle-orm"
import { users } from "../accounts/tables"
import type { Db } from "../platform/database/types"
import { profiles } from "./tables"

/** A `PersonSummary`, for a query that joins `users` and left-joins `profiles`. */
export const personColumns = {
    userId: users.id,
    displayName: sql<string>`coalesce(${users.displayName}, '')`,
    photoUrl: profiles.photoUrl,
    profession: profiles.profession,
    verifiedState: profiles.verifiedState,
}

/** By id, in one query. The caller decides who may be seen. */
export async function readPeople(
    db: Db,
    userIds: string[],
): Promise<Map<string, PersonSummary>> {
    const rows = await db
        .select(personColumns)
        .from(users)
        .leftJoin(profiles, eq(profiles.userId, users.id))
        .where(inArray(users.id, userIds))
    return new Map(rows.map((person) => [person.userId, person]))
}
