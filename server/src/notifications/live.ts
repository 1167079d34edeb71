import { eq } from "drizzle-orm"
import type { Context } from "../platform/context"
import { hubOf } from "../realtime/hub"
import { readNotices, toNotice } from "./inbox"
import { noticeStored } from "./notify"
import { notifications } from "./tables"

/** Silenced notices are sent too, since the app refreshes its lists by them. */
export function deliverNotices(context: Context): void {
    const hub = hubOf(context)
    context.bus.subscribe(noticeStored, async ({ id, userId }) => {
        if (!hub.has(userId)) return
        const isThis = eq(notifications.id, id)
        const [row] = await readNotices(context.db, userId, isThis, 1)
        if (!row) return
        for (const connection of hub.of(userId)) {
            connection.send("notification:new", {
                ...toNotice(row, connection.language),
                isSilent: row.isSilent,
            })
        }
    })
}
