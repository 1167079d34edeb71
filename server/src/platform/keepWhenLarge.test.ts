import { expect, test } from "vitest"
import { keepWhenLarge } from "./keepWhenLarge"

test("a small answer is always fresh, and a large one is kept for its life", async () => {
    let [now, count] = [0, 0]
    const context = { clock: { now: () => new Date(now) } }
    const read = keepWhenLarge(async () => ++count, {
        isLarge: (answer) => answer >= 3,
        lifeMs: 1000,
    })
    const answers = []
    for (now of [0, 0, 0, 999, 1000]) answers.push(await read(context))
    expect(answers).toEqual([1, 2, 3, 3, 4])
})
