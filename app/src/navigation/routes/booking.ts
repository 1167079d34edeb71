import type { RouteTable } from "../routeTable"

export type BookingParams = {
    Appointments: undefined
    Services: undefined
    ServiceEdit: { serviceId?: string } | undefined
    Availability: undefined
    Calendar: undefined
    Booking: { professionalId: string; serviceId?: string }
    Appointment: { appointmentId: string }
    ReviewForm: { appointmentId: string }
    Reviews: { professionalId: string }
}

export const bookingRoutes: RouteTable<BookingParams> = {
    Appointments: {
        path: "appointments",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    Services: {
        path: "services",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    ServiceEdit: {
        path: "services/edit",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    Availability: {
        path: "availability",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    Calendar: {
        path: "calendar",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    Booking: {
        path: "pro/:professionalId/book",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    Appointment: {
        path: "appointments/:appointmentId",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    ReviewForm: {
        path: "appointments/:appointmentId/review",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    Reviews: {
        path: "pro/:professionalId/reviews",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
}
