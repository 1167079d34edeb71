import type { DeviceTokenInput } from "@avalado/contract/notifications/schemas"
import { eq } from "drizzle-orm"
import { lockName } from "../platform/database/queries"
import type { Db } from "../platform/database/types"
import type { Caller } from "../platform/http/caller"
import { deviceTokens } from "./tables"

export async function unregisterDevice(db: Db, caller: Caller): Promise<void> {
    await db
        .delete(deviceTokens)
        .where(eq(deviceTokens.sessionId, caller.sessionId))
}

/** A phone that changes hands takes its token away from the earlier account. */
export async function registerDevice(
    db: Db,
    caller: Caller,
    device: DeviceTokenInput,
): Promise<void> {
    const owner = { sessionId: caller.sessionId, userId: caller.id }
    await db.transaction(async (tx) => {
        await lockName(tx, `device:${caller.sessionId}`)
        await unregisterDevice(tx, caller)
        await tx
            .insert(deviceTokens)
            .values({ ...owner, ...device })
            .onConflictDoUpdate({
                target: deviceTokens.token,
                set: { ...owner, platform: device.platform },
            })
    })
}
