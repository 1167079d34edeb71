import { pipeline, Readable, Transform } from "node:stream"
import {
    DeleteObjectCommand,
    GetObjectCommand,
    HeadBucketCommand,
    ListObjectsV2Command,
    NoSuchKey,
    PutObjectCommand,
    S3Client,
    S3ServiceException,
} from "@aws-sdk/client-s3"
import { OperatorError, Outage } from "../errors"
import type { Settings } from "../settings"
import type { Storage, StreamedFile } from "./types"

/** How long the store may make no progress. It ends within the app's 15 seconds. */
const PATIENCE_MS = 10_000
/** A buffer's progress cannot be seen, so it gets the time that a slow line needs. */
const SLOW_BYTES_PER_MS = 500

// A paused video holds its socket, so a cap would starve everyone else. The
// timeout closes only spare sockets, which may lead to a machine that is gone.
const AGENT = { keepAlive: true, maxSockets: Infinity, timeout: 4000 }

function createClient(settings: Settings): S3Client {
    // It is about later releases of the client, and would break into the JSON log.
    process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = "true"
    const ignore = (): void => undefined
    return new S3Client({
        endpoint: settings.S3_ENDPOINT,
        region: settings.S3_REGION,
        credentials: {
            accessKeyId: settings.S3_ACCESS_KEY_ID ?? "",
            secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? "",
        },
        // What every compatible store understands.
        forcePathStyle: true,
        expectContinueHeader: false,
        requestChecksumCalculation: "WHEN_REQUIRED",
        responseChecksumValidation: "WHEN_REQUIRED",
        // Its warning about a failed stream would break into the JSON log too.
        logger: { debug: ignore, info: ignore, warn: ignore, error: ignore },
        requestHandler: { httpAgent: AGENT, httpsAgent: AGENT },
    })
}

function fail(cause: unknown): never {
    throw new Outage("The file store failed", { cause })
}

/** One bound for the connection, the retries and the answer. */
function within(ms = PATIENCE_MS): { abortSignal: AbortSignal } {
    return { abortSignal: AbortSignal.timeout(ms) }
}

/** The clock runs only while the store is awaited, never while the reader rests. */
async function* watched(body: Readable): AsyncGenerator<Buffer> {
    const wait = (): NodeJS.Timeout =>
        setTimeout(() => body.destroy(new Error("No progress")), PATIENCE_MS)
    let timer = wait()
    try {
        for await (const chunk of body) {
            clearTimeout(timer)
            yield chunk
            timer = wait()
        }
    } catch (error) {
        fail(error)
    } finally {
        clearTimeout(timer)
    }
}

async function requireBucket(client: S3Client, Bucket?: string): Promise<void> {
    try {
        await client.send(new HeadBucketCommand({ Bucket }), within())
    } catch (error) {
        const { name, message, code } = error as NodeJS.ErrnoException
        let reason = name === "AbortError" ? "no answer" : message || code
        if (error instanceof S3ServiceException) {
            reason = `the store answered ${error.$metadata.httpStatusCode}`
        }
        throw new OperatorError(
            `Cannot open the bucket ${Bucket}: ${reason}. Check the S3_ settings.`,
        )
    }
}

export async function openS3Storage(settings: Settings): Promise<Storage> {
    const client = createClient(settings)
    const Bucket = settings.S3_BUCKET
    await requireBucket(client, Bucket)

    /** In one request: the parts of an upload cut short would stay in the bucket, unlisted. */
    async function putStream(
        Key: string,
        { stream, bytes: ContentLength }: StreamedFile,
    ): Promise<void> {
        const giveUp = new AbortController()
        const timer = setTimeout(() => giveUp.abort(), PATIENCE_MS)
        const Body = new Transform({
            transform(chunk, _encoding, pass) {
                timer.refresh()
                pass(null, chunk)
            },
        })
        pipeline(stream, Body, (error) => error && giveUp.abort())
        const file = { Bucket, Key, Body, ContentLength }
        try {
            await client.send(new PutObjectCommand(file), {
                abortSignal: giveUp.signal,
            })
        } catch (error) {
            if (stream.errored) throw stream.errored
            fail(error)
        } finally {
            clearTimeout(timer)
            Body.destroy()
        }
    }

    return {
        async put(Key, Body) {
            if (!Buffer.isBuffer(Body)) return putStream(Key, Body)
            const ms = PATIENCE_MS + Math.ceil(Body.length / SLOW_BYTES_PER_MS)
            await client
                .send(new PutObjectCommand({ Bucket, Key, Body }), within(ms))
                .catch(fail)
        },
        async read(Key, range) {
            const Range = range && `bytes=${range.start}-${range.end}`
            const giveUp = new AbortController()
            const timer = setTimeout(() => giveUp.abort(), PATIENCE_MS)
            try {
                const { Body } = await client.send(
                    new GetObjectCommand({ Bucket, Key, Range }),
                    { abortSignal: giveUp.signal },
                )
                const body = Body as Readable
                return Readable.from(watched(body), { objectMode: false }).once(
                    "close",
                    () => body.destroy(),
                )
            } catch (error) {
                return error instanceof NoSuchKey ? null : fail(error)
            } finally {
                clearTimeout(timer)
            }
        },
        async remove(Key) {
            await client
                .send(new DeleteObjectCommand({ Bucket, Key }), within())
                .catch(fail)
        },
        async *keys() {
            let ContinuationToken: string | undefined
            do {
                const list = { Bucket, ContinuationToken }
                const page = await client
                    .send(new ListObjectsV2Command(list), within())
                    .catch(fail)
                yield* (page.Contents ?? []).flatMap(({ Key }) => Key ?? [])
                ContinuationToken = page.NextContinuationToken
            } while (ContinuationToken)
        },
    }
}
