import AsyncStorage from "@react-native-async-storage/async-storage"
import { createLogger } from "../monitoring/logger"

const PREFIX = "avalado.user."
const log = createLogger("storage")

// The account's entries are read once at sign-in, so that a store is never seen half loaded.
let opened: { prefix: string; entries: Map<string, string | null> } | undefined

function warnOfFailure(error: unknown): void {
    log.warn("Could not use the device's storage", error)
}

/** The signed-in account's own keys. While nobody is signed in it holds nothing. */
export const userStorage = {
    getItem: (name: string): string | null =>
        opened?.entries.get(opened.prefix + name) ?? null,
    setItem(name: string, value: string): void {
        if (!opened) return
        opened.entries.set(opened.prefix + name, value)
        AsyncStorage.setItem(opened.prefix + name, value).catch(warnOfFailure)
    },
    removeItem(name: string): void {
        if (!opened) return
        opened.entries.delete(opened.prefix + name)
        AsyncStorage.removeItem(opened.prefix + name).catch(warnOfFailure)
    },
}

/** Also erases whatever another account left behind. */
export async function openUserStorage(userId: string): Promise<void> {
    const prefix = `${PREFIX}${userId}.`
    let entries: Iterable<readonly [string, string | null]> = []
    try {
        const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
            key.startsWith(PREFIX),
        )
        await AsyncStorage.multiRemove(
            keys.filter((key) => !key.startsWith(prefix)),
        )
        entries = await AsyncStorage.multiGet(
            keys.filter((key) => key.startsWith(prefix)),
        )
    } catch (error) {
        warnOfFailure(error)
    }
    opened = { prefix, entries: new Map(entries) }
}

export function eraseUserStorage(): void {
    const keys = [...(opened?.entries.keys() ?? [])]
    opened = undefined
    AsyncStorage.multiRemove(keys).catch(warnOfFailure)
}
