import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core"

/**
 * The database or a transaction on it. Inside a transaction use only its own
 * handle: the embedded database has one connection and would wait forever.
 */
export type Db = PgDatabase<PgQueryResultHKT>

export interface ChannelListener {
    onMessage(payload: string): void
    /** The connection came back, and messages may have been missed. */
    onGap(): void
}

export interface Database {
    db: Db
    listen(channel: string, listener: ChannelListener): Promise<void>
    /** Runs the work unless another instance is running it. */
    exclusively(name: string, work: () => Promise<void>): Promise<void>
    /** Upkeep, for a database that does not do its own. */
    tidy?(): Promise<void>
    close(): Promise<void>
}
