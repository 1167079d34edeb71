import type {
    Appointment,
    AppointmentsQuery,
    CalendarWeek,
} from "@avalado/contract/booking/appointments"
import {
    datesBetween,
    mondayOf,
    shiftDate,
} from "@avalado/contract/booking/dates"
import { currentState } from "@avalado/contract/booking/states"
import type { Language } from "@avalado/contract/core/language"
import type { Page } from "@avalado/contract/core/paging"
import {
    and,
    asc,
    between,
    desc,
    eq,
    lte,
    not,
    notInArray,
    or,
    type SQL,
    sql,
} from "drizzle-orm"
import { alias } from "drizzle-orm/pg-core"
import { shownName } from "../accounts/shownName"
import { users } from "../accounts/tables"
import { isVisibleTo } from "../accounts/visibility"
import { localDateOf } from "../platform/clock"
import type { Context } from "../platform/context"
import type { Db } from "../platform/database/types"
import { found } from "../platform/errors"
import { pastCursor, toPage } from "../platform/paging"
import { endsAfter, isLapsed, isPending } from "./conditions"
import { readSchedule } from "./schedules"
import { hoursOn } from "./slotRules"
import { appointments } from "./tables"
import { toSlot } from "./wallClock"

export interface Reader {
    id: string
    language: Language
}

const { id, clientId, professionalId, startAt, state } = appointments
const client = alias(users, "client")
const professional = alias(users, "professional")

export function involves(userId: string): SQL | undefined {
    return or(eq(clientId, userId), eq(professionalId, userId))
}

async function selectAppointments(
    db: Db,
    reader: Reader,
    now: Date,
    query: { where?: SQL; order?: typeof asc; limit?: number },
): Promise<Appointment[]> {
    const { where, order = asc, limit } = query
    const otherId = sql`(case when ${clientId} = ${reader.id} then ${professionalId} else ${clientId} end)`
    const selection = db
        .select({
            row: appointments,
            client: { displayName: client.displayName, status: client.status },
            professional: {
                displayName: professional.displayName,
                status: professional.status,
            },
            isOtherSideVisible: sql<boolean>`${isVisibleTo(reader.id, otherId)}`,
        })
        .from(appointments)
        .innerJoin(client, eq(client.id, clientId))
        .innerJoin(professional, eq(professional.id, professionalId))
        .where(where)
        .orderBy(order(startAt), order(id))
    const rows = await (limit ? selection.limit(limit) : selection)
    return rows.map(({ row, ...people }) => {
        const span = { start: row.startAt.getTime(), end: row.endAt.getTime() }
        const hasStarted = row.startAt <= now
        const current = currentState({ ...row, hasStarted })
        const updatedAt = current === row.state ? row.updatedAt : row.startAt
        return {
            ...row,
            ...toSlot(span, row.timeZone),
            clientName: shownName(people.client, reader.language),
            professionalName: shownName(people.professional, reader.language),
            state: current,
            hasStarted,
            updatedAt: updatedAt.toISOString(),
            side: row.clientId === reader.id ? "client" : "professional",
            isOtherSideVisible: people.isOtherSideVisible,
        }
    })
}

export async function readAppointment(
    db: Db,
    reader: Reader,
    appointmentId: string,
    now: Date,
): Promise<Appointment> {
    const where = and(eq(id, appointmentId), involves(reader.id))
    const [appointment] = await selectAppointments(db, reader, now, { where })
    return found(appointment)
}

export async function listAppointments(
    { db, clock }: Context,
    reader: Reader,
    { side, list, cursor, limit }: AppointmentsQuery,
): Promise<Page<Appointment>> {
    const now = clock.now()
    const isUpcoming = sql`(${endsAfter(now)} and ${notInArray(state, ["completed", "no_show"])})`
    const isListed = {
        upcoming: isUpcoming,
        past: and(lte(startAt, now), not(isUpcoming)),
        pending: isPending(now),
    }[list]
    const isPast = list === "past"
    const order = isPast ? "newest_first" : "oldest_first"
    const items = await selectAppointments(db, reader, now, {
        where: and(
            eq(side === "client" ? clientId : professionalId, reader.id),
            isListed,
            pastCursor(cursor, [startAt, id], order),
        ),
        order: isPast ? desc : asc,
        limit: limit + 1,
    })
    return toPage(
        items,
        limit,
        (item) => [new Date(item.startAt), item.id],
        (item) => item,
    )
}

export async function readWeek(
    { db, clock }: Context,
    reader: Reader,
    date?: string,
): Promise<CalendarWeek> {
    const now = clock.now()
    const schedule = await readSchedule(db, reader.id)
    const today = localDateOf(now, schedule.timeZone)
    const monday = mondayOf(date ?? today)
    const isMine = eq(professionalId, reader.id)
    const [items, pendingCount] = await Promise.all([
        selectAppointments(db, reader, now, {
            where: and(
                isMine,
                // UTC dates that hold the whole week in any Mexican zone.
                between(
                    startAt,
                    new Date(monday),
                    new Date(shiftDate(monday, 8)),
                ),
                notInArray(state, ["declined", "cancelled"]),
                not(isLapsed(now)),
            ),
        }),
        db.$count(appointments, and(isMine, isPending(now))),
    ])
    const days = datesBetween(monday, shiftDate(monday, 6)).map((day) => ({
        date: day,
        isBlocked: schedule.blockedDates.includes(day),
        hours: hoursOn(schedule, day),
        appointments: items.filter((item) => item.localDate === day),
    }))
    return { today, pendingCount, days }
}
