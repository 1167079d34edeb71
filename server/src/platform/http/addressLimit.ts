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
    reported: number
    isReporting: boolean
    /** What the other instances had counted at the last report. */
    elsewhere: number
}

/**
 * Counts in memory, and reports to the database in batches that nobody waits
 * for. So each further instance grants an address a batch or two, of 2% each,
 * and what it sends while a report is under way.
 */
function sharedCounts(context: Context): FastifyRateLimitStoreCtor {
    const most = context.settings.REQUESTS_PER_MINUTE
    const limit = { name: "address", most, windowMs: MINUTE_MS }
    const batch = Math.ceil(most / REPORTS_PER_LIMIT)
    let minute = 0
    let tallies = new Map<string, Tally>()

    async function report(subject: string, tally: Tally): Promise<void> {
        const { own, reported } = tally
        tally.reported = own
        tally.isReporting = true
        try {
            const total = await countAttempts(
                context,
                limit,
                subject,
                own - reported,
            )
            tally.elsewhere = Math.max(tally.elsewhere, total - own)
        } catch (err) {
            context.log.warn({ err }, "address count not shared")
        }
        tally.isReporting = false
    }

    return class implements FastifyRateLimitStore {
        incr: FastifyRateLimitStore["incr"] = (address, answer) => {
            const now = context.clock.now().getTime()
            if (Math.floor(now / MINUTE_MS) !== minute) {
                minute = Math.floor(now / MINUTE_MS)
                tallies = new Map()
            }
            const tally = tallies.get(address) ?? {
                own: 0,
                reported: 0,
                isReporting: false,
                elsewhere: 0,
            }
            tallies.set(address, tally)
            const current = ++tally.own + tally.elsewhere
            // One at a time: a report that overtook another would pass for another instance's.
            const isDue =
                !tally.isReporting && tally.own - tally.reported >= batch
            if (isDue && current <= most) {
                void report(`${minute}:${address}`, tally)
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
