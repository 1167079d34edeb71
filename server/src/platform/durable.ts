import { open, rename } from "node:fs/promises"
import { dirname } from "node:path"

/** A new name outlives a power cut only once its folder is synced. */
export async function syncFolder(folder: string): Promise<void> {
    if (process.platform === "win32") return
    const handle = await open(folder)
    await handle.sync().finally(() => handle.close())
}

/** Gives a whole, flushed draft its real name. */
export async function putInPlace(draft: string, file: string): Promise<void> {
    await rename(draft, file)
    await syncFolder(dirname(file))
}
