import type { ErrorKind } from "../core/errors"
import { bookingErrors } from "./errors"

export const APPOINTMENT_STATES = [
    "requested",
    "confirmed",
    "declined",
    "cancelled",
    "completed",
    "no_show",
] as const
export type AppointmentState = (typeof APPOINTMENT_STATES)[number]

export const APPOINTMENT_ACTIONS = [
    "accept",
    "decline",
    "complete",
    "no-show",
    "cancel",
] as const
export type AppointmentAction = (typeof APPOINTMENT_ACTIONS)[number]

export const SIDES = ["client", "professional"] as const
export type Side = (typeof SIDES)[number]

interface Transition {
    from: AppointmentState[]
    to: AppointmentState
    isForClientToo?: true
    needsStart?: true
}

export const TRANSITIONS: Record<AppointmentAction, Transition> = {
    accept: { from: ["requested"], to: "confirmed" },
    decline: { from: ["requested"], to: "declined" },
    complete: { from: ["confirmed"], to: "completed", needsStart: true },
    "no-show": { from: ["confirmed"], to: "no_show", needsStart: true },
    cancel: {
        from: ["requested", "confirmed"],
        to: "cancelled",
        isForClientToo: true,
    },
}

export interface Standing {
    state: AppointmentState
    /** By the server's clock. */
    hasStarted: boolean
    cancelledBy: string | null
}

/** A request still unanswered at its start is cancelled, by nobody. */
export function currentState(standing: Standing): AppointmentState {
    const { state, hasStarted } = standing
    return state === "requested" && hasStarted ? "cancelled" : state
}

export function hasLapsed(standing: Standing): boolean {
    return currentState(standing) === "cancelled" && !standing.cancelledBy
}

/** Why this side may not take this action now, if it may not. */
export function refusalOf(
    standing: Standing,
    action: AppointmentAction,
    side: Side,
): ErrorKind | undefined {
    const { from, isForClientToo, needsStart } = TRANSITIONS[action]
    const state = currentState(standing)
    if (side === "client" && !isForClientToo) {
        return bookingErrors.professional_only
    }
    if (hasLapsed(standing)) return bookingErrors.request_lapsed
    if (!from.includes(state)) {
        return state === "requested"
            ? bookingErrors.still_requested
            : bookingErrors[`already_${state}`]
    }
    if (needsStart && !standing.hasStarted) return bookingErrors.not_started
    return undefined
}

export function allowedActions(
    standing: Standing,
    side: Side,
): AppointmentAction[] {
    return APPOINTMENT_ACTIONS.filter(
        (action) => !refusalOf(standing, action, side),
    )
}
