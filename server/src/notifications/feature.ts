import { notificationApi } from "@avalado/contract/notifications/endpoints"
import type { Feature } from "../platform/feature"
import { languageOf } from "../platform/http/language"
import { registerDevice, unregisterDevice } from "./devices"
import {
    countUnread,
    eraseNotices,
    listNotices,
    markAllRead,
    markRead,
} from "./inbox"
import { deliverNotices } from "./live"
import { sendNoticeMails } from "./outbox"

export const notificationsFeature: Feature = {
    setUp({ route }, context) {
        const { db, hooks } = context
        route(notificationApi.list, ({ caller, query, request }) =>
            listNotices(db, caller.id, query, languageOf(request)),
        )
        route(notificationApi.unread, async ({ caller }) => ({
            count: await countUnread(db, caller.id),
        }))
        route(notificationApi.markRead, ({ caller, params }) =>
            markRead(db, caller.id, params.id),
        )
        route(notificationApi.markAllRead, ({ caller, body }) =>
            markAllRead(db, caller.id, body.upTo),
        )
        route(notificationApi.registerDevice, ({ caller, body }) =>
            registerDevice(db, caller, body),
        )
        route(notificationApi.unregisterDevice, ({ caller }) =>
            unregisterDevice(db, caller),
        )
        deliverNotices(context)
        hooks.add({
            accountErased: (tx, { userId }) => eraseNotices(tx, userId),
        })
    },
    sweeps: { sendNoticeMails },
}
