import fc from "fast-check"
import { expect, test } from "vitest"
import {
    allowedActions,
    APPOINTMENT_ACTIONS,
    APPOINTMENT_STATES,
    currentState,
    refusalOf,
    SIDES,
    type Standing,
    TRANSITIONS,
} from "./states"

test("of every state, action, side and moment, only the spec's moves pass", () => {
    const moves = APPOINTMENT_STATES.flatMap((state) =>
        [false, true].flatMap((hasStarted) =>
            SIDES.flatMap((side) =>
                allowedActions({ state, hasStarted, cancelledBy: null }, side)
                    .map((action) => TRANSITIONS[action].to)
                    .map(
                        (to) =>
                            `${state} > ${to} by ${side} ${hasStarted ? "after" : "before"}`,
                    ),
            ),
        ),
    )
    expect(moves).toEqual([
        "requested > cancelled by client before",
        "requested > confirmed by professional before",
        "requested > declined by professional before",
        "requested > cancelled by professional before",
        "confirmed > cancelled by client before",
        "confirmed > cancelled by professional before",
        "confirmed > cancelled by client after",
        "confirmed > completed by professional after",
        "confirmed > no_show by professional after",
        "confirmed > cancelled by professional after",
    ])
})

test("any run of attempts follows a path of the spec, and each refusal says why", () => {
    const attempt = fc.tuple(
        fc.constantFrom(...APPOINTMENT_ACTIONS),
        fc.constantFrom(...SIDES),
    )
    const attempts = fc.array(attempt, { maxLength: 10 })
    const property = fc.property(attempts, fc.nat(10), (tries, startsAt) => {
        const standing: Standing = {
            state: "requested",
            hasStarted: false,
            cancelledBy: null,
        }
        const path = new Set(["requested"])
        tries.forEach(([action, side], step) => {
            standing.hasStarted = step >= startsAt
            path.add(currentState(standing))
            const refusal = refusalOf(standing, action, side)
            if (refusal) {
                const isNotTheirs = side === "client" && action !== "cancel"
                expect(refusal.status).toBe(isNotTheirs ? 403 : 409)
                return
            }
            standing.state = TRANSITIONS[action].to
            if (action === "cancel") standing.cancelledBy = side
            expect(path).not.toContain(standing.state)
            path.add(standing.state)
        })
        expect([...path].join(" ")).toMatch(
            /^requested( declined| cancelled| confirmed( cancelled| completed| no_show)?)?$/,
        )
    })
    fc.assert(property, { seed: 5, numRuns: 500 })
})
