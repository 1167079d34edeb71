import type { Context } from "./context"
import type { Api } from "./http/api"

/** Idempotent clean-up, run every minute by one instance at a time. */
export type Sweep = (context: Context) => Promise<void>

export interface Feature {
    /** Adds routes, hook handlers and subscriptions. */
    setUp(api: Api, context: Context): void | Promise<void>
    sweeps?: Record<string, Sweep>
}
