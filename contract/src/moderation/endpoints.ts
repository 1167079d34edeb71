import * as z from "zod"
import { defineEndpoint } from "../core/endpoint"
import { idParams, userIdParams } from "../core/fields"
import { pageOf, pageQuery } from "../core/paging"
import {
    reportGroupSchema,
    reportInput,
    reportSchema,
    STAFF_ACTIONS,
    suspensionSchema,
    targetInput,
} from "./schemas"

export const moderationApi = {
    report: defineEndpoint({
        method: "POST",
        path: "/reports",
        summary: "Report a post, a profile or a review",
        access: "member",
        body: reportInput,
        response: reportSchema,
        status: 201,
    }),
    queue: defineEndpoint({
        method: "GET",
        path: "/staff/reports",
        summary: "Open reports, grouped by target, oldest first",
        access: "staff",
        query: pageQuery,
        response: pageOf(reportGroupSchema),
    }),
    settle: defineEndpoint({
        method: "POST",
        path: "/staff/reports/:id/:action",
        summary: "Settle this report and every other open one on its target",
        access: "staff",
        params: idParams.extend({ action: z.enum(STAFF_ACTIONS) }),
        response: reportSchema,
    }),
    act: defineEndpoint({
        method: "POST",
        path: "/staff/actions",
        summary: "Remove content or suspend its author, reported or not",
        access: "staff",
        body: targetInput.extend({ action: z.enum(["remove", "suspend"]) }),
    }),
    suspensions: defineEndpoint({
        method: "GET",
        path: "/staff/suspensions",
        summary: "Suspended accounts, newest first",
        access: "staff",
        query: pageQuery,
        response: pageOf(suspensionSchema),
    }),
    liftSuspension: defineEndpoint({
        method: "DELETE",
        path: "/staff/suspensions/:userId",
        summary: "Lift a suspension",
        access: "staff",
        params: userIdParams,
    }),
    deleteAccount: defineEndpoint({
        method: "DELETE",
        path: "/me",
        summary: "Delete the caller's account",
        access: "signed_in",
    }),
}
