import fc from "fast-check"
import { type CallerName, isSuccess, type Row, ROWS } from "../routes/expected"
import { SAMPLES } from "../routes/samples"
import { createStage, type Scene } from "../routes/scene"
import type { TestInstance } from "../server"
import { draftOf, type Fault, jsonFaults, requestFaults } from "./faults"
import { soundFiles } from "./uploads"
import { toJson } from "./values"
import type { Draft } from "./wire"

/** A request, or the bytes of a frame. */
export type Sent = Draft | Buffer

/** Requests to one route, by one caller, about things made for them alone. */
export interface Batch {
    row: Row
    token: string
    shots: { kind: string; sent: Sent }[]
    /** Set when the one shot is the valid request, which must get this answer. */
    control?: string
}

// Under every limit per account. A bad request that succeeds may use up its subject.
const BATCH_SIZE = 20
const PREFERRED: CallerName[] = [
    "client",
    "owner",
    "staff",
    "newcomer",
    "nobody",
]

async function prepare(row: Row, scene: Scene) {
    const name =
        PREFERRED.find((each) => isSuccess(row.answers[each])) ?? "client"
    const caller = await scene[name]()
    const sample = await SAMPLES[row.name]!(scene, caller)
    const token = caller?.token() ?? "none"
    const known = { row, token, answer: row.answers[name] }
    if (row.method === "FRAME") {
        const frame = { event: row.path, data: sample.body }
        const valid: Sent = Buffer.from(toJson(frame))
        return { ...known, valid, faults: jsonFaults(frame) as Fault<Sent>[] }
    }
    const valid = draftOf(row, sample, token)
    const faults = requestFaults(row, sample, valid, await soundFiles())
    return { ...known, valid, faults: faults as Fault<Sent>[] }
}

const weightOf = (faults: Fault<Sent>[]) =>
    faults.reduce((total, [, weight]) => total + weight, 0)

function draw(faults: Fault<Sent>[], numRuns: number, seed: number) {
    const choices = faults.map(([kind, weight, arbitrary]) => ({
        weight,
        arbitrary: arbitrary.map((sent) => ({ kind, sent })),
    }))
    return fc.sample(fc.oneof(...choices), { numRuns, seed, unbiased: true })
}

/**
 * At least `count` bad requests, shared among the routes by how many inputs
 * each has. Their subjects are stored now, so any server on this data will do.
 */
export async function planBadInput(
    server: TestInstance,
    { count, seed }: { count: number; seed: number },
) {
    const newScene = createStage(server)
    const firsts = []
    for (const row of ROWS) firsts.push(await prepare(row, newScene()))
    const total = weightOf(firsts.flatMap(({ faults }) => faults))
    const batches: Batch[] = []
    for (const first of firsts) {
        const { row, token, valid, answer } = first
        batches.push({
            row,
            token,
            control: answer,
            shots: [{ kind: "valid", sent: valid }],
        })
        const share = Math.ceil((count * weightOf(first.faults)) / total)
        for (let left = share; left > 0; left -= BATCH_SIZE) {
            const { token, faults } =
                row.method === "GET" ? first : await prepare(row, newScene())
            const size = Math.min(left, BATCH_SIZE)
            const shots = draw(faults, size, seed * 100_000 + batches.length)
            batches.push({ row, token, shots })
        }
    }
    // This route claims whichever case waits, which may be another batch's.
    const rank = ({ row }: Batch) => Number(row.path === "/staff/queue/next")
    return batches.sort((a, b) => rank(a) - rank(b))
}
