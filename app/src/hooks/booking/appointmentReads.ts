import {
    appointmentApi,
    availabilityApi,
} from "@avalado/contract/booking/endpoints"

/** Whatever shows an appointment or the time that it holds. */
export const APPOINTMENT_READS = [
    appointmentApi.list,
    appointmentApi.read,
    appointmentApi.week,
    availabilityApi.slots,
]

/** An appointment's buttons change by themselves when its time comes. */
export const KEEP_CURRENT = { refetchInterval: 60_000 }
