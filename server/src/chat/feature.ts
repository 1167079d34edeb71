import { chatApi } from "@avalado/contract/chat/endpoints"
import { readInput, sendInput } from "@avalado/contract/chat/schemas"
import type { Feature } from "../platform/feature"
import { hubOf } from "../realtime/hub"
import {
    countUnreadConversations,
    eraseConversations,
    listConversations,
    readThread,
} from "./conversations"
import { deliverChats } from "./live"
import { listMessages, requireMember, toMessage } from "./messages"
import { markConversationRead } from "./read"
import { sendMessage } from "./send"

export const chatFeature: Feature = {
    setUp({ route }, context) {
        const { db, hooks } = context
        route(chatApi.conversations, ({ caller, query }) =>
            listConversations(context, caller.id, query),
        )
        route(chatApi.unread, async ({ caller }) => ({
            count: await countUnreadConversations(db, caller.id),
        }))
        route(chatApi.thread, ({ caller, params }) =>
            readThread(context, caller.id, params.userId),
        )
        route(chatApi.threadMessages, async ({ caller, params, query }) => {
            const { conversation } = await readThread(
                context,
                caller.id,
                params.userId,
            )
            if (!conversation) return { items: [], nextCursor: null }
            return listMessages(context, conversation.id, query)
        })
        route(chatApi.messages, async ({ caller, params, query }) => {
            await requireMember(db, caller.id, params.id)
            return listMessages(context, params.id, query)
        })

        const hub = hubOf(context)
        hub.accept("message:send", sendInput, async (from, input) => {
            const repeated = await sendMessage(context, from.caller.id, input)
            if (repeated) from.send("message:new", toMessage(context, repeated))
        })
        hub.accept("message:read", readInput, (from, input) =>
            markConversationRead(db, from.caller.id, input),
        )
        deliverChats(context)

        hooks.add({
            accountErased: (tx, { userId }) => eraseConversations(tx, userId),
        })
    },
}
