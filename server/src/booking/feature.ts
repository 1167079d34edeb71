import {
    actionEndpoint,
    appointmentApi,
    availabilityApi,
    serviceApi,
} from "@avalado/contract/booking/endpoints"
import { APPOINTMENT_ACTIONS } from "@avalado/contract/booking/states"
import { eq } from "drizzle-orm"
import type { Context } from "../platform/context"
import type { Db } from "../platform/database/types"
import type { Feature } from "../platform/feature"
import type { Api } from "../platform/http/api"
import { idempotencyKeyOf } from "../platform/idempotency"
import { book } from "./book"
import {
    involves,
    listAppointments,
    readAppointment,
    readWeek,
} from "./reading"
import { readAvailability, saveAvailability } from "./schedules"
import { addService, changeService, readCatalog } from "./services"
import { listSlots } from "./slots"
import { appointments, schedules, services } from "./tables"
import {
    cancelFutureAppointments,
    sweepLapsedRequests,
    takeAction,
} from "./transitions"
import { readerOf } from "./views"

function addOfferRoutes(api: Api, context: Context): void {
    const { db } = context
    api.route(serviceApi.list, ({ caller, params }) =>
        readCatalog(db, caller.id, params.id),
    )
    api.route(serviceApi.add, ({ caller, body, request }) =>
        addService(context, caller.id, body, idempotencyKeyOf(request)),
    )
    api.route(serviceApi.edit, ({ caller, params, body }) =>
        changeService(db, caller.id, params.id, body),
    )
    api.route(serviceApi.remove, async ({ caller, params }) => {
        await changeService(db, caller.id, params.id, { active: false })
    })
    api.route(availabilityApi.read, ({ caller }) =>
        readAvailability(context, caller.id),
    )
    api.route(availabilityApi.save, ({ caller, body }) =>
        saveAvailability(context, caller.id, body),
    )
    api.route(availabilityApi.slots, ({ caller, params, query }) =>
        listSlots(context, caller.id, params.id, query),
    )
}

function addAppointmentRoutes(api: Api, context: Context): void {
    const { db, clock } = context
    api.route(appointmentApi.book, (call) => {
        const key = idempotencyKeyOf(call.request)
        return book(context, readerOf(call), call.body, key)
    })
    api.route(appointmentApi.list, (call) =>
        listAppointments(context, readerOf(call), call.query),
    )
    api.route(appointmentApi.read, (call) =>
        readAppointment(db, readerOf(call), call.params.id, clock.now()),
    )
    api.route(appointmentApi.week, (call) =>
        readWeek(context, readerOf(call), call.query.date),
    )
    for (const action of APPOINTMENT_ACTIONS) {
        api.route(actionEndpoint(action), (call) =>
            takeAction(context, readerOf(call), call.params.id, action),
        )
    }
}

/** The appointments themselves stay, as the other side's record. */
async function eraseBookingData(tx: Db, userId: string): Promise<void> {
    await tx.update(appointments).set({ note: null }).where(involves(userId))
    await tx.delete(services).where(eq(services.professionalId, userId))
    await tx.delete(schedules).where(eq(schedules.professionalId, userId))
}

export const bookingFeature: Feature = {
    setUp(api, context) {
        addOfferRoutes(api, context)
        addAppointmentRoutes(api, context)
        context.hooks.add({
            accountClosed: (tx, { userId }) =>
                cancelFutureAppointments(tx, context, userId),
            accountErased: (tx, { userId }) => eraseBookingData(tx, userId),
        })
    },
    sweeps: { lapsedRequests: sweepLapsedRequests },
}
