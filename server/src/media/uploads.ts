import type { IncomingMessage } from "node:http"
import type { Readable } from "node:stream"
import { commonErrors } from "@avalado/contract/core/errors"
import { check, REQUIRED } from "@avalado/contract/core/issues"
import {
    kindsFor,
    type MediaPurpose,
    MEGABYTE,
} from "@avalado/contract/media/rules"
import { type Upload, uploadFields } from "@avalado/contract/media/schemas"
import { and, eq, gt, sum } from "drizzle-orm"
import type { FastifyRequest } from "fastify"
import { type AttemptLimit, spendAttempt } from "../platform/attempts"
import { HOUR_MS } from "../platform/clock"
import type { Context } from "../platform/context"
import { ApiError, invalidField } from "../platform/errors"
import { prepareFile } from "./prepare"
import { openScratchFile, spool } from "./spool"
import { storeFile } from "./store"
import { media } from "./tables"

export const UPLOAD_LIMIT: AttemptLimit = {
    name: "upload",
    most: 120,
    windowMs: HOUR_MS,
}
const MOST_UNUSED_BYTES = 1024 * MEGABYTE
const DRAIN_MS = 10_000

async function spendUpload(context: Context, ownerId: string): Promise<void> {
    await spendAttempt(context, UPLOAD_LIMIT, ownerId)
    const [unused] = await context.db
        .select({ bytes: sum(media.bytes).mapWith(Number) })
        .from(media)
        .where(
            and(
                eq(media.ownerId, ownerId),
                eq(media.state, "unused"),
                gt(media.expiresAt, context.clock.now()),
            ),
        )
    if (unused && unused.bytes > MOST_UNUSED_BYTES) {
        throw new ApiError(commonErrors.too_often)
    }
}

/** The parser's errors carry no status, and are the sender's fault; the disk's name a call. */
function blameSender(error: NodeJS.ErrnoException): never {
    if (error instanceof ApiError || error.syscall) throw error
    throw new ApiError(commonErrors.bad_request)
}

async function openForm(
    request: FastifyRequest,
): Promise<{ purpose: MediaPurpose; source: Readable }> {
    if (!request.isMultipart()) throw invalidField("file", REQUIRED)
    // The parser would wait for good on a request that was abandoned before it began.
    if (request.raw.destroyed) throw new ApiError(commonErrors.bad_request)
    const part = await request.file().catch(blameSender)
    if (!part) throw invalidField("file", REQUIRED)
    const { purpose } = part.fields
    const form = check(uploadFields, {
        purpose: purpose && "value" in purpose ? purpose.value : undefined,
    })
    if (!form.isValid) {
        throw new ApiError(commonErrors.invalid_input, form.fields)
    }
    return { purpose: form.value.purpose, source: part.file }
}

export async function receiveUpload(
    context: Context,
    ownerId: string,
    request: FastifyRequest,
): Promise<Upload> {
    await spendUpload(context, ownerId)
    const file = await openScratchFile(context.settings.DATA_DIR)
    try {
        const { purpose, source } = await openForm(request)
        const spooled = await spool(source, file, kindsFor(purpose)).catch(
            blameSender,
        )
        const prepared = await prepareFile(spooled, purpose)
        return await storeFile(context, { ownerId, purpose }, prepared)
    } finally {
        await file.close()
    }
}

/** Browsers read a refusal only after sending everything, so the rest is discarded for a while. */
export function discardRest(incoming: IncomingMessage): void {
    incoming.unpipe().resume()
    if (incoming.complete) return
    const timer = setTimeout(() => incoming.destroy(), DRAIN_MS).unref()
    incoming.once("close", () => clearTimeout(timer))
}
