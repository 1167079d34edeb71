import * as z from "zod"
import { defineEndpoint } from "../core/endpoint"
import { dateInput, idParams } from "../core/fields"
import { pageOf } from "../core/paging"
import {
    appointmentSchema,
    appointmentsQuery,
    bookingInput,
    calendarWeekSchema,
} from "./appointments"
import {
    availabilityInput,
    availabilitySchema,
    slotListSchema,
    slotsQuery,
} from "./availability"
import { catalogSchema, serviceInput, serviceSchema } from "./services"
import type { AppointmentAction } from "./states"

export const serviceApi = {
    list: defineEndpoint({
        method: "GET",
        path: "/professionals/:id/services",
        summary: "All of a professional's services",
        access: "member",
        params: idParams,
        response: catalogSchema,
    }),
    add: defineEndpoint({
        method: "POST",
        path: "/services",
        summary: "Add a service",
        access: "professional",
        body: serviceInput,
        response: serviceSchema,
        status: 201,
    }),
    edit: defineEndpoint({
        method: "PUT",
        path: "/services/:id",
        summary: "Change a service; its appointments stay as booked",
        access: "professional",
        params: idParams,
        body: serviceInput,
        response: serviceSchema,
    }),
    remove: defineEndpoint({
        method: "DELETE",
        path: "/services/:id",
        summary: "Delete a service; its appointments stay as booked",
        access: "professional",
        params: idParams,
    }),
}

export const availabilityApi = {
    read: defineEndpoint({
        method: "GET",
        path: "/me/availability",
        summary: "The caller's weekly hours and blocked dates",
        access: "professional",
        response: availabilitySchema,
    }),
    save: defineEndpoint({
        method: "PUT",
        path: "/me/availability",
        summary: "Replace the weekly hours and blocked dates",
        access: "professional",
        body: availabilityInput,
        response: availabilitySchema,
    }),
    slots: defineEndpoint({
        method: "GET",
        path: "/professionals/:id/slots",
        summary: "The free times for a service between two local dates",
        access: "member",
        params: idParams,
        query: slotsQuery,
        response: slotListSchema,
    }),
}

export const appointmentApi = {
    book: defineEndpoint({
        method: "POST",
        path: "/appointments",
        summary: "Request a free slot",
        access: "member",
        body: bookingInput,
        response: appointmentSchema,
        status: 201,
    }),
    list: defineEndpoint({
        method: "GET",
        path: "/appointments",
        summary: "The caller's appointments, as client or as professional",
        access: "member",
        query: appointmentsQuery,
        response: pageOf(appointmentSchema),
    }),
    read: defineEndpoint({
        method: "GET",
        path: "/appointments/:id",
        summary: "One appointment, for either of its sides",
        access: "member",
        params: idParams,
        response: appointmentSchema,
    }),
    week: defineEndpoint({
        method: "GET",
        path: "/me/calendar",
        summary: "The week around a local date, or around today",
        access: "professional",
        query: z.object({ date: dateInput.optional() }),
        response: calendarWeekSchema,
    }),
}

const ACTION = {
    method: "POST",
    access: "member",
    params: idParams,
    response: appointmentSchema,
} as const

export function actionEndpoint(
    action: AppointmentAction,
): typeof ACTION & { path: string; summary: string } {
    return defineEndpoint({
        ...ACTION,
        path: `/appointments/:id/${action}`,
        summary: `Change an appointment's state: ${action}`,
    })
}
