import { setImmediate as nextTurn } from "node:timers/promises"
import { sql } from "drizzle-orm"
import { isVisibleTo } from "../../accounts/visibility"
import { only, rowsOf } from "../../platform/database/queries"
import type { Db } from "../../platform/database/types"
import type { Viewer } from "../viewer"
import type { Entry } from "./CardShelf"
import { Directory } from "./Directory"

/** Small enough that other requests get their turn during the first load. */
const BATCH_SIZE = 500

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

/** Keeps a directory current with the database, which stays the source of truth. */
export class LiveDirectory {
    private readonly directory = new Directory()
    private version = 0
    private loading: Promise<void> | undefined

    constructor(private readonly db: Db) {}

    /** The view holds every change up to the viewer's version, from any instance. */
    async read<Result>(
        { version, hiddenSlots }: Viewer,
        work: (view: View) => Result,
    ): Promise<Result> {
        while (this.version < version) await this.catchUp()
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
        let changes = await this.readChanges(this.version)
        while (changes.length === BATCH_SIZE) {
            // The database reads the next batch while this one is indexed.
            const [next] = await Promise.all([
                this.readChanges(changes.at(-1)!.version),
                nextTurn(changes).then((batch) => this.apply(batch)),
            ])
            changes = next
        }
        this.apply(changes)
    }

    private apply(changes: Change[]): void {
        for (const { slot, version, card } of changes) {
            this.directory.put(slot, card)
            this.version = version
        }
    }

    private readChanges(after: number): Promise<Change[]> {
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
                from search_slots s where s.version > ${after}
                order by s.version limit ${BATCH_SIZE}`,
        )
    }
}
