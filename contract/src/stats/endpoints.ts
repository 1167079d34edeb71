import { defineEndpoint } from "../core/endpoint"
import { statsQuery, statsSchema } from "./schemas"

export const statsApi = {
    read: defineEndpoint({
        method: "GET",
        path: "/me/stats",
        summary: "The caller's views, reach and most-viewed post",
        access: "professional",
        query: statsQuery,
        response: statsSchema,
    }),
}
