import { once } from "node:events"
import { rm, writeFile } from "node:fs/promises"
import { existsSync } from "node:fs"
import { createServer } from "node:http"
import { join } from "node:path"
import { Readable } from "node:stream"
import { buffer } from "node:stream/consumers"
import { setTimeout as sleep } from "node:timers/promises"
import { expect, onTestFinished, test } from "vitest"
import { temporaryFolder } from "../../testing/databases"
import { Outage } from "../errors"
import { readSettings } from "../settings"
import { openFolderStorage } from "./folder"
import { openStorage } from "./open"

const MEGABYTE = Buffer.alloc(2 ** 20)
const LARGE = 40 * MEGABYTE.length

/** Its bucket exists. It serves the file "whole", half of "half", and answers nothing else. */
async function openStalledStore() {
    const store = createServer(({ method, url }, response) => {
        if (method === "HEAD") response.end()
        if (url.includes("/whole")) response.end(Buffer.alloc(LARGE))
        if (url.includes("/half"))
            response.writeHead(200, { "content-length": 8 }).write("half")
    }).listen(0, "127.0.0.1")
    await once(store, "listening")
    onTestFinished(() => store.close().closeAllConnections())
    return openStorage(
        readSettings("real", {
            S3_ENDPOINT: `http://127.0.0.1:${store.address().port}`,
            S3_BUCKET: "avalado",
            S3_ACCESS_KEY_ID: "key",
            S3_SECRET_ACCESS_KEY: "secret",
        }),
    )
}

test("a store that stalls at any point is an outage within the app's patience, and a paused reader is not", async () => {
    const storage = await openStalledStore()
    const paused = await storage.read("whole")
    await once(paused, "readable")
    const startedAt = performance.now()
    const stream = Readable.from(Array(40).fill(MEGABYTE))
    const results = await Promise.allSettled([
        storage.put("small", Buffer.from("small")),
        storage.put("large", { stream, bytes: LARGE }),
        storage.read("none"),
        storage.read("half").then(buffer),
        storage.remove("none"),
        Readable.from(storage.keys()).toArray(),
    ])

    expect(performance.now() - startedAt).toBeLessThan(15_000)
    for (const { reason } of results) expect(reason).toBeInstanceOf(Outage)
    await sleep(500)
    expect((await buffer(paused)).length).toBe(LARGE)
})

test("removing a file also removes what a crash left of it", async () => {
    const folder = await temporaryFolder()
    onTestFinished(() => rm(folder, { recursive: true }))
    const storage = await openFolderStorage(folder)
    const left = join(folder, "photo.partial")
    await writeFile(left, "half")
    await storage.remove("photo")
    expect(existsSync(left)).toBe(false)
})
