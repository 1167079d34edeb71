import { createHash } from "node:crypto"
import type { Logger } from "pino"
import { OperatorError } from "../errors"
import type { KeyFor } from "../secrets"
import type { Mode, Settings } from "../settings"
import { installation } from "../tables"
import { openEmbedded } from "./embedded"
import { openPostgres } from "./postgres"
import { only } from "./queries"
import type { Database, Db } from "./types"

export function openDatabase(
    settings: Settings,
    log: Logger,
): Promise<Database> {
    return settings.DATABASE_URL
        ? openPostgres(settings.DATABASE_URL, log)
        : openEmbedded(settings.DATA_DIR)
}

/** Marks a new database, and refuses one of the other mode or another secret. */
export async function claimDatabase(
    db: Db,
    mode: Mode,
    keyFor: KeyFor,
): Promise<void> {
    const secretPrint = createHash("sha256")
        .update(keyFor("fingerprint"))
        .digest("hex")
    await db
        .insert(installation)
        .values({ mode, secretPrint })
        .onConflictDoNothing()
    const marked = only(await db.select().from(installation))
    if (marked.mode !== mode) {
        throw new OperatorError(
            `This database holds ${marked.mode} data and cannot be opened in ${mode} mode.`,
        )
    }
    if (marked.secretPrint !== secretPrint) {
        throw new OperatorError(
            "This database was created with another secret. Set AVALADO_SECRET to that one.",
        )
    }
}
