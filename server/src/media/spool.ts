import { randomUUID } from "node:crypto"
import { type FileHandle, open, unlink } from "node:fs/promises"
import { join } from "node:path"
import type { Readable } from "node:stream"
import {
    mediaErrors,
    tooLargeError,
    unsupportedFileError,
} from "@avalado/contract/media/errors"
import { isOversize, type MediaKind } from "@avalado/contract/media/rules"
import { fileTypeFromBuffer } from "file-type"
import { ApiError } from "../platform/errors"
import { freeingChunks } from "./garbage"
import type { MediaRow } from "./tables"

export interface FileType {
    kind: MediaKind
    /** What it is stored as. */
    format: MediaRow["format"]
}

/** An upload on disk, not yet checked beyond its type and size. */
export interface Spooled extends FileType {
    file: FileHandle
    bytes: number
}

const IMAGE: FileType = { kind: "image", format: "jpg" }
const MP4: FileType = { kind: "video", format: "mp4" }
const TYPES: Record<string, FileType> = {
    jpg: IMAGE,
    png: IMAGE,
    apng: IMAGE,
    webp: IMAGE,
    gif: IMAGE,
    avif: IMAGE,
    mp4: MP4,
    m4v: MP4,
    mov: { kind: "video", format: "mov" },
    webm: { kind: "video", format: "webm" },
    pdf: { kind: "pdf", format: "pdf" },
}
const HEAD_BYTES = 4100

export async function readAt(
    file: FileHandle,
    position: number,
    length: number,
): Promise<Buffer> {
    const buffer = Buffer.allocUnsafe(length)
    const { bytesRead } = await file.read(buffer, 0, length, position)
    return buffer.subarray(0, bytesRead)
}

/** A file with no name, which the system frees on closing or after a crash. */
export async function openScratchFile(folder: string): Promise<FileHandle> {
    const path = join(folder, `upload-${randomUUID()}`)
    const file = await open(path, "wx+", 0o600)
    await unlink(path)
    return file
}

async function detectType(
    file: FileHandle,
    kinds: readonly MediaKind[],
): Promise<FileType> {
    const head = await readAt(file, 0, HEAD_BYTES)
    if (head.length === 0) throw new ApiError(mediaErrors.damaged_file)
    const detected = await fileTypeFromBuffer(head).catch(() => undefined)
    const type = detected && TYPES[detected.ext]
    if (type && kinds.includes(type.kind)) return type
    throw new ApiError(unsupportedFileError(detected?.ext, kinds))
}

/** Writes an upload to disk, and stops as soon as its type or its size is refused. */
export async function spool(
    source: Readable,
    file: FileHandle,
    kinds: readonly MediaKind[],
): Promise<Spooled> {
    let bytes = 0
    let type: FileType | undefined
    for await (const chunk of freeingChunks(source)) {
        await file.writeFile(chunk)
        bytes += chunk.length
        if (bytes >= HEAD_BYTES) type ??= await detectType(file, kinds)
        if (type && isOversize(type.kind, bytes)) {
            throw new ApiError(tooLargeError(type.kind))
        }
    }
    return { ...(type ?? (await detectType(file, kinds))), file, bytes }
}
