import { sql } from "drizzle-orm"
import { users } from "../accounts/tables"
import { blockedWith } from "../accounts/visibility"
import type { ReadAlong } from "../platform/http/caller"

/** All that a search needs from the database. */
export interface Viewer {
    /** Of the newest change to any profile. */
    version: number
    hiddenSlots: number[]
}

export const VIEWER: ReadAlong<Viewer> = {
    name: "search_viewer",
    // A blocked client has no slot.
    value: sql`json_build_object(
        'version', (select coalesce(max(version), 0) from search_slots),
        'hiddenSlots', array_remove(array(
            select (select s.slot from search_slots s where s.user_id = hidden.id)
            from ${blockedWith(users.id)} hidden(id)), null))`,
}
