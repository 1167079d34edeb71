import type { PageQuery } from "@avalado/contract/core/paging"
import { reviewRefusalOf } from "@avalado/contract/reviews/rules"
import type {
    Review,
    ReviewInput,
    ReviewPage,
} from "@avalado/contract/reviews/schemas"
import { and, desc, eq, not, type Placeholder, type SQL } from "drizzle-orm"
import { shownName } from "../accounts/shownName"
import { users } from "../accounts/tables"
import type { NamedAccount, Reader } from "../booking/views"
import { appointments } from "../booking/tables"
import { lockAppointment } from "../booking/transitions"
import type { Context } from "../platform/context"
import { newId } from "../platform/database/columns"
import { given } from "../platform/database/prepared"
import { only } from "../platform/database/queries"
import type { Db } from "../platform/database/types"
import { ApiError } from "../platform/errors"
import { createOnce } from "../platform/idempotency"
import { toPage } from "../platform/paging"
import {
    isOlderThanCursor,
    type Preparable,
    preparedPage,
} from "../platform/preparedPage"
import { readVisibleProfile } from "../profiles/profiles"
import { recomputeRatings } from "./ratings"
import { reviews } from "./tables"

interface AuthoredReview {
    row: typeof reviews.$inferSelect
    author: NamedAccount
}

function selectReviews(
    db: Db,
    where: SQL | undefined,
    limit: number | Placeholder,
): Preparable<AuthoredReview> {
    return db
        .select({
            row: reviews,
            author: { displayName: users.displayName, status: users.status },
        })
        .from(reviews)
        .innerJoin(users, eq(users.id, reviews.clientId))
        .where(where)
        .orderBy(desc(reviews.createdAt), desc(reviews.id))
        .limit(limit)
}

function toReview(
    { row, author }: AuthoredReview,
    { language }: Reader,
): Review {
    return {
        ...row,
        clientId: author.status === "deleted" ? null : row.clientId,
        authorName: shownName(author, language),
        createdAt: row.createdAt.toISOString(),
    }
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
        return toReview(
            only(await selectReviews(tx, eq(reviews.id, id), 1)),
            author,
        )
    })
}

const shownReviews = preparedPage("reviews", (db, count) => {
    const isListed = and(
        eq(reviews.professionalId, given("professionalId")),
        not(reviews.hidden),
        isOlderThanCursor(reviews.createdAt, reviews.id),
    )
    return selectReviews(db, isListed, count)
})

export async function listReviews(
    { db }: Context,
    reader: Reader,
    professionalId: string,
    query: PageQuery,
): Promise<ReviewPage> {
    const { ratingAvg, ratingCount } = await readVisibleProfile(
        db,
        reader.id,
        professionalId,
    )
    const page = toPage(
        await shownReviews(db, { professionalId }, query),
        query.limit,
        ({ row }) => [row.createdAt, row.id],
        (review) => toReview(review, reader),
    )
    return { ...page, ratingAvg, ratingCount }
}
