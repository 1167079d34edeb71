import { randomUUID } from "node:crypto"
import type { Readable } from "node:stream"
import type { MediaKind, MediaPurpose } from "@avalado/contract/media/rules"
import type { Upload } from "@avalado/contract/media/schemas"
import { DAY_MS, shifted } from "../platform/clock"
import type { Context } from "../platform/context"
import { only } from "../platform/database/queries"
import { storageKeys, toUpload } from "./addresses"
import { releaseUploads } from "./attachments"
import { encryptIdDocument } from "./idDocuments"
import { media, type MediaRow } from "./tables"

export const UNUSED_LIFE_MS = DAY_MS

/** A checked file, as it will be served. */
export interface PreparedFile {
    kind: MediaKind
    format: MediaRow["format"]
    bytes: number
    width?: number
    height?: number
    durationMs?: number
    content: Buffer | (() => Readable)
    thumbnail?: Buffer
}

export interface Destination {
    ownerId: string
    purpose: MediaPurpose
    /** For files that the server makes itself, which need no `attachUpload`. */
    isAttached?: boolean
}

/** Call it outside any transaction. */
export async function storeFile(
    context: Context,
    { ownerId, purpose, isAttached }: Destination,
    { content, thumbnail, ...facts }: PreparedFile,
): Promise<Upload> {
    const id = randomUUID()
    const now = context.clock.now()
    const rows = await context.db
        .insert(media)
        .values({
            ...facts,
            id,
            ownerId,
            purpose,
            thumbnailBytes: thumbnail?.length,
            state: isAttached ? "attached" : "unused",
            expiresAt: isAttached ? null : shifted(now, UNUSED_LIFE_MS),
            createdAt: now,
        })
        .returning()
    const upload = toUpload(only(rows))
    const keys = storageKeys(id)
    const body = Buffer.isBuffer(content)
        ? content
        : { stream: content(), bytes: facts.bytes }
    try {
        await context.storage.put(
            keys.full,
            purpose === "id_document"
                ? encryptIdDocument(context, id, body as Buffer)
                : body,
        )
        if (thumbnail) await context.storage.put(keys.thumbnail, thumbnail)
    } catch (error) {
        // Or retries during an outage would use up the owner's room for a day.
        await releaseUploads(context.db, [upload.url])
        throw error
    }
    return upload
}
