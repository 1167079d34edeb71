import type { PageQuery } from "@avalado/contract/core/paging"
import { reviewRefusalOf } from "@avalado/contract/reviews/rules"
import type {
    Review,
    ReviewInput,
    ReviewPage,
} from "@avalado/contract/reviews/schemas"
import { and, desc, eq, type SQL } from "drizzle-orm"
import { shownName } from "../accounts/shownName"
import { users } from "../accounts/tables"
import { isVisibleTo } from "../accounts/visibility"
import type { Reader } from "../booking/views"
import { appointments } from "../booking/tables"
import { lockAppointment } from "../booking/transitions"
import type { Context } from "../platform/context"
import { newId } from "../platform/database/columns"
import { only } from "../platform/database/queries"
import type { Db } from "../platform/database/types"
import { ApiError, found } from "../platform/errors"
import { createOnce } from "../platform/idempotency"
import { pastCursor, toPage } from "../platform/paging"
import { profiles } from "../profiles/tables"
import { recomputeRatings } from "./ratings"
import { reviews } from "./tables"

async function selectReviews(
    db: Db,
    { language }: Reader,
    where: SQL | undefined,
    limit: number,
): Promise<Review[]> {
    const rows = await db
        .select({
            row: reviews,
            author: { displayName: users.displayName, status: users.status },
        })
        .from(reviews)
        .innerJoin(users, eq(users.id, reviews.clientId))
        .where(where)
        .orderBy(desc(reviews.createdAt), desc(reviews.id))
        .limit(limit)
    return rows.map(({ row, author }) => ({
        ...row,
        clientId: author.status === "deleted" ? null : row.clientId,
        authorName: shownName(author, language),
        createdAt: row.createdAt.toISOString(),
    }))
}

export function writeReview(
    { db, clock }: Context,
    author: Reader,
    appointmentId: string,
    input: ReviewInput,
    key?: string,
): Promise<Review> {
    const now = clock.now()
    async function insertReview(tx: Db): Promise<string> {
        const appointment = await lockAppointment(tx, author.id, appointmentId)
        const refusal = reviewRefusalOf(appointment)
        if (refusal) throw new ApiError(refusal)
        const { clientId, professionalId } = appointment
        const id = newId()
        await tx.insert(reviews).values({
            ...input,
            id,
            appointmentId,
            clientId,
            professionalId,
            createdAt: now,
        })
        await tx
            .update(appointments)
            .set({ reviewId: id })
            .where(eq(appointments.id, appointmentId))
        await recomputeRatings(tx, [professionalId])
        return id
    }
    return db.transaction(async (tx) => {
        const once = { userId: author.id, key, now }
        const id = await createOnce(tx, once, () => insertReview(tx))
        return only(await selectReviews(tx, author, eq(reviews.id, id), 1))
    })
}

export async function listReviews(
    { db }: Context,
    reader: Reader,
    professionalId: string,
    { cursor, limit }: PageQuery,
): Promise<ReviewPage> {
    const { userId, ratingAvg, ratingCount } = profiles
    const [rating] = await db
        .select({ ratingAvg, ratingCount })
        .from(profiles)
        .where(and(eq(userId, professionalId), isVisibleTo(reader.id, userId)))
    const summary = found(rating)
    const isListed = and(
        eq(reviews.professionalId, professionalId),
        eq(reviews.hidden, false),
        pastCursor(cursor, [reviews.createdAt, reviews.id], "newest_first"),
    )
    const page = toPage(
        await selectReviews(db, reader, isListed, limit + 1),
        limit,
        (review) => [new Date(review.createdAt), review.id],
        (review) => review,
    )
    return { ...page, ...summary }
}
