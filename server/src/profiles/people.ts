import { sql } from "drizzle-orm"
import { users } from "../accounts/tables"
import { profiles } from "./tables"

/** A `PersonSummary`, for a query that joins `users` and left-joins `profiles`. */
export const personColumns = {
    userId: users.id,
    displayName: sql<string>`coalesce(${users.displayName}, '')`,
    photoUrl: profiles.photoUrl,
    profession: profiles.profession,
    verifiedState: profiles.verifiedState,
}
