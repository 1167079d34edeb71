import { readdir, readFile, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { promisify } from "node:util"
import { brotliCompress, gzip } from "node:zlib"

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/

/** Writes a `.br` and a `.gz` beside each text file, for the server to send as they are. */
export async function precompress(folder) {
    const names = await readdir(folder, { recursive: true })
    const files = names.filter((name) => COMPRESSIBLE.test(name))
    await Promise.all(
        files.map(async (name) => {
            const file = join(folder, name)
            const bytes = await readFile(file)
            await writeFile(
                `${file}.br`,
                await promisify(brotliCompress)(bytes),
            )
            await writeFile(
                `${file}.gz`,
                await promisify(gzip)(bytes, { level: 9 }),
            )
        }),
    )
}
