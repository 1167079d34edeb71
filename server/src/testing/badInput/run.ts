import { errorBodySchema } from "@avalado/contract/core/errors"
import { type Answer, answerIn, dial, type Line } from "../routes/line"
import type { Batch, Sent } from "./plan"
import { type Draft, transmit } from "./wire"

export interface Outcome {
    route: string
    kind: string
    /** A status, or how the server hung up. */
    result: string
    ms: number
    violation?: string
}

const MOST_BODY_BYTES = 64 * 1024
// A frame that is not UTF-8, and one that is too large.
const FAIR_CLOSE_CODES = [1007, 1009]

function flawIn({ status, body }: Answer) {
    if (status >= 500) return "a server error"
    const isPage = typeof body === "string" && /^<!doctype html>/i.test(body)
    if (status >= 400 && !isPage && !errorBodySchema.safeParse(body).success) {
        return `a refusal of another shape: ${JSON.stringify(body)}`
    }
}

type Verdict = Pick<Outcome, "result" | "violation">

const judge = (answer: Answer): Verdict => ({
    result: String(answer.status),
    violation: flawIn(answer),
})

async function sendRequest(url: string, draft: Draft): Promise<Verdict> {
    const answer = await transmit(url, draft)
    if (answer) return judge(answer)
    // An early refusal is lost when the connection resets under a sender that goes on.
    const isFair = draft.isCutOff || (draft.body?.length ?? 0) > MOST_BODY_BYTES
    return { result: "hung up", violation: isFair ? undefined : "no answer" }
}

async function sendFrame(line: Line, frame: Buffer): Promise<Verdict> {
    const { frames, closeCode } = await line.ask(frame, { binary: false })
    if (!closeCode) return judge(answerIn(frames))
    const isFair = FAIR_CLOSE_CODES.includes(closeCode)
    return {
        result: `closed ${closeCode}`,
        violation: isFair ? undefined : "a lost socket",
    }
}

function describe(sent: Sent) {
    const shown = Buffer.isBuffer(sent)
        ? String(sent)
        : { ...sent, body: sent.body?.toString() }
    return JSON.stringify(shown, (_key, value) =>
        typeof value === "string" && value.length > 300
            ? `${value.slice(0, 300)}… (${value.length})`
            : value,
    )
}

async function runBatch(url: string, { row, token, shots, control }: Batch) {
    const outcomes: Outcome[] = []
    let line: Line | undefined
    async function send(sent: Sent) {
        if (!Buffer.isBuffer(sent)) return sendRequest(url, sent)
        if (!line?.isOpen()) line = (await dial(`${url}/ws`, token)).line
        return sendFrame(line!, sent)
    }
    for (const { kind, sent } of shots) {
        const start = performance.now()
        const { result, violation } = await send(sent).catch(
            (error: Error): Verdict => ({
                result: "failed",
                violation: error.message,
            }),
        )
        const flaw =
            control && !control.startsWith(result)
                ? `the valid request should get ${control}`
                : violation
        outcomes.push({
            route: row.name,
            kind: row.method === "FRAME" && !control ? "socket frames" : kind,
            result,
            ms: performance.now() - start,
            violation:
                flaw && `${row.name}: ${result}, ${flaw}\n${describe(sent)}`,
        })
        // A server that hangs would make every further shot wait too.
        if (result === "failed") break
    }
    line?.close()
    return outcomes
}

/** Sends the batches, a few at a time. */
export async function sendBadInput(url: string, batches: Batch[]) {
    const outcomes: Outcome[] = []
    const waiting = batches.values()
    async function work() {
        for (const batch of waiting)
            outcomes.push(...(await runBatch(url, batch)))
    }
    await Promise.all([work(), work(), work(), work()])
    return outcomes
}

/** What went wrong, including a run that sign-in or the limits answered in the handlers' place. */
export function violationsIn(outcomes: Outcome[]) {
    const stopped = outcomes.filter(({ result }) =>
        ["401", "403", "429"].includes(result),
    )
    return [
        ...outcomes.flatMap(({ violation }) => violation ?? []),
        ...(stopped.length > outcomes.length / 10
            ? [`${stopped.length} requests were stopped before their handlers`]
            : []),
    ]
}
