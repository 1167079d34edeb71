import type {
    Availability,
    AvailabilityInput,
} from "@avalado/contract/booking/availability"
import { and, count, eq } from "drizzle-orm"
import { findMunicipality } from "../places/places"
import { localDateOf } from "../platform/clock"
import type { Context } from "../platform/context"
import type { Db } from "../platform/database/types"
import { found } from "../platform/errors"
import { profiles } from "../profiles/tables"
import { endsAfter, holdsItsTime } from "./conditions"
import type { Schedule } from "./slotRules"
import { appointments, schedules } from "./tables"

export const scheduleColumns = {
    city: profiles.city,
    rules: schedules.rules,
    blockedDates: schedules.blockedDates,
}

/** A professional who has never saved any hours has none. */
export function toSchedule(row: {
    city: string
    rules: Schedule["rules"] | null
    blockedDates: string[] | null
}): Schedule {
    return {
        rules: row.rules ?? [],
        blockedDates: row.blockedDates ?? [],
        timeZone: found(findMunicipality(row.city)).timeZone,
    }
}

export async function readSchedule(
    db: Db,
    professionalId: string,
): Promise<Schedule> {
    const [row] = await db
        .select(scheduleColumns)
        .from(profiles)
        .leftJoin(schedules, eq(schedules.professionalId, profiles.userId))
        .where(eq(profiles.userId, professionalId))
    return toSchedule(found(row))
}

export async function readAvailability(
    { db, clock }: Context,
    professionalId: string,
): Promise<Availability> {
    const now = clock.now()
    const schedule = await readSchedule(db, professionalId)
    const today = localDateOf(now, schedule.timeZone)
    const bookedDates = await db
        .select({ date: appointments.localDate, count: count() })
        .from(appointments)
        .where(
            and(
                eq(appointments.professionalId, professionalId),
                endsAfter(now),
                holdsItsTime(now),
            ),
        )
        .groupBy(appointments.localDate)
        .orderBy(appointments.localDate)
    const blockedDates = schedule.blockedDates.filter((date) => date >= today)
    return { ...schedule, blockedDates, bookedDates, today }
}

export async function saveAvailability(
    context: Context,
    professionalId: string,
    input: AvailabilityInput,
): Promise<Availability> {
    await context.db
        .insert(schedules)
        .values({ ...input, professionalId })
        .onConflictDoUpdate({ target: schedules.professionalId, set: input })
    return readAvailability(context, professionalId)
}
