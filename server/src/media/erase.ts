import { eq, inArray, lte } from "drizzle-orm"
import type { Context } from "../platform/context"
import type { Db } from "../platform/database/types"
import type { Storage } from "../platform/storage/types"
import { storageKeys } from "./addresses"
import { media } from "./tables"

const BATCH = 200

async function removeFiles(storage: Storage, ids: string[]): Promise<void> {
    for (const id of ids) {
        const keys = Object.values(storageKeys(id))
        await Promise.all(keys.map((key) => storage.remove(key)))
    }
}

/** Erases what was released, has expired or was never used. */
export async function sweepMedia({
    db,
    clock,
    storage,
}: Context): Promise<void> {
    const isDue = lte(media.expiresAt, clock.now())
    for (;;) {
        // Marking under lock first keeps a late `attachUpload` from reviving a file.
        const due = db
            .select({ id: media.id })
            .from(media)
            .where(isDue)
            .limit(BATCH)
            .for("update")
        const marked = await db
            .update(media)
            .set({ state: "released" })
            .where(inArray(media.id, due))
            .returning({ id: media.id })
        if (marked.length === 0) return
        const ids = marked.map(({ id }) => id)
        await removeFiles(storage, ids)
        await db.delete(media).where(inArray(media.id, ids))
    }
}

/** The rows go only if the transaction commits, so a crash repeats the work. */
export async function eraseFilesOf(
    tx: Db,
    storage: Storage,
    ownerId: string,
): Promise<void> {
    const rows = await tx
        .delete(media)
        .where(eq(media.ownerId, ownerId))
        .returning({ id: media.id })
    await removeFiles(
        storage,
        rows.map(({ id }) => id),
    )
}
