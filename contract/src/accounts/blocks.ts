import * as z from "zod"
import { defineEndpoint } from "../core/endpoint"
import { userIdParams } from "../core/fields"
import { pageOf, pageQuery } from "../core/paging"

export const blockedUserSchema = z.object({
    userId: z.string(),
    displayName: z.string(),
    createdAt: z.string(),
})
export type BlockedUser = z.infer<typeof blockedUserSchema>

export const blockApi = {
    list: defineEndpoint({
        method: "GET",
        path: "/blocks",
        summary: "The people whom the caller has blocked",
        access: "member",
        query: pageQuery,
        response: pageOf(blockedUserSchema),
    }),
    block: defineEndpoint({
        method: "PUT",
        path: "/blocks/:userId",
        summary: "Hide the caller and this person from each other",
        access: "member",
        params: userIdParams,
    }),
    unblock: defineEndpoint({
        method: "DELETE",
        path: "/blocks/:userId",
        summary: "Lift the caller's block",
        access: "member",
        params: userIdParams,
    }),
}
