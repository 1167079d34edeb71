import { mkdir, open, readdir, rm, writeFile } from "node:fs/promises"
import { dirname, join, relative, sep } from "node:path"
import { putInPlace, syncFolder } from "../durable"
import type { Storage } from "./types"

const PARTIAL = ".partial"

export async function openFolderStorage(folder: string): Promise<Storage> {
    await mkdir(folder, { recursive: true, mode: 0o700 })
    return {
        async put(key, content) {
            const file = join(folder, key)
            const partial = file + PARTIAL
            const data = Buffer.isBuffer(content) ? content : content.stream
            if (await mkdir(dirname(file), { recursive: true })) {
                await syncFolder(folder)
            }
            try {
                await writeFile(partial, data, { flush: true })
                await putInPlace(partial, file)
            } finally {
                await rm(partial, { force: true })
            }
        },
        async read(key, range) {
            try {
                return (await open(join(folder, key))).createReadStream(range)
            } catch (error) {
                const { code } = error as NodeJS.ErrnoException
                if (code === "ENOENT") return null
                throw error
            }
        },
        async remove(key) {
            // A crash in the middle of `put` leaves the partial file.
            for (const name of [key, key + PARTIAL]) {
                await rm(join(folder, name), { force: true })
            }
        },
        async *keys() {
            const options = { recursive: true, withFileTypes: true } as const
            for (const entry of await readdir(folder, options)) {
                if (!entry.isFile() || entry.name.endsWith(PARTIAL)) continue
                const path = join(entry.parentPath, entry.name)
                yield relative(folder, path).replaceAll(sep, "/")
            }
        },
    }
}
