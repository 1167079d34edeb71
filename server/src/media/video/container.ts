import type { FileHandle } from "node:fs/promises"
import { mediaErrors } from "@avalado/contract/media/errors"
import { ApiError } from "../../platform/errors"

/** From `start` up to, and not including, `end`. */
export interface Span {
    start: number
    end: number
}

/** Reads and patches a video on disk through one small window. */
export interface Container {
    size: number
    /** Valid until the next call. Shorter than asked at the end of the file. */
    peek(position: number, length: number): Promise<Buffer>
    /** A copy of the span. */
    load(span: Span): Promise<Buffer>
    /** Overwrites the span with zeros after `head`, so that no offset moves. */
    blank(span: Span, head?: Buffer): Promise<void>
}

const WINDOW_BYTES = 64 * 1024
const ZEROS = Buffer.alloc(WINDOW_BYTES)
// A minute at 240 frames a second stays far below all three.
const MOST_LOADED_BYTES = 2 * 1024 * 1024
const MOST_STEPS = 200_000
const MOST_DISK_CALLS = 30_000

export function refuseVideo(): never {
    throw new ApiError(mediaErrors.damaged_file)
}

export function openContainer(file: FileHandle, size: number): Container {
    const window = Buffer.alloc(WINDOW_BYTES)
    let held: Span = { start: 0, end: 0 }
    let steps = 0
    let diskCalls = 0

    async function peek(position: number, length: number): Promise<Buffer> {
        if (++steps > MOST_STEPS || position > size) refuseVideo()
        const end = Math.min(position + length, size)
        if (position < held.start || end > held.end) {
            if (++diskCalls > MOST_DISK_CALLS) refuseVideo()
            const read = await file.read(window, 0, WINDOW_BYTES, position)
            held = { start: position, end: position + read.bytesRead }
        }
        return window.subarray(position - held.start, end - held.start)
    }

    async function load({ start, end }: Span): Promise<Buffer> {
        const length = end - start
        if (length > MOST_LOADED_BYTES) refuseVideo()
        if (length <= WINDOW_BYTES)
            return Buffer.from(await peek(start, length))
        return (await file.read(Buffer.alloc(length), 0, length, start)).buffer
    }

    async function blank({ start, end }: Span, head?: Buffer): Promise<void> {
        if (end > size) refuseVideo()
        for (let at = start; at < end; at += WINDOW_BYTES) {
            if (++diskCalls > MOST_DISK_CALLS) refuseVideo()
            await file.write(ZEROS, 0, Math.min(WINDOW_BYTES, end - at), at)
        }
        if (head) await file.write(head, 0, head.length, start)
    }

    return { size, peek, load, blank }
}
