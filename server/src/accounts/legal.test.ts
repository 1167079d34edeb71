import { cp, mkdtemp, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { afterEach, beforeEach, expect, test } from "vitest"
import { LEGAL_FOLDER } from "../platform/paths"
import { readSettings, type Settings } from "../platform/settings"
import { checkLegalDocuments, readLegalDocument } from "./legal"

let settings: Settings
beforeEach(async () => {
    const LEGAL_DIR = await mkdtemp(join(tmpdir(), "avalado-legal-"))
    await cp(LEGAL_FOLDER, LEGAL_DIR, { recursive: true })
    settings = readSettings("real", {
        LEGAL_DIR,
        OPERATOR_NAME: "*Ruiz* & $& Hijos",
        OPERATOR_CONTACT: "hola@ruiz.example",
    })
})
afterEach(() => rm(settings.LEGAL_DIR!, { recursive: true }))

const termsFile = () => join(settings.LEGAL_DIR!, "terms.es.md")

async function readTerms(content: string | Buffer) {
    await writeFile(termsFile(), content)
    return readLegalDocument(settings, "terms", "es")
}

const TERMS = `# Términos

Opera **{operator}**,
desde el año 2020.
## Reglas
3. Lee la [ley](https://ley.example).
4. Escribe a hola@ruiz.example
   - o <llama>

| Dato | Plazo |
|---|---|
| INE | 90 días |
`

test.each([
    ["as written", TERMS],
    ["from Windows", `\ufeff${TERMS.replaceAll("\n", "\r\n")}`],
    ["with combining accents", TERMS.normalize("NFD")],
    ["with no-break spaces", TERMS.replaceAll(" ", "\u00a0")],
])("an operator's Markdown, %s, loses no text", async (_, content) => {
    const { title, blocks } = await readTerms(content)
    expect(title).toBe("Términos")
    expect(
        blocks.map(({ isHeading, text }) => (isHeading ? [text] : text)),
    ).toEqual([
        "Opera *Ruiz* & $& Hijos, desde el año 2020.",
        ["Reglas"],
        "3. Lee la ley (https://ley.example).",
        "4. Escribe a hola@ruiz.example",
        "• o <llama>",
        "Dato · Plazo",
        "INE · 90 días",
    ])
})

test.each([
    ["Latin-1", Buffer.from(TERMS, "latin1"), /terms\.es\.md as UTF-8/],
    ["UTF-16", Buffer.from(`\ufeff${TERMS}`, "utf16le"), /as UTF-8/],
    ["empty", "\n", /terms\.es\.md needs a title/],
])("a file that is %s is refused by name", async (_, content, message) => {
    await expect(readTerms(content)).rejects.toThrow(message)
})

test("the check passes our own files and names a missing one", async () => {
    await checkLegalDocuments(settings)
    await rm(termsFile())
    await expect(checkLegalDocuments(settings)).rejects.toThrow("terms.es.md")
})
