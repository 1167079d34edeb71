import { verificationErrors } from "@avalado/contract/verification/errors"
import { and, arrayContains, eq, lte } from "drizzle-orm"
import { findServable, releaseUploads } from "../media/attachments"
import { sweepMedia } from "../media/erase"
import { readIdDocument } from "../media/idDocuments"
import type { Context } from "../platform/context"
import type { Db } from "../platform/database/types"
import { ApiError, found } from "../platform/errors"
import { toCredential } from "./present"
import { logStaffEvent } from "./staffLog"
import { type CredentialRow, credentials } from "./tables"

const BATCH = 200

/** For staff. The view is logged before any byte leaves. */
export async function viewPhoto(
    context: Context,
    viewerId: string,
    url: string,
): Promise<Buffer> {
    const { db, clock } = context
    const now = clock.now()
    const { ownerId } = found(await findServable(db, url, now))
    if (ownerId === viewerId) throw new ApiError(verificationErrors.own_case)
    const [row] = await db
        .select()
        .from(credentials)
        .where(
            and(
                eq(credentials.userId, ownerId),
                arrayContains(credentials.docUrls, [url]),
            ),
        )
    // A photo past its date is gone, whether or not the sweep has run.
    if (row) found(toCredential(row, now).docUrls[0])
    const photo = found(await readIdDocument(context, url))
    await logStaffEvent(db, {
        at: now,
        actorId: viewerId,
        subjectId: ownerId,
        action: "photo_viewed",
        targetType: "identity",
        targetId: row?.id,
    })
    return photo
}

export async function erasePhotos(
    tx: Db,
    row: CredentialRow,
    now: Date,
): Promise<void> {
    await tx
        .update(credentials)
        .set({ docUrls: [], photosExpireAt: null })
        .where(eq(credentials.id, row.id))
    if (row.docUrls.length === 0) return
    await releaseUploads(tx, row.docUrls)
    await logStaffEvent(tx, {
        at: now,
        subjectId: row.userId,
        action: "photos_erased",
        targetType: "identity",
        targetId: row.id,
    })
}

export async function sweepIdPhotos(context: Context): Promise<void> {
    const now = context.clock.now()
    for (;;) {
        const due = await context.db
            .select()
            .from(credentials)
            .where(lte(credentials.photosExpireAt, now))
            .limit(BATCH)
        if (due.length === 0) return
        for (const row of due) {
            await context.db.transaction((tx) => erasePhotos(tx, row, now))
        }
        await sweepMedia(context)
    }
}
