import type { Logger } from "pino"
import { type Bus, openBus } from "./bus"
import { type Clock, systemClock } from "./clock"
import {
    claimDatabase,
    connectDatabase,
    requireSchemaOfRelease,
} from "./database/open"
import type { Database, Db } from "./database/types"
import { createHooks, type Hooks } from "./hooks"
import { createLog } from "./log"
import { createMessengers, type Messengers } from "./messengers"
import type { KeyFor } from "./secrets"
import type { Settings } from "./settings"
import { openStorage } from "./storage/open"
import type { Storage } from "./storage/types"

/** Everything that a feature needs from outside itself. */
export interface Context extends Messengers {
    settings: Settings
    clock: Clock
    log: Logger
    database: Database
    db: Db
    storage: Storage
    bus: Bus
    hooks: Hooks
    keyFor: KeyFor
    /** PUBLIC_URL, or else the listening address; no trailing slash. Never from a request's Host. */
    publicUrl: string
}

export async function openContext(
    settings: Settings,
    clock: Clock = systemClock,
): Promise<Context> {
    const log = createLog(settings)
    const database = await connectDatabase(settings, log)
    try {
        await requireSchemaOfRelease(database.db, settings)
        const keyFor = await claimDatabase(database.db, settings)
        return {
            ...createMessengers(settings, log),
            settings,
            clock,
            log,
            database,
            db: database.db,
            storage: await openStorage(settings),
            bus: await openBus(database, log),
            hooks: createHooks(),
            keyFor,
            publicUrl: settings.PUBLIC_URL?.replace(/\/+$/, "") ?? "",
        }
    } catch (error) {
        await database.close()
        throw error
    }
}
