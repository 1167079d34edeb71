import * as z from "zod"
import { defineEndpoint } from "../core/endpoint"
import { idParams, instantInput } from "../core/fields"
import { pageOf, pageQuery } from "../core/paging"
import { deviceTokenInput, noticeSchema, unreadSchema } from "./schemas"

export const notificationApi = {
    list: defineEndpoint({
        method: "GET",
        path: "/notifications",
        summary: "The caller's notifications, newest first",
        access: "member",
        query: pageQuery,
        response: pageOf(noticeSchema),
    }),
    unread: defineEndpoint({
        method: "GET",
        path: "/notifications/unread",
        summary: "How many notifications are unread, up to 100",
        access: "member",
        response: unreadSchema,
    }),
    markRead: defineEndpoint({
        method: "POST",
        path: "/notifications/:id/read",
        summary: "Mark one notification as read",
        access: "member",
        params: idParams,
    }),
    markAllRead: defineEndpoint({
        method: "POST",
        path: "/notifications/read",
        summary: "Mark all notifications as read, or those up to an instant",
        access: "member",
        body: z.object({ upTo: instantInput.optional() }),
    }),
    registerDevice: defineEndpoint({
        method: "PUT",
        path: "/me/device-token",
        summary: "Record this sign-in's push token",
        access: "member",
        body: deviceTokenInput,
    }),
    unregisterDevice: defineEndpoint({
        method: "DELETE",
        path: "/me/device-token",
        summary: "Forget this sign-in's push token",
        access: "member",
    }),
}
