import { readFile } from "node:fs/promises"
import { join } from "node:path"
import {
    LEGAL_DOCUMENTS,
    type LegalDocument,
    type LegalDocumentName,
} from "@avalado/contract/accounts/schemas"
import { type Language, LANGUAGES } from "@avalado/contract/core/language"
import { tidyLine } from "@avalado/contract/core/text"
import { lexer, type MarkedToken, type Token } from "marked"
import { OperatorError } from "../platform/errors"
import { LEGAL_FOLDER } from "../platform/paths"
import type { Settings } from "../platform/settings"

type Operator = Pick<Settings, "OPERATOR_NAME" | "OPERATOR_CONTACT">
type Block = LegalDocument["blocks"][number]

function plainText(tokens: Token[]): string {
    const parts = (tokens as MarkedToken[]).map((token) => {
        if (token.type === "link" && !token.href.endsWith(token.text)) {
            return `${plainText(token.tokens)} (${token.href})`
        }
        if ("tokens" in token && token.tokens) return plainText(token.tokens)
        return "text" in token ? token.text : " "
    })
    return parts.join("")
}

function paragraph(text: string): Block {
    return { isHeading: false, text }
}

function toBlocks(token: Token): Block[] {
    const known = token as MarkedToken
    switch (known.type) {
        case "blockquote":
            return known.tokens.flatMap(toBlocks)
        case "list":
            return known.items.flatMap((item, index) => {
                const [first, ...rest] = item.tokens.flatMap(toBlocks)
                const mark = known.ordered
                    ? `${Number(known.start) + index}.`
                    : "•"
                return [paragraph(`${mark} ${first?.text ?? ""}`), ...rest]
            })
        case "table":
            return [known.header, ...known.rows].map((cells) =>
                paragraph(
                    cells.map((cell) => plainText(cell.tokens)).join(" · "),
                ),
            )
        default:
            return [
                {
                    isHeading: known.type === "heading",
                    text: plainText([known]),
                },
            ]
    }
}

/** Markdown as headings and plain paragraphs. The first block is the title. */
export function parseLegalText(
    source: string,
    operator: Operator,
): LegalDocument {
    const [title, ...blocks] = lexer(source.replace(/\p{Zs}/gu, " "))
        .flatMap(toBlocks)
        .map(({ isHeading, text }) => ({
            isHeading,
            text: tidyLine(text)
                .replace(/\{operator\}/gi, () => operator.OPERATOR_NAME)
                .replace(/\{contact\}/gi, () => operator.OPERATOR_CONTACT),
        }))
        .filter(({ text }) => text)
    return { title: title?.text ?? "", blocks }
}

export async function readLegalDocument(
    settings: Settings,
    name: LegalDocumentName,
    language: Language,
): Promise<LegalDocument> {
    const file = join(
        settings.LEGAL_DIR ?? LEGAL_FOLDER,
        `${name}.${language}.md`,
    )
    const source = await readFile(file)
        .then((bytes) =>
            new TextDecoder("utf-8", { fatal: true }).decode(bytes),
        )
        .catch((error: Error) => {
            throw new OperatorError(
                `Cannot read ${file} as UTF-8 text: ${error.message}`,
            )
        })
    const document = parseLegalText(source, settings)
    if (document.blocks.length === 0) {
        throw new OperatorError(`${file} needs a title, then its text.`)
    }
    return document
}

/** Nobody can join without these, so a bad file stops the start. */
export async function checkLegalDocuments(settings: Settings): Promise<void> {
    for (const name of LEGAL_DOCUMENTS) {
        for (const language of LANGUAGES) {
            await readLegalDocument(settings, name, language)
        }
    }
}
