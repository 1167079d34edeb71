import type { Appointment } from "@avalado/contract/booking/appointments"
import {
    type AppointmentAction,
    refusalOf,
    type Side,
    TRANSITIONS,
} from "@avalado/contract/booking/states"
import { and, eq, gt, inArray, type SQL, sql } from "drizzle-orm"
import type { Context } from "../platform/context"
import type { Db } from "../platform/database/types"
import { ApiError, found } from "../platform/errors"
import { isLapsed, isOpen } from "./conditions"
import { announce } from "./notices"
import { involves, readAppointment } from "./reading"
import { type AppointmentRow, appointments } from "./tables"
import type { Reader } from "./views"

const SWEEP_BATCH = 200

/** Holds the row until the transaction ends, so that racing changes take turns. */
export async function lockAppointment(
    tx: Db,
    userId: string,
    id: string,
): Promise<AppointmentRow & { side: Side }> {
    const [row] = await tx
        .select()
        .from(appointments)
        .where(and(eq(appointments.id, id), involves(userId)))
        .for("no key update")
    const isClient = found(row).clientId === userId
    return { ...found(row), side: isClient ? "client" : "professional" }
}

export function takeAction(
    context: Context,
    actor: Reader,
    id: string,
    action: AppointmentAction,
): Promise<Appointment> {
    return context.db.transaction(async (tx) => {
        const row = await lockAppointment(tx, actor.id, id)
        const now = context.clock.now()
        const standing = { ...row, hasStarted: row.startAt <= now }
        const refusal = refusalOf(standing, action, row.side)
        if (refusal) throw new ApiError(refusal)
        const changes = {
            state: TRANSITIONS[action].to,
            cancelledBy: action === "cancel" ? actor.id : null,
            updatedAt: now,
        }
        await tx
            .update(appointments)
            .set(changes)
            .where(eq(appointments.id, id))
        await announce(tx, context, { ...row, ...changes })
        return readAppointment(tx, actor, id, now)
    })
}

/** Stores and announces what reading already shows. Returns how many. */
export async function cancelLapsed(
    tx: Db,
    context: Context,
    now: Date,
    scope: SQL | undefined,
): Promise<number> {
    const rows = await tx
        .update(appointments)
        .set({ state: "cancelled", updatedAt: sql`${appointments.startAt}` })
        .where(and(scope, isLapsed(now)))
        .returning()
    for (const row of rows) await announce(tx, context, row)
    return rows.length
}

export async function sweepLapsedRequests(context: Context): Promise<void> {
    const now = context.clock.now()
    let swept: number
    do {
        swept = await context.db.transaction((tx) => {
            const batch = tx
                .select({ id: appointments.id })
                .from(appointments)
                .where(isLapsed(now))
                // Unordered, the planner expects many and reads the whole table for none.
                .orderBy(appointments.startAt)
                .limit(SWEEP_BATCH)
                .for("no key update", { skipLocked: true })
            const scope = inArray(appointments.id, batch)
            return cancelLapsed(tx, context, now, scope)
        })
    } while (swept >= SWEEP_BATCH)
}

/** For an account that was suspended or deleted, on whichever side it stood. */
export async function cancelFutureAppointments(
    tx: Db,
    context: Context,
    userId: string,
): Promise<void> {
    const now = context.clock.now()
    const rows = await tx
        .update(appointments)
        .set({ state: "cancelled", cancelledBy: userId, updatedAt: now })
        .where(and(involves(userId), isOpen, gt(appointments.startAt, now)))
        .returning()
    for (const row of rows) await announce(tx, context, row)
}
