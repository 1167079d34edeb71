import { randomUUID } from "node:crypto"
import { idSchema } from "@avalado/contract/core/fields"
import { lt, sql } from "drizzle-orm"
import * as z from "zod"
import { DAY_MS, shifted } from "../platform/clock"
import type { Context } from "../platform/context"
import { rowsOf } from "../platform/database/queries"
import { decodeCursor, encodeCursor, staleCursor } from "../platform/paging"
import { searchTrails } from "./tables"

// A cursor names who has been listed, not a place in the order. A review or an
// approval can move anyone past a place, who would then be repeated or skipped.

const MOST_IN_CURSOR = 120

const cursorSchema = z.tuple([
    idSchema.nullable(),
    z.array(z.int32().min(0)).max(MOST_IN_CURSOR),
])

export interface Trail {
    /** Everyone on the earlier pages. */
    listed: number[]
    /** The cursor that follows a page of these slots. */
    extend(slots: number[]): Promise<string>
}

async function readStored({ db }: Context, id: string): Promise<number[]> {
    const parts = await rowsOf<{ slots: number[]; isFirst: boolean }>(
        db,
        sql`with recursive part as (
                select earlier_id, slots from search_trails where id = ${id}
                union all
                select t.earlier_id, t.slots from search_trails t join part on t.id = part.earlier_id
            ) select slots, earlier_id is null as "isFirst" from part`,
    )
    if (!parts.some(({ isFirst }) => isFirst)) throw staleCursor()
    return parts.flatMap(({ slots }) => slots)
}

export async function readTrail(
    context: Context,
    cursor: string | undefined,
): Promise<Trail> {
    const [earlierId, recent] = cursor
        ? decodeCursor(cursor, cursorSchema)
        : [null, []]
    const stored = earlierId ? await readStored(context, earlierId) : []
    return {
        listed: stored.concat(recent),
        async extend(page) {
            const slots = page.concat(recent)
            if (slots.length <= MOST_IN_CURSOR)
                return encodeCursor([earlierId, slots])
            const id = randomUUID()
            await context.db.insert(searchTrails).values({
                id,
                earlierId,
                slots,
                createdAt: context.clock.now(),
            })
            return encodeCursor([id, []])
        },
    }
}

export async function sweepSearchTrails({ db, clock }: Context): Promise<void> {
    const dayAgo = shifted(clock.now(), -DAY_MS)
    await db.delete(searchTrails).where(lt(searchTrails.createdAt, dayAgo))
}
