import { reviewApi } from "@avalado/contract/reviews/endpoints"
import { eq } from "drizzle-orm"
import { readerOf } from "../booking/views"
import type { Feature } from "../platform/feature"
import { idempotencyKeyOf } from "../platform/idempotency"
import { listReviews, writeReview } from "./reviews"
import { reviews } from "./tables"

export const reviewsFeature: Feature = {
    setUp(api, context) {
        api.route(reviewApi.write, (call) => {
            const { params, body, request } = call
            const key = idempotencyKeyOf(request)
            return writeReview(context, readerOf(call), params.id, body, key)
        })
        api.route(reviewApi.list, (call) =>
            listReviews(context, readerOf(call), call.params.id, call.query),
        )
        context.hooks.add({
            // Nobody can read them any more, and they may name the person. Those by them stay.
            async accountErased(tx, { userId }) {
                await tx
                    .update(reviews)
                    .set({ text: "", hidden: true })
                    .where(eq(reviews.professionalId, userId))
            },
        })
    },
}
