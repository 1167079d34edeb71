import { Readable } from "node:stream"
import {
    DeleteObjectCommand,
    GetObjectCommand,
    HeadBucketCommand,
    NoSuchKey,
    paginateListObjectsV2,
    S3Client,
    S3ServiceException,
} from "@aws-sdk/client-s3"
import { Upload } from "@aws-sdk/lib-storage"
import { OperatorError, Outage } from "../errors"
import type { Settings } from "../settings"
import type { Storage } from "./types"

// A paused video holds its socket, so a cap would starve everyone else.
const AGENT = { keepAlive: true, maxSockets: Infinity }

function createClient(settings: Settings): S3Client {
    // It is about later releases of the client, and would break into the JSON log.
    process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = "true"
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
        // Two tries end within the app's 15 seconds.
        maxAttempts: 2,
        requestHandler: {
            connectionTimeout: 3000,
            requestTimeout: 6000,
            throwOnRequestTimeout: true,
            httpAgent: AGENT,
            httpsAgent: AGENT,
        },
    })
}

function fail(cause: unknown): never {
    throw new Outage("The file store failed", { cause })
}

async function requireBucket(client: S3Client, Bucket?: string): Promise<void> {
    try {
        await client.send(new HeadBucketCommand({ Bucket }))
    } catch (error) {
        const reason =
            error instanceof S3ServiceException
                ? `the store answered ${error.$metadata.httpStatusCode}`
                : (error as Error).message
        throw new OperatorError(
            `Cannot open the bucket ${Bucket}: ${reason}. Check the S3_ settings.`,
        )
    }
}

export async function openS3Storage(settings: Settings): Promise<Storage> {
    const client = createClient(settings)
    const Bucket = settings.S3_BUCKET
    await requireBucket(client, Bucket)
    return {
        async put(Key, Body) {
            const upload = new Upload({ client, params: { Bucket, Key, Body } })
            await upload.done().catch((error: unknown) => {
                // The sender's own failure, such as an upload past its limit.
                if (Body instanceof Readable && Body.errored === error)
                    throw error
                fail(error)
            })
        },
        async read(Key, range) {
            const Range = range && `bytes=${range.start}-${range.end}`
            try {
                const command = new GetObjectCommand({ Bucket, Key, Range })
                return (await client.send(command)).Body as Readable
            } catch (error) {
                return error instanceof NoSuchKey ? null : fail(error)
            }
        },
        async remove(Key) {
            await client
                .send(new DeleteObjectCommand({ Bucket, Key }))
                .catch(fail)
        },
        async *keys() {
            try {
                const pages = paginateListObjectsV2({ client }, { Bucket })
                for await (const { Contents = [] } of pages) {
                    yield* Contents.flatMap(({ Key }) => Key ?? [])
                }
            } catch (error) {
                fail(error)
            }
        },
    }
}
