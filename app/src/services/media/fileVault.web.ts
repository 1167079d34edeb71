import { clear, del, get, set } from "idb-keyval"
import { blobAt } from "./deviceFiles.web"

export const fileVault = {
    async put(key: string, uri: string): Promise<string> {
        await set(key, await blobAt(uri))
        return uri
    },
    async find(key: string): Promise<string | undefined> {
        const blob = await get<Blob>(key)
        return blob && URL.createObjectURL(blob)
    },
    remove: (key: string): Promise<void> => del(key),
    clear: (): Promise<void> => clear(),
}
