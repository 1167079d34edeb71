import { Directory, File, Paths } from "expo-file-system"
import { Platform } from "react-native"

function folder(): Directory {
    // iOS copies documents to iCloud, where an ID photo must not go. It purges caches only when the phone is full.
    const parent = Platform.OS === "ios" ? Paths.cache : Paths.document
    return new Directory(parent, "drafts")
}

/** Files that outlast a restart. Only keys are saved elsewhere: iOS moves the folder at each update. */
export const fileVault = {
    /** Takes the file over, leaving no copy in the picker's cache, and gives its new URI. */
    async put(key: string, uri: string): Promise<string> {
        folder().create({ idempotent: true })
        const kept = new File(folder(), key)
        await new File(uri).move(kept)
        return kept.uri
    },
    async find(key: string): Promise<string | undefined> {
        const kept = new File(folder(), key)
        return kept.exists ? kept.uri : undefined
    },
    async remove(key: string): Promise<void> {
        const kept = new File(folder(), key)
        if (kept.exists) kept.delete()
    },
    async clear(): Promise<void> {
        if (folder().exists) folder().delete()
    },
}
