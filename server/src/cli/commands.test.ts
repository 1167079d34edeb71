import { once } from "node:events"
import { existsSync, readdirSync, statSync } from "node:fs"
import { rm } from "node:fs/promises"
import { connect } from "node:net"
import { join } from "node:path"
import { expect, onTestFinished, test, vi } from "vitest"
import { launch, runCommand, startCommand } from "../testing/command"
import {
    createTestData,
    temporaryFolder,
    TEST_DATABASE_URL,
} from "../testing/databases"
import { freePort } from "../testing/ports"
import { createRequester, ok } from "../testing/requests"

const account = { email: "ana.secreta@example.test", password: "clave secreta" }

async function newData() {
    const { environment, remove } = await createTestData()
    onTestFinished(remove)
    const { DATA_DIR, DATABASE_URL } = environment
    const demo = ["demo", "--port=0", `--data=${DATA_DIR}`]
    if (DATABASE_URL) demo.push(`--database-url=${DATABASE_URL}`)
    return { environment: { ...environment, PORT: "0" }, demo }
}

async function start(args: string[], environment = {}) {
    const command = await startCommand(args, environment)
    onTestFinished(async () => void (await command.stop("SIGKILL")))
    return { ...command, ...createRequester(command.url) }
}

async function expectRefusal(
    args: string[],
    environment: object,
    line: RegExp,
) {
    const { code, stderr } = await runCommand(args, environment)
    expect(stderr.trimEnd().split("\n")).toEqual([expect.stringMatching(line)])
    expect(code).toBe(1)
}

test("serve keeps what it acknowledged through a hard kill, and refuses other modes and secrets", async () => {
    const { environment, demo } = await newData()
    const first = await start(["serve"], environment)
    const { refreshToken } = await ok(first.post("/auth/register", account))
    await expectRefusal(
        ["serve", "--port", new URL(first.url).port],
        environment,
        /^Port \d+ is already in use/,
    )
    await first.stop("SIGKILL")

    const second = await start(["serve"], environment)
    expect((await second.post("/auth/refresh", { refreshToken })).status).toBe(
        200,
    )
    await second.stop()

    for (const name of readdirSync(environment.DATA_DIR)) {
        if (name === "lock") continue
        const { mode } = statSync(join(environment.DATA_DIR, name))
        expect(mode & 0o077, name).toBe(0)
    }
    await expectRefusal(demo, {}, /holds real data/)
    await expectRefusal(
        ["serve"],
        { ...environment, AVALADO_SECRET: "x".repeat(32) },
        /another secret/,
    )
})

test("a demo ignores the real settings, and serve refuses its data", async () => {
    const { environment, demo } = await newData()
    const server = await start([...demo, "--empty"], {
        DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/real`,
        S3_BUCKET: "real",
    })
    await ok(
        server.post("/auth/login", {
            email: "staff@demo.test",
            password: "avalado-demo",
        }),
    )
    const { code, stdout, stderr } = await server.stop("SIGINT")

    expect({ code, stderr }).toEqual({ code: 0, stderr: "" })
    expect(stdout).toMatch(/staff@demo\.test[^]*Press Ctrl-C to stop\.\n$/)
    await expectRefusal(["serve"], environment, /holds demo data/)
})

test.skipIf(TEST_DATABASE_URL)(
    "a folder is refused to others however busy its process is",
    async () => {
        const folder = await temporaryFolder()
        const args = ["demo", "--port=0", "--empty", `--data=${folder}`]
        const first = launch(args)
        onTestFinished(async () => {
            first.child.kill("SIGKILL")
            await rm(folder, { recursive: true })
        })
        await vi.waitUntil(() => existsSync(join(folder, "database.new")), {
            timeout: 30_000,
            interval: 10,
        })
        first.child.kill("SIGSTOP")
        await expectRefusal(args, {}, /^The data folder .* is in use/)

        // Killed in the middle of creating the database.
        first.child.kill("SIGKILL")
        await first.finished
        expect((await (await start(args)).get("/health")).status).toBe(200)
    },
)

test("a stop finishes the request under way, and its logs hold nothing personal", async () => {
    const { environment } = await newData()
    const server = await start(["serve"], {
        ...environment,
        LOG_LEVEL: "debug",
    })
    const session = await ok(server.post("/auth/register", account))
    const ana = createRequester(server.url, () => session.accessToken)
    await ok(
        ana.put("/me/terms", {
            displayName: "Ana Secreta",
            birthDate: "1991-02-03",
            accepted: true,
        }),
    )
    await ana.get("/search?q=secreta")
    await ana.get("/secreta/%E0%A4%A")
    await ana.get("/app/reset-password?token=secreta")

    const { port } = new URL(server.url)
    const [spare, slow] = [
        connect(+port, "127.0.0.1"),
        connect(+port, "127.0.0.1"),
    ]
    const body = JSON.stringify(account)
    slow.write(
        `POST /auth/login HTTP/1.1\r\nhost: x\r\nexpect: 100-continue\r\ncontent-type: application/json\r\ncontent-length: ${body.length}\r\n\r\n`,
    )
    await once(slow, "data")
    const stopped = server.stop()
    await vi.waitUntil(
        () =>
            server.get("/health").then(
                () => false,
                () => true,
            ),
        10_000,
    )
    slow.write(body)
    expect(String(await once(slow, "data"))).toMatch(/^HTTP\/1.1 200/)
    const { code, stdout, stderr } = await stopped
    spare.destroy()

    expect(code).toBe(0)
    expect(stdout).toContain('"route":"/me/terms"')
    expect(stdout + stderr).not.toMatch(/secreta|1991-02-03|eyJ/i)
})

test("staff add prints a password that leads to enrolment", async () => {
    const { environment } = await newData()
    const { stdout } = await runCommand(
        ["staff", "add", " Sara@Example.test"],
        environment,
    )
    const server = await start(["serve"], environment)
    const password = /Password: (\S+)/.exec(stdout)[1]
    const { body } = await server.post("/auth/login", {
        email: "sara@example.test",
        password,
    })
    expect(body.code).toBe("totp_enrolment_required")
})

test("what an operator can get wrong is told in one line", async () => {
    const { environment } = await newData()
    const DATABASE_URL = `postgres://ana:clave@127.0.0.1:${await freePort()}/x`
    await Promise.all([
        expectRefusal(
            ["serve", "--port=abc"],
            environment,
            /^Wrong setting\. PORT/,
        ),
        expectRefusal(
            ["serve"],
            { ...environment, DATABASE_URL },
            /^Cannot reach PostgreSQL(?!.*clave)/,
        ),
        expectRefusal(
            ["serve", "--data", join(import.meta.filename, "x")],
            environment,
            /^Not a folder/,
        ),
        expectRefusal(["staff", "add", "sara"], environment, /is not an email/),
    ])
})
