import { mkdirSync } from "node:fs"
import { join } from "node:path"
import type { Logger } from "pino"
import { type Bus, openBus } from "./bus"
import { type Clock, systemClock } from "./clock"
import { claimDatabase, openDatabase } from "./database/open"
import type { Database, Db } from "./database/types"
import { createHooks, type Hooks } from "./hooks"
import { createLog } from "./log"
import { createMessengers, type Messengers } from "./messengers"
import { type KeyFor, loadKeys } from "./secrets"
import type { Settings } from "./settings"
import { openFolderStorage } from "./storage/folder"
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
    mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 })
    const log = createLog(settings)
    const keyFor = loadKeys(settings)
    const database = await openDatabase(settings, log)
    try {
        await claimDatabase(database.db, settings.mode, keyFor)
        return {
            ...createMessengers(settings, log),
            settings,
            clock,
            log,
            database,
            db: database.db,
            storage: await openFolderStorage(join(settings.DATA_DIR, "files")),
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
