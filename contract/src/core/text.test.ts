import { expect, test } from "vitest"
import { displayNameInput, loginInput } from "../accounts/schemas"
import { check, REQUIRED } from "./issues"
import { foldText, tidyLine } from "./text"

// Putting so many accents in order would take minutes, and time the test out.
const PILE = "\u0301\u0323".repeat(200_000)

test("a pile of accents is cut before it is normalized", () => {
    expect(tidyLine(`x${PILE}`).length).toBeLessThanOrEqual(31)
    expect(foldText(`x${"\uff9e\u0301".repeat(200_000)}`).length).toBeLessThan(
        40,
    )
    const typed = { email: "ana@example.test", password: `x${PILE}` }
    expect(loginInput.parse(typed).password.length).toBeLessThanOrEqual(31)
})

test("accents typed apart from their letters are joined", () => {
    expect(tidyLine("Mun\u0303oz Vie\u0323\u0302t")).toBe("Muñoz Việt")
})

test("a name of blank letters is refused", () => {
    expect(displayNameInput.safeParse("\u3164\u115f\uffa0").success).toBe(false)
})

test("a blank text is asked for, whatever its least length", () => {
    expect(check(displayNameInput, "  ")).toEqual({
        isValid: false,
        fields: { body: REQUIRED },
    })
})

test("an invisible mark does not split a word", () => {
    expect(foldText("Jo\u200bsé Mu\u00adñoz")).toBe("jose munoz")
})
