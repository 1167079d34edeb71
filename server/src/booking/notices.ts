import type { NoticeKind } from "@avalado/contract/notifications/schemas"
import { notify } from "../notifications/notify"
import type { Context } from "../platform/context"
import type { Db } from "../platform/database/types"
import type { AppointmentRow } from "./tables"

/** Tells whoever did not cause it that an appointment has reached its state. */
export async function announce(
    tx: Db,
    context: Context,
    { id, state, cancelledBy, clientId, professionalId }: AppointmentRow,
): Promise<void> {
    function tell(userId: string, kind: NoticeKind): Promise<void> {
        const actorId = userId === clientId ? professionalId : clientId
        return notify(tx, context, { userId, kind, subjectId: id, actorId })
    }
    switch (state) {
        case "requested":
            return tell(professionalId, "appointment_requested")
        case "confirmed":
        case "declined":
            return tell(clientId, `appointment_${state}`)
        case "cancelled":
            if (!cancelledBy) return tell(clientId, "appointment_expired")
            return tell(
                cancelledBy === clientId ? professionalId : clientId,
                "appointment_cancelled",
            )
    }
}
