import { Outage } from "../errors"

type DriverError = Error & { code?: string; constraint?: string }

/** Drizzle wraps the driver's error, which holds the SQLSTATE. */
export function rootCauseOf(error: Error): DriverError {
    return error.cause instanceof Error ? rootCauseOf(error.cause) : error
}

export function violates(error: unknown, constraint: string): boolean {
    return (
        error instanceof Error && rootCauseOf(error).constraint === constraint
    )
}

// Network failures, and the SQLSTATE classes for lost connections, deadlocks,
// exhausted resources and shutdowns. Then a lock held too long, and a former
// primary that is now read-only.
const OUTAGE_CODE =
    /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOST|ENET|ENOSPC|08|40|53|57|55P03|25006)/
const OUTAGE_MESSAGE =
    /^(Connection terminated|timeout exceeded|timeout expired|Client has encountered a connection error|Client was closed)/

/** True when the same request may succeed later. */
export function isOutage(error: Error): boolean {
    if (error instanceof Outage) return true
    const { code, message } = rootCauseOf(error)
    return OUTAGE_CODE.test(String(code)) || OUTAGE_MESSAGE.test(message)
}

/** What is down, in words that quote no value. */
export function nameOfOutage(error: Error): string | undefined {
    if (error instanceof Outage) return error.message
    return isOutage(error) ? "The database, network or disk failed" : undefined
}
