import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto"
import { buffer } from "node:stream/consumers"
import type { Context } from "../platform/context"
import { storageKeys, urlOf } from "./addresses"
import { findServable } from "./attachments"

const CIPHER = "aes-256-gcm"
const KEY_PURPOSE = "id documents"
const NONCE_BYTES = 12
const HEADER_BYTES = NONCE_BYTES + 16

/** The id is authenticated too, so one person's photo cannot be swapped for another's. */
export function encryptIdDocument(
    { keyFor }: Context,
    id: string,
    photo: Buffer,
): Buffer {
    const nonce = randomBytes(NONCE_BYTES)
    const cipher = createCipheriv(CIPHER, keyFor(KEY_PURPOSE), nonce)
    cipher.setAAD(Buffer.from(id))
    const body = Buffer.concat([cipher.update(photo), cipher.final()])
    return Buffer.concat([nonce, cipher.getAuthTag(), body])
}

/**
 * The decrypted JPEG, or null once it is gone. It does not check who is
 * asking. Call it outside any transaction.
 */
export async function readIdDocument(
    { db, clock, storage, keyFor }: Context,
    url: string,
): Promise<Buffer | null> {
    const row = await findServable(db, url, clock.now())
    if (row?.purpose !== "id_document" || urlOf(row) !== url) return null
    const stream = await storage.read(storageKeys(row.id).full)
    if (!stream) return null
    const sealed = await buffer(stream)
    const nonce = sealed.subarray(0, NONCE_BYTES)
    const decipher = createDecipheriv(CIPHER, keyFor(KEY_PURPOSE), nonce)
    decipher.setAAD(Buffer.from(row.id))
    decipher.setAuthTag(sealed.subarray(NONCE_BYTES, HEADER_BYTES))
    const photo = decipher.update(sealed.subarray(HEADER_BYTES))
    return Buffer.concat([photo, decipher.final()])
}
