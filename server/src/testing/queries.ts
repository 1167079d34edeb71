import { NoopLogger } from "drizzle-orm"

/** How many statements the servers in this process send during the work, on either database. */
export async function countQueries(work: () => Promise<unknown>) {
    const { logQuery } = NoopLogger.prototype
    let count = 0
    NoopLogger.prototype.logQuery = () => void count++
    await work().finally(() => (NoopLogger.prototype.logQuery = logQuery))
    return count
}
