import * as z from "zod"
import { defineEndpoint } from "../core/endpoint"

export const realtimeApi = {
    lastBlock: defineEndpoint({
        method: "GET",
        path: "/me/last-block",
        summary:
            "When someone was last hidden from the caller, so that a device that was offline can drop its cache",
        access: "member",
        response: z.object({ lastBlockAt: z.string().nullable() }),
    }),
}
