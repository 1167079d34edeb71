import type { RouteTable } from "../routeTable"

export type BookingParams = {
    Appointments: { list?: "upcoming" | "past" } | undefined
    Services: undefined
    ServiceEdit: { serviceId?: string } | undefined
    Availability: undefined
    Calendar: { view?: "day" | "week" | "pending" } | undefined
    Booking: { professionalId: string; serviceId?: string; startAt?: string }
    Appointment: { appointmentId: string }
    ReviewForm: { appointmentId: string }
    Reviews: { professionalId: string }
}

export const bookingRoutes: RouteTable<BookingParams> = {
    Appointments: {
        path: "appointments",
        load: async () =>
            (await import("../../screens/booking/AppointmentsScreen"))
                .AppointmentsScreen,
    },
    Services: {
        path: "services",
        load: async () =>
            (await import("../../screens/booking/ServicesScreen"))
                .ServicesScreen,
    },
    ServiceEdit: {
        path: "services/edit",
        load: async () =>
            (await import("../../screens/booking/ServiceEditScreen"))
                .ServiceEditScreen,
    },
    Availability: {
        path: "availability",
        load: async () =>
            (await import("../../screens/booking/AvailabilityScreen"))
                .AvailabilityScreen,
    },
    Calendar: {
        path: "calendar",
        load: async () =>
            (await import("../../screens/booking/CalendarScreen"))
                .CalendarScreen,
    },
    Booking: {
        path: "pro/:professionalId/book",
        load: async () =>
            (await import("../../screens/booking/BookingScreen")).BookingScreen,
    },
    Appointment: {
        path: "appointments/:appointmentId",
        load: async () =>
            (await import("../../screens/booking/AppointmentScreen"))
                .AppointmentScreen,
    },
    ReviewForm: {
        path: "appointments/:appointmentId/review",
        load: async () =>
            (await import("../../screens/booking/ReviewFormScreen"))
                .ReviewFormScreen,
    },
    Reviews: {
        path: "pro/:professionalId/reviews",
        load: async () =>
            (await import("../../screens/booking/ReviewsScreen")).ReviewsScreen,
    },
}
