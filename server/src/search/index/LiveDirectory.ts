import { sql } from "drizzle-orm"
import { blockedWith, isVisibleTo } from "../../accounts/visibility"
import { preparedOnce } from "../../platform/database/prepared"
import { only, rowsOf } from "../../platform/database/queries"
import type { Db } from "../../platform/database/types"
import { searchSlots } from "../tables"
import type { Entry } from "./CardShelf"
import { Directory } from "./Directory"

/** Small enough that other requests get their turn during the first load. */
const BATCH_SIZE = 2000

interface Change {
    slot: number
    version: number
    card: Entry | null
}

/** The directory as one viewer may see it. */
export interface View {
    directory: Directory
    hiddenSlots: number[]
}

export const viewerState = preparedOnce((db) =>
    db
        .select({
            version: sql<number>`coalesce(max(version), 0)`,
            hiddenSlots: sql<number[]>`array(
                select (select s.slot from search_slots s where s.user_id = hidden.id)
                from ${blockedWith(sql.placeholder("viewerId"))} hidden(id))`,
        })
        .from(searchSlots)
        .prepare("search_viewer"),
)

/** Keeps a directory current with the database, which stays the source of truth. */
export class LiveDirectory {
    private readonly directory = new Directory()
    private version = 0
    private loading: Promise<void> | undefined

    constructor(private readonly db: Db) {}

    /** The view holds every change that was committed before the call, on any instance. */
    async read<Result>(
        viewerId: string,
        work: (view: View) => Result,
    ): Promise<Result> {
        const state = only(await viewerState(this.db).execute({ viewerId }))
        while (this.version < state.version) await this.catchUp()
        // A blocked client has no slot.
        const hiddenSlots = state.hiddenSlots.filter(Number.isInteger)
        const { directory } = this
        return directory.postings.briefly(() =>
            work({ directory, hiddenSlots }),
        )
    }

    /** Callers at the same time share one load. */
    catchUp(): Promise<void> {
        this.loading ??= this.load().finally(() => (this.loading = undefined))
        return this.loading
    }

    private async load(): Promise<void> {
        if (this.version === 0) {
            const size = sql`select coalesce(max(slot) + 1, 0) as size from search_slots`
            const rows = await rowsOf<{ size: number }>(this.db, size)
            this.directory.reserve(only(rows).size)
        }
        for (let isFull = true; isFull;) {
            const changes = await this.readChanges()
            for (const { slot, version, card } of changes) {
                this.directory.put(slot, card)
                this.version = version
            }
            isFull = changes.length === BATCH_SIZE
        }
    }

    private readChanges(): Promise<Change[]> {
        return rowsOf<Change>(
            this.db,
            sql`select s.slot, s.version, (
                    select json_build_object('userId', p.user_id, 'displayName', u.display_name,
                        'photoUrl', p.photo_url, 'profession', p.profession, 'specialties', p.specialties,
                        'city', p.city, 'verifiedState', p.verified_state, 'badges', p.badges,
                        'ratingAvg', p.rating_avg, 'ratingCount', p.rating_count)
                    from profiles p join users u on u.id = p.user_id
                    where p.user_id = s.user_id and ${isVisibleTo(null, sql`p.user_id`)}
                ) as card
                from search_slots s where s.version > ${this.version}
                order by s.version limit ${BATCH_SIZE}`,
        )
    }
}
