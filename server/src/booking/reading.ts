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
import type { Page } from "@avalado/contract/core/paging"
import {
    and,
    asc,
    between,
    desc,
    eq,
    getTableColumns,
    lte,
    not,
    notInArray,
    or,
    type SQL,
    sql,
} from "drizzle-orm"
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
import { type NamedAccount, type Reader, toAppointment } from "./views"

const { id, clientId, professionalId, startAt, state } = appointments

export function involves(userId: string): SQL | undefined {
    return or(eq(clientId, userId), eq(professionalId, userId))
}

// Subqueries, not joins: a busy calendar would make the planner read every account.
function personAt(column: "client_id" | "professional_id"): SQL<NamedAccount> {
    return sql`(select json_build_object('displayName', display_name, 'status', status)
        from users where users.id = appointments.${sql.raw(column)})`
}

function isOtherSideVisibleTo(readerId: string): SQL<boolean> {
    return sql`(select count(*) > 0 from users other
        where other.id = coalesce(nullif(appointments.client_id, ${readerId}), appointments.professional_id)
        and ${isVisibleTo(readerId, sql`other.id`)})`
}

async function selectAppointments(
    db: Db,
    reader: Reader,
    now: Date,
    query: { where?: SQL; order?: typeof asc; limit?: number },
): Promise<Appointment[]> {
    const { where, order = asc, limit } = query
    const selection = db
        .select({
            ...getTableColumns(appointments),
            client: personAt("client_id"),
            professional: personAt("professional_id"),
            isOtherSideVisible: isOtherSideVisibleTo(reader.id),
        })
        .from(appointments)
        .where(where)
        .orderBy(order(startAt), order(id))
    const rows = await (limit ? selection.limit(limit) : selection)
    return rows.map((row) => toAppointment(row, reader, now))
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
