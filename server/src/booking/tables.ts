import type { AvailabilityRule } from "@avalado/contract/booking/availability"
import type { ServiceFormat } from "@avalado/contract/booking/services"
import type { AppointmentState } from "@avalado/contract/booking/states"
import { sql } from "drizzle-orm"
import {
    boolean,
    check,
    date,
    index,
    integer,
    jsonb,
    numeric,
    pgTable,
    text,
    uuid,
} from "drizzle-orm/pg-core"
import { users } from "../accounts/tables"
import { instant } from "../platform/database/columns"

const PESOS = { precision: 8, scale: 2, mode: "number" } as const

export const services = pgTable(
    "services",
    {
        id: uuid().primaryKey(),
        professionalId: uuid()
            .notNull()
            .references(() => users.id),
        name: text().notNull(),
        priceMxn: numeric(PESOS).notNull(),
        durationMin: integer().notNull(),
        format: text().$type<ServiceFormat>().notNull(),
        /** False once deleted. */
        active: boolean().notNull().default(true),
    },
    (table) => [index().on(table.professionalId)],
)

/** One row a professional: hours and blocked dates are read and saved whole. */
export const schedules = pgTable("schedules", {
    professionalId: uuid()
        .primaryKey()
        .references(() => users.id),
    rules: jsonb().$type<AvailabilityRule[]>().notNull(),
    blockedDates: jsonb().$type<string[]>().notNull().default([]),
})

/** A hand-written migration adds the constraint against overlaps. */
export const appointments = pgTable(
    "appointments",
    {
        id: uuid().primaryKey(),
        clientId: uuid()
            .notNull()
            .references(() => users.id),
        professionalId: uuid()
            .notNull()
            .references(() => users.id),
        /** The service as it was booked. Its own row may change or be erased. */
        serviceId: uuid().notNull(),
        serviceName: text().notNull(),
        priceMxn: numeric(PESOS).notNull(),
        durationMin: integer().notNull(),
        format: text().$type<ServiceFormat>().notNull(),
        startAt: instant().notNull(),
        endAt: instant().notNull(),
        /** The professional's zone when it was booked, and the date there. */
        timeZone: text().notNull(),
        localDate: date().notNull(),
        note: text(),
        /** A lapsed request reads `requested` until it is swept: see `currentState`. */
        state: text().$type<AppointmentState>().notNull(),
        cancelledBy: uuid(),
        /** Written by reviews alone. */
        reviewId: uuid(),
        updatedAt: instant().notNull(),
    },
    (table) => [
        index().on(table.professionalId, table.startAt, table.id),
        index().on(table.clientId, table.startAt, table.id),
        index("appointments_open_index")
            .on(table.professionalId, table.startAt, table.id)
            .where(sql`${table.state} in ('requested', 'confirmed')`),
        index("appointments_requested_index")
            .on(table.startAt)
            .where(sql`${table.state} = 'requested'`),
        check("appointments_in_order", sql`${table.startAt} < ${table.endAt}`),
        check(
            "appointments_two_people",
            sql`${table.clientId} <> ${table.professionalId}`,
        ),
    ],
)
export type AppointmentRow = typeof appointments.$inferSelect
