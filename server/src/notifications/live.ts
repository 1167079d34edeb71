import type { Context } from "../platform/context"
import { hubOf } from "../realtime/hub"
import { readNotice, toNotice } from "./inbox"
import { noticeStored } from "./notify"

/** Silenced notices are sent too, since the app refreshes its lists by them. */
export function deliverNotices(context: Context): void {
    const hub = hubOf(context)
    context.bus.subscribe(noticeStored, async ({ id, userId }) => {
        if (!hub.has(userId)) return
        const row = await readNotice(context.db, id)
        if (!row) return
        for (const connection of hub.of(userId)) {
            connection.send("notification:new", {
                ...toNotice(row, connection.language),
                isSilent: row.isSilent,
            })
        }
    })
}
