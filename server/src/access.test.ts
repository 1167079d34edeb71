import { expect, test } from "vitest"
import { hubOf } from "./realtime/hub"
import { upload } from "./testing/media"
import { createRequester } from "./testing/requests"
import type { Actor } from "./testing/routes/cast"
import {
    type CallerName,
    CALLERS,
    isSuccess,
    type Row,
    ROWS,
} from "./testing/routes/expected"
import { type Answer, answerIn, dial } from "./testing/routes/line"
import { addressOf, patternOf, SAMPLES } from "./testing/routes/samples"
import { createStage, type Scene, SECRETS } from "./testing/routes/scene"
import { useFullServer } from "./testing/routes/useFullServer"

const server = useFullServer()
const newScene = createStage(server)

async function ask(row: Row, scene: Scene, caller: Actor | null) {
    const sample = await SAMPLES[row.name](scene, caller)
    const { method } = row
    if (method === "FRAME" || row.path === "/ws") {
        const address = method === "FRAME" ? "/ws" : addressOf(row, sample)
        const opened = await dial(server.url + address, caller?.token())
        const frame = JSON.stringify({ event: row.path, data: sample.body })
        const reply = method === "FRAME" && (await opened.line?.ask(frame))
        opened.line?.close()
        return reply ? answerIn(reply.frames) : opened
    }
    const requester = createRequester(server.url, caller?.token)
    if (sample.upload) {
        return upload(requester, sample.upload.purpose, sample.upload.bytes)
    }
    const address = addressOf(row, sample)
    const answer = await requester.send(method, address, sample.body)
    if (method === "GET") {
        const head = await requester.send("HEAD", address)
        expect(head.status, "HEAD answers as GET").toBe(answer.status)
    }
    return answer
}

function expectNoLeak({ body }: Answer, name: CallerName, actor: Actor | null) {
    const shown = JSON.stringify(body)
    for (const { text, readers } of Object.values(SECRETS)) {
        if (!readers.includes(name)) expect(shown, name).not.toContain(text)
    }
    // Whoever signs up as nobody is shown the address that they gave.
    const own = actor ?? body.user ?? {}
    const addresses = shown.match(/[\w-]+@example\.test|\+52\d{10}/g) ?? []
    const others = addresses.filter((a) => a !== own.email && a !== own.phone)
    expect(others, name).toEqual([])
    expect(shown, name).not.toContain("$argon2")
}

test("the table has every route and socket event, and nothing else", () => {
    const served = [
        ...server.routes.map(
            ({ method, path }) => `${method.replace("HEAD", "GET")} ${path}`,
        ),
        ...[...hubOf(server.context).handlers.keys()].map(
            (event) => `FRAME ${event}`,
        ),
    ]
    const listed = ROWS.map((row) => `${row.method} ${patternOf(row)}`)
    expect(new Set(listed)).toEqual(new Set(served))
})

test.each(ROWS)("$name", async (row) => {
    // The refused go first, so a success also shows that they changed nothing.
    const rank = (name: CallerName) => Number(isSuccess(row.answers[name]))
    const answers: Record<string, string> = {}
    let scene = newScene()
    for (const name of CALLERS.toSorted((a, b) => rank(a) - rank(b))) {
        const caller = await scene[name]()
        const answer = await ask(row, scene, caller)
        const { status, body } = answer
        answers[name] = [status, body.code].filter(Boolean).join(" ")
        expectNoLeak(answer, name, caller)
        if (status < 400 && row.method !== "GET") scene = newScene()
    }
    expect(answers).toEqual(row.answers)
})
