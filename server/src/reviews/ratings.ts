import { eq, inArray, type SQL, sql } from "drizzle-orm"
import type { Db } from "../platform/database/types"
import { found } from "../platform/errors"
import { profiles } from "../profiles/tables"
import { reviews } from "./tables"

function overShownReviews(aggregate: SQL): SQL {
    return sql`(select ${aggregate} from reviews shown
        where shown.professional_id = profiles.user_id and not shown.hidden)`
}

/** Derives the ratings again from the reviews. Call it after changing any. */
export async function recomputeRatings(
    tx: Db,
    professionalIds: string[],
): Promise<void> {
    const isTheirs = inArray(profiles.userId, professionalIds)
    // Wait in a statement of its own: only a later one sees the review that
    // the previous holder of the lock has committed.
    await tx
        .select({ userId: profiles.userId })
        .from(profiles)
        .where(isTheirs)
        .for("no key update")
    await tx
        .update(profiles)
        .set({
            ratingAvg: overShownReviews(sql`coalesce(avg(shown.stars), 0)`),
            ratingCount: overShownReviews(sql`count(*)`),
        })
        .where(isTheirs)
}

/** Takes a review out of the list and the rating. Doing it twice is harmless. */
export async function hideReview(tx: Db, id: string): Promise<void> {
    const [review] = await tx
        .update(reviews)
        .set({ hidden: true })
        .where(eq(reviews.id, id))
        .returning({ professionalId: reviews.professionalId })
    await recomputeRatings(tx, [found(review).professionalId])
}
