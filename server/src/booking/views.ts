import type { Appointment } from "@avalado/contract/booking/appointments"
import { currentState } from "@avalado/contract/booking/states"
import type { Language } from "@avalado/contract/core/language"
import type { FastifyRequest } from "fastify"
import { shownName } from "../accounts/shownName"
import type { Caller } from "../platform/http/caller"
import { languageOf } from "../platform/http/language"
import type { AppointmentRow } from "./tables"
import { toSlot } from "./wallClock"

export interface Reader {
    id: string
    language: Language
}

export function readerOf(call: {
    caller: Caller
    request: FastifyRequest
}): Reader {
    return { id: call.caller.id, language: languageOf(call.request) }
}

export type NamedAccount = Parameters<typeof shownName>[0]

interface Parties {
    client: NamedAccount
    professional: NamedAccount
    isOtherSideVisible: boolean
}

export function toAppointment(
    row: AppointmentRow & Parties,
    reader: Reader,
    now: Date,
): Appointment {
    const { startAt, cancelledBy } = row
    const span = { start: startAt.getTime(), end: row.endAt.getTime() }
    const hasStarted = startAt <= now
    const state = currentState({ state: row.state, hasStarted, cancelledBy })
    return {
        id: row.id,
        clientId: row.clientId,
        clientName: shownName(row.client, reader.language),
        professionalId: row.professionalId,
        professionalName: shownName(row.professional, reader.language),
        serviceId: row.serviceId,
        serviceName: row.serviceName,
        priceMxn: row.priceMxn,
        durationMin: row.durationMin,
        format: row.format,
        note: row.note,
        state,
        hasStarted,
        cancelledBy,
        reviewId: row.reviewId,
        updatedAt: (state === row.state
            ? row.updatedAt
            : startAt
        ).toISOString(),
        side: row.clientId === reader.id ? "client" : "professional",
        isOtherSideVisible: row.isOtherSideVisible,
        ...toSlot(span, row.timeZone),
    }
}
