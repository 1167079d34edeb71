import { defineEndpoint } from "../core/endpoint"
import { idParams } from "../core/fields"
import { pageQuery } from "../core/paging"
import { reviewInput, reviewPageSchema, reviewSchema } from "./schemas"

export const reviewApi = {
    write: defineEndpoint({
        method: "POST",
        path: "/appointments/:id/review",
        summary: "Review a completed appointment, once, as its client",
        access: "member",
        params: idParams,
        body: reviewInput,
        response: reviewSchema,
        status: 201,
    }),
    list: defineEndpoint({
        method: "GET",
        path: "/professionals/:id/reviews",
        summary: "A professional's reviews, newest first, and their average",
        access: "member",
        params: idParams,
        query: pageQuery,
        response: reviewPageSchema,
    }),
}
