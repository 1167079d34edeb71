import { expect, test } from "vitest"
import { runAll } from "./runAll"

test("every item runs, and the first failure is thrown", async () => {
    const ran: number[] = []
    const all = runAll([1, 2, 3, 4], async (item) => {
        ran.push(item)
        if (item % 2 === 0) throw new Error(`item ${item}`)
    })
    await expect(all).rejects.toThrow("item 2")
    expect(ran).toEqual([1, 2, 3, 4])
})
