import { statsApi } from "@avalado/contract/stats/endpoints"
import { STAT_RANGES } from "@avalado/contract/stats/schemas"
import { eq, lt } from "drizzle-orm"
import { localDateOf } from "../platform/clock"
import type { Context } from "../platform/context"
import type { Feature } from "../platform/feature"
import { postImpressions } from "../posts/tables"
import { datesUpTo, readStats } from "./stats"
import { profileViews } from "./tables"

/** Who saw what is kept no longer than the longest range needs. */
async function sweepOldViews({ db, clock }: Context): Promise<void> {
    const firstDay = datesUpTo(clock.now(), Math.max(...STAT_RANGES))[0]!
    await db.delete(profileViews).where(lt(profileViews.day, firstDay))
    await db.delete(postImpressions).where(lt(postImpressions.day, firstDay))
}

export const statsFeature: Feature = {
    setUp({ route }, context) {
        route(statsApi.read, ({ caller, query }) =>
            readStats(context, caller.id, query.days),
        )
        context.hooks.add({
            async profileViewed(tx, view) {
                const at = context.clock.now()
                await tx
                    .insert(profileViews)
                    .values({ ...view, day: localDateOf(at), at })
            },
            async accountErased(tx, { userId }) {
                await tx
                    .delete(profileViews)
                    .where(eq(profileViews.professionalId, userId))
                await tx
                    .update(profileViews)
                    .set({ viewerId: null })
                    .where(eq(profileViews.viewerId, userId))
            },
        })
    },
    sweeps: { sweepOldViews },
}
