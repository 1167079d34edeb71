import type { Role } from "@avalado/contract/accounts/schemas"
import type { Access } from "@avalado/contract/core/endpoint"
import type { SQL } from "drizzle-orm"

/**
 * A value that a hot route needs, read in the same round trip as its caller.
 * The SQL may refer to the caller's row in `users`.
 */
export interface ReadAlong<Value = unknown> {
    name: string
    value: SQL<Value>
}

/** An active, signed-in account. */
export interface Caller {
    id: string
    sessionId: string
    role: Role
    isProfessional: boolean
    termsAccepted: boolean
    /** When the presented access token stops being valid. */
    tokenExpiresAt: Date
    /** The value of the route's `readAlong`. */
    along?: unknown
}

declare module "fastify" {
    interface FastifyContextConfig {
        /** Every route must declare it, or the server does not start. */
        access?: Access
        readAlong?: ReadAlong
    }
    interface FastifyRequest {
        /** Null on public routes. */
        caller: Caller | null
    }
}
