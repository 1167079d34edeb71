import { execFileSync } from "node:child_process"
import { readdir, readFile, writeFile } from "node:fs/promises"
import { createRequire } from "node:module"
import path from "node:path"
import { promisify } from "node:util"
import zlib from "node:zlib"
import { writeWebFonts } from "./webFonts.mjs"

const APP = path.resolve(import.meta.dirname, "..")
const DIST = path.join(APP, "dist")
const EXPO = createRequire(import.meta.url).resolve("expo/bin/cli")

async function precompress(file: string): Promise<void> {
    const bytes = await readFile(file)
    await writeFile(
        `${file}.gz`,
        await promisify(zlib.gzip)(bytes, { level: 9 }),
    )
    const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 10 }
    await writeFile(
        `${file}.br`,
        await promisify(zlib.brotliCompress)(bytes, { params }),
    )
}

await writeWebFonts()
execFileSync(
    process.execPath,
    [EXPO, "export", "--platform", "web", ...process.argv.slice(2)],
    {
        cwd: APP,
        stdio: "inherit",
        env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
)
const files = await readdir(DIST, { recursive: true })
await Promise.all(
    files
        .filter((file) => /\.(js|css)$/.test(file))
        .map((file) => precompress(path.join(DIST, file))),
)
