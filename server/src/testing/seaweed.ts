import { spawn, spawnSync } from "node:child_process"
import { once } from "node:events"
import { rm, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import {
    CreateBucketCommand,
    DeleteObjectCommand,
    PutObjectCommand,
    S3Client,
} from "@aws-sdk/client-s3"
import { temporaryFolder } from "./databases"
import { freePort } from "./ports"

export const HAS_SEAWEED = !spawnSync("weed", ["version"]).error

const Bucket = "avalado"
const accessKey = "test-key"
const secretKey = "test-secret"

async function waitUntilWritable(endpoint: string) {
    const client = new S3Client({
        endpoint,
        region: "us-east-1",
        forcePathStyle: true,
        credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
    })
    const probe = { Bucket, Key: "probe" }
    for (let tries = 0; ; tries++) {
        try {
            // It exists already after a restart.
            await client
                .send(new CreateBucketCommand({ Bucket }))
                .catch(() => {})
            // Once it has a volume, its master holds writes until 15 seconds after
            // its start. So a new store takes the first at once and stalls the second.
            for (const Body of ["first", "second"])
                await client.send(new PutObjectCommand({ ...probe, Body }))
            await client.send(new DeleteObjectCommand(probe))
            return client.destroy()
        } catch (error) {
            if (tries === 200) throw error
            await sleep(200)
        }
    }
}

/** SeaweedFS on loopback, with an empty bucket. */
export async function startSeaweed() {
    const folder = await temporaryFolder()
    const config = join(folder, "s3.json")
    const identity = {
        name: "test",
        credentials: [{ accessKey, secretKey }],
        actions: ["Admin", "Read", "Write", "List"],
    }
    await writeFile(config, JSON.stringify({ identities: [identity] }))
    const ports: Record<string, number> = {}
    for (const part of ["master", "volume", "filer", "s3"]) {
        ports[`${part}.port`] = await freePort()
        ports[`${part}.port.grpc`] = await freePort()
    }
    const flags = Object.entries({
        ...ports,
        dir: folder,
        ip: "127.0.0.1",
        "ip.bind": "127.0.0.1",
        "master.telemetry": false,
        "master.peers": "none",
        "master.volumeSizeLimitMB": 256,
        "volume.max": 30,
        s3: true,
        "s3.config": config,
        "s3.port.iceberg": 0,
    }).map(([name, value]) => `-${name}=${value}`)
    const endpoint = `http://127.0.0.1:${ports["s3.port"]}`

    let halt: () => Promise<unknown>
    async function resume() {
        const child = spawn("weed", ["server", ...flags], {
            cwd: folder,
            stdio: "ignore",
        })
        const exited = once(child, "exit")
        halt = () => (child.kill("SIGKILL"), exited)
        await waitUntilWritable(endpoint).catch(async (error) => {
            await halt()
            throw error
        })
    }
    await resume()
    return {
        environment: {
            S3_ENDPOINT: endpoint,
            S3_BUCKET: Bucket,
            S3_ACCESS_KEY_ID: accessKey,
            S3_SECRET_ACCESS_KEY: secretKey,
        },
        /** Ends it as a crash would; `resume` brings it back on the same port. */
        halt: () => halt(),
        resume,
        async stop() {
            await halt()
            await rm(folder, { recursive: true })
        },
    }
}
