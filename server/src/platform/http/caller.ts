import type { Role } from "@avalado/contract/accounts/schemas"
import type { Access } from "@avalado/contract/core/endpoint"

/** An active, signed-in account. */
export interface Caller {
    id: string
    sessionId: string
    role: Role
    isProfessional: boolean
    termsAccepted: boolean
    /** When the presented access token stops being valid. */
    tokenExpiresAt: Date
}

declare module "fastify" {
    interface FastifyContextConfig {
        /** Every route must declare it, or the server does not start. */
        access?: Access
    }
    interface FastifyRequest {
        /** Null on public routes. */
        caller: Caller | null
    }
}
