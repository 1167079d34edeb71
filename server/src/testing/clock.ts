/** Monday 1 February 2027, 06:00 in Mexico City. */
export const TEST_START = "2027-02-01T12:00:00.000Z"

/** Stands still at `start` until a test moves it. With null it follows real time. */
export function createTestClock(start: string | null = TEST_START) {
    const origin = start === null ? undefined : Date.parse(start)
    const base = () => origin ?? Date.now()
    let offset = 0
    return {
        now: () => new Date(base() + offset),
        set(instant: string | Date) {
            offset = new Date(instant).getTime() - base()
        },
        advance(milliseconds: number) {
            offset += milliseconds
        },
        reset() {
            offset = 0
        },
    }
}
export type TestClock = ReturnType<typeof createTestClock>
