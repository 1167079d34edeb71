import type { Appointment } from "../booking/appointments"
import { defineErrors, type ErrorKind } from "../core/errors"

export const reviewErrors = defineErrors({
    client_only: {
        status: 403,
        es: "Solo quien agendó la cita puede reseñarla.",
        en: "Only the appointment's client can review it.",
    },
    not_completed: {
        status: 409,
        es: "Solo puedes reseñar una cita completada.",
        en: "Only a completed appointment can be reviewed.",
    },
    already_reviewed: {
        status: 409,
        es: "Ya escribiste una reseña de esta cita.",
        en: "You have already reviewed this appointment.",
    },
})

/** Why this side may not review the appointment, if it may not. */
export function reviewRefusalOf({
    side,
    state,
    reviewId,
}: Pick<Appointment, "side" | "state" | "reviewId">): ErrorKind | undefined {
    if (side !== "client") return reviewErrors.client_only
    if (state !== "completed") return reviewErrors.not_completed
    return reviewId ? reviewErrors.already_reviewed : undefined
}
