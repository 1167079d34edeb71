import { expect, test } from "vitest"
import { planBadInput } from "./testing/badInput/plan"
import { sendBadInput, violationsIn } from "./testing/badInput/run"
import { useFullServer } from "./testing/routes/useFullServer"

const server = useFullServer()

// `npm run bench -- bad-input` is the whole run, against the built server.
test("a thousand bad requests and frames get clear refusals", async () => {
    const batches = await planBadInput(server, { count: 1000, seed: 1 })
    const outcomes = await sendBadInput(server.url, batches)
    expect(outcomes.length).toBeGreaterThan(1000)
    expect(violationsIn(outcomes)).toEqual([])
}, 180_000)
