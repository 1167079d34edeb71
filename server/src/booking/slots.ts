import {
    SLOT_DAYS,
    type SlotList,
    type SlotsQuery,
} from "@avalado/contract/booking/availability"
import { daysBetween, shiftDate } from "@avalado/contract/booking/dates"
import type { Service } from "@avalado/contract/booking/services"
import { and, eq, lt } from "drizzle-orm"
import { isVisibleTo } from "../accounts/visibility"
import { localDateOf } from "../platform/clock"
import type { Context } from "../platform/context"
import { given, preparedOnce } from "../platform/database/prepared"
import type { Db } from "../platform/database/types"
import { found, invalidField } from "../platform/errors"
import { profiles } from "../profiles/tables"
import { endsAfter, holdsItsTime } from "./conditions"
import { scheduleColumns, toSchedule } from "./schedules"
import { isActiveService } from "./services"
import { cutSlots, expandHours, keepFree, type Schedule } from "./slotRules"
import { appointments, schedules, services } from "./tables"
import { type Span, toSlot } from "./wallClock"

/** A service and the hours in which it is offered. */
export interface Offer {
    service: Service
    schedule: Schedule
}

const visibleOffer = preparedOnce((db) =>
    db
        .select({ service: services, ...scheduleColumns })
        .from(services)
        .innerJoin(profiles, eq(profiles.userId, services.professionalId))
        .leftJoin(schedules, eq(schedules.professionalId, profiles.userId))
        .where(
            and(
                eq(services.id, given("serviceId")),
                isActiveService,
                isVisibleTo(given("viewerId"), services.professionalId),
            ),
        )
        .prepare("visible_offer"),
)

export async function readOffer(
    db: Db,
    viewerId: string,
    serviceId: string,
): Promise<Offer> {
    const [row] = await visibleOffer(db).execute({ viewerId, serviceId })
    const { service, ...hours } = found(row)
    return { service, schedule: toSchedule(hours) }
}

function lastDateOf({ timeZone }: Schedule, now: Date): string {
    return shiftDate(localDateOf(now, timeZone), SLOT_DAYS.ahead)
}

/** Every slot rule. Listing and booking both ask here. */
export async function findFreeSlots(
    db: Db,
    { service, schedule }: Offer,
    { from, to }: { from: string; to: string },
    now: Date,
): Promise<Span[]> {
    const lastDate = lastDateOf(schedule, now)
    const windows = expandHours(schedule, from, to < lastDate ? to : lastDate)
    const slots = cutSlots(windows, service.durationMin)
    const [first, last] = [slots.at(0), slots.at(-1)]
    if (!first || !last) return []
    const taken = await db
        .select({ startAt: appointments.startAt, endAt: appointments.endAt })
        .from(appointments)
        .where(
            and(
                eq(appointments.professionalId, service.professionalId),
                endsAfter(new Date(first.start)),
                lt(appointments.startAt, new Date(last.end)),
                holdsItsTime(now),
            ),
        )
    const busy = taken.map(({ startAt, endAt }) => ({
        start: startAt.getTime(),
        end: endAt.getTime(),
    }))
    return keepFree(slots, busy, now)
}

function checkRange(from: string, to: string, lastDate: string): void {
    if (from > lastDate) {
        throw invalidField("from", {
            es: "Solo se puede agendar con un año de anticipación como máximo.",
            en: "Bookings open at most a year ahead.",
        })
    }
    if (to < from || daysBetween(from, to) >= SLOT_DAYS.most) {
        throw invalidField("to", {
            es: `Pide de 1 a ${SLOT_DAYS.most} días a la vez.`,
            en: `Ask for 1 to ${SLOT_DAYS.most} days at a time.`,
        })
    }
}

export async function listSlots(
    { db, clock }: Context,
    viewerId: string,
    professionalId: string,
    query: SlotsQuery,
): Promise<SlotList> {
    const offer = await readOffer(db, viewerId, query.serviceId)
    found(offer.service.professionalId === professionalId || null)
    const { timeZone } = offer.schedule
    const now = clock.now()
    const today = localDateOf(now, timeZone)
    const lastDate = lastDateOf(offer.schedule, now)
    const { from = today, to = shiftDate(from, SLOT_DAYS.usual - 1) } = query
    checkRange(from, to, lastDate)
    const spans = await findFreeSlots(db, offer, { from, to }, now)
    const items = spans.map((span) => toSlot(span, timeZone))
    return { items, nextCursor: null, from, to, today, lastDate, timeZone }
}
