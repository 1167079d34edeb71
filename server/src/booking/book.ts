import { isDeepStrictEqual } from "node:util"
import type {
    Appointment,
    BookingInput,
} from "@avalado/contract/booking/appointments"
import {
    bookingErrors,
    MOST_UNANSWERED,
} from "@avalado/contract/booking/errors"
import type { ServiceTerms } from "@avalado/contract/booking/services"
import { and, eq, gt, inArray } from "drizzle-orm"
import { requireActive } from "../accounts/authenticate"
import { requireConfirmedEmail } from "../accounts/emailConfirmation"
import { users } from "../accounts/tables"
import { localDateOf } from "../platform/clock"
import type { Context } from "../platform/context"
import { newId } from "../platform/database/columns"
import { lockName, only } from "../platform/database/queries"
import type { Db } from "../platform/database/types"
import { ApiError, found } from "../platform/errors"
import { createOnce } from "../platform/idempotency"
import { endsAfter, isRequested } from "./conditions"
import { announce } from "./notices"
import { readAppointment } from "./reading"
import { findFreeSlots, readOffer } from "./slots"
import { appointments } from "./tables"
import { cancelLapsed } from "./transitions"
import type { Reader } from "./views"

/**
 * Bookings with one professional take turns. Holding both accounts makes a
 * suspension or deletion either come first, or wait and then cancel this one.
 */
async function takeTurn(
    tx: Db,
    clientId: string,
    professionalId: string,
): Promise<void> {
    await lockName(tx, `calendar:${professionalId}`)
    const people = await tx
        .select({ id: users.id, status: users.status })
        .from(users)
        .where(inArray(users.id, [clientId, professionalId]))
        .for("share")
    for (const { id, status } of people) {
        if (id === clientId) requireActive(status)
        else found(status === "active" || null)
    }
}

function countUnanswered(
    tx: Db,
    clientId: string,
    professionalId: string,
    now: Date,
): Promise<number> {
    return tx.$count(
        appointments,
        and(
            eq(appointments.clientId, clientId),
            eq(appointments.professionalId, professionalId),
            gt(appointments.startAt, now),
            isRequested,
        ),
    )
}

async function insertRequest(
    tx: Db,
    context: Context,
    clientId: string,
    input: BookingInput,
): Promise<string> {
    await requireConfirmedEmail(tx, context, clientId)
    const offer = await readOffer(tx, clientId, input.serviceId)
    const { professionalId, priceMxn, durationMin, format } = offer.service
    const terms: ServiceTerms = { priceMxn, durationMin, format }
    if (professionalId === clientId) {
        throw new ApiError(bookingErrors.own_service)
    }
    if (input.shownTerms && !isDeepStrictEqual(input.shownTerms, terms)) {
        throw new ApiError(bookingErrors.service_changed)
    }
    await takeTurn(tx, clientId, professionalId)

    const now = context.clock.now()
    const startAt = new Date(input.startAt)
    const { timeZone } = offer.schedule
    const localDate = localDateOf(startAt, timeZone)
    const day = { from: localDate, to: localDate }
    const free = await findFreeSlots(tx, offer, day, now)
    const slot = free.find(({ start }) => start === startAt.getTime())
    if (!slot) throw new ApiError(bookingErrors.slot_unavailable)
    const waiting = await countUnanswered(tx, clientId, professionalId, now)
    if (waiting >= MOST_UNANSWERED) {
        throw new ApiError(bookingErrors.too_many_requests_waiting)
    }

    // Until it is swept, a lapsed request still counts for the overlap constraint.
    const isTheirs = eq(appointments.professionalId, professionalId)
    await cancelLapsed(tx, context, now, and(isTheirs, endsAfter(startAt)))
    const inserted = await tx
        .insert(appointments)
        .values({
            id: newId(),
            clientId,
            professionalId,
            serviceId: offer.service.id,
            serviceName: offer.service.name,
            ...terms,
            startAt,
            endAt: new Date(slot.end),
            timeZone,
            localDate,
            note: input.note || null,
            state: "requested",
            updatedAt: now,
        })
        // The constraint has the last word, as when a late acceptance is under way.
        .onConflictDoNothing()
        .returning()
    if (!inserted.length) throw new ApiError(bookingErrors.slot_unavailable)
    await announce(tx, context, only(inserted))
    return only(inserted).id
}

export function book(
    context: Context,
    client: Reader,
    input: BookingInput,
    key?: string,
): Promise<Appointment> {
    return context.db.transaction(async (tx) => {
        const now = context.clock.now()
        const id = await createOnce(tx, { userId: client.id, key, now }, () =>
            insertRequest(tx, context, client.id, input),
        )
        return readAppointment(tx, client, id, now)
    })
}
