import { readFile } from "node:fs/promises"
import { join } from "node:path"
import type {
    LegalDocument,
    LegalDocumentName,
} from "@avalado/contract/accounts/schemas"
import type { Language } from "@avalado/contract/core/language"
import { LEGAL_FOLDER } from "../platform/paths"
import type { Settings } from "../platform/settings"

const HEADING = /^#+\s+/

/** Blank lines part the blocks, `#` marks a heading, and the first block is the title. */
export function parseLegalText(
    source: string,
    settings: Pick<Settings, "OPERATOR_NAME" | "OPERATOR_CONTACT">,
): LegalDocument {
    const [title, ...blocks] = source
        .replaceAll("{operator}", () => settings.OPERATOR_NAME)
        .replaceAll("{contact}", () => settings.OPERATOR_CONTACT)
        .replace(/\r\n?/g, "\n")
        .split(/\n\s*\n|(?<=^\s*#+ .*)\n|\n(?=#+ )/m)
        .map((block) => block.trim())
        .filter(Boolean)
        .map((block) => ({
            isHeading: HEADING.test(block),
            text: block.replace(HEADING, "").replace(/\s+/g, " "),
        }))
    return { title: title?.text ?? "", blocks }
}

export async function readLegalDocument(
    settings: Settings,
    name: LegalDocumentName,
    language: Language,
): Promise<LegalDocument> {
    const folder = settings.LEGAL_DIR ?? LEGAL_FOLDER
    const file = join(folder, `${name}.${language}.md`)
    return parseLegalText(await readFile(file, "utf8"), settings)
}
