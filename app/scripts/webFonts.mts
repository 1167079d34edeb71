import { mkdir, readdir, readFile, writeFile } from "node:fs/promises"
import { createRequire } from "node:module"
import path from "node:path"
import subsetFont from "subset-font"

const require = createRequire(import.meta.url)
const APP = path.resolve(import.meta.dirname, "..")
const OUTPUT = path.join(APP, "src/assets/web")
const SOURCES = [path.join(APP, "src"), path.join(APP, "../contract/src")]
const ICONS = "@react-native-vector-icons/material-design-icons"
const INTER_WEIGHTS = ["400Regular", "500Medium", "600SemiBold", "700Bold"]
const LATIN = `${characterRange(0x20, 0x7e)}${characterRange(0xa0, 0xff)}–—‘’“”•…€−→\u202f`

function characterRange(first: number, last: number): string {
    const codes = Array.from(
        { length: last - first + 1 },
        (_, at) => first + at,
    )
    return String.fromCodePoint(...codes)
}

/** Icon names are string literals, so any quoted word in the source may be one. */
async function findQuotedWords(): Promise<Set<string>> {
    const words = new Set<string>()
    for (const folder of SOURCES) {
        for (const file of await readdir(folder, { recursive: true })) {
            if (!/\.tsx?$/.test(file)) continue
            const source = await readFile(path.join(folder, file), "utf8")
            for (const word of source.match(/(?<=")[a-z\d-]+(?=")/g) ?? [])
                words.add(word)
        }
    }
    return words
}

async function writeSubset(
    name: string,
    module: string,
    characters: string,
): Promise<void> {
    const font = await readFile(require.resolve(module))
    const subset = await subsetFont(font, characters, {
        targetFormat: "woff2",
        noLayoutClosure: true,
    })
    await writeFile(path.join(OUTPUT, `${name}.woff2`), subset)
}

/** Cuts Inter down to Latin, and the icon font to the icons in use. */
export async function writeWebFonts(): Promise<void> {
    await mkdir(OUTPUT, { recursive: true })
    const words = await findQuotedWords()
    const allGlyphs: Record<string, number> = require(
        `${ICONS}/glyphmaps/MaterialDesignIcons.json`,
    )
    const glyphs = Object.entries(allGlyphs).filter(([name]) => words.has(name))
    await writeFile(
        path.join(OUTPUT, "glyphs.generated.json"),
        JSON.stringify(Object.fromEntries(glyphs)),
    )
    await writeSubset(
        "icons",
        `${ICONS}/fonts/MaterialDesignIcons.ttf`,
        String.fromCodePoint(...glyphs.map(([, code]) => code)),
    )
    for (const weight of INTER_WEIGHTS) {
        await writeSubset(
            `inter-${weight}`,
            `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
            LATIN,
        )
    }
}
