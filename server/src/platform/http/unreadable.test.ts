import { once } from "node:events"
import { readdirSync, readlinkSync } from "node:fs"
import { connect } from "node:net"
import { expect, test, vi } from "vitest"
import { FORM_TYPE } from "../../testing/badInput/uploads"
import { type Draft, transmit } from "../../testing/badInput/wire"
import { createClient } from "../../testing/people"
import { useServer } from "../../testing/useServer"

const server = useServer()

const UPGRADE = { connection: "upgrade", upgrade: "websocket" }
const send = (draft: Partial<Draft>) =>
    transmit(server.url, {
        method: "GET",
        address: "/info",
        headers: {},
        ...draft,
    })

test.each([
    ["an unknown method", { method: "BREW" }, 400, "bad_request"],
    ["a NUL in a header", { headers: { accept: "\0" } }, 400, "bad_request"],
    [
        "an unknown expectation",
        { headers: { expect: "x" } },
        400,
        "bad_request",
    ],
    ["a huge address", { address: `/${"a".repeat(20_000)}` }, 413, "too_large"],
    [
        "an upgrade elsewhere than the socket",
        { headers: UPGRADE },
        400,
        "bad_request",
    ],
    ["the socket without an upgrade", { address: "/ws" }, 400, "bad_request"],
])("%s is refused in the one format", async (_, draft, status, code) => {
    expect(await send(draft)).toEqual({
        status,
        body: { code, message: expect.any(String) },
    })
})

test.each(["/me", "/ws", "/%"])(
    "a refused upgrade of %s does not keep its connection",
    async (path) => {
        const accepted = once(server.http.server, "connection")
        const port = Number(new URL(server.url).port)
        const client = connect({ port, host: "127.0.0.1", allowHalfOpen: true })
        client.write(
            `GET ${path} HTTP/1.1\r\nhost: a\r\nconnection: upgrade\r\nupgrade: websocket\r\n\r\n`,
        )
        const [held] = await accepted
        await vi
            .waitFor(() => expect(held.destroyed).toBe(true), 5000)
            .finally(() => {
                held.destroy()
                client.destroy()
            })
    },
)

function openUploads() {
    const folder = "/proc/self/fd"
    return readdirSync(folder).filter((fd) => {
        try {
            return readlinkSync(`${folder}/${fd}`).includes(
                `${server.environment.DATA_DIR}/upload-`,
            )
        } catch {
            return false
        }
    })
}

test.runIf(process.platform === "linux")(
    "an upload abandoned at once leaves no file open",
    async () => {
        const person = await createClient(server)
        await send({
            method: "POST",
            address: "/media",
            headers: {
                authorization: `Bearer ${person.token()}`,
                "content-type": FORM_TYPE,
            },
            body: Buffer.from("--edge"),
            isCutOff: true,
        })
        // Time for the abandoned one to get as far as it will.
        for (let n = 0; n < 20; n++) await person.get("/me")
        await vi.waitFor(() => expect(openUploads()).toEqual([]))
    },
)
