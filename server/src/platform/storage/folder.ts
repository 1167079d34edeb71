import { randomUUID } from "node:crypto"
import { mkdir, open, readdir, rename, rm, writeFile } from "node:fs/promises"
import { dirname, join, relative, sep } from "node:path"
import type { Storage } from "./types"

const PARTIAL = ".partial"

/** A new name outlives a power cut only once its folder is synced. */
async function syncFolder(folder: string): Promise<void> {
    if (process.platform === "win32") return
    const handle = await open(folder)
    await handle.sync().finally(() => handle.close())
}

export async function openFolderStorage(folder: string): Promise<Storage> {
    await mkdir(folder, { recursive: true, mode: 0o700 })
    return {
        async put(key, content) {
            const file = join(folder, key)
            const partial = `${file}.${randomUUID()}${PARTIAL}`
            await mkdir(dirname(file), { recursive: true })
            try {
                await writeFile(partial, content, { flush: true })
                await rename(partial, file)
                await syncFolder(dirname(file))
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
        remove: (key) => rm(join(folder, key), { force: true }),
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
