import * as z from "zod"
import { idSchema, instantInput, paragraphText } from "../core/fields"
import { pageQuery } from "../core/paging"
import { slotSchema } from "./availability"
import { serviceTermsSchema } from "./services"
import { APPOINTMENT_STATES, SIDES } from "./states"

export const MOST_NOTE_LENGTH = 1000

export const bookingInput = z.object({
    serviceId: idSchema,
    startAt: instantInput,
    note: paragraphText(0, MOST_NOTE_LENGTH).nullish(),
    /** What the client was shown. If the service now differs, nothing is booked. */
    shownTerms: serviceTermsSchema.optional(),
})
export type BookingInput = z.output<typeof bookingInput>

export const appointmentSchema = z.object({
    id: z.string(),
    clientId: z.string(),
    clientName: z.string(),
    professionalId: z.string(),
    professionalName: z.string(),
    serviceId: z.string(),
    serviceName: z.string(),
    ...serviceTermsSchema.shape,
    ...slotSchema.shape,
    note: z.string().nullable(),
    state: z.enum(APPOINTMENT_STATES),
    hasStarted: z.boolean(),
    /** Null also for a request that lapsed. */
    cancelledBy: z.string().nullable(),
    reviewId: z.string().nullable(),
    updatedAt: z.string(),
    /** The caller's. */
    side: z.enum(SIDES),
    /** False once the other side is blocked, suspended or deleted. */
    isOtherSideVisible: z.boolean(),
})
export type Appointment = z.infer<typeof appointmentSchema>

/** `pending` waits for the professional: requests, and started appointments to close. */
export const APPOINTMENT_LISTS = ["upcoming", "past", "pending"] as const
export type AppointmentList = (typeof APPOINTMENT_LISTS)[number]

export const appointmentsQuery = pageQuery.extend({
    side: z.enum(SIDES).default("client"),
    list: z.enum(APPOINTMENT_LISTS).default("upcoming"),
})
export type AppointmentsQuery = z.output<typeof appointmentsQuery>

export const calendarWeekSchema = z.object({
    today: z.string(),
    /** Across all weeks. */
    pendingCount: z.number(),
    /** Monday to Sunday. */
    days: z.array(
        z.object({
            date: z.string(),
            isBlocked: z.boolean(),
            hours: z.array(z.object({ start: z.string(), end: z.string() })),
            /** Without the declined and the cancelled. */
            appointments: z.array(appointmentSchema),
        }),
    ),
})
export type CalendarWeek = z.infer<typeof calendarWeekSchema>
export type CalendarDay = CalendarWeek["days"][number]
