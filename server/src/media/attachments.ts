import { UPLOAD_UNAVAILABLE } from "@avalado/contract/media/errors"
import type { MediaPurpose } from "@avalado/contract/media/rules"
import type { Upload } from "@avalado/contract/media/schemas"
import { and, eq, gt, inArray, isNull, ne, or, sql } from "drizzle-orm"
import { isVisibleTo } from "../accounts/visibility"
import { given, preparedOnce } from "../platform/database/prepared"
import type { Db } from "../platform/database/types"
import { invalidField } from "../platform/errors"
import { idIn, toUpload, urlOf } from "./addresses"
import { media, type MediaRow } from "./tables"

export interface Attachment {
    url: string
    ownerId: string
    purpose: MediaPurpose
    /** The request's field that a refusal names, such as `docUrls.0`. */
    field: string
    now: Date
    /** When the file should go by itself, as a story's does. */
    expiresAt?: Date | null
}

/** Puts an upload to use: once, by its uploader, for its purpose. Call it in a transaction. */
export async function attachUpload(
    tx: Db,
    { url, ownerId, purpose, field, now, expiresAt = null }: Attachment,
): Promise<Upload> {
    const id = idIn(url)
    if (!id) throw invalidField(field, UPLOAD_UNAVAILABLE)
    const [row] = await tx
        .update(media)
        .set({ state: "attached", expiresAt })
        .where(
            and(
                eq(media.id, id),
                eq(media.ownerId, ownerId),
                eq(media.purpose, purpose),
                eq(media.state, "unused"),
                gt(media.expiresAt, now),
            ),
        )
        .returning()
    if (!row || urlOf(row) !== url) {
        throw invalidField(field, UPLOAD_UNAVAILABLE)
    }
    return toUpload(row)
}

/** The files stop being served when the transaction commits, and the next sweep erases them. */
export async function releaseUploads(
    tx: Db,
    urls: readonly (string | null | undefined)[],
): Promise<void> {
    const ids = urls.flatMap((url) => idIn(url ?? "") ?? [])
    if (ids.length === 0) return
    await tx
        .update(media)
        .set({ state: "released", expiresAt: new Date(0) })
        .where(inArray(media.id, ids))
}

// Staff alone are served these, and need them to judge a suspended account.
const isEvidence = sql`(${media.purpose} = 'id_document' and exists (select 1 from users
    where users.id = ${media.ownerId} and users.status = 'suspended'))`

const servable = preparedOnce((db) =>
    db
        .select()
        .from(media)
        .where(
            and(
                eq(media.id, given("id")),
                ne(media.state, "released"),
                or(
                    isNull(media.expiresAt),
                    gt(media.expiresAt, given("now", "timestamptz")),
                ),
                or(isVisibleTo(null, media.ownerId), isEvidence),
            ),
        )
        .prepare("servable"),
)

/** The upload at a URL, unless it was released, expired or its owner's account is closed. */
export async function findServable(
    db: Db,
    url: string,
    now: Date,
): Promise<MediaRow | undefined> {
    const id = idIn(url)
    if (!id) return undefined
    const [row] = await servable(db).execute({ id, now: now.toISOString() })
    return row
}
