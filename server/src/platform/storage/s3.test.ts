import { randomBytes } from "node:crypto"
import { Readable } from "node:stream"
import { buffer } from "node:stream/consumers"
import { afterAll, beforeAll, describe, expect, test } from "vitest"
import { makeImage, upload } from "../../testing/media"
import { createClient } from "../../testing/people"
import { ok } from "../../testing/requests"
import { HAS_SEAWEED, startSeaweed } from "../../testing/seaweed"
import { startTestServer, type TestServer } from "../../testing/server"
import { readSettings } from "../settings"
import { openStorage } from "./open"

describe.skipIf(!HAS_SEAWEED)("an S3 store", () => {
    let store: Awaited<ReturnType<typeof startSeaweed>>
    let server: TestServer
    beforeAll(async () => {
        store = await startSeaweed()
        server = await startTestServer({
            mode: "real",
            environment: { ...store.environment, LOG_LEVEL: "silent" },
        })
    })
    afterAll(async () => {
        await store.stop()
        await server.stop()
    })

    test("keeps, lists, cuts and removes files", async () => {
        const { storage } = server.context
        const bytes = randomBytes(11 * 2 ** 20)
        await storage.put("ab/large", {
            stream: Readable.from([bytes]),
            bytes: bytes.length,
        })
        await storage.put("ab/small", Buffer.from("0123456789"))
        const keys = () => Readable.from(storage.keys()).toArray()

        expect(
            (await buffer(await storage.read("ab/large"))).equals(bytes),
        ).toBe(true)
        expect(
            String(
                await buffer(
                    await storage.read("ab/small", { start: 2, end: 4 }),
                ),
            ),
        ).toBe("234")
        expect(await keys()).toEqual(["ab/large", "ab/small"])
        await storage.remove("ab/large")
        await storage.remove("ab/large")
        expect(await storage.read("ab/large")).toBeNull()
        expect(await keys()).toEqual(["ab/small"])
    })

    test("a sender that fails gets its own error, and leaves no file", async () => {
        const { storage } = server.context
        async function* broken() {
            yield Buffer.from("half")
            throw new Error("cut off")
        }
        await expect(
            storage.put("ab/half", {
                stream: Readable.from(broken()),
                bytes: 8,
            }),
        ).rejects.toThrow("cut off")
        expect(await storage.read("ab/half")).toBeNull()
    })

    test.each([
        [{ S3_BUCKET: "otro" }, "404"],
        [{ S3_SECRET_ACCESS_KEY: "otra" }, "403"],
    ])("%j stops the start", async (wrong, status) => {
        const settings = readSettings("real", {
            ...store.environment,
            ...wrong,
        })
        await expect(openStorage(settings)).rejects.toThrow(
            `the store answered ${status}. Check the S3_ settings.`,
        )
    })

    test("its outage is a 503, and ends without a restart", async () => {
        const person = await createClient(server)
        const picture = await makeImage()
        const send = () => upload(person, "avatar", picture)
        const { url } = await ok(send())
        expect((await person.get(url)).status).toBe(200)

        await store.halt()
        expect(await send()).toMatchObject({
            status: 503,
            body: { code: "unavailable" },
        })
        expect(await person.get(url)).toMatchObject({
            status: 503,
            body: { code: "unavailable" },
        })
        expect((await person.get("/me")).status).toBe(200)

        await store.resume()
        expect((await person.get((await ok(send())).url)).status).toBe(200)
    })
})
