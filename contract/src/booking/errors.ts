import { defineErrors } from "../core/errors"
import { MOST_SERVICES } from "./services"

export const MOST_UNANSWERED = 3

export const bookingErrors = defineErrors({
    own_service: {
        status: 403,
        es: "No puedes agendar una cita contigo.",
        en: "You cannot book yourself.",
    },
    professional_only: {
        status: 403,
        es: "Solo quien da el servicio puede hacer esto.",
        en: "Only the professional can do this.",
    },
    slot_unavailable: {
        status: 409,
        es: "Ese horario ya no está disponible",
        en: "That time is no longer available",
    },
    service_changed: {
        status: 409,
        es: "El servicio acaba de cambiar. Revisa el precio, la duración y la modalidad.",
        en: "The service has just changed. Check its price, duration and format.",
    },
    too_many_requests_waiting: {
        status: 409,
        es: `Ya tienes ${MOST_UNANSWERED} solicitudes sin responder con esta persona. Espera su respuesta o cancela alguna.`,
        en: `You already have ${MOST_UNANSWERED} unanswered requests with this professional. Wait for an answer or cancel one.`,
    },
    too_many_services: {
        status: 409,
        es: `Puedes tener hasta ${MOST_SERVICES} servicios. Elimina uno para agregar otro.`,
        en: `You can have up to ${MOST_SERVICES} services. Delete one to add another.`,
    },
    not_started: {
        status: 409,
        es: "La cita todavía no empieza.",
        en: "The appointment has not started yet.",
    },
    request_lapsed: {
        status: 409,
        es: "La solicitud se canceló porque llegó su hora sin respuesta.",
        en: "The request was cancelled because its time came with no answer.",
    },
    still_requested: {
        status: 409,
        es: "La cita todavía no está confirmada.",
        en: "The appointment is not confirmed yet.",
    },
    already_confirmed: {
        status: 409,
        es: "La cita ya está confirmada.",
        en: "The appointment is already confirmed.",
    },
    already_declined: {
        status: 409,
        es: "La solicitud ya fue rechazada.",
        en: "The request was already declined.",
    },
    already_cancelled: {
        status: 409,
        es: "La cita ya fue cancelada.",
        en: "The appointment was already cancelled.",
    },
    already_completed: {
        status: 409,
        es: "La cita ya se marcó como completada.",
        en: "The appointment is already marked completed.",
    },
    already_no_show: {
        status: 409,
        es: "La cita ya se marcó como inasistencia.",
        en: "The appointment is already marked as a no-show.",
    },
})
