import { commonErrors } from "@avalado/contract/core/errors"
import rateLimit, {
    type FastifyRateLimitStore,
    type FastifyRateLimitStoreCtor,
} from "@fastify/rate-limit"
import type { FastifyInstance } from "fastify"
import { countAttempts } from "../attempts"
import { MINUTE_MS } from "../clock"
import type { Context } from "../context"
import { ApiError } from "../errors"

const REPORTS_PER_LIMIT = 50

interface Tally {
    own: number
    /** What the other instances had counted at the last report. */
    elsewhere: number
}

/**
 * Counts in memory, and reports to the database in batches that nobody waits
 * for. So an address gains at most a batch or two, of 2% each, per instance.
 */
function sharedCounts(context: Context): FastifyRateLimitStoreCtor {
    const most = context.settings.REQUESTS_PER_MINUTE
    const limit = { name: "address", most, windowMs: MINUTE_MS }
    const batch = Math.ceil(most / REPORTS_PER_LIMIT)
    let minute = 0
    let tallies = new Map<string, Tally>()

    async function report(address: string, tally: Tally): Promise<void> {
        const { own } = tally
        const subject = `${minute}:${address}`
        try {
            const total = await countAttempts(context, limit, subject, batch)
            tally.elsewhere = Math.max(tally.elsewhere, total - own)
        } catch (err) {
            context.log.warn({ err }, "address count not shared")
        }
    }

    return class implements FastifyRateLimitStore {
        incr: FastifyRateLimitStore["incr"] = (address, answer) => {
            const now = context.clock.now().getTime()
            if (Math.floor(now / MINUTE_MS) !== minute) {
                minute = Math.floor(now / MINUTE_MS)
                tallies = new Map()
            }
            const tally = tallies.get(address) ?? { own: 0, elsewhere: 0 }
            tallies.set(address, tally)
            const current = ++tally.own + tally.elsewhere
            if (tally.own % batch === 0 && current <= most) {
                void report(address, tally)
            }
            answer(null, { current, ttl: MINUTE_MS - (now % MINUTE_MS) })
        }
        child = (): this => this
    }
}

/** A hook of the whole server, so that refused and unknown requests count too. */
export async function limitAddresses(
    http: FastifyInstance,
    context: Context,
): Promise<void> {
    await http.register(rateLimit, {
        global: false,
        max: context.settings.REQUESTS_PER_MINUTE,
        store: sharedCounts(context),
    })
    http.addHook("onRequest", async (request) => {
        // A connection that is already lost has no address to count.
        if (!request.ip) throw new ApiError(commonErrors.bad_request)
    })
    http.addHook("onRequest", http.rateLimit())
}
