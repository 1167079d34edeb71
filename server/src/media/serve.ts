import { mediaErrors } from "@avalado/contract/media/errors"
import { thumbnailOf } from "@avalado/contract/media/urls"
import type { FastifyReply } from "fastify"
import type { Context } from "../platform/context"
import { ApiError, found } from "../platform/errors"
import type { ByteRange } from "../platform/storage/types"
import { storageKeys, urlOf } from "./addresses"
import { findServable } from "./attachments"
import { isSigned } from "./signedUrls"
import type { MediaRow } from "./tables"

const CONTENT_TYPES: Record<MediaRow["format"], string> = {
    jpg: "image/jpeg",
    mp4: "video/mp4",
    mov: "video/quicktime",
    webm: "video/webm",
    pdf: "application/pdf",
}

const HEADERS = {
    "accept-ranges": "bytes",
    // Private, so that no shared cache goes on serving a removed file.
    "cache-control": "private, max-age=900",
    "cross-origin-resource-policy": "cross-origin",
    // The pages' policy would block the browser's own PDF viewer.
    "content-security-policy": "frame-ancestors 'self'",
}

/** One range; any other header asks for the whole file. It may start past the end. */
function rangeIn(header: string, size: number): ByteRange | undefined {
    const [, first, last] = header.match(/^bytes=(\d*)-(\d*)$/) ?? []
    if (first) {
        if (last && Number(last) < Number(first)) return undefined
        const end = Math.min(last ? Number(last) : size, size - 1)
        return { start: Number(first), end }
    }
    if (!last) return undefined
    return { start: Math.max(0, size - Number(last)), end: size - 1 }
}

function findCopy(
    row: MediaRow,
    url: string,
): { key: string; size: number } | undefined {
    const keys = storageKeys(row.id)
    if (url === urlOf(row)) return { key: keys.full, size: row.bytes }
    if (url === thumbnailOf(urlOf(row)) && row.thumbnailBytes) {
        return { key: keys.thumbnail, size: row.thumbnailBytes }
    }
}

export async function serveFile(
    context: Context,
    url: string,
    reply: FastifyReply,
): Promise<FastifyReply> {
    const { query, headers } = reply.request
    const row = found(await findServable(context.db, url, context.clock.now()))
    const isAllowed =
        row.purpose === "chat"
            ? isSigned(context, url, query as Record<string, unknown>)
            : row.purpose !== "id_document"
    const { key, size } = found(isAllowed ? findCopy(row, url) : undefined)
    const range = rangeIn(headers.range ?? "", size)
    if (range && range.start >= size) {
        reply.header("content-range", `bytes */${size}`)
        throw new ApiError(mediaErrors.range_past_end)
    }
    const stream = found(await context.storage.read(key, range))
    if (range) {
        reply.status(206)
        reply.header(
            "content-range",
            `bytes ${range.start}-${range.end}/${size}`,
        )
    }
    return reply
        .headers(HEADERS)
        .header("content-length", range ? range.end - range.start + 1 : size)
        .type(CONTENT_TYPES[row.format])
        .send(stream)
}
