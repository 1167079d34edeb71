import { DrizzleQueryError } from "drizzle-orm"
import { symbols } from "pino"
import { expect, test } from "vitest"
import { createLog } from "./log"
import { readSettings } from "./settings"

test("a failed query is logged by kind and place, without its values", () => {
    const log = createLog(readSettings("real", {}))
    const lines: string[] = []
    log[symbols.streamSym] = { write: (line: string) => lines.push(line) }
    const cause = Object.assign(new Error('invalid input "Ana Secreta"'), {
        code: "22P02",
        detail: "Key (email)=(secreta@example.test)",
    })
    const err = new DrizzleQueryError(
        "select $1",
        ["x\n    at Calle Secreta 1"],
        cause,
    )

    log.error({ err }, "request failed")
    log.error({ err })
    log.error(err)

    expect(lines).toHaveLength(3)
    for (const line of lines) {
        expect(JSON.parse(line).err).toMatchObject({
            code: "22P02",
            stack: expect.stringContaining("log.test.ts"),
        })
        expect(line).not.toMatch(/secreta/i)
    }
})
