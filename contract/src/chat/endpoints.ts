import { defineEndpoint } from "../core/endpoint"
import { idParams, userIdParams } from "../core/fields"
import { pageOf, pageQuery } from "../core/paging"
import { unreadSchema } from "../notifications/schemas"
import { conversationSchema, messageSchema, threadSchema } from "./schemas"

export const chatApi = {
    conversations: defineEndpoint({
        method: "GET",
        path: "/conversations",
        summary: "The caller's conversations, the latest first",
        access: "member",
        query: pageQuery,
        response: pageOf(conversationSchema),
    }),
    unread: defineEndpoint({
        method: "GET",
        path: "/conversations/unread",
        summary: "How many conversations have unread messages, up to 100",
        access: "member",
        response: unreadSchema,
    }),
    thread: defineEndpoint({
        method: "GET",
        path: "/conversations/with/:userId",
        summary: "A person, and the caller's conversation with them if any",
        access: "member",
        params: userIdParams,
        response: threadSchema,
    }),
    threadMessages: defineEndpoint({
        method: "GET",
        path: "/conversations/with/:userId/messages",
        summary: "The messages exchanged with a person, newest first",
        access: "member",
        params: userIdParams,
        query: pageQuery,
        response: pageOf(messageSchema),
    }),
    messages: defineEndpoint({
        method: "GET",
        path: "/conversations/:id/messages",
        summary: "A conversation's messages, newest first",
        access: "member",
        params: idParams,
        query: pageQuery,
        response: pageOf(messageSchema),
    }),
}
